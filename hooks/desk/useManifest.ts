import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { useSession } from '@/contexts/AppContext';
import { useMenuSearch } from '@/hooks/menu/useMenu';
import { useTableFile } from '@/hooks/tables/useTableFile';
import { useAction } from '@/hooks/useAction';
import { useDefaultNow } from '@/hooks/useDefaultNow';
import { useSubmit } from '@/hooks/useSubmit';
import {
  MANIFEST_LAYOUT,
  manifestTemplate,
  readManifest,
  type ManifestAnswers,
} from '@/lib/desk/manifest';
import { collectedJustNow, registrationFormSchema } from '@/lib/desk/registration-form';
import { MIME } from '@/lib/media/file-types';
import type { Problem } from '@/lib/tables';
import { registerMany } from '@/services/desk/registration';

/** What the agent says about the whole box. */
const boxSchema = registrationFormSchema.pick({ clientAccountId: true, collectedAt: true });

const UNANSWERED: ManifestAnswers = {};

export interface Tally {
  registered: number;
  already: number;
  problems: Problem[];
}

/** A manifest from its file to its samples. It is in preview once it has a `box`. */
export function useManifest() {
  const session = useSession();
  const search = useMenuSearch();
  const file = useTableFile(MANIFEST_LAYOUT);
  const { table, options } = file.opened ?? {};
  const form = useForm({
    resolver: zodResolver(boxSchema),
    defaultValues: { clientAccountId: '', collectedAt: collectedJustNow() },
  });
  const checkClock = useDefaultNow(form, 'collectedAt', collectedJustNow);
  const [box, setBox] = useState<z.output<typeof boxSchema> | null>(null);
  // Answers outlast a step back, but another file or sheet may write its dates the other way round.
  const [given, setGiven] = useState<{ about: typeof options; answers: ManifestAnswers }>();
  const answers = given && given.about === options ? given.answers : UNANSWERED;
  const [done, setDone] = useState(0);
  const [result, setResult] = useState<Tally | null>(null);
  const manifest = useMemo(
    () =>
      search &&
      table &&
      box &&
      readManifest(table, { ...box, resolveTest: search.resolve }, answers),
    [table, box, search, answers]
  );

  const register = useAction(async (_, requestId) => {
    if (!manifest) return;
    const { samples, problems } = manifest;
    setDone(0);
    const registrations = samples.map(it => it.registration);
    const outcomes = await registerMany(session, registrations, requestId, setDone);
    const count = (outcome: string) => outcomes.filter(it => it.outcome === outcome).length;
    const refused = outcomes.flatMap((it, index) =>
      it.outcome === 'refused'
        ? { row: samples[index]?.row ?? null, message: it.refusal.message }
        : []
    );
    setResult({
      registered: count('registered'),
      already: count('already'),
      problems: [...refused, ...problems],
    });
  });

  return {
    file,
    form,
    box,
    preview: useSubmit(form, values => checkClock().then(() => setBox(values))).submit,
    stepBack: () => setBox(null),
    manifest,
    answers,
    answer: (next: ManifestAnswers) => setGiven({ about: options, answers: next }),
    register,
    done,
    result,
  };
}

export function useShareTemplate() {
  const { user, ports } = useSession();
  return useAction(async () => {
    const uri = await ports.device.files.write(`${user.id}/cache/manifest.csv`, manifestTemplate());
    await ports.device.sharing.share([{ uri, name: 'Sample manifest.csv', mime: MIME.csv }]);
  });
}
