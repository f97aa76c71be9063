import { AppError } from '@/lib/errors';
import { dotted } from '@/lib/text';

import type { Act, Change } from './change';
import { criticalResult, describeClosing, stands, type Closing, type Critical } from './critical';
import { MAX_CRITICALS } from './critical-contract';
import { CRITICAL_NEWS } from './news';
import { isDropped, testsWithCodes } from './ordered-test';
import type { Sample } from './sample';

const plain = (value: string) => value.toLowerCase().replace(/\s/g, '');

type Result = Pick<Critical, 'testCode' | 'value'>;

export const isSameResult = (a: Result, b: Result) =>
  a.testCode === b.testCode && plain(a.value) === plain(b.value);

export function raiseCritical(
  sample: Sample,
  { testCode, value, note }: Pick<Critical, 'testCode' | 'value' | 'note'>,
  act: Act
): Change | null {
  const [test] = testsWithCodes(sample, [testCode]);
  if (!test || isDropped(test)) {
    throw new AppError('conflict', `This test was ${test?.state}.`, 'testCode');
  }
  if (sample.receivedAt === null) {
    throw new AppError('invalid', `${sample.code} has not been received.`);
  }
  if (sample.criticals.some(it => stands(it) && isSameResult(it, { testCode, value }))) return null;
  if (sample.criticals.length >= MAX_CRITICALS) {
    throw new AppError('invalid', `A sample takes at most ${MAX_CRITICALS} critical results.`);
  }
  const critical: Critical = {
    ...{ id: act.id, testCode, testName: test.name, value, note },
    ...{ raisedBy: act.actorId, raisedAt: act.at, triedAt: null, closing: null },
  };
  return {
    set: { criticals: [...sample.criticals, critical] },
    event: { kind: 'raise_critical', note: dotted(criticalResult(critical), note) },
    news: CRITICAL_NEWS,
  };
}

const changing = ({ criticals }: Sample, some: Critical[], fields: Partial<Critical>) => ({
  criticals: criticals.map(it => (some.includes(it) ? { ...it, ...fields } : it)),
});

const raisedAfresh = () =>
  new AppError(
    'conflict',
    'This sample has just been corrected. Check the patient, and try again.'
  );

/** Refuses if someone else has closed them all, since the record would then not be this user's. */
function stillOpen({ criticals }: Sample, ids: string[]): Critical[] {
  const seen = criticals.filter(it => ids.includes(it.id));
  const open = seen.filter(it => !it.closing);
  if (open.length > 0) return open;
  const closing = seen[0]?.closing;
  if (!closing) throw raisedAfresh();
  throw new AppError('conflict', `Someone else got there first. ${describeClosing(closing)}.`);
}

/** Someone has the results now, through the app or by phone. */
export function closeCriticals(sample: Sample, ids: string[], closing: Closing): Change {
  const open = stillOpen(sample, ids);
  return {
    set: changing(sample, open, { closing }),
    event: {
      kind: 'close_critical',
      note: dotted(...open.map(criticalResult), describeClosing(closing)),
    },
  };
}

export const recordNoAnswer = (sample: Sample, ids: string[], now: number): Change => ({
  set: changing(sample, stillOpen(sample, ids), { triedAt: now }),
  event: { kind: 'ring_critical' },
});

/** Also once it was acknowledged: someone may be acting on it. */
export function retractCritical(
  sample: Sample,
  id: string,
  reason: string,
  act: Act
): Change | null {
  const critical = sample.criticals.find(it => it.id === id);
  if (!critical) throw raisedAfresh();
  if (!stands(critical)) return null;
  const { actorId, at } = act;
  return {
    set: changing(sample, [critical], {
      closing: { how: 'retracted', words: reason, passedTo: null, actorId, at },
    }),
    event: { kind: 'retract_critical', reason, note: criticalResult(critical) },
    news: { ...CRITICAL_NEWS, title: 'Critical result retracted' },
  };
}
