import { useLocalSearchParams } from 'expo-router';

import { StatementLink } from '@/components/month/MonthLink';
import { SamplesScreen } from '@/components/samples/SamplesScreen';
import { useAccount } from '@/hooks/people/usePeople';

export default function AccountSamples() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SamplesScreen
      title="Samples"
      subtitle={useAccount(id).row?.name}
      client={id}
      above={({ tab, filter }) => (
        <>{tab === 'all' && <StatementLink filter={filter} client={id} />}</>
      )}
    />
  );
}
