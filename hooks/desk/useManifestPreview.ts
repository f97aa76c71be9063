import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useMenu, useMenuSearch } from '@/hooks/menu/useMenu';
import { queryState } from '@/hooks/query-state';
import { useAction } from '@/hooks/useAction';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import {
  createMenuLookup,
  mayNameClients,
  planManifest,
  readManifest,
  type KnownSample,
  type ManifestAnswers,
  type ManifestField,
} from '@/lib/desk/manifest';
import type { Table } from '@/lib/tables';
import {
  applyManifest,
  checkCodes,
  fetchActiveAccounts,
  type ManifestWork,
  type Tally,
} from '@/services/desk/manifest';

import type { Box } from './useManifest';

/** Each preview asks the server afresh. */
const NOT_KEPT = { gcTime: 0, structuralSharing: false };

/** A decision is about these very changes. If an answer alters them, it is asked for again. */
const keyOf = ({ sample, changes }: KnownSample) => [sample.id, ...changes].join();

/** What a manifest would do to what is registered, and the action that does it. */
export function useManifestPreview(
  table: Table<ManifestField>,
  box: Box,
  answers: ManifestAnswers,
  onDone: (tally: Tally) => void
) {
  const session = useSession();
  const search = useMenuSearch();
  const { menu: tests, ...menuState } = useMenu();
  const menu = useMemo(
    () => search && createMenuLookup([...tests.values()], search),
    [tests, search]
  );

  const namesClients = useMemo(() => mayNameClients(table), [table]);
  const accounts = useQuery({
    ...NOT_KEPT,
    queryKey: ['manifest accounts', namesClients],
    queryFn: () => (namesClients ? fetchActiveAccounts(session) : []),
  });
  const manifest = useMemo(
    () =>
      menu &&
      accounts.data &&
      readManifest(table, { ...box, menu, accounts: accounts.data }, answers),
    [table, box, menu, accounts.data, answers]
  );
  const holders = useQuery({
    ...NOT_KEPT,
    enabled: Boolean(manifest),
    queryKey: ['manifest codes', manifest?.codes],
    queryFn: () => checkCodes(session, manifest?.codes ?? []),
  });
  const plan = useMemo(
    () => manifest && holders.data && planManifest(manifest, holders.data),
    [manifest, holders.data]
  );

  const [decisions, setDecisions] = useState<Record<string, boolean>>({});
  const [progress, setProgress] = useState(0);
  const apply = useAction(async (work: ManifestWork, requestId) => {
    setProgress(0);
    onDone(await applyManifest(session, work, requestId, setProgress));
  });
  useKeepAwake(apply.busy);

  return {
    /** Null until the server has said what it holds. */
    checked: manifest && plan ? { ...manifest, ...plan } : null,
    failure: [menuState, queryState(accounts), queryState(holders)].find(({ error }) => error),
    noMenu: !menuState.loading && tests.size === 0,
    /** Whether to apply a sample's changes, or undefined until the agent has said. */
    decisionOn: (known: KnownSample) => decisions[keyOf(known)],
    /** Applies these samples' changes, and keeps every other as it is registered. */
    accept: (accepted: KnownSample[]) =>
      setDecisions(
        Object.fromEntries((plan?.changed ?? []).map(it => [keyOf(it), accepted.includes(it)]))
      ),
    apply: () =>
      plan && apply.run({ plan, updates: plan.changed.filter(it => decisions[keyOf(it)]) }),
    applying: apply.busy,
    progress,
  };
}
