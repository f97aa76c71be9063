import { useMemo, useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import type { OpenedTable } from '@/hooks/tables/useTableFile';
import { useAction } from '@/hooks/useAction';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import type { AppError } from '@/lib/errors';
import {
  mayImport,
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

  const questions = useMemo(() => menuQuestions(table), [table]);
  const settled = mayImport(questions, answers);
  const read = useMemo(
    () => (settled ? readMenuTable(table, answers) : null),
    [settled, table, answers]
  );
  const plan = useMemo(
    () => (loading || progress || !read ? null : planMenuImport([...menu.values()], read, ifClash)),
    [loading, progress, menu, read, ifClash]
  );
  const changes = plan ? testsToWrite(plan, choices) : [];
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
    settled,
    plan,
    choices,
    choose: (choice: Partial<ImportChoices>) => setChoices({ ...choices, ...choice }),
    /** The admin has yet to say whether the list's inactive tests come back. */
    undecided,
    changeCount: progress?.total ?? changes.length,
    /** A plan against an older menu could undo someone's edit. */
    canApply: current && !undecided && changes.length > 0,
    apply,
    progress,
    failure,
  };
}
