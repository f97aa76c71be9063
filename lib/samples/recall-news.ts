import { sentToOtherMobiles } from './handovers';
import type { News } from './news';
import type { Sample } from './sample';

const recall = (title: string): News => ({
  kind: 'report_ready',
  title,
  tone: 'warning',
  always: true,
});

/**
 * What to say when a change shows that something wrong has left the app. A correction and the
 * record of a handover can reach the server in either order, so this looks only at the outcome.
 */
export function recallNews(before: Sample, after: Sample): News | undefined {
  const known = sentToOtherMobiles(before);
  const mustResend = after.attention === 'resend' && !after.awaitsCorrection;
  if (sentToOtherMobiles(after).some(mobile => !known.includes(mobile))) {
    return recall(`Mobile corrected${mustResend ? ': send the report again' : ' after sending'}`);
  }
  if (after.attention !== 'resend' || before.attention === 'resend') return undefined;
  return recall(`Report recalled: ${mustResend ? 'send the corrected one' : 'it was withdrawn'}`);
}
