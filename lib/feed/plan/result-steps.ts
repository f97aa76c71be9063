import { isSystemId } from '@/lib/people/profile';
import { whyClosed } from '@/lib/reports/batch';
import { stands, type Critical } from '@/lib/samples/critical';
import { isSameResult } from '@/lib/samples/critical-changes';
import { codesOf, isDropped, isOpen } from '@/lib/samples/ordered-test';
import { currentParts, testsOfPart } from '@/lib/samples/report-part';

import { clip, stillCritical, stuck, takesNoResult } from './asks';
import { findTest, reasonOr, replyTo, type Facts, type Steps } from './facts';
import type { TestNews } from './mapping';
import {
  isFinal,
  isLater,
  isResult,
  isRetracted,
  orderAt,
  since,
  stampOfPart,
  stampsOf,
  voids,
  type Stamp,
} from './stamps';

const RETRACTED = 'The laboratory retracted the result';
const BEING_CORRECTED = 'A result was corrected. The new report will follow';
const LONGEST_VALUE = 120;

/** Withdraws each part that shows a result which one of these stamps has since taken back. */
export function* withdrawalSteps(facts: Facts, news: TestNews[], stamps: Stamp[]): Steps {
  for (const sample of facts.samples) {
    for (const part of currentParts(sample)) {
      const inUseFor = codesOf(testsOfPart(sample, part));
      const cause = stamps.filter(voids).find(stamp => {
        const shown = stamp.state === 'retracted' || !part.preliminary ? part.testCodes : inUseFor;
        if (!shown.includes(stamp.testCode)) return false;
        const own = stampOfPart(facts.heard, part, stamp.testCode);
        return own ? isLater(stamp, own) : stamp.order >= orderAt(part.publishedAt);
      });
      if (!cause) continue;
      const given = news.find(it => it.test.code === cause.testCode && voids(it.stamp))?.reason;
      const reason = reasonOr(given, cause.state === 'retracted' ? RETRACTED : BEING_CORRECTED);
      yield { do: 'withdraw', sample, version: part.version, reason };
    }
  }
}

/** One that staff retracted is not raised again by a message that merely repeats it. */
const isSettled = (critical: Critical) =>
  stands(critical) || !isSystemId(critical.closing?.actorId ?? '');

/** A correction may list only the analytes that changed, so its silence is for staff to judge. */
function* outdatedCriticals(
  facts: Facts,
  stamp: Stamp,
  flagged: Pick<Critical, 'testCode' | 'value'>[]
): Steps {
  const { heard, message } = facts;
  const { testCode } = stamp;
  const sample = findTest(facts, testCode)?.sample;
  const isNews = stampsOf(heard, testCode).some(it => it.messageId === message.id);
  if (!sample || !isNews || since(heard, stamp).some(voids)) return;
  for (const critical of sample.criticals.filter(it => stands(it) && it.testCode === testCode)) {
    if (flagged.some(it => isSameResult(it, critical))) continue;
    const ask = stillCritical(sample, critical);
    if (!replyTo(message, ask.key, 'still_stands')) yield { do: 'ask', ask };
  }
}

export function* criticalSteps(facts: Facts, news: TestNews[]): Steps {
  const { update, menu, heard, samples, label } = facts;
  const flagged = update.critical.map(sent => ({
    sentCode: sent.testCode,
    testCode: menu.get(sent.testCode)?.code ?? '',
    value: sent.value.trim().slice(0, LONGEST_VALUE).trim() || 'No value was given',
  }));
  for (const { sentCode, testCode, value } of flagged) {
    const stamp = news.find(it => it.test.code === testCode)?.stamp;
    const later = stamp ? since(heard, stamp) : [];
    const { sample, test } = findTest(facts, testCode) ?? {};
    const result = { testCode, value };
    if (sample?.criticals.some(it => isSameResult(it, result) && isSettled(it))) continue;
    const title = `A critical result came for ${label}`;
    if (later.some(it => it.state === 'retracted')) {
      yield { do: 'pass', why: `Did not raise ${value}, which was retracted` };
    } else if (stamp?.state === 'retracted' || later.some(voids)) {
      // What was taken back may be another analyte of the same test.
      const why =
        'A result of its test was corrected or retracted. If this one stands, raise it on the sample.';
      yield { do: 'ask', ask: stuck(title, why, sample), critical: true };
    } else if (sample && whyClosed(sample)) {
      yield { do: 'ask', ask: takesNoResult(sample), critical: true };
    } else if (!sample || !test || isDropped(test)) {
      const why = `It is for ${test?.name ?? clip(sentCode)}, which is not on order here.`;
      yield { do: 'ask', ask: stuck(title, why, samples[0]), critical: true };
    } else yield { do: 'raise', sample, ...result };
  }

  for (const { test, stamp, reason } of news) {
    const sample = findTest(facts, test.code)?.sample;
    if (!sample || stamp.state !== 'retracted' || since(heard, stamp).some(isResult)) continue;
    for (const critical of sample.criticals.filter(stands)) {
      const { id: criticalId, testCode, raisedBy } = critical;
      if (testCode !== test.code || !isSystemId(raisedBy)) continue;
      if (flagged.some(it => isSameResult(it, critical))) continue;
      yield { do: 'retract', sample, criticalId, reason: reasonOr(reason, RETRACTED) };
    }
  }

  for (const { stamp } of news) if (voids(stamp)) yield* outdatedCriticals(facts, stamp, flagged);
}

/** Asks about each result that has no place: its sample is held or rejected, or its test dropped. */
export function* strayResults(facts: Facts, news: TestNews[]): Steps {
  for (const { test: meant, stamp } of news.filter(it => isResult(it.stamp))) {
    if (!isFinal(stamp) && since(facts.heard, stamp).length > 0 && !stamp.hasPdf) continue;
    const { sample, test } = findTest(facts, meant.code) ?? {};
    if (sample && whyClosed(sample)) yield { do: 'ask', ask: takesNoResult(sample) };
    else if (!test || isDropped(test)) {
      const why = `It is for ${meant.name}, which was ${test?.state ?? 'cancelled'}.`;
      yield { do: 'ask', ask: stuck(`A result came for ${facts.label}`, why, facts.samples[0]) };
    }
  }
}

/** Keeps "Report to follow" true of the tests that the update is about. */
export function* noteSteps({ samples, heard }: Facts, news: TestNews[]): Steps {
  const about = news.filter(it => isFinal(it.stamp) || voids(it.stamp)).map(it => it.test.code);
  const hasResult = (code: string) =>
    !isRetracted(heard, code) &&
    stampsOf(heard, code).some(
      it => isFinal(it) && !since(heard, it).some(later => later.state === 'retracted')
    );
  for (const sample of samples) {
    const tests = sample.tests.filter(test => isOpen(test) && about.includes(test.code));
    const gone = tests.filter(it => it.resultAt !== null && !hasResult(it.code));
    const come = tests.filter(
      it => it.resultAt === null && it.state !== 'withdrawn' && hasResult(it.code)
    );
    if (gone.length > 0) {
      yield { do: 'note_results', sample, testCodes: codesOf(gone), stand: false };
    }
    if (come.length > 0 && !whyClosed(sample)) {
      yield { do: 'note_results', sample, testCodes: codesOf(come), stand: true };
    }
  }
}
