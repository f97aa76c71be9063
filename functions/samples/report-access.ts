import { uniq } from 'es-toolkit/array/uniq';

import type { Writer } from '@/functions/core/firestore';
import { claimFile } from '@/functions/media/files';
import { currentReportPaths } from '@/lib/reports/changes';
import type { Sample } from '@/lib/samples/sample';

/** Lets the sample's account open its current report, and leaves any other version to staff. */
export function updateReportAccess(writer: Writer, before: Sample, after: Sample) {
  const current = currentReportPaths(after);
  for (const path of uniq([...currentReportPaths(before), ...current])) {
    claimFile(writer, path, current.includes(path) ? after.clientAccountId : null);
  }
}
