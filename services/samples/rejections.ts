import { sampleCalls } from '@/lib/samples/contract';
import type { Session } from '@/services/session/session';

export const setResolved = (
  { call }: Session,
  sampleId: string,
  resolved: boolean,
  requestId: string
) => call(resolved ? sampleCalls.resolve : sampleCalls.reopen, { requestId, sampleId });
