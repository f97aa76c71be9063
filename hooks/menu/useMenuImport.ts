import { useCallback, useMemo, useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useSetAsideRows } from '@/hooks/tables/useSetAsideRows';
import type { OpenedTable } from '@/hooks/tables/useTableFile';
import { useProgress, useWork } from '@/hooks/tables/useWork';
import { useAction } from '@/hooks/useAction';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import type { AppError } from '@/lib/errors';
import {
  mayImport,
  MENU_LAYOUT,
  menuQuestions,
  planMenuImport,
  readMenuTable,
  testsToWrite,
  type IfCodeClashes,
  type MenuAnswers,
  type MenuField,
  type PlanChoices,
} from '@/lib/menu/file';
import { countOf } from '@/lib/text';
import { importTests } from '@/services/menu/import-tests';

import { useMenu } from './useMenu';

export type ImportChoices = PlanChoices & { ifClash: IfCodeClashes };

/** What a table would do to the live menu. After a failure, that is what is left to do. */
export function useMenuImport({ file, table }: OpenedTable<MenuField>, onDone: () => void) {
  const session = useSession();
  const { toast } = useFeedback();
  const { menu, loading, current } = useMenu();
  const [choices, setChoices] = useState<ImportChoices>({
    deactivateAbsent: false,
    ifClash: 'leave',
  });
  const { ifClash } = choices;
  const [progress, setProgress] = useState<{ done: number; total: number } | null>(null);
  const [failure, setFailure] = useState<AppError | null>(null);
  const [answers, setAnswers] = useState<MenuAnswers>({});

  const checking = useProgress();
  const asked = useWork(
    useCallback(() => menuQuestions(table), [table]),
    checking,
    [0, 0.1]
  );
  const questions = asked.result ?? [];
  const settled = asked.result !== undefined && mayImport(questions, answers);
  const setAside = useSetAsideRows(table, MENU_LAYOUT);
  const reading = useWork(
    useMemo(
      () => (settled ? () => readMenuTable(table, answers) : null),
      [settled, table, answers]
    ),
    checking,
    [0.1, 0.7]
  );
  const read = settled && !loading && !progress ? reading.result : undefined;
  const planning = useWork(
    useMemo(
      () => read && (() => planMenuImport([...menu.values()], read, ifClash)),
      [menu, read, ifClash]
    ),
    checking,
    [0.7, 1]
  );
  const plan = planning.result;
  const busy = [asked, setAside, reading, planning].some(work => work.busy);
  const changes = useMemo(() => (plan ? testsToWrite(plan, choices) : []), [plan, choices]);
  const undecided = Boolean(plan?.inactive.length) && choices.reactivate === undefined;

  const apply = useAction(
    async () => {
      const total = changes.length;
      setFailure(null);
      await importTests(session, file.name, changes, done => setProgress({ done, total }));
      toast({ title: 'Menu imported', body: `${countOf(total, 'change')} from ${file.name}` });
      onDone();
    },
    error => {
      setProgress(null);
      setFailure(error);
    }
  );
  useKeepAwake(apply.busy);

  return {
    questions,
    answers,
    setAnswers,
    /** There is no plan to show yet, though nothing waits for an answer. */
    awaited: !plan && !progress && (settled || asked.busy),
    checking,
    plan,
    setAside: setAside.result ?? [],
    choices,
    choose: (choice: Partial<ImportChoices>) => setChoices({ ...choices, ...choice }),
    /** The admin has yet to say whether the list's inactive tests come back. */
    undecided,
    changeCount: progress?.total ?? changes.length,
    /** A plan against an older menu could undo someone's edit. */
    canApply: current && !busy && !undecided && changes.length > 0,
    apply,
    progress,
    failure,
  };
}
