import { useMemo, useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useMenuSearch } from '@/hooks/menu/useMenu';
import {
  manifestTemplate,
  readManifest,
  type ManifestAnswers,
  type ManifestTable,
} from '@/lib/manifest';
import type { Registration } from '@/lib/schemas/sample';
import type { Problem } from '@/lib/tables';
import { registerMany } from '@/services/registration';

import { useAction } from './useAction';

/** What the agent says about the whole box. */
export type Box = Pick<Registration, 'clientAccountId' | 'collectedAt'>;

export interface ManifestResult {
  registered: number;
  already: number;
  refused: Problem[];
}

export function useManifest(table: ManifestTable, box: Box) {
  const session = useSession();
  const search = useMenuSearch();
  const [answers, setAnswers] = useState<ManifestAnswers>({});
  const [done, setDone] = useState(0);
  const [result, setResult] = useState<ManifestResult | null>(null);
  const manifest = useMemo(
    () => search && readManifest(table, { ...box, resolveTest: search.resolve }, answers),
    [table, box, search, answers]
  );

  const register = useAction(async (_, requestId) => {
    const samples = manifest?.samples ?? [];
    setDone(0);
    const outcomes = await registerMany(
      session,
      samples.map(it => it.registration),
      requestId,
      setDone
    );
    const count = (outcome: string) => outcomes.filter(it => it.outcome === outcome).length;
    const refused = outcomes.flatMap((it, index) =>
      it.outcome === 'refused'
        ? { row: samples[index]?.row ?? null, message: it.refusal.message }
        : []
    );
    setResult({ registered: count('registered'), already: count('already'), refused });
  });

  return { manifest, answers, setAnswers, register, done, result };
}

export function useShareTemplate() {
  const { user, ports } = useSession();
  return useAction(async () => {
    const uri = await ports.device.files.write(`${user.id}/cache/manifest.csv`, manifestTemplate());
    await ports.device.sharing.share([{ uri, name: 'Sample manifest.csv', mime: 'text/csv' }]);
  });
}
