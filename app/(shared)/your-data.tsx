import { EarlierRefusals } from '@/components/deletion/EarlierRefusals';
import { CurrentPersonalData } from '@/components/deletion/PersonalData';
import { RequestChip } from '@/components/deletion/RequestChip';
import { RequestHeadline } from '@/components/deletion/RequestHeadline';
import { RequestTimeline } from '@/components/deletion/RequestTimeline';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/contexts/AppContext';
import { useOwnRequest } from '@/hooks/deletion/useDeletionRequests';
import { useMarkRefusalsRead } from '@/hooks/deletion/useMarkRefusalsRead';
import { useOwnDataActions } from '@/hooks/deletion/useOwnDataActions';
import { useOffline } from '@/hooks/useOffline';

export default function YourData() {
  const { request, earlierRefusals, unread, loading } = useOwnRequest();
  useMarkRefusalsRead(unread);
  const { saveCopy, ask, withdraw } = useOwnDataActions();
  const offline = useOffline();
  return (
    <Screen
      title="Your data"
      subtitle={request ? 'Deletion request' : 'What deletion removes and keeps'}
      chip={request && <RequestChip request={request} />}
      footer={
        request?.status === 'pending' ? (
          <Button
            label="Withdraw request"
            variant="secondary"
            disabled={offline}
            busy={withdraw.busy}
            onPress={() => withdraw.run(request.id)}
          />
        ) : (
          <Button
            label="Request data deletion"
            variant="caution"
            disabled={offline || loading}
            busy={ask.busy}
            onPress={ask.run}
          />
        )
      }
    >
      {request && <RequestHeadline request={request} />}
      {request && <RequestTimeline request={request} />}
      <EarlierRefusals refusals={earlierRefusals} />
      <Card>
        <Rows>
          <ListRow
            icon="download-outline"
            title="Save a copy first"
            detail={saveCopy.busy ? 'Gathering your data…' : 'Your data, as one readable page'}
            disabled={offline || saveCopy.busy}
            onPress={saveCopy.run}
          />
        </Rows>
      </Card>
      <CurrentPersonalData
        userId={useSession().user.id}
        tense={request?.status === 'refused' ? 'would' : 'will'}
      />
    </Screen>
  );
}
