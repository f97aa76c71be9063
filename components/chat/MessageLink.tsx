import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { Highlighted } from '@/components/menu/Highlighted';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSentBy } from '@/hooks/chat/useThreads';
import type { Message } from '@/lib/chat/message';
import { REMOVAL_LABELS } from '@/lib/chat/preview';
import { excerpt } from '@/lib/chat/search';

import { fileIcon } from './FileParts';

function Enclosed({ icon, words, query }: { icon: IconName; words: string; query: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} color="muted" size={14} />
      <Text variant="label" color="muted" numberOfLines={1} className="shrink">
        <Highlighted {...excerpt(words, query)} />
      </Text>
    </View>
  );
}

interface Props {
  message: Message;
  /** What was searched for. Without it, the message is listed under its own sample. */
  query?: string;
}

/** A message outside its thread. It opens the thread at that message. */
export function MessageLink({ message, query = '' }: Props) {
  const { id, clientAccountId, sentAt, body, attachment, sampleCode, removed } = message;
  const showsCode = query || !(body || attachment);
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/thread/${clientAccountId}?message=${id}&at=${sentAt}`)}
      className="min-h-11 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="caption">{useSentBy(message)}</Text>
        {body ? (
          <Text numberOfLines={3}>
            <Highlighted {...excerpt(body, query)} />
          </Text>
        ) : null}
        {attachment && (
          <Enclosed icon={fileIcon(attachment.mime)} words={attachment.name} query={query} />
        )}
        {removed && <Enclosed icon="ban-outline" words={REMOVAL_LABELS[removed]} query="" />}
        {sampleCode && showsCode ? (
          <Enclosed icon="flask-outline" words={sampleCode} query={query} />
        ) : null}
      </View>
      <Icon name="chevron-forward" color="muted" size={18} />
    </Pressable>
  );
}
