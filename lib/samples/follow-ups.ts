import { AppError } from '@/lib/errors';
import { MINUTE } from '@/lib/time';

import type { Change } from './change';
import type { NotificationKind } from './news';
import { testsToRedraw } from './ordered-test';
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
  return sample.resolved ? null : { set: { resolved: true }, event: { kind: 'resolve' } };
}

export function reopenRejection(sample: Sample): Change | null {
  checkNotReplaced(sample);
  return sample.resolved ? { set: { resolved: false }, event: { kind: 'reopen' } } : null;
}

export function replaceSample(sample: Sample, replacement: Sample): Change {
  checkNotReplaced(sample);
  if (sample.clientAccountId !== replacement.clientAccountId) {
    throw new AppError('invalid', `${sample.code} belongs to another account.`, 'clientAccountId');
  }
  const { id, code } = replacement;
  const redrawn = testsToRedraw(sample);
  const tests = sample.tests.map(it => (redrawn.includes(it) ? { ...it, redrawId: id } : it));
  return {
    set: { tests, resolved: true, replacedBy: { id, code } },
    event: { kind: 'replace', note: code },
  };
}

const REMINDER_GAP = 5 * MINUTE;

export function remindOfProblem(sample: Sample, kind: NotificationKind, now: number): Change {
  if (sample.remindedAt !== null && now - sample.remindedAt < REMINDER_GAP) {
    throw new AppError('conflict', 'The client was reminded a moment ago.');
  }
  if (sample.attention !== kind) {
    throw new AppError('conflict', `${sample.code} no longer has this problem.`);
  }
  const title = `Reminder: sample ${kind === 'on_hold' ? 'on hold' : 'rejected'}`;
  return { set: { remindedAt: now }, event: { kind: 'remind' }, news: { kind, title } };
}
