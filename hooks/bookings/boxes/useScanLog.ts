import { compact } from 'es-toolkit/array/compact';
import { useEffect, useMemo, useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useSamplesById } from '@/hooks/samples/useChosenSamples';
import { useShowError } from '@/hooks/useShowError';
import { useSignal } from '@/hooks/useSignal';
import { progressOf, withLinesOffered } from '@/lib/bookings/boxes/progress';
import { sortIntoPiles, type Scan } from '@/lib/bookings/boxes/scan-list';
import { serverNow, stopwatch } from '@/lib/clock';
import { cleanSampleCode, splitSampleCodes } from '@/lib/codes';
import { scanOutcome, tubeOf } from '@/lib/samples/scanned';
import { countOf, dotted } from '@/lib/text';
import { receivingOf } from '@/services/bookings/boxes/receiving';
import { scanLogOf } from '@/services/bookings/boxes/scan-log';

import { useExpectedBookings } from './useBoxes';

/** A camera reports a label many times a second, so it counts again only after being out of view. */
const OUT_OF_VIEW = 3000;

const heldId = ({ answer }: Scan) => (answer.outcome === 'on_hold' ? answer.sampleId : null);

/** A hold is often settled while its box is still open. */
function useWithHoldsFollowed(scans: Scan[]) {
  const ids = compact(scans.map(heldId)).join();
  const held = useSamplesById(useMemo(() => compact(ids.split(',')), [ids]));
  return scans.map((scan): Scan => {
    const sample = held.find(it => it.id === heldId(scan));
    if (!sample?.receivedAt || sample.status === 'on_hold') return scan;
    return {
      ...scan,
      answer: { ...tubeOf(sample), outcome: scanOutcome(sample, true, serverNow()) },
    };
  });
}

/** `signal` tells the agent's hand whether all is well, as soon as either the phone or the server knows. */
export function useScanLog(signal: (isWell: boolean) => void) {
  const session = useSession();
  const [log, receiving] = [scanLogOf(session), receivingOf(session)];
  const { scans: all, boxId, loaded } = useSignal(log);
  const open = useSignal(receiving.openBox);
  const scans = useWithHoldsFollowed(all.filter(scan => scan.boxId === boxId)).map(scan =>
    withLinesOffered(scan, open?.lines ?? [])
  );
  const piles = sortIntoPiles(scans);
  const [lastSeen] = useState(() => new Map<string, number>());
  const { confirm, toast } = useFeedback();
  const showError = useShowError();
  useExpectedBookings();
  useEffect(() => log.onNotSaved(showError), [log, showError]);
  useEffect(
    () =>
      log.onAnswers(answered => {
        const news = answered.filter(
          ({ seen, answer }) => !seen || !['received', 'failed'].includes(answer.outcome)
        );
        if (news.length > 0) signal(news.every(scan => scan.answer.outcome === 'received'));
      }),
    [log, signal]
  );

  function add(codes: string[]) {
    receiving.scan(codes);
    const [latest] = log.get().scans;
    if (latest?.seen && codes.includes(latest.id)) signal(true);
  }

  /** For tubes that came with no list. Resolves to whether they were finished. */
  async function finish() {
    const { aside, unsent, inLab } = piles;
    const left = [
      unsent.length > 0 &&
        `${countOf(unsent.length, 'scan')} got no answer and will not be sent again.`,
      aside.length > 0 && `${countOf(aside.length, 'tube')} to set aside will no longer be listed.`,
    ].filter(Boolean);
    const question = { title: 'Finish this box?', message: left.join(' '), verb: 'Finish' };
    if (left.length > 0 && !(await confirm({ ...question, danger: unsent.length > 0 })))
      return false;
    await log.finish(boxId, scans);
    toast({ title: dotted('Box finished', `${inLab.length} in the lab`) });
    return true;
  }

  return {
    loaded,
    open: open && { ...open, ...progressOf(open.id, open.lines, scans) },
    scans,
    piles,
    finish,
    putAside: () => log.open(null),
    askAgain: log.askAgain,
    addList: (text: string) => add(splitSampleCodes(text)),
    addFromCamera(label: string) {
      if (stopwatch() - (lastSeen.get(label) ?? -Infinity) > OUT_OF_VIEW)
        add([cleanSampleCode(label)]);
      lastSeen.set(label, stopwatch());
    },
  };
}

export type ScanLog = ReturnType<typeof useScanLog>;
export type BoxInHand = NonNullable<ScanLog['open']>;
