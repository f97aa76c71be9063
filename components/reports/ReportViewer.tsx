import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ProblemCallout } from '@/components/samples/ProblemCallout';
import { sampleHeading } from '@/components/samples/WithSample';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { PdfPane } from '@/components/ui/PdfPane';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { WarningBar } from '@/components/ui/WarningBar';
import { useMarkNewsRead } from '@/hooks/notifications/useNotificationList';
import { useDelivery } from '@/hooks/reports/useDelivery';
import { useReportFile } from '@/hooks/reports/useReports';
import { useViewedParts, type ViewedParts } from '@/hooks/reports/useViewedParts';
import { useNow } from '@/hooks/useNow';
import { isWhole, partName } from '@/lib/reports/part-names';
import { isVoided } from '@/lib/samples/ordered-test';
import { testsOfPart, type ReportPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';
import { formatWhen } from '@/lib/time';

import { CorrectionNote } from './CorrectionNote';
import { DownloadButton } from './DownloadButton';
import { HandoverButtons } from './HandoverButtons';
import { HandoverQuestion } from './HandoverQuestion';
import { LetterheadToggle } from './LetterheadToggle';
import { PartTabs } from './PartTabs';
import { PatientMobile } from './PatientMobile';

function PartChip({ sample, part }: { sample: Sample; part: ReportPart }) {
  if (part.preliminary) return <Chip label="Preliminary" tone="warning" icon="hourglass" />;
  if (part.correctedReason)
    return <Chip label={`Version ${part.version}`} tone="warning" icon="refresh-circle" />;
  return isWhole(sample, part) ? (
    <Chip label="Final" tone="good" icon="checkmark-circle" />
  ) : (
    <Chip label="Part report" tone="info" icon="documents" />
  );
}

/** Why the user should think twice before sending, or will not find a part that was here. */
function Warnings({ sample }: { sample: Sample }) {
  const withdrawn = sample.parts.filter(
    it => it.withdrawnReason && testsOfPart(sample, it).length > 0
  );
  const warnings = [
    ...(sample.status === 'on_hold' ? [dotted('On hold', sample.statusReason)] : []),
    ...withdrawn.map(it => `${partName(sample, it, 1)} was withdrawn: ${it.withdrawnReason}`),
  ];
  return warnings.map(title => <WarningBar key={title} icon="alert-circle" title={title} />);
}

function CurrentReport({ sample, viewed }: { sample: Sample; viewed: ViewedParts }) {
  const { parts, onScreen, going, show, together, setTogether } = viewed;
  const file = useReportFile(onScreen);
  const { text, recalled } = useDelivery(sample, onScreen);
  const now = useNow();
  // On a small phone, or with large text, the controls leave the PDF only a strip.
  const [enlarged, setEnlarged] = useState(false);
  const stamped = going.some(part => part.letterheadPath !== part.plainPath);
  const scopes = [
    { value: true, label: parts.length > 2 ? `All ${parts.length} parts` : 'Both parts' },
    { value: false, label: 'Only this part' },
  ];
  return (
    <Screen
      fill
      wide
      title={sample.patientName}
      subtitle={dotted(sample.code, `Published ${formatWhen(onScreen.publishedAt, now)}`)}
      chip={<PartChip sample={sample} part={onScreen} />}
      tools={
        !enlarged && (
          <>
            {stamped ? (
              <LetterheadToggle />
            ) : (
              <Text capped variant="caption">
                This report has no letterhead.
              </Text>
            )}
            <PatientMobile mobile={sample.patientMobile} note={recalled ? undefined : text} />
            <PartTabs sample={sample} parts={parts} onScreen={onScreen} onChange={show} />
          </>
        )
      }
      footer={
        !enlarged && (
          <>
            {parts.length > 1 && (
              <Segmented
                label="What goes"
                options={scopes}
                value={together}
                onChange={setTogether}
              />
            )}
            {/* Keyed by versions, so that a correction also stops a send that was begun before it. */}
            <HandoverButtons
              key={going.map(part => part.version).join()}
              sample={sample}
              parts={going}
              onScreen={onScreen}
              shown={Boolean(file.uri)}
            >
              <DownloadButton capped samples={[sample]} parts={going} disabled={!file.uri} />
            </HandoverButtons>
          </>
        )
      }
    >
      <Warnings sample={sample} />
      {recalled && text ? <WarningBar icon="alert-circle" title={text} /> : null}
      <CorrectionNote part={onScreen} />
      <PdfPane {...file}>
        {(enlarged || file.uri) && (
          <IconButton
            icon={enlarged ? 'contract-outline' : 'expand-outline'}
            label={enlarged ? 'Show the buttons' : 'Enlarge the report'}
            onPress={() => setEnlarged(!enlarged)}
          />
        )}
      </PdfPane>
      <HandoverQuestion about={it => it.sampleId === sample.id} />
    </Screen>
  );
}

export function ReportViewer({ sample }: { sample: Sample }) {
  const { test } = useLocalSearchParams<{ test?: string }>();
  const viewed = useViewedParts(sample, test);
  useMarkNewsRead(sample);
  if (viewed) return <CurrentReport sample={sample} viewed={viewed} />;
  return (
    <Screen {...sampleHeading(sample)}>
      <ProblemCallout sample={sample} />
      <EmptyState
        icon="document-text-outline"
        title="No report to show"
        message={
          sample.status === 'rejected' || isVoided(sample)
            ? 'No report will come from this sample.'
            : 'It will open here as soon as the laboratory publishes it.'
        }
      />
    </Screen>
  );
}
