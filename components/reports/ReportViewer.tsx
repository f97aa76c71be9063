import { useState } from 'react';

import { ProblemCallout } from '@/components/samples/ProblemCallout';
import { sampleHeading } from '@/components/samples/WithSample';
import { Chip } from '@/components/ui/Chip';
import { PdfPane } from '@/components/ui/PdfPane';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { WarningBar } from '@/components/ui/WarningBar';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import { usePlainReports } from '@/hooks/reports/useReports';
import { useNow } from '@/hooks/useNow';
import { headline } from '@/lib/samples/describe';
import { reportOf, type ReportPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';
import { formatWhen } from '@/lib/time';
import { reportPath } from '@/services/reports/handover';

import { CorrectionNote } from './CorrectionNote';
import { HandoverButtons } from './HandoverButtons';
import { LetterheadToggle } from './LetterheadToggle';
import { SendSheet } from './SendSheet';

function CurrentReport({ sample, report }: { sample: Sample; report: ReportPart }) {
  const [plain, , choiceKnown] = usePlainReports();
  const file = useMediaFile(choiceKnown ? reportPath(report, plain) : null);
  const [sending, setSending] = useState(false);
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
        stamped ? (
          <LetterheadToggle />
        ) : (
          <Text capped variant="caption">
            This report has no letterhead.
          </Text>
        )
      }
      footer={
        <HandoverButtons
          samples={[sample]}
          label="Send to patient"
          icon="paper-plane"
          disabled={!file.uri}
          onPress={() => setSending(true)}
        />
      }
    >
      {sample.attention === 'resend' && (
        <WarningBar icon="alert-circle" title={headline(sample, now).text} />
      )}
      <CorrectionNote part={report} />
      <PdfPane {...file} />
      {sending && (
        <SendSheet sample={sample} version={report.version} onClose={() => setSending(false)} />
      )}
    </Screen>
  );
}

export function ReportViewer({ sample }: { sample: Sample }) {
  const report = reportOf(sample);
  // Keyed by version, so that a correction also closes a Send that was begun on the old one.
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
