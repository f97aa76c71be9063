import { router } from 'expo-router';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { RowsSkeleton } from '@/components/lists/GroupedList';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { type EmptyProps, Missing } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { WithAside } from '@/components/ui/WithAside';
import type { LiveList } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { meaningOf } from '@/lib/feed/field-choices';
import type { FeedMessage } from '@/lib/feed/message';
import { dotted } from '@/lib/text';
import { formatMoment, formatWhen } from '@/lib/time';

import { MESSAGE_LOOK } from './looks';

const RECENT = 5;

export const NO_MESSAGES: EmptyProps = {
  icon: 'pulse-outline',
  title: 'No recent messages',
  message: 'Each message and PDF appears here, with what became of it.',
};

const titleOf = ({ patientName, code, fileName }: FeedMessage) =>
  dotted(patientName, code) || fileName || 'Sample not known';

/** A question's own mark is enough to part it from its detail. */
const causeOf = ({ cause }: FeedMessage) => cause?.replace('? · ', '? ');

export function MessageRow({ message, onPress }: { message: FeedMessage; onPress(): void }) {
  const { state, kind, outcome, receivedAt } = message;
  const result = dotted(...outcome, causeOf(message));
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 gap-0.5 py-2 active:opacity-60"
    >
      <WithAside aside={<Chip {...MESSAGE_LOOK[state]} />}>
        <Text variant="strong">{titleOf(message)}</Text>
        <Text variant="caption">{dotted(kind, formatWhen(receivedAt, useNow()))}</Text>
      </WithAside>
      {result ? (
        <Text variant="caption" color="ink" numberOfLines={3}>
          {result}
        </Text>
      ) : null}
    </Pressable>
  );
}

function MessageSheet({ message, onClose }: { message: FeedMessage; onClose(): void }) {
  const { kind, outcome, criticals, sampleId, idFields, clientFields } = message;
  const { label, ...look } = MESSAGE_LOOK[message.state];
  const untold = message.critical && `The client has not been told: ${criticals.join(', ')}`;
  const values = [
    { field: 'Message number', value: message.controlId },
    { field: 'File', value: message.fileName },
    ...idFields,
    ...clientFields,
  ].filter(it => it.value);

  function openSample() {
    onClose();
    router.push(`/sample/${sampleId}`);
  }

  return (
    <Sheet
      title={titleOf(message)}
      subtitle={dotted(kind, formatMoment(message.receivedAt, useNow()))}
      onClose={onClose}
      footer={
        sampleId ? (
          <Button label="Open the sample" variant="secondary" onPress={openSample} />
        ) : null
      }
    >
      <Callout {...look} title={label}>
        {[...outcome, causeOf(message), untold].filter(Boolean).join('\n') || null}
      </Callout>
      <Rows>
        {values.map(({ field, value }) => (
          <View
            key={`${field} ${value}`}
            className="flex-row flex-wrap items-center justify-between gap-x-3 py-2"
          >
            <Text variant="caption" className="max-w-full">
              {dotted(meaningOf(field), field)}
            </Text>
            <Text selectable className="max-w-full">
              {value}
            </Text>
          </View>
        ))}
      </Rows>
    </Sheet>
  );
}

/** The sheet for whichever message of a list is opened. It stays as live as the list. */
export function useMessageSheet(messages: FeedMessage[]) {
  const [id, open] = useState('');
  const message = messages.find(it => it.id === id);
  return { open, sheet: message && <MessageSheet message={message} onClose={() => open('')} /> };
}

export function RecentMessages({
  sourceId,
  list,
}: {
  sourceId: string;
  list: LiveList<FeedMessage>;
}) {
  const { open, sheet } = useMessageSheet(list.rows);
  if (list.rows.length === 0)
    return <Missing state={list} skeleton={<RowsSkeleton />} {...NO_MESSAGES} />;
  return (
    <Card title="Recent messages">
      <Rows>
        {list.rows.slice(0, RECENT).map(message => (
          <MessageRow key={message.id} message={message} onPress={() => open(message.id)} />
        ))}
        {list.rows.length > RECENT && (
          <ListRow
            title="All messages"
            onPress={() => router.push(`/staff/lab-system/${sourceId}/messages`)}
          />
        )}
      </Rows>
      {sheet}
    </Card>
  );
}
