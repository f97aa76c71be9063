import { useState } from 'react';

import { RowsSkeleton } from '@/components/lists/GroupedList';
import { Sheet } from '@/components/modals/Sheet';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { PdfPane } from '@/components/ui/PdfPane';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import { queryState } from '@/hooks/query-state';
import { useReportVersions } from '@/hooks/reports/useReports';
import { useNow } from '@/hooks/useNow';
import { currentReportPaths } from '@/lib/reports/changes';
import { isWhole, partName } from '@/lib/reports/part-names';
import type { Report } from '@/lib/reports/report';
import { partHolding } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';
import { formatMoment } from '@/lib/time';

function VersionSheet({ report, onClose }: { report: Report; onClose(): void }) {
  return (
    <Sheet
      fill
      title={`Version ${report.version}`}
      subtitle="The client can no longer open this"
      onClose={onClose}
    >
      <PdfPane {...useMediaFile(report.plainPath)} />
    </Sheet>
  );
}

function fateOf(sample: Sample, { version }: Report): string {
  const before = partHolding(sample, version)?.earlier.find(it => it.version === version);
  if (!before) return 'Withdrawn';
  return before.wrong ? 'Corrected since' : 'Superseded';
}

function EarlierReports({ sample }: { sample: Sample }) {
  const versions = useReportVersions(sample);
  const { data = [] } = versions;
  const { loading, error, retry } = queryState(versions);
  const [open, setOpen] = useState<Report | null>(null);
  const now = useNow();
  const earlier = data.filter(report => !currentReportPaths(sample).includes(report.plainPath));
  return (
    <Card title="Earlier reports">
      {loading ? (
        <RowsSkeleton bare icons rows={1} />
      ) : (
        <Rows>
          {error && (
            <ListRow
              icon="refresh"
              tone="warning"
              title="Retry"
              detail={error.message}
              onPress={retry}
            />
          )}
          {earlier.map(report => (
            <ListRow
              key={report.id}
              icon="document-outline"
              tone="neutral"
              title={dotted(
                `Version ${report.version}`,
                !isWhole(sample, report) && partName(sample, report)
              )}
              detail={dotted(
                formatMoment(report.publishedAt, now),
                report.preliminary && 'Preliminary',
                fateOf(sample, report)
              )}
              onPress={() => setOpen(report)}
            />
          ))}
        </Rows>
      )}
      {open && <VersionSheet report={open} onClose={() => setOpen(null)} />}
    </Card>
  );
}

/** Replaced and withdrawn versions, which are kept for staff alone. */
export function ReportVersions({ sample }: { sample: Sample }) {
  const hasAny = sample.parts.some(part => part.withdrawnReason || part.earlier.length > 0);
  return hasAny ? <EarlierReports sample={sample} /> : null;
}
