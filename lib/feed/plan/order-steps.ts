import { groupBy } from 'es-toolkit/array/groupBy';

import { isFinished } from '@/lib/samples/moves';
import { codesOf, isDropped, isOpen } from '@/lib/samples/ordered-test';

import { findTest, reasonOr, stampFor, type Facts, type Steps } from './facts';
import { hasArrived } from './first-step';
import type { TestNews } from './mapping';
import { isResult, since, stampsOf, type Stamp } from './stamps';

const NO_REASON = 'No reason was given';

export function holdStamps(facts: Facts): Stamp[] {
  const { sample: state, sentAt: time } = facts.update;
  const isHold = state === 'held' || state === 'released';
  return isHold ? [stampFor(facts, { testCode: '', state, time })] : [];
}

/** Receiving, holding and releasing, which happen to the whole tube. */
export function* tubeSteps(facts: Facts): Steps {
  const { samples, heard, update } = facts;
  for (const sample of hasArrived(facts) ? samples : []) {
    if (sample.receivedAt === null && !isFinished(sample)) yield { do: 'receive', sample };
  }
  const [stamp] = holdStamps(facts);
  if (!stamp || since(heard, stamp).some(it => it.state !== stamp.state)) return;
  const open = samples.filter(it => !isFinished(it));
  // A finished sample refuses the hold, and so staff hear of it.
  for (const sample of open.length > 0 ? open : samples.slice(0, 1)) {
    const isHeld = sample.status === 'on_hold';
    if (stamp.state === 'released' && isHeld) yield { do: 'release', sample };
    if (stamp.state === 'held' && !isHeld && sample.status !== 'rejected') {
      yield { do: 'hold', sample, reason: reasonOr(update.reason, NO_REASON) };
    }
  }
}

function isMissing(facts: Facts, { stamp }: TestNews): boolean {
  const cancels = (it: Stamp) => it.state === 'cancelled';
  if (cancels(stamp) || since(facts.heard, stamp).some(cancels)) return false;
  const state = findTest(facts, stamp.testCode)?.test.state;
  // What staff cancelled stays so, though the lab system goes on listing it.
  return !state || (state === 'cancelled' && stampsOf(facts.heard, stamp.testCode).some(cancels));
}

const DROPS = [
  ['rejected', 'reject'],
  ['cancelled', 'cancel'],
] as const;

/** Adding, rejecting and cancelling tests. */
export function* testSteps(facts: Facts, news: TestNews[]): Steps {
  const { samples, heard, update } = facts;
  const tests = news.filter(it => isMissing(facts, it)).map(it => it.test);
  const taker = samples.find(it => !isFinished(it)) ?? samples[0];
  if (taker && tests.length > 0) yield { do: 'add', sample: taker, tests };

  for (const [state, drop] of DROPS) {
    const undoes = (it: Stamp) => isResult(it) || (it.state === 'ordered' && drop === 'cancel');
    const said = news.filter(
      it => it.stamp.state === state && !since(heard, it.stamp).some(undoes)
    );
    for (const sample of samples) {
      const left = sample.tests.filter(test => !isDropped(test));
      const here = said.filter(it => codesOf(left).includes(it.test.code));
      for (const alike of Object.values(groupBy(here, it => `#${it.reason}`))) {
        const reason = reasonOr(alike[0]?.reason, NO_REASON);
        yield { do: drop, sample, testCodes: alike.map(it => it.test.code), reason };
      }
      const isWhole = update.sample === state && update.tests.length === 0;
      if (isWhole && left.length > 0 && (sample === taker || !isFinished(sample))) {
        const testCodes = codesOf(left.some(isOpen) ? left.filter(isOpen) : left);
        yield { do: drop, sample, testCodes, reason: reasonOr(update.reason, NO_REASON) };
      }
    }
  }
}
