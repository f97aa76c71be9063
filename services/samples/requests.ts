import type { InputOf } from '@/lib/contract';
import { sampleCalls } from '@/lib/samples/contract';
import type { Session } from '@/services/session/session';

type Calls = typeof sampleCalls;

export const ask = ({ call }: Session, input: InputOf<Calls['ask']>) =>
  call(sampleCalls.ask, input);

export const takeBackRequest = ({ call }: Session, input: InputOf<Calls['takeBackRequest']>) =>
  call(sampleCalls.takeBackRequest, input);
