import { router } from 'expo-router';

import { CallButton } from '@/components/calls/CallButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { usePorts } from '@/contexts/AppContext';
import { useThreadId } from '@/hooks/chat/useThreads';
import { useAccount, useIsStaff } from '@/hooks/people/usePeople';
import { ACCOUNT_TYPE_LABELS } from '@/lib/people/account';
import { dotted } from '@/lib/text';

import { Composer } from './Composer';
import { Conversation } from './Conversation';

interface Props {
  accountId: string;
  title: string;
  subtitle: string | null;
  tab?: boolean;
}

function Thread({ accountId, ...header }: Props) {
  return (
    <Screen
      {...header}
      key={accountId}
      fill
      titleLines={2}
      end={
        <>
          <IconButton
            icon="folder-open-outline"
            label="Files in this chat"
            onPress={() => router.push(`/thread/${accountId}/files`)}
          />
          <CallButton accountId={accountId} />
        </>
      }
      footer={<Composer accountId={accountId} />}
    >
      <Conversation accountId={accountId} />
    </Screen>
  );
}

function AgentThread({ accountId }: { accountId: string }) {
  const account = useAccount(accountId).row;
  return (
    <Thread
      accountId={accountId}
      title={account?.name ?? 'Chat'}
      subtitle={account && dotted(ACCOUNT_TYPE_LABELS[account.type], !account.active && 'Disabled')}
    />
  );
}

export function ThreadScreen({ tab }: { tab?: boolean }) {
  const accountId = useThreadId();
  const { lab } = usePorts();
  if (useIsStaff()) return <AgentThread accountId={accountId} />;
  return <Thread accountId={accountId} title="Lab support" subtitle={lab.name} tab={tab} />;
}
