import { router, usePathname } from 'expo-router';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCurrentCall } from '@/hooks/calls/useLine';
import { useThread } from '@/hooks/chat/useThreads';
import { useIsStaff } from '@/hooks/people/usePeople';
import { useAnnounce } from '@/hooks/useAnnounce';
import { countOf } from '@/lib/text';

/** On the call screen, which hides the thread and every banner: what the other side has sent. */
export function CallMessages() {
  const call = useCurrentCall();
  const side = useIsStaff() ? 'support' : 'client';
  const count = useThread(call?.clientAccountId ?? null).row?.unread[side].count ?? 0;
  const words = count > 0 ? countOf(count, 'unread message') : '';
  const pathname = usePathname();
  useAnnounce(words);
  if (!call || !words) return null;

  const thread = `/thread/${call.clientAccountId}` as const;
  const open = () => {
    call.minimise(true);
    if (![thread, '/client/chat'].includes(pathname)) router.push(thread);
  };
  return (
    <Pressable
      role="button"
      aria-label={words}
      onPress={open}
      className="mt-2 min-h-11 flex-row items-center gap-2 rounded-full bg-on-deep/15 px-4 py-2 active:opacity-60"
    >
      <Icon name="chatbubble-ellipses" color="on-deep" size={18} />
      <Text capped variant="strong" color="on-deep" className="shrink">
        {words}
      </Text>
      <Icon name="chevron-forward" color="on-deep" size={16} />
    </Pressable>
  );
}
