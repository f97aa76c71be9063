import { ProblemCallout } from '@/components/samples/ProblemCallout';
import { sampleHeading } from '@/components/samples/WithSample';
import { Chip } from '@/components/ui/Chip';
import { PdfPane } from '@/components/ui/PdfPane';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { WarningBar } from '@/components/ui/WarningBar';
import { useMarkNewsRead } from '@/hooks/notifications/useNotificationList';
import { useReportFile } from '@/hooks/reports/useReports';
import { useHeadline } from '@/hooks/samples/useHeadline';
import { useNow } from '@/hooks/useNow';
import { reportOf, type ReportPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';
import { formatWhen } from '@/lib/time';

import { CorrectionNote } from './CorrectionNote';
import { DownloadButton } from './DownloadButton';
import { HandoverButtons } from './HandoverButtons';
import { HandoverQuestion } from './HandoverQuestion';
import { LetterheadToggle } from './LetterheadToggle';
import { PatientMobile } from './PatientMobile';

function CurrentReport({ sample, report }: { sample: Sample; report: ReportPart }) {
  const file = useReportFile(sample);
  const { text } = useHeadline(sample);
  const recalled = sample.attention === 'resend';
  const note = !recalled && report.handovers.length > 0 ? text : undefined;
  const now = useNow();
  const stamped = report.letterheadPath !== report.plainPath;
  return (
    <Screen
      fill
      wide
      title={sample.patientName}
      subtitle={dotted(sample.code, `Published ${formatWhen(report.publishedAt, now)}`)}
      chip={
        <Chip label={`Version ${report.version}`} tone={report.version > 1 ? 'warning' : 'good'} />
      }
      tools={
        <>
          {stamped ? (
            <LetterheadToggle />
          ) : (
            <Text capped variant="caption">
              This report has no letterhead.
            </Text>
          )}
          <PatientMobile mobile={sample.patientMobile} note={note} />
        </>
      }
      footer={
        <HandoverButtons sample={sample} shown={Boolean(file.uri)}>
          <DownloadButton samples={[sample]} disabled={!file.uri} />
        </HandoverButtons>
      }
    >
      {recalled && <WarningBar icon="alert-circle" title={text} />}
      <CorrectionNote part={report} />
      <PdfPane {...file} />
      <HandoverQuestion about={it => it.sampleId === sample.id} />
    </Screen>
  );
}

export function ReportViewer({ sample }: { sample: Sample }) {
  const report = reportOf(sample);
  useMarkNewsRead(sample);
  // Keyed by version, so that a correction also stops a send that was begun on the old one.
  if (report && !report.withdrawnReason)
    return <CurrentReport key={report.version} sample={sample} report={report} />;
  return (
    <Screen {...sampleHeading(sample)}>
      <ProblemCallout sample={sample} />
      <EmptyState
        icon="document-text-outline"
        title="No report to show"
        message="It will open here as soon as the laboratory publishes it."
      />
    </Screen>
  );
}
