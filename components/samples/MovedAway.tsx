import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { EmptyState } from '@/components/ui/States';
import { useMarkNewsRead } from '@/hooks/notifications/useNotificationList';
import { useName } from '@/hooks/people/usePeople';
import { useMarkRecall } from '@/hooks/samples/useMovedSamples';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';
import { useOpenLink } from '@/hooks/useOpenLink';
import { dialLink, formatPhone } from '@/lib/phone';
import { doneBy } from '@/lib/samples/describe';
import { mobilesSentTo } from '@/lib/samples/handovers';
import type { MovedSample } from '@/lib/samples/moved-sample';
import type { Handover } from '@/lib/samples/report-part';
import { formatMoment, formatWhen } from '@/lib/time';

import { eventLook } from './event-look';

function HandoverRow({ handover }: { handover: Handover }) {
  const { title, icon } = eventLook(handover.kind);
  return (
    <ListRow
      icon={icon}
      tone="neutral"
      title={doneBy(title, useName(handover.actorId))}
      detail={formatMoment(handover.at, useNow())}
    />
  );
}

function Recall({ moved }: { moved: MovedSample }) {
  const open = useOpenLink();
  const { handovers } = moved;
  return (
    <>
      {moved.recall === 'open' ? (
        <Callout tone="bad" icon="arrow-undo-circle" title="Recall this report">
          The sample belongs to another account, but its report had already left yours. Tell whoever
          has it not to use it, and delete your copies.
        </Callout>
      ) : (
        <Callout tone="good" title="The recall was dealt with">
          The sample belongs to another account, so it can no longer be opened here.
        </Callout>
      )}
      <Card title="Where it went">
        <Rows>
          {handovers.map((handover, n) => (
            <HandoverRow key={n} handover={handover} />
          ))}
          {mobilesSentTo(handovers).map(mobile => (
            <ListRow
              key={mobile}
              icon="call-outline"
              title={formatPhone(mobile)}
              detail="The number on record when it was sent"
              onPress={() => open(dialLink(mobile))}
            />
          ))}
        </Rows>
      </Card>
    </>
  );
}

/** What a client finds in place of a sample that the laboratory moved to another account. */
export function MovedAway({ moved }: { moved: MovedSample }) {
  const { sampleId: id, code, recall, movedAt, updatedAt } = moved;
  useMarkNewsRead({ id, updatedAt });
  const mark = useMarkRecall(moved);
  const offline = useOffline();
  const isOpen = recall === 'open';
  return (
    <Screen
      title={code}
      subtitle={`Moved ${formatWhen(movedAt ?? updatedAt, useNow())}`}
      footer={
        <SecondTapGuard className="gap-2" arrangement={String(recall)}>
          <Button
            label="Ask the laboratory"
            icon="chatbubbles-outline"
            variant="secondary"
            onPress={() => router.navigate('/client/chat')}
          />
          {recall && (
            <Button
              label={isOpen ? 'Mark as dealt with' : 'Undo'}
              icon={isOpen ? 'checkmark' : 'arrow-undo'}
              variant={isOpen ? 'primary' : 'secondary'}
              disabled={offline}
              busy={mark.busy}
              onPress={() => mark.run(isOpen ? 'closed' : 'open')}
            />
          )}
        </SecondTapGuard>
      }
    >
      {recall ? (
        <Recall moved={moved} />
      ) : (
        <EmptyState
          icon="swap-horizontal"
          title="Moved to another account"
          message="The laboratory found that this sample is not yours, so do not act on its results. If it is yours, tell them in chat."
        />
      )}
    </Screen>
  );
}
