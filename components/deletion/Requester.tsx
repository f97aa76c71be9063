import { PersonCard } from '@/components/people/PersonCard';
import { Callout } from '@/components/ui/Callout';
import { ErrorState, Skeleton } from '@/components/ui/States';
import { useAccount } from '@/hooks/people/usePeople';
import { useTeam, useUser } from '@/hooks/people/useUsers';
import { queryState } from '@/hooks/query-state';
import type { Account } from '@/lib/people/account';

function LastUserWarning({ userId, account }: { userId: string; account: Account }) {
  const alone = useTeam(account.id).data?.every(
    other => other.id === userId || other.disabled || other.lockedBy === 'deletion'
  );
  if (!alone) return null;
  return (
    <Callout tone="warning" title="The account’s last user">
      {`Nobody at ${account.name} will be able to sign in until you add or enable a user.`}
    </Callout>
  );
}

/** Who asked, for as long as their profile exists. */
export function Requester({ userId }: { userId: string }) {
  const user = useUser(userId);
  const account = useAccount(user.data?.clientAccountId ?? null).row;
  const { loading, error, retry } = queryState(user);
  if (loading) return <Skeleton cards={1} />;
  if (!user.data) return error && <ErrorState error={error} onRetry={retry} />;
  return (
    <>
      <PersonCard user={user.data} account={account} />
      {account && <LastUserWarning userId={userId} account={account} />}
    </>
  );
}
