import type { InputOf } from '@/lib/contract';
import { criticalCalls } from '@/lib/samples/critical-contract';
import type { Session } from '@/services/session/session';

type Input<Name extends keyof typeof criticalCalls> = InputOf<(typeof criticalCalls)[Name]>;

export const criticalsOf = ({ call }: Session) => ({
  raise: (input: Input<'raiseCritical'>) => call(criticalCalls.raiseCritical, input),
  retract: (input: Input<'retractCritical'>) => call(criticalCalls.retractCritical, input),
  acknowledge: (input: Input<'acknowledgeCritical'>) =>
    call(criticalCalls.acknowledgeCritical, input),
  recordReadBack: (input: Input<'recordReadBack'>) => call(criticalCalls.recordReadBack, input),
  recordNoAnswer: (input: Input<'recordNoAnswer'>) => call(criticalCalls.recordNoAnswer, input),
});
