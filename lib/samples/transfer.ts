import { accountView } from './account-view';
import type { Change } from './change';
import { criticalsForNewAccount } from './critical';
import { reportAttention } from './handovers';
import { partsFor, type MovedSample } from './moved-sample';
import { CRITICAL_NEWS, type News } from './news';
import { redrawLinks } from './redraws';
import type { Sample } from './sample';
import { statusLabel, type TimelineEvent } from './sample-event';

export interface Destination extends Pick<Sample, 'clientAccountId' | 'replaces'> {
  /** The sample's redraws that are in that account. */
  redraws: Sample[];
  /** What the account kept, if it has had the sample before. */
  kept: MovedSample | null;
}

/** The report or the number can be corrected while the account that sent it does not have it. */
function stateOnArriving(sample: Sample): string {
  if (sample.awaitsCorrection) return 'report withdrawn';
  if (reportAttention(sample) === 'resend') return 'send the report again';
  return statusLabel(sample).toLowerCase();
}

function newsOfArriving(sample: Sample, back: boolean): News | undefined {
  const { status } = sample;
  const state = stateOnArriving(sample);
  const kind = status === 'collected' ? 'received' : status;
  // Whoever was told that it had gone must hear that it is back.
  if (back) return { kind, title: `Moved back to your account: ${state}`, always: true };
  return status === 'collected' ? undefined : { kind, title: `Moved to your account: ${state}` };
}

/** An account gets nothing that was another's, and all that was its own. `events` is the full record. */
export function transferSample(sample: Sample, events: TimelineEvent[], to: Destination): Change {
  const { kept, redraws, ...fields } = to;
  const closed = events.map(event => ({ formerAccountId: sample.clientAccountId, ...event }));
  const view = accountView(sample, closed, to.clientAccountId);
  const parts = partsFor(view.parts, kept);
  const criticals = criticalsForNewAccount(sample.criticals);
  const resolved = kept?.resolved ?? false;
  return {
    set: {
      ...fields,
      ...view,
      holdAnswered: false,
      parts,
      criticals,
      transferred: true,
      boxId: null,
      ...redrawLinks({ ...sample, tests: view.tests, resolved }, redraws),
      requests: kept?.requests ?? [],
      remindedAt: null,
    },
    event: { kind: 'transfer' },
    news:
      criticals.length > 0
        ? { ...CRITICAL_NEWS, title: 'Moved to your account: critical result' }
        : newsOfArriving({ ...sample, parts }, kept !== null),
  };
}
