import type { InputOf } from '@/lib/contract';
import { sampleCalls } from '@/lib/samples/contract';
import type { Session } from '@/services/session/session';

type Calls = typeof sampleCalls;

export const addTests = ({ call }: Session, input: InputOf<Calls['addTests']>) =>
  call(sampleCalls.addTests, input);

export const cancelTests = ({ call }: Session, input: InputOf<Calls['cancelTests']>) =>
  call(sampleCalls.cancelTests, input);

export const cancelSample = ({ call }: Session, input: InputOf<Calls['cancelSample']>) =>
  call(sampleCalls.cancelSample, input);

export const acceptRequest = ({ call }: Session, input: InputOf<Calls['acceptRequest']>) =>
  call(sampleCalls.acceptRequest, input);

export const declineRequest = ({ call }: Session, input: InputOf<Calls['declineRequest']>) =>
  call(sampleCalls.declineRequest, input);
