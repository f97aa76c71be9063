import { router } from 'expo-router';
import { memo } from 'react';

import { SampleSummary } from '@/components/samples/SampleSummary';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { useAccount } from '@/hooks/people/usePeople';
import { openRequests } from '@/lib/samples/client-request';
import type { Sample } from '@/lib/samples/sample';

import { MoveButtons, NextStepButton } from './MoveButtons';
import { RequestAnswer } from './RequestAnswer';

interface Props {
  sample: Sample;
  index: number;
  /** What goes with the words: the status alone, the next step, every move, or the requests. */
  offers: 'status' | 'step' | 'moves' | 'requests';
}

export const DeskRow = memo(function DeskRow({ sample, index, offers }: Props) {
  const account = useAccount(sample.clientAccountId).row;
  const requests = openRequests(sample);
  const arrangement = [index, sample.id, sample.status, ...requests.map(it => it.id)].join();
  const step = (
    <SecondTapGuard live arrangement={arrangement}>
      <NextStepButton inRow sample={sample} />
    </SecondTapGuard>
  );
  return (
    <>
      <SampleSummary
        sample={sample}
        accountName={account?.name}
        end={offers === 'step' ? step : undefined}
        onPress={() => router.push(`/sample/${sample.id}`)}
      />
      {offers === 'moves' && (
        <SecondTapGuard live className="gap-2 pb-2 pt-1" arrangement={arrangement}>
          <MoveButtons sample={sample} />
        </SecondTapGuard>
      )}
      {offers === 'requests' && (
        <SecondTapGuard live className="pt-1" arrangement={arrangement}>
          {requests.map(request => (
            <RequestAnswer key={request.id} sample={sample} request={request} />
          ))}
        </SecondTapGuard>
      )}
    </>
  );
});
