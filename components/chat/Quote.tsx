import { createContext, use } from 'react';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/contexts/AppContext';
import { useMessage, useThreadId } from '@/hooks/chat/useThreads';
import { useName } from '@/hooks/people/usePeople';
import type { Message } from '@/lib/chat/message';
import { previewOf } from '@/lib/chat/preview';

import { Thumbnail } from './FileParts';

/** Takes the thread to one of its messages. */
export const ShowMessage = createContext<(message: Message) => void>(() => {});

/** The quoted message as it is now, so one that was unsent shows as unsent. */
function useQuoted(id: string) {
  const { row, loading, error } = useMessage(useThreadId(), id);
  const name = useName(row?.senderId ?? null);
  const own = useSession().user.id === row?.senderId;
  const absent = error?.kind === 'offline' ? 'Not on this phone' : 'This message did not load';
  return { row, own, name, words: row ? previewOf(row) : loading ? 'Loading…' : absent };
}

interface WordsProps extends Pick<ReturnType<typeof useQuoted>, 'row' | 'words'> {
  heading: string;
  capped?: boolean;
}

/** Always two lines, so that nothing moves when the message arrives. */
function QuotedWords({ heading, row, words, capped }: WordsProps) {
  const thumbnail = row?.attachment?.thumbnail;
  return (
    <>
      <View className="w-1 self-stretch bg-action" />
      <View className="shrink grow py-1.5">
        <Text capped={capped} variant="label" color="action" numberOfLines={1}>
          {heading}
        </Text>
        <Text capped={capped} variant="caption" numberOfLines={1}>
          {words}
        </Text>
      </View>
      {thumbnail && <Thumbnail path={thumbnail.path} aspectRatio={1} className="w-9" />}
    </>
  );
}

const BOX = 'min-h-11 flex-row items-center gap-2 overflow-hidden rounded-xl bg-page';

/** In a bubble: the message that it answers, and the way back to it. */
export function Quote({ id, onLongPress }: { id: string; onLongPress(): void }) {
  const { row, own, name, words } = useQuoted(id);
  const show = use(ShowMessage);
  const heading = own ? 'You' : name || 'Earlier message';
  return (
    <Pressable
      role="button"
      aria-label={`In reply to ${heading}: ${words}`}
      disabled={!row}
      onPress={() => row && show(row)}
      onLongPress={onLongPress}
      className={`${BOX} pr-2 active:opacity-70`}
    >
      <QuotedWords heading={heading} row={row} words={words} />
    </Pressable>
  );
}

/** Over the composer: the message that the next one will answer. */
export function ReplyingTo({ id, onCancel }: { id: string; onCancel(): void }) {
  const { row, own, name, words } = useQuoted(id);
  const heading = `Reply to ${own ? 'yourself' : name || 'a message'}`;
  return (
    <View className={BOX}>
      <QuotedWords capped heading={heading} row={row} words={words} />
      <IconButton icon="close" label="Cancel the reply" variant="bare" onPress={onCancel} />
    </View>
  );
}
