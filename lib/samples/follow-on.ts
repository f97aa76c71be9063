import { range } from 'es-toolkit/math/range';

import type { LabSettings } from '@/lib/laboratory/settings';
import { countOf } from '@/lib/text';

import { applyChange, registerSample, type Act, type Change, type Changed } from './change';
import { withoutWish } from './client-request';
import { moveSample } from './moves';
import { orderNews } from './order-changes';
import { codesOf, namesOf, type OrderedTest } from './ordered-test';
import { patientOf } from './patient-details';
import { MAX_CODE_LENGTH, type Sample } from './sample';

const MOST_FOLLOW_ONS = 20;

const labelOf = (sample: Sample) => sample.tubeLabel ?? sample.code;

/** A code made from a label. A long label loses its start, so that the code fits. */
const withSuffix = (label: string, suffix: string): string =>
  `${label}-${suffix}`.slice(-MAX_CODE_LENGTH).replace(/^[^A-Z0-9]/, '');

/** The codes that a tube's follow-ons can take, in turn: "LV-240185-A1" and up. */
export const followOnCodes = (sample: Sample): string[] =>
  range(1, MOST_FOLLOW_ONS + 1).map(n => withSuffix(labelOf(sample), `A${n}`));

/** The ids of the other samples on this one's tube. `first` is the one that the tube came as. */
export const idsOnSameTube = (sample: Sample, first: Sample): string[] =>
  [first.id, ...first.followOnIds].filter(id => id !== sample.id);

/**
 * Report ready is final, so later tests go on a sample of their own. Gives the change to the
 * reported sample, and the steps that register and receive the new one.
 */
export function addFollowOn(
  sample: Sample,
  { id, code, tests }: { id: string; code: string; tests: OrderedTest[] },
  act: Act,
  lab: LabSettings
): { change: Change; steps: Changed[] } {
  const { clientAccountId, collectedAt, followsId, followOnIds } = sample;
  const registered = registerSample(
    { ...patientOf(sample), id, code, clientAccountId, collectedAt, testCodes: codesOf(tests) },
    tests,
    act,
    lab
  );
  const { set, event } = moveSample(
    registered.sample,
    { move: 'receive', seen: 'collected' },
    act.at
  );
  const linked = {
    ...set,
    tubeLabel: labelOf(sample),
    followsId: followsId ?? sample.id,
    tests: tests.map(test => ({ ...test, addedAt: act.at })),
  };
  const then = { ...act, id: `${act.id}-then` };
  return {
    steps: [registered, ...applyChange(registered.sample, { set: linked, event }, then, lab)],
    change: {
      set: {
        followOnIds: followsId ? followOnIds : [...followOnIds, id],
        requests: withoutWish(sample.requests, { kind: 'add', tests }),
      },
      event: { kind: 'follow_on', about: namesOf(tests), note: code },
      news: orderNews(`${countOf(tests.length, 'test')} added as ${code}`),
    },
  };
}
