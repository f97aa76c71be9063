import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { useManifestReading } from '@/hooks/desk/useManifestReading';
import { useMenu, useMenuSearch } from '@/hooks/menu/useMenu';
import { useOwnAccount } from '@/hooks/people/usePeople';
import { useTableFile } from '@/hooks/tables/useTableFile';
import { useProgress } from '@/hooks/tables/useWork';
import { useAction } from '@/hooks/useAction';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useSubmit } from '@/hooks/useSubmit';
import { isTooLong, planBookings, plannedBookings } from '@/lib/bookings/spreadsheet';
import { MANIFEST_LAYOUT, type ManifestAnswers, type ManifestField } from '@/lib/desk/manifest';
import { collectedJustNow, registrationFormSchema } from '@/lib/desk/registration-form';
import type { Table } from '@/lib/tables';
import { saveBooking } from '@/services/bookings/changes';

import { useLabelCheck } from './useLabelCheck';

const timeSchema = registrationFormSchema.pick({ collectedAt: true });
const UNANSWERED: ManifestAnswers = {};

export type BookingPlan = ReturnType<typeof planBookings>;

/** The steps of booking from a file. It is in preview once it has `collectedAt`, and done with a `result`. */
export function useBookMany() {
  // The menu loads while the user is choosing the file.
  useMenuSearch();
  const file = useTableFile(MANIFEST_LAYOUT);
  const form = useForm({
    resolver: zodResolver(timeSchema),
    defaultValues: { collectedAt: collectedJustNow() },
  });
  const [collectedAt, setCollectedAt] = useState<number | null>(null);
  const [result, finish] = useState<BookingPlan | null>(null);
  // Answers outlast a step back, but not a change of file or sheet.
  const about = file.opened?.options;
  const [given, setGiven] = useState({ about, answers: UNANSWERED });
  return {
    file,
    form,
    collectedAt,
    preview: useSubmit(form, async values => setCollectedAt(values.collectedAt)).submit,
    stepBack: () => setCollectedAt(null),
    answers: given.about === about ? given.answers : UNANSWERED,
    answer: (answers: ManifestAnswers) => setGiven({ about, answers }),
    result,
    finish,
  };
}

/** What a file would book, and the action that books it. */
export function useBookingPlan(
  table: Table<ManifestField>,
  collectedAt: number,
  answers: ManifestAnswers,
  onDone: (plan: BookingPlan) => void
) {
  const session = useSession();
  const id = session.user.clientAccountId ?? '';
  const name = useOwnAccount()?.name ?? 'This account';
  const { error, retry } = useMenu();
  const checking = useProgress();
  const context = useMemo(
    () => ({ clientAccountId: id, accounts: [{ id, name }], collectedAt }),
    [id, name, collectedAt]
  );
  const { manifest, setAside, busy } = useManifestReading(table, context, answers, checking);

  const codes = manifest?.codes ?? [];
  const tooMany = manifest ? isTooLong(manifest) : false;
  const labels = useLabelCheck(tooMany ? [] : codes);
  // Its own bookings take their labels as it goes, and what is shown must stay what is written.
  const [running, setRunning] = useState<{ plan: BookingPlan; done: number } | null>(null);
  const ready = manifest && !tooMany && !labels.checking;
  const plan = running?.plan ?? (ready ? planBookings(manifest, labels.clashOf) : null);

  const apply = useAction(async () => {
    if (!plan) return;
    try {
      for (const [done, content] of plannedBookings(plan).entries()) {
        setRunning({ plan, done });
        await saveBooking(session, content);
      }
      onDone(plan);
    } finally {
      setRunning(null);
    }
  });
  useKeepAwake(apply.busy);

  return {
    checked: manifest && plan && { ...manifest, ...plan },
    /** What is shown does not yet follow the last answer, so it must not be booked. */
    outdated: busy,
    checking,
    setAside,
    tooMany,
    thorough: labels.thorough,
    menuFailure: error && { error, onRetry: retry },
    apply,
    progress: running ? running.done / running.plan.fresh.length : 0,
  };
}
