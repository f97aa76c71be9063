import { AppError } from '@/lib/errors';
import { MINUTE } from '@/lib/time';

import type { Change } from './change';
import type { NotificationKind } from './news';
import type { Sample } from './sample';
import { STATUS_LABELS } from './sample-event';

/**
 * The new account starts afresh. It sees nothing that the first account's users did, and no detail
 * that was corrected, which may be another patient's.
 */
export function transferSample(sample: Sample, clientAccountId: string): Change | null {
  if (sample.clientAccountId === clientAccountId) return null;
  const firstAccountsOwn = ['share', 'download', 'resolve', 'replace', 'remind'];
  return {
    set: {
      clientAccountId,
      transferred: true,
      resolved: false,
      remindedAt: null,
      replaces: null,
      replacedBy: null,
      report: sample.report && { ...sample.report, sharedVersion: null },
      timeline: sample.timeline
        .filter(event => !firstAccountsOwn.includes(event.kind))
        .map(({ edits: _edits, ...event }) => event),
    },
    event: { kind: 'transfer' },
    news:
      sample.status === 'collected'
        ? undefined
        : {
            kind: sample.status,
            title: `Moved to your account: ${STATUS_LABELS[sample.status].toLowerCase()}`,
          },
  };
}

function checkRejected(sample: Sample) {
  if (sample.status !== 'rejected')
    throw new AppError('invalid', `${sample.code} is not rejected.`);
}

export function resolveRejection(sample: Sample): Change | null {
  checkRejected(sample);
  return sample.resolved ? null : { set: { resolved: true }, event: { kind: 'resolve' } };
}

export function replaceSample(sample: Sample, replacement: Sample): Change {
  checkRejected(sample);
  if (sample.replacedBy) {
    const message = `${sample.code} was already re-collected as ${sample.replacedBy.code}.`;
    throw new AppError('conflict', message);
  }
  if (sample.clientAccountId !== replacement.clientAccountId) {
    throw new AppError('invalid', `${sample.code} belongs to another account.`, 'clientAccountId');
  }
  const { id, code } = replacement;
  return {
    set: { resolved: true, replacedBy: { id, code } },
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
