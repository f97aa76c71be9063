import { router } from 'expo-router';

import { GroupedList } from '@/components/lists/GroupedList';
import { SampleSummary } from '@/components/samples/SampleSummary';
import { SamplesSkeleton } from '@/components/samples/Skeletons';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSamplesBehind } from '@/hooks/month/useSamplesBehind';
import { useAccount, useIsStaff } from '@/hooks/people/usePeople';
import { listTitle, whyListed } from '@/lib/month/behind';
import { monthName } from '@/lib/month/calendar';
import type { FigureLink } from '@/lib/month/views';
import type { Sample } from '@/lib/samples/sample';
import { countOf, dotted } from '@/lib/text';

function Row({ sample, link }: { sample: Sample; link: FigureLink }) {
  const isStaff = useIsStaff();
  const account = useAccount(isStaff ? sample.clientAccountId : null).row;
  const why = whyListed(sample, link.figure);
  return (
    <>
      <SampleSummary
        sample={sample}
        {...(isStaff && { accountName: account?.name })}
        onPress={() => router.push(`/sample/${sample.id}`)}
      />
      {why ? (
        <Text
          variant="label"
          color={link.figure === 'late' ? 'warning' : 'ink'}
          className="-mt-1 pb-1"
        >
          {why}
        </Text>
      ) : null}
    </>
  );
}

export function SamplesBehind({ link }: { link: FigureLink }) {
  const { list, count } = useSamplesBehind(link);
  const account = useAccount(link.client ?? null).row;
  return (
    <Screen
      fill
      title={listTitle(link)}
      subtitle={dotted(account?.name, monthName(link.month), count > 0 && countOf(count, 'sample'))}
    >
      <GroupedList
        list={list}
        skeleton={<SamplesSkeleton />}
        empty={{
          icon: 'flask-outline',
          title: 'No samples here now',
          message: 'They have changed since the figure was fetched. Go back to see the new one.',
        }}
        renderRow={sample => <Row sample={sample} link={link} />}
      />
    </Screen>
  );
}
