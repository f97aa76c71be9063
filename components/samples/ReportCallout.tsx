import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { formatPhone } from '@/lib/phone';
import {
  deliveries,
  reachesPatient,
  sentToOtherMobiles,
  voidParts,
  voidRecalls,
  weightiest,
} from '@/lib/samples/handovers';
import { namesOf, testsToRedraw } from '@/lib/samples/ordered-test';
import type { Handover, ReportPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { inBrief } from '@/lib/samples/words/line';
import {
  isWholeReport,
  recalledTests,
  whatLeft,
  type Delivered,
} from '@/lib/samples/words/report-lines';
import { unbroken } from '@/lib/text';

import { DealtWithButton } from './DealtWithButton';

const takeBack = (handover: Handover, what?: string) =>
  `${whatLeft(handover, what)}: ${reachesPatient(handover) ? 'tell the patient not to use it' : 'make sure that nobody uses it'}.`;

const onOneLine = (mobile: string) => unbroken(formatPhone(mobile));

function PartCallout({ sample, delivered }: { sample: Sample; delivered: Delivered }) {
  const { part, state, handover } = delivered;
  const whole = isWholeReport(sample, part);
  const tests = recalledTests(sample, delivered);
  const named = !whole && tests.length > 1 && <Text variant="caption">{namesOf(tests)}</Text>;
  if (part.withdrawnReason) {
    const what = whole ? 'This report' : `The report on ${inBrief(tests)}`;
    return (
      <Callout tone="bad" title={`${what} was withdrawn`}>
        {named}
        <Text variant="strong">{part.withdrawnReason}</Text>
        <Text color="muted">
          A corrected one is coming. {handover && takeBack(handover, whole ? undefined : 'It')}
        </Text>
      </Callout>
    );
  }
  if (state !== 'outdated') return null;
  return (
    <Callout
      tone="warning"
      title={`Send the corrected report${whole ? '' : ` on ${inBrief(tests)}`}`}
    >
      {named}
      {part.correctedReason ? <Text variant="strong">{part.correctedReason}</Text> : null}
      <Text color="muted">{takeBack(handover)}</Text>
    </Callout>
  );
}

function VoidCallout({ sample, part }: { sample: Sample; part: ReportPart }) {
  const handover = weightiest(part.handovers);
  const tests = sample.tests.filter(test => part.testCodes.includes(test.code));
  const open = voidRecalls(sample).includes(part);
  // Otherwise the rejection's own button serves for both.
  const standsAlone = sample.resolved && (open || testsToRedraw(sample).length === 0);
  return (
    <Callout
      tone={open ? 'bad' : 'neutral'}
      icon="arrow-undo-circle"
      title={`The ${part.preliminary ? 'preliminary ' : ''}report on ${inBrief(tests)} is void`}
    >
      <Text color="muted">
        It came from a sample that has since been rejected. {handover && takeBack(handover, 'It')}
      </Text>
      {standsAlone && <DealtWithButton sample={sample} done={!open} />}
    </Callout>
  );
}

function MobileCallout({ sample }: { sample: Sample }) {
  const { patientMobile } = sample;
  const numbers = sentToOtherMobiles(sample).map(onOneLine).join(' and ');
  if (!numbers) return null;
  const again = deliveries(sample).some(it => it.state === 'wrong_mobile');
  return (
    <Callout tone={again ? 'warning' : 'neutral'} title="The mobile was corrected">
      {again && (
        <Text variant="strong">
          Send the report again{patientMobile && `, to ${onOneLine(patientMobile)}`}.
        </Text>
      )}
      <Text color="muted">
        It was sent when the number was {numbers}. Ask whoever got it there to delete it.
      </Text>
    </Callout>
  );
}

/** What is wrong with each part of a report, or with where it went, and what to do about it. */
export function ReportCallout({ sample }: { sample: Sample }) {
  return (
    <>
      {deliveries(sample).map(it => (
        <PartCallout key={it.part.version} sample={sample} delivered={it} />
      ))}
      {voidParts(sample).map(part => (
        <VoidCallout key={part.version} sample={sample} part={part} />
      ))}
      <MobileCallout sample={sample} />
    </>
  );
}
