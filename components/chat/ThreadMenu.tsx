import { useState } from 'react';

import { RowsSkeleton } from '@/components/lists/GroupedList';
import { Sheet } from '@/components/modals/Sheet';
import { goBack } from '@/components/ui/Header';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Missing } from '@/components/ui/States';
import { useSession } from '@/contexts/AppContext';
import { usePresence } from '@/hooks/chat/usePresence';
import { useThreadActions } from '@/hooks/chat/useThreadActions';
import { useTeam } from '@/hooks/people/useUsers';
import { queryState } from '@/hooks/query-state';
import { useInFront } from '@/hooks/useInFront';
import { useOffline } from '@/hooks/useOffline';
import type { Thread } from '@/lib/chat/thread';
import { isLockedOut, ROLE_LABELS, type Profile } from '@/lib/people/profile';

import { SavedReplies } from './SavedReplies';

function Colleagues({ run, disabled }: { run(user: Profile): void; disabled: boolean }) {
  const { user } = useSession();
  const staff = useTeam(null);
  const others = staff.data?.filter(it => it.id !== user.id && !isLockedOut(it)) ?? [];
  if (others.length === 0) {
    return (
      <Missing
        state={queryState(staff)}
        skeleton={<RowsSkeleton bare icons rows={3} />}
        icon="people-outline"
        title="No other staff"
        message="An admin can add them under Staff."
      />
    );
  }
  return (
    <Rows>
      {others.map(it => (
        <ListRow
          key={it.id}
          icon="person-outline"
          title={it.displayName}
          detail={ROLE_LABELS[it.role]}
          disabled={disabled}
          onPress={() => run(it)}
        />
      ))}
    </Rows>
  );
}

export function ThreadMenu({ thread, onClose }: { thread: Thread; onClose(): void }) {
  const { user } = useSession();
  const [step, setStep] = useState<'menu' | 'handOn' | 'replies'>('menu');
  const presence = usePresence(thread);
  const inFront = useInFront();
  const leave = () => inFront() && goBack();
  const { handOn, release, markUnread } = useThreadActions(thread.id, onClose, leave);
  const offline = useOffline();
  const disabled = offline || handOn.busy || release.busy || markUnread.busy;

  if (step === 'replies') {
    return (
      <Sheet fill title="Saved replies" onClose={onClose}>
        <SavedReplies accountId={thread.id} onInserted={onClose} />
      </Sheet>
    );
  }
  if (step === 'handOn') {
    return (
      <Sheet title="Hand on to" subtitle="It stays theirs for an hour" onClose={onClose}>
        <Colleagues run={handOn.run} disabled={disabled} />
      </Sheet>
    );
  }
  const nobody = offline ? 'Offline, so a colleague may have it' : 'Nobody has it';
  return (
    <Sheet title="This chat" subtitle={presence?.words ?? nobody} onClose={onClose}>
      <Rows>
        <ListRow
          icon={presence?.isOwn ? 'exit-outline' : 'person-add-outline'}
          title={presence?.isOwn ? 'Let go' : 'Take it'}
          detail={presence?.isOwn ? 'Leaves it to anyone' : 'Keeps it under Mine for an hour'}
          disabled={disabled}
          onPress={presence?.isOwn ? release.run : () => handOn.run(user)}
        />
        <ListRow
          icon="people-outline"
          title="Hand on"
          detail="Gives it to a colleague"
          disabled={disabled}
          onPress={() => setStep('handOn')}
        />
        <ListRow
          icon="mail-unread-outline"
          title="Mark unread"
          detail="For all staff. The client’s ticks stay."
          disabled={disabled}
          onPress={markUnread.run}
        />
        <ListRow
          icon="flash-outline"
          title="Saved replies"
          detail="Adds one to your message"
          onPress={() => setStep('replies')}
        />
      </Rows>
    </Sheet>
  );
}
