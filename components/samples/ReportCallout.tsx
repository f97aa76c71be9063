import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { whatLeft } from '@/lib/samples/describe';
import { deliveryOf, reachesPatient, sentToOtherMobiles } from '@/lib/samples/handovers';
import { formatMobile } from '@/lib/samples/patient';
import { reportOf, type Handover } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

const takeBack = (handover: Handover) =>
  `${whatLeft(handover)}: ${reachesPatient(handover) ? 'tell the patient not to use it' : 'make sure that nobody uses it'}.`;

const onOneLine = (mobile: string) => formatMobile(mobile).replace(/ /g, '\u00a0');

function OtherMobiles({ sample }: { sample: Sample }) {
  const numbers = sentToOtherMobiles(sample).map(onOneLine).join(' and ');
  if (!numbers) return null;
  return (
    <Text color="muted">
      It was sent when the number was {numbers}. Ask whoever got it there to delete it.
    </Text>
  );
}

/** What is wrong with a sample's report, or with where it went, and what to do about it. */
export function ReportCallout({ sample }: { sample: Sample }) {
  const report = reportOf(sample);
  if (!report) return null;
  const { patientMobile } = sample;
  const { state, handover } = deliveryOf(report, patientMobile);
  if (report.withdrawnReason) {
    return (
      <Callout tone="bad" title="This report was withdrawn">
        <Text variant="strong">{report.withdrawnReason}</Text>
        <Text color="muted">A corrected one is coming. {handover && takeBack(handover)}</Text>
        <OtherMobiles sample={sample} />
      </Callout>
    );
  }
  if (state === 'outdated') {
    return (
      <Callout tone="warning" title="Send the corrected report">
        {report.correctedReason ? <Text variant="strong">{report.correctedReason}</Text> : null}
        <Text color="muted">{takeBack(handover)}</Text>
        <OtherMobiles sample={sample} />
      </Callout>
    );
  }
  if (sentToOtherMobiles(sample).length === 0) return null;
  return (
    <Callout tone={state === 'done' ? 'neutral' : 'warning'} title="The mobile was corrected">
      {state !== 'done' && (
        <Text variant="strong">
          Send the report again{patientMobile && `, to ${onOneLine(patientMobile)}`}.
        </Text>
      )}
      <OtherMobiles sample={sample} />
    </Callout>
  );
}
