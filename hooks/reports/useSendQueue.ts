import { useEffect, useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useSampleCount, useSamples } from '@/hooks/samples/useSamples';
import { whatIsChecked, type HandedReport } from '@/lib/reports/handed-report';
import {
  NEW_QUEUE,
  partsLeft,
  turnsThatAre,
  withDue,
  withProgress,
  withState,
  type Progress,
  type SendQueue,
  type Turn,
  type TurnState,
} from '@/lib/reports/send-queue';
import type { ReportPart } from '@/lib/samples/report-part';
import { handoverOutbox, handoverRecords } from '@/services/reports/handover-records';
import type { Session } from '@/services/session/session';

import { useReportFile } from './useReports';

/** The next page is read while this many reports still wait. */
const READ_AHEAD = 3;

/** A print or a download leaves a report where it is in the queue. */
function progressOf(
  report: Pick<HandedReport, 'kind' | 'sampleId' | 'mobile' | 'versions'>,
  outcome: 'done' | 'not_done' | 'unknown'
): Progress[] {
  if (report.kind === 'by_hand') return [{ ...report, state: 'by_hand' }];
  const states = { done: 'sent', not_done: 'left', unknown: 'unconfirmed' } as const;
  return report.kind === 'send' ? [{ ...report, state: states[outcome] }] : [];
}

const notYetOnServer = (session: Session): Progress[] => [
  ...handoverOutbox(session)
    .get()
    .flatMap(({ payload: { kind, samples } }) =>
      samples.flatMap(it =>
        progressOf({ kind, sampleId: it.id, mobile: it.mobile, versions: [it.version] }, 'done')
      )
    ),
  ...handoverRecords(session)
    .unconfirmed.get()
    .flatMap(it => progressOf(it, 'unknown')),
];

export function useSendQueue() {
  const session = useSession();
  const list = useSamples('toSend');
  const { rows, complete, loading, error, loadMore } = list;
  const dueCount = useSampleCount('toSend');

  // `due` is the list that the queue was last brought in line with.
  const [state, setState] = useState<{ queue: SendQueue; due?: typeof list }>({ queue: NEW_QUEUE });
  let { queue } = state;
  if (state.due?.rows !== rows || state.due.complete !== complete) {
    queue = withDue(queue, rows, complete, notYetOnServer(session));
    setState({ queue, due: list });
  }

  useEffect(
    () =>
      handoverRecords(session).onOutcome((report, outcome) =>
        setState(known => ({
          queue: progressOf(report, outcome).reduce(withProgress, known.queue),
        }))
      ),
    [session]
  );

  const waiting = turnsThatAre(queue, 'waiting');
  const [turn, next] = waiting;
  const wantsMore = waiting.length <= READ_AHEAD && !complete && !loading && !error;
  useEffect(() => {
    if (wantsMore) loadMore();
  }, [wantsMore, loadMore]);

  const sample = rows.find(row => whatIsChecked(row) === turn?.key);
  const parts = turn && sample ? partsLeft(turn) : [];
  const [chosenPath, setChosenPath] = useState('');
  const part = parts.find(it => it.plainPath === chosenPath) ?? parts[0];
  const file = useReportFile(part);
  const [upcoming] = [...parts.filter(it => it !== part), ...(next ? partsLeft(next) : [])];
  // The next is fetched only once this one is in, so that they do not share a weak network.
  useReportFile(file.uri ? upcoming : undefined);

  function move(turns: Turn[], to: TurnState) {
    const keys = turns.map(it => it.key);
    setState(known => ({ queue: withState(known.queue, it => keys.includes(it.key), to) }));
  }

  const counted = queue.turns.length - turnsThatAre(queue, 'gone').length;
  return {
    list,
    queue,
    turn,
    /** The turn's sample as it is now. There is none once that report is no longer due. */
    sample,
    /** Its parts that have yet to go, and the one of them on screen. */
    parts,
    part,
    showPart: (it: ReportPart) => setChosenPath(it.plainPath),
    file,
    behind: counted - waiting.length,
    total: counted + (complete ? 0 : Math.max(0, dueCount - rows.length)),
    skip: () => move(waiting.slice(0, 1), 'left'),
    goBackTo: (turns: Turn[]) => move(turns, 'waiting'),
  };
}
