import { recallsOf, sentToOtherMobiles, voidRecalls } from './handovers';
import type { News } from './news';
import { holdsVersion } from './report-part';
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
  const [recalls, announced] = [recallsOf(after), recallsOf(before)];
  const fresh = recalls
    .filter(({ part }) => !announced.some(it => holdsVersion(part, it.part.version)))
    .map(it => it.state);
  const known = sentToOtherMobiles(before);
  if (fresh.includes('wrong_mobile') || sentToOtherMobiles(after).some(it => !known.includes(it))) {
    const mustResend = recalls.some(it => it.state !== 'recalled');
    return recall(`Mobile corrected${mustResend ? ': send the report again' : ' after sending'}`);
  }
  if (voidRecalls(after).length > voidRecalls(before).length) {
    return recall('Report recalled: its test was rejected');
  }
  if (fresh.includes('recalled')) return recall('Report recalled: it was withdrawn');
  return fresh.length > 0 ? recall('Report recalled: send the corrected one') : undefined;
}
