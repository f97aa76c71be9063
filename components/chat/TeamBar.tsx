import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { usePresence } from '@/hooks/chat/usePresence';
import { useClearUnreadMark, useDone } from '@/hooks/chat/useThreadActions';
import { useName } from '@/hooks/people/usePeople';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useOffline } from '@/hooks/useOffline';
import { markedDoneBy, type Thread } from '@/lib/chat/thread';

import { ThreadMenu } from './ThreadMenu';
import { Standing, WaitingFor, WhoHasIt } from './ThreadStanding';

function Settled({ thread }: { thread: Thread }) {
  const doneBy = markedDoneBy(thread);
  const name = useName(doneBy);
  const label = doneBy ? `Marked done${name && ` by ${name}`}` : 'Nothing waiting';
  return <Standing icon="checkmark-circle" tone="good" label={label} />;
}

function DoneButton({ thread }: { thread: Thread }) {
  const { upTo, allRead, mark, undo } = useDone(thread);
  const offline = useOffline();
  const { awaitingReply } = thread;
  if (!awaitingReply && !markedDoneBy(thread)) return null;
  const { run, busy } = awaitingReply ? mark : undo;
  return (
    // A message that arrives under the finger must not be marked done with the rest.
    <SecondTapGuard live arrangement={`${upTo}/${awaitingReply}`}>
      <Button
        small
        capped
        variant="secondary"
        label={awaitingReply ? 'Done' : 'Undo'}
        spoken={awaitingReply ? 'Done, no answer needed' : 'Undo Done'}
        icon={awaitingReply ? 'checkmark' : 'arrow-undo'}
        disabled={offline || (awaitingReply && !allRead)}
        busy={busy}
        onPress={run}
      />
    </SecondTapGuard>
  );
}

/** For staff, above a thread: whether the client waits, who has it, and what to do about either. */
export function TeamBar({ thread }: { thread: Thread }) {
  const [menuOpen, setMenuOpen] = useState(false);
  const presence = usePresence(thread);
  const offline = useOffline();
  useClearUnreadMark(thread);
  useAnnounce(presence && !presence.isOwn ? presence.words : '');
  return (
    <View className="-my-1.5 flex-row items-center gap-1">
      <View className="flex-1 pr-2">
        {thread.awaitingReply ? <WaitingFor thread={thread} /> : <Settled thread={thread} />}
        {offline && !presence ? (
          <Standing icon="eye-off" tone="warning" label="A colleague may be replying" />
        ) : (
          <WhoHasIt thread={thread} />
        )}
      </View>
      <DoneButton thread={thread} />
      <IconButton
        icon="ellipsis-horizontal"
        label="Chat options"
        variant="bare"
        onPress={() => setMenuOpen(true)}
      />
      {menuOpen && <ThreadMenu thread={thread} onClose={() => setMenuOpen(false)} />}
    </View>
  );
}
