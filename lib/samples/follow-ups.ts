import { AppError } from '@/lib/errors';
import { countOf } from '@/lib/text';
import { MINUTE } from '@/lib/time';

import type { Change } from './change';
import { voidParts, voidRecalls, withVoidMarked } from './handovers';
import type { NotificationKind } from './news';
import { codesOf, namesOf, testsToRedraw } from './ordered-test';
import type { Sample } from './sample';

function checkRejected({ code, tests }: Sample) {
  if (!tests.some(test => test.state === 'rejected'))
    throw new AppError('invalid', `${code} is not rejected.`);
}

function checkNotReplaced(sample: Sample) {
  checkRejected(sample);
  if (sample.replacedBy && testsToRedraw(sample).length === 0) {
    const message = `${sample.code} was already re-collected as ${sample.replacedBy.code}.`;
    throw new AppError('conflict', message);
  }
}

export function resolveRejection(sample: Sample): Change | null {
  checkRejected(sample);
  if (sample.resolved && voidRecalls(sample).length === 0) return null;
  const parts = withVoidMarked(sample, true);
  return { set: { resolved: true, parts }, event: { kind: 'resolve' } };
}

export function reopenRejection(sample: Sample): Change | null {
  if (voidRecalls(sample).length < voidParts(sample).length) {
    // Once every test has been drawn again, only the recall can come back.
    const resolved = sample.resolved && testsToRedraw(sample).length === 0;
    return { set: { resolved, parts: withVoidMarked(sample, false) }, event: { kind: 'reopen' } };
  }
  checkNotReplaced(sample);
  return sample.resolved ? { set: { resolved: false }, event: { kind: 'reopen' } } : null;
}

/** The rejected tests that a redraw with these tests stands in for. It must have at least one. */
export function redrawnTests(sample: Sample, testCodes: string[]) {
  const wanted = testsToRedraw(sample);
  const redrawn = wanted.filter(test => testCodes.includes(test.code));
  if (redrawn.length === 0) {
    const message = `A redraw needs at least one of the rejected tests: ${namesOf(wanted)}.`;
    throw new AppError('invalid', message, 'testCodes');
  }
  return redrawn;
}

export function replaceSample(sample: Sample, replacement: Sample): Change {
  checkNotReplaced(sample);
  if (sample.clientAccountId !== replacement.clientAccountId) {
    throw new AppError('invalid', `${sample.code} belongs to another account.`, 'clientAccountId');
  }
  const { id, code } = replacement;
  const redrawn = redrawnTests(sample, replacement.testCodes);
  return {
    set: {
      tests: sample.tests.map(it => (redrawn.includes(it) ? { ...it, redrawId: id } : it)),
      resolved: sample.resolved || redrawn.length === testsToRedraw(sample).length,
      replacedBy: { id, code },
    },
    event: { kind: 'replace', note: code, testCodes: codesOf(redrawn) },
  };
}

/** What the laboratory is waiting on the client for, most pressing first. */
export const openProblems = (sample: Sample): NotificationKind[] => [
  ...(sample.attention === 'on_hold' ? (['on_hold'] as const) : []),
  ...(testsToRedraw(sample).length > 0 && !sample.resolved ? (['rejected'] as const) : []),
];

const REMINDER_GAP = 5 * MINUTE;

export function remindOfProblem(sample: Sample, kind: NotificationKind, now: number): Change {
  if (kind === 'on_hold' && sample.holdAnswered) {
    const news = { kind, title: 'Still on hold: the laboratory needs more' };
    return { set: { holdAnswered: false, askedAgainAt: now }, event: { kind: 'ask_again' }, news };
  }
  if (sample.remindedAt !== null && now - sample.remindedAt < REMINDER_GAP) {
    throw new AppError('conflict', 'The client was reminded a moment ago.');
  }
  if (!openProblems(sample).includes(kind)) {
    throw new AppError('conflict', `${sample.code} no longer has this problem.`);
  }
  const what = sample.status === kind ? 'sample' : countOf(testsToRedraw(sample).length, 'test');
  const title = `Reminder: ${what} ${kind === 'on_hold' ? 'on hold' : 'rejected'}`;
  return { set: { remindedAt: now }, event: { kind: 'remind' }, news: { kind, title } };
}
