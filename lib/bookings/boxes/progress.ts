import { looseCode, looseReadings } from '@/lib/codes';

import { tubeIn } from './answer';
import { cameTogether } from './box';
import { linesThat, type Line } from './lines';
import { asksAgent, isUnsent, tubeOfScan, type Scan } from './scan-list';

const hasLabel = ({ label, tube }: Line, code: string) => label === code || tube.code === code;

/** What to show at once for a label, if just one line of the open box has it. */
export function lineWithLabel(lines: Line[], code: string): Line | null {
  const [only = null, another] = lines.filter(it => it.state !== 'off' && hasLabel(it, code));
  return another ? null : only;
}

/** An unknown code may be a line of the box, but for a separator or a leading zero. */
export function withLinesOffered(scan: Scan, lines: Line[]): Scan {
  const { answer } = scan;
  if (answer.outcome !== 'unknown' && answer.outcome !== 'similar') return scan;
  const readings = looseReadings(scan.id);
  const booked = linesThat('awaited', lines)
    .filter(line => !line.sample && readings.includes(looseCode(line.label)))
    .map(line => line.tube);
  const offers = [...booked, ...('offers' in answer ? answer.offers : [])];
  return booked.length > 0 ? { ...scan, answer: { outcome: 'similar', offers } } : scan;
}

/** How far a box has got, by the server's lines and this phone's scans in it. */
export function progressOf(boxId: string, lines: Line[], scans: Scan[]) {
  const scanned = new Set(scans.filter(it => !asksAgent(it)).map(it => tubeOfScan(it)?.sampleId));
  const toGo = linesThat('awaited', lines).filter(line => !scanned.has(line.id));
  const awaitedLabels = new Set(toGo.map(line => line.label));
  const listedLabels = new Set(lines.filter(it => it.state !== 'off').map(line => line.label));
  const total = lines.length - linesThat('off', lines).length;

  function isStranger(scan: Scan) {
    const tube = tubeIn(scan.answer);
    if (!tube) return !isUnsent(scan) && !listedLabels.has(scan.id);
    return Boolean(tube.booking?.withdrawn) || !cameTogether(boxId, tube.boxId);
  }

  return {
    total,
    done: total - toGo.length,
    toGo,
    strangers: scans.filter(isStranger),
    /** These tubes are here, so closing now would wrongly call them missing. */
    undecided: scans.filter(
      scan => asksAgent(scan) && awaitedLabels.has(scan.id) && !isStranger(scan)
    ),
  };
}
