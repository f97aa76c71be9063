import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Step } from '@/components/ui/Step';
import { Text } from '@/components/ui/Text';
import { useIsStaff, useName } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import { isSystemId } from '@/lib/people/profile';
import { reportOutlook } from '@/lib/samples/describe';
import { HANDOVER_LABELS } from '@/lib/samples/handovers';
import { HANDOVER_KINDS } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import type { SampleEvent, TimelineEvent } from '@/lib/samples/sample-event';
import { dotted } from '@/lib/text';
import { formatMoment, formatSpan } from '@/lib/time';
import type { Tone } from '@/lib/tone';

type Look = { title: string; icon: IconName; tone: Tone };

const EVENTS: Record<string, Look> = {
  register: { title: 'Collected', icon: 'water', tone: 'info' },
  arrive: { title: 'Arrived at the lab', icon: 'cube', tone: 'info' },
  receive: { title: 'Received', icon: 'flask', tone: 'info' },
  hold: { title: 'On hold', icon: 'pause', tone: 'warning' },
  release: { title: 'Hold released', icon: 'play', tone: 'info' },
  reject: { title: 'Rejected', icon: 'close', tone: 'bad' },
  publish: { title: 'Report ready', icon: 'document-text', tone: 'good' },
  correct_report: { title: 'Report corrected', icon: 'document-text', tone: 'warning' },
  withdraw_report: { title: 'Report withdrawn', icon: 'arrow-undo', tone: 'bad' },
  send: { title: HANDOVER_LABELS.send, icon: 'paper-plane', tone: 'neutral' },
  download: { title: HANDOVER_LABELS.download, icon: 'download', tone: 'neutral' },
  print: { title: HANDOVER_LABELS.print, icon: 'print', tone: 'neutral' },
  by_hand: { title: HANDOVER_LABELS.by_hand, icon: 'hand-left', tone: 'neutral' },
  edit: { title: 'Details corrected', icon: 'create', tone: 'neutral' },
  transfer: { title: 'Moved to this account', icon: 'swap-horizontal', tone: 'neutral' },
  resolve: { title: 'Marked as dealt with', icon: 'checkmark', tone: 'neutral' },
  reopen: { title: 'Marked as not dealt with', icon: 'arrow-undo', tone: 'neutral' },
  replace: { title: 'Re-collected', icon: 'repeat', tone: 'info' },
  remind: { title: 'Reminder sent', icon: 'notifications', tone: 'neutral' },
} satisfies Record<SampleEvent['kind'], Look>;

const UNKNOWN: Look = { title: 'Update Vialine to see this step', icon: 'help', tone: 'neutral' };

/** A centre wants to know which colleague did these. */
const SHOWN_WITH_NAME = [...HANDOVER_KINDS, 'resolve', 'reopen', 'edit'];

function EventStep({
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
  const since =
    kind === 'receive' ? sample.collectedAt : kind === 'publish' ? sample.receivedAt : null;
  const detail = dotted(
    formatMoment(at, useNow()),
    since !== null && `${formatSpan(at - since)} later`,
    version !== undefined && kind !== 'publish' && `Version ${version}`,
    name,
    isStaff && event.confirmedByAgent && 'Patient confirmed by the agent'
  );
  return (
    <Step {...(EVENTS[kind] ?? UNKNOWN)} detail={detail} last={last}>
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
      {edits?.map(({ label, from, to }) => (
        <Text key={label} variant="caption" color="ink">
          <Text variant="label">{label}:</Text> {to || 'none'} (was {from || 'none'})
        </Text>
      ))}
    </Step>
  );
}

export function Timeline({ sample }: { sample: Sample }) {
  const now = useNow();
  const finished = sample.status === 'report_ready' || sample.status === 'rejected';
  return (
    <Card title="Timeline">
      <View>
        {sample.timeline.map(event => (
          <EventStep
            key={event.id}
            sample={sample}
            event={event}
            last={finished && event === sample.timeline.at(-1)}
          />
        ))}
        {!finished && !sample.receivedAt && (
          <Step
            ahead
            icon="flask-outline"
            tone="neutral"
            title="Arrival at the lab"
            detail="Not there yet"
          />
        )}
        {!finished && (
          <Step
            ahead
            last
            icon="document-text-outline"
            tone="neutral"
            title="Report"
            detail={reportOutlook(sample, now)}
          />
        )}
      </View>
    </Card>
  );
}
