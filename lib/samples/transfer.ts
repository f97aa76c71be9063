import type { Change } from './change';
import { HANDOVER_KINDS } from './report-part';
import type { Sample } from './sample';
import { STATUS_LABELS } from './sample-event';

/**
 * The new account starts afresh. It sees nothing that the first account's users did, and no detail
 * that was corrected, which may be another patient's.
 */
export function transferSample(sample: Sample, clientAccountId: string): Change | null {
  if (sample.clientAccountId === clientAccountId) return null;
  const firstAccountsOwn = [...HANDOVER_KINDS, 'resolve', 'reopen', 'replace', 'remind'];
  return {
    set: {
      clientAccountId,
      transferred: true,
      resolved: false,
      remindedAt: null,
      replaces: null,
      replacedBy: null,
      parts: sample.parts.map(part => ({ ...part, handovers: [] })),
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
