import type { Writer } from '@/functions/core/firestore';
import { claimFile } from '@/functions/media/files';
import { unique } from '@/lib/lists';
import { currentReportPaths } from '@/lib/samples/report-changes';
import type { Sample } from '@/lib/schemas/sample';

/** Lets the sample's account open its current report, and leaves any other version to staff. */
export function updateReportAccess(writer: Writer, before: Sample, after: Sample) {
  const current = currentReportPaths(after);
  for (const path of unique([...currentReportPaths(before), ...current])) {
    claimFile(writer, path, current.includes(path) ? after.clientAccountId : null);
  }
}
