import { parseMediaPath } from '@/lib/media/paths';
import { currentReportPaths } from '@/lib/reports/changes';
import { downloadsOf } from '@/services/media/downloads';
import { samplesOf } from '@/services/samples/store';
import type { Session } from '@/services/session/session';

/** Drops a client's copy of any report that is no longer current, for as long as this runs. */
export function dropStaleReports(session: Session): () => void {
  const store = samplesOf(session);
  const downloads = downloadsOf(session);
  async function sweep() {
    const copies = (await downloads.paths()).filter(
      path => parseMediaPath(path).purpose === 'report'
    );
    if (copies.length === 0 || !store.opened) return;
    const current = new Set(store.rows.all().flatMap(currentReportPaths));
    await Promise.allSettled(copies.filter(path => !current.has(path)).map(downloads.drop));
  }
  const stops = [store.hold(), store.updated.subscribe(sweep)];
  return () => stops.forEach(stop => stop());
}
