import { sampleCalls } from '@/lib/samples/contract';
import type { Session } from '@/services/session/session';

export const resolveRejection = ({ call }: Session, sampleId: string, requestId: string) =>
  call(sampleCalls.resolve, { requestId, sampleId });
