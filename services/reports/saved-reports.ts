import { chunk } from 'es-toolkit/array/chunk';
import { getDocsFromServer } from 'firebase/firestore';

import type { Filter } from '@/lib/live/query';
import { currentReportPaths } from '@/lib/reports/changes';
import { accountScope } from '@/services/live/account-scope';
import { buildQuery } from '@/services/live/build-query';
import { openRow } from '@/services/live/live-row';
import { createReader } from '@/services/live/reader';
import { downloadsOf } from '@/services/media/downloads';
import { samplesOf } from '@/services/samples/store';
import type { Session } from '@/services/session/session';

const PATHS_IN_A_QUERY = 10;

/** The sample of each of these files that is one of the account's reports. */
async function findSampleIds(session: Session, paths: string[]): Promise<Map<string, string>> {
  const pages = chunk(paths, PATHS_IN_A_QUERY).flatMap(some =>
    ['plainPath', 'letterheadPath'].map(async field => {
      const where: Filter[] = [...accountScope(session), [field, 'in', some]];
      const { docs } = await getDocsFromServer(
        buildQuery(session.db, { collection: 'reports', where })
      );
      return docs.map((report): [string, string] => [report.get(field), report.get('sampleId')]);
    })
  );
  return new Map((await Promise.all(pages)).flat());
}

/**
 * Follows the sample of each report that a client has saved, which also keeps that sample on the
 * phone. A copy is dropped only once the server has shown it to be withdrawn, replaced or moved.
 */
export function dropStaleReports(session: Session): () => void {
  const store = samplesOf(session);
  const downloads = downloadsOf(session);
  /** For each saved file, how to stop following its sample. Null until that sample is known. */
  const saved = new Map<string, (() => void) | null>();
  const strays = () => [...saved.keys()].filter(path => !saved.get(path));
  const drop = (path: string) => downloads.drop(path).then(listSaved, () => {});
  let stopped = false;

  function follow(path: string, sampleId: string | null) {
    if (saved.get(path) !== null) return;
    const sample = openRow(store, sampleId);
    const check = () => {
      const { row, loading, error } = sample.get();
      if (!loading && !error && !(row && currentReportPaths(row).includes(path))) drop(path);
    };
    saved.set(path, sample.subscribe(check));
    check();
    store.saveSoon();
  }

  /** Follows the strays whose samples are on the phone, and says whether any are left. */
  function hasStraysAfterLooking() {
    if (strays().length === 0) return false;
    for (const sample of store.rows.all()) {
      currentReportPaths(sample).forEach(path => follow(path, sample.id));
    }
    return strays().length > 0;
  }

  const finder = createReader(store, {
    needsFetch: hasStraysAfterLooking,
    async fetch() {
      const paths = strays();
      const sampleIds = await findSampleIds(session, paths);
      return () => paths.forEach(path => follow(path, sampleIds.get(path) ?? null));
    },
    state: () => null,
    same: Object.is,
  });

  function keepOnly(paths: Set<string>) {
    for (const [path, stopFollowing] of saved) {
      if (paths.has(path)) continue;
      stopFollowing?.();
      saved.delete(path);
    }
  }

  async function listSaved() {
    const paths = (await downloads.paths()).filter(path => path.startsWith('report/'));
    if (stopped) return;
    keepOnly(new Set(paths));
    paths.forEach(path => saved.set(path, saved.get(path) ?? null));
    finder.update();
  }

  const refresh = () => void listSaved().catch(() => {});
  const stops = [finder.subscribe(() => {}), downloads.added.subscribe(refresh)];
  refresh();
  return () => {
    stopped = true;
    stops.forEach(stop => stop());
    keepOnly(new Set());
  };
}
