import { useEffect, useMemo, useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useSamplesById } from '@/hooks/samples/useChosenSamples';
import { useShowError } from '@/hooks/useShowError';
import { useSignal } from '@/hooks/useSignal';
import { serverNow, stopwatch } from '@/lib/clock';
import { cleanSampleCode, splitSampleCodes } from '@/lib/codes';
import { sortIntoPiles, type Scan } from '@/lib/desk/open-box';
import { scanOutcome, tubeOf } from '@/lib/samples/scanned';
import { countOf, dotted } from '@/lib/text';
import { scanLogOf } from '@/services/desk/scan-log';

/** A camera reports a label many times a second, so it counts again only after being out of view. */
const OUT_OF_VIEW = 3000;
const NO_SCANS: Scan[] = [];

const heldId = ({ answer }: Scan) => (answer.outcome === 'on_hold' ? answer.sampleId : null);

/** A hold is often settled while its box is still open. */
function useWithHoldsFollowed(scans: Scan[]) {
  const held = useSamplesById(useMemo(() => scans.flatMap(scan => heldId(scan) ?? []), [scans]));
  return scans.map((scan): Scan => {
    const sample = held.find(it => it.id === heldId(scan));
    if (!sample?.receivedAt) return scan;
    return {
      ...scan,
      answer: { ...tubeOf(sample), outcome: scanOutcome(sample, true, serverNow()) },
    };
  });
}

export function useScanLog(onAnswers: (answers: Scan['answer'][]) => void) {
  const log = scanLogOf(useSession());
  const { value: box, loaded } = useSignal(log);
  const scans = useWithHoldsFollowed(box?.scans ?? NO_SCANS);
  const piles = sortIntoPiles(scans);
  const [lastSeen] = useState(() => new Map<string, number>());
  const { confirm, toast } = useFeedback();
  const showError = useShowError();
  useEffect(() => log.onAnswers(onAnswers), [log, onAnswers]);
  useEffect(() => log.onNotSaved(showError), [log, showError]);

  /** Resolves to whether the box was finished. */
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
    await log.finish();
    toast({ title: dotted('Box finished', `${inLab.length} in the lab`) });
    return true;
  }

  return {
    loaded,
    startedAt: box?.startedAt,
    scans,
    piles,
    finish,
    askAgain: log.askAgain,
    addList: (text: string) => log.add(splitSampleCodes(text)),
    addFromCamera(label: string) {
      if (stopwatch() - (lastSeen.get(label) ?? -Infinity) > OUT_OF_VIEW)
        log.add([cleanSampleCode(label)]);
      lastSeen.set(label, stopwatch());
    },
  };
}

export type ScanLog = ReturnType<typeof useScanLog>;

export function useScanActions({ id, answer }: Scan) {
  const log = scanLogOf(useSession());
  const { confirm } = useFeedback();
  const recorded = answer.outcome === 'received' || answer.outcome === 'on_hold';
  const question = {
    title: `Take ${id} off this list?`,
    message:
      'Its arrival stays recorded. If the tube is not here, open the sample and hold or reject it.',
    verb: 'Take off',
  };
  return {
    accept: (code: string) => log.add([code], id),
    async remove() {
      if (!recorded || (await confirm(question))) await log.remove(id);
    },
  };
}
