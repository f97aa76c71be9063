import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CallButton } from '@/components/calls/CallButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { usePorts } from '@/contexts/AppContext';
import { useThread, useThreadId } from '@/hooks/chat/useThreads';
import { useAccount, useIsStaff } from '@/hooks/people/usePeople';
import { ACCOUNT_TYPE_LABELS } from '@/lib/people/account';
import { dotted } from '@/lib/text';

import { ClosedThread, IsClosed } from './ClosedThread';
import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { TeamBar } from './TeamBar';

interface Props {
  accountId: string;
  title: string;
  subtitle: string | null;
  tab?: boolean;
  /** Its account is disabled. */
  closed?: boolean;
  teamBar?: ReactNode;
}

function Thread({ accountId, closed = false, teamBar, ...header }: Props) {
  return (
    <Screen
      {...header}
      key={accountId}
      fill
      titleLines={2}
      end={
        <>
          <IconButton
            icon="search"
            label="Search and files"
            onPress={() => router.push(`/thread/${accountId}/search`)}
          />
          {!closed && <CallButton accountId={accountId} />}
        </>
      }
      tools={!closed && teamBar}
      footer={closed ? <ClosedThread accountId={accountId} /> : <Composer accountId={accountId} />}
    >
      <IsClosed value={closed}>
        <Conversation accountId={accountId} />
      </IsClosed>
    </Screen>
  );
}

function AgentThread({ accountId }: { accountId: string }) {
  const account = useAccount(accountId).row;
  const thread = useThread(accountId).row;
  return (
    <Thread
      accountId={accountId}
      title={account?.name ?? 'Chat'}
      subtitle={account && dotted(ACCOUNT_TYPE_LABELS[account.type], !account.active && 'Disabled')}
      closed={account?.active === false}
      teamBar={thread && <TeamBar thread={thread} />}
    />
  );
}

export function ThreadScreen({ tab }: { tab?: boolean }) {
  const accountId = useThreadId();
  const { lab } = usePorts();
  if (useIsStaff()) return <AgentThread accountId={accountId} />;
  return <Thread accountId={accountId} title="Lab support" subtitle={lab.name} tab={tab} />;
}
