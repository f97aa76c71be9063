import { union } from 'es-toolkit/array/union';

import type { Writer } from '@/functions/core/firestore';
import { claimFile } from '@/functions/media/files';
import { currentReportPaths } from '@/lib/reports/changes';
import type { Sample } from '@/lib/samples/sample';

const readerOf = (sample: Sample, path: string) =>
  currentReportPaths(sample).includes(path) ? sample.clientAccountId : null;

/** Lets the sample's account open its current parts, and leaves any other version to staff. */
export function updateReportAccess(writer: Writer, before: Sample, after: Sample) {
  for (const path of union(currentReportPaths(before), currentReportPaths(after))) {
    const reader = readerOf(after, path);
    if (reader !== readerOf(before, path)) claimFile(writer, path, reader);
  }
}
