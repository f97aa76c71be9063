import { Step } from '@/components/ui/Step';
import { Text } from '@/components/ui/Text';
import { useIsStaff, useName } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import { isSystemId } from '@/lib/people/profile';
import { formatPhone } from '@/lib/phone';
import { doneBy } from '@/lib/samples/describe';
import { describeEdit } from '@/lib/samples/edit-details';
import { namesOf } from '@/lib/samples/ordered-test';
import { HANDOVER_KINDS, holdsVersion, isHandover } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import type { TimelineEvent } from '@/lib/samples/sample-event';
import { dotted } from '@/lib/text';
import { formatMoment, formatSpan } from '@/lib/time';

import { eventLook } from './event-look';

/** A centre wants to know which colleague did these. */
const SHOWN_WITH_NAME = [
  ...HANDOVER_KINDS,
  'close_recall',
  'reopen_recall',
  'resolve',
  'reopen',
  'edit',
  'ask',
  'take_back',
];

/** Every PDF takes the next version, so the number matters only among corrections of one another. */
const wasCorrected = ({ parts }: Sample, version: number) =>
  parts.some(
    part =>
      holdsVersion(part, version) && (part.correctedReason || part.earlier.some(it => it.wrong))
  );

/** The tests that an event was about, unless it was about them all. */
function testsNamed({ tests }: Sample, { testCodes = [] }: TimelineEvent): string {
  if (tests.every(test => testCodes.includes(test.code))) return '';
  return namesOf(testCodes.map(code => tests.find(test => test.code === code) ?? { name: code }));
}

export function EventStep({
  sample,
  event,
  last,
}: {
  sample: Sample;
  event: TimelineEvent;
  last: boolean;
}) {
  const { kind, at, version, reason, note, edits } = event;
  const name = useName(
    SHOWN_WITH_NAME.includes(kind) || isSystemId(event.actorId) ? event.actorId : null
  );
  const isStaff = useIsStaff();
  const now = useNow();
  const since =
    kind === 'receive' ? sample.collectedAt : kind === 'publish' ? sample.receivedAt : null;
  const detail = dotted(
    formatMoment(at, now),
    since !== null && `${formatSpan(at - since)} later`,
    version !== undefined && wasCorrected(sample, version) && `Version ${version}`,
    event.mobile && `For ${formatPhone(event.mobile)}`,
    !isHandover(kind) && name,
    isStaff && event.confirmedByAgent && 'Patient confirmed by the agent'
  );
  const { title, ...look } = eventLook(kind);
  const tests = event.about ?? testsNamed(sample, event);
  return (
    <Step
      {...look}
      title={isHandover(kind) ? doneBy(title, name) : title}
      detail={detail}
      last={last}
    >
      {tests ? (
        <Text variant="caption" color="ink">
          {tests}
        </Text>
      ) : null}
      {reason ? (
        <Text variant="label" className="mt-0.5">
          {reason}
        </Text>
      ) : null}
      {note ? (
        <Text variant="caption" color="ink">
          {note}
        </Text>
      ) : null}
      {edits?.map(edit => (
        <Text key={edit.label} variant="caption" color="ink">
          <Text variant="label">{edit.label}:</Text> {describeEdit(edit, now)}
        </Text>
      ))}
    </Step>
  );
}
