import { useSession } from '@/contexts/AppContext';
import { sampleCalls } from '@/lib/contract/samples';
import type { Sample } from '@/lib/schemas/sample';

import { useAction } from './useAction';

export function useResolve({ id }: Sample) {
  const { call } = useSession();
  return useAction((_, requestId) => call(sampleCalls.resolve, { requestId, sampleId: id }));
}
