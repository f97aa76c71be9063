import { useLocalSearchParams } from 'expo-router';

import { RowsSkeleton } from '@/components/lists/GroupedList';
import { AccountDetail } from '@/components/people/AccountDetail';
import { Screen } from '@/components/ui/Screen';
import { Missing } from '@/components/ui/States';
import { useAccount } from '@/hooks/people/usePeople';

export default function AccountRoute() {
  const state = useAccount(useLocalSearchParams<{ id: string }>().id);
  if (state.row) return <AccountDetail account={state.row} />;
  return (
    <Screen title="Account">
      <Missing
        state={state}
        skeleton={<RowsSkeleton icons />}
        icon="business-outline"
        title="Account not found"
        message="Search for it under Accounts."
      />
    </Screen>
  );
}
