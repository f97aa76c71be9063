import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useMenu } from '@/hooks/menu/useMenu';
import { queryState } from '@/hooks/query-state';
import { useProgress, useWork, whileShowing } from '@/hooks/tables/useWork';
import { useAction } from '@/hooks/useAction';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import {
  mayNameClients,
  planManifest,
  type KnownSample,
  type Manifest,
  type ManifestAnswers,
  type ManifestField,
} from '@/lib/desk/manifest';
import type { CodeHolder } from '@/lib/samples/contract';
import type { Table } from '@/lib/tables';
import {
  applyManifest,
  checkCodes,
  fetchActiveAccounts,
  type ManifestWork,
  type Tally,
} from '@/services/desk/manifest';

import type { Box } from './useManifest';
import { useManifestReading } from './useManifestReading';

/** Each preview asks the server afresh. */
const NOT_KEPT = { gcTime: 0, structuralSharing: false };

/** The shares of the time by which the rows are read, and the server has said what it holds. */
const [READ, COMPARED] = [0.6, 0.95];

function* compare(manifest: Manifest, holders: Map<string, CodeHolder>) {
  const { questions, unreadColumns } = manifest;
  return { questions, unreadColumns, ...(yield* planManifest(manifest, holders)) };
}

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
  const { menu: tests, ...menuState } = useMenu();
  const checking = useProgress();

  const naming = useWork(useCallback(() => mayNameClients(table), [table]));
  const namesClients = naming.result;
  const accounts = useQuery({
    ...NOT_KEPT,
    enabled: namesClients !== undefined,
    queryKey: ['manifest accounts', namesClients],
    queryFn: () => (namesClients ? fetchActiveAccounts(session) : []),
  });
  const context = useMemo(
    () => accounts.data && { ...box, accounts: accounts.data },
    [box, accounts.data]
  );
  const { manifest, setAside, busy } = useManifestReading(table, context, answers, checking, [
    0,
    READ,
  ]);

  // A key is hashed at every render, which is slow for a long list and quick for one text.
  const codes = useMemo(() => manifest?.codes.join('\n'), [manifest]);
  const holders = useQuery({
    ...NOT_KEPT,
    enabled: Boolean(manifest),
    queryKey: ['manifest codes', codes],
    queryFn: ({ signal }) =>
      whileShowing(checking, [READ, COMPARED], onProgress =>
        checkCodes(session, manifest?.codes ?? [], { signal, onProgress })
      ),
  });
  const known = holders.data;
  const planning = useWork(
    useMemo(() => manifest && known && (() => compare(manifest, known)), [manifest, known]),
    checking,
    [COMPARED, 1]
  );
  const plan = planning.result;

  const [decisions, setDecisions] = useState<Record<string, boolean>>({});
  const [progress, setProgress] = useState(0);
  const apply = useAction(async (work: ManifestWork, requestId) => {
    setProgress(0);
    onDone(await applyManifest(session, work, requestId, setProgress));
  });
  useKeepAwake(apply.busy);

  return {
    /** Undefined until the server has said what it holds. */
    checked: plan,
    /** What is shown does not yet follow the last answer, so it must not be applied. */
    outdated: naming.busy || busy || planning.busy,
    checking,
    setAside,
    failure: [menuState, queryState(accounts), queryState(holders)].find(({ error }) => error),
    noMenu: !menuState.loading && tests.size === 0,
    /** Whether to apply a sample's changes, or undefined until the agent has said. */
    decisionOn: (known: KnownSample) => decisions[keyOf(known)],
    /** Applies these samples' changes, and keeps every other as it is registered. */
    accept(accepted: KnownSample[]) {
      const chosen = new Set(accepted);
      setDecisions(
        Object.fromEntries((plan?.changed ?? []).map(it => [keyOf(it), chosen.has(it)]))
      );
    },
    apply: () =>
      plan && apply.run({ plan, updates: plan.changed.filter(it => decisions[keyOf(it)]) }),
    applying: apply.busy,
    progress,
  };
}
