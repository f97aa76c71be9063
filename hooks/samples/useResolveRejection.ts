import { useSession } from '@/contexts/AppContext';
import { useAction } from '@/hooks/useAction';
import type { Sample } from '@/lib/samples/sample';
import { setResolved } from '@/services/samples/rejections';

export function useResolveRejection({ id }: Sample) {
  const session = useSession();
  return useAction((resolved: boolean, requestId) => setResolved(session, id, resolved, requestId));
}
