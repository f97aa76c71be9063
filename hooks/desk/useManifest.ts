import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useSession } from '@/contexts/AppContext';
import { useMenuSearch } from '@/hooks/menu/useMenu';
import { useTableFile } from '@/hooks/tables/useTableFile';
import { useAction } from '@/hooks/useAction';
import { useDefaultNow } from '@/hooks/useDefaultNow';
import { useSubmit } from '@/hooks/useSubmit';
import { MANIFEST_LAYOUT, manifestTemplate, type ManifestAnswers } from '@/lib/desk/manifest';
import { collectedJustNow, registrationFormSchema } from '@/lib/desk/registration-form';
import { MIME } from '@/lib/media/file-types';
import type { Tally } from '@/services/desk/manifest';

import { useSentManifest } from './useSentManifest';

/** What the agent says about the whole box. A file that names its clients needs no account. */
const boxSchema = registrationFormSchema.pick({ clientAccountId: true, collectedAt: true });
const mixedBoxSchema = boxSchema.extend({ clientAccountId: z.string() });
export type Box = z.output<typeof boxSchema>;

const UNANSWERED: ManifestAnswers = {};

/** The steps of adding a manifest. It is in preview once it has a `box`, and done with a `result`. */
export function useManifest() {
  // The menu loads while the agent is choosing the file.
  useMenuSearch();
  const sent = useSentManifest();
  const file = useTableFile(MANIFEST_LAYOUT, sent?.download);
  const { table, options } = file.opened ?? {};
  const namesClients = table?.columns.client !== undefined;
  const form = useForm({
    resolver: zodResolver(namesClients ? mixedBoxSchema : boxSchema),
    defaultValues: { clientAccountId: sent?.account ?? '', collectedAt: collectedJustNow() },
  });
  const checkClock = useDefaultNow(form, 'collectedAt', collectedJustNow);
  // Preview may wait for the server's time, and the agent can choose another file or sheet meanwhile.
  const [previewed, setPreviewed] = useState<{ about: typeof options; box: Box }>();
  // Answers outlast a step back, but another file or sheet may write its dates the other way round.
  const [given, setGiven] = useState<{ about: typeof options; answers: ManifestAnswers }>();
  const [result, finish] = useState<Tally | null>(null);

  return {
    file,
    form,
    namesClients,
    box: previewed && previewed.about === options ? previewed.box : null,
    preview: useSubmit(form, box => checkClock().then(() => setPreviewed({ about: options, box })))
      .submit,
    stepBack: () => setPreviewed(undefined),
    answers: given && given.about === options ? given.answers : UNANSWERED,
    answer: (next: ManifestAnswers) => setGiven({ about: options, answers: next }),
    finish,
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
