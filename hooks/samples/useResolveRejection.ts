import { useSession } from '@/contexts/AppContext';
import { useAction } from '@/hooks/useAction';
import type { Sample } from '@/lib/samples/sample';
import { resolveRejection } from '@/services/samples/rejections';

export function useResolveRejection({ id }: Sample) {
  const session = useSession();
  return useAction((_, requestId) => resolveRejection(session, id, requestId));
}
