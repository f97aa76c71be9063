import { AccountRow } from '@/components/people/AccountRow';
import { openAccount } from '@/components/people/links';
import { PartTools } from '@/components/reports/PartTools';
import { ReportVersions } from '@/components/reports/ReportVersions';
import { chatAbout } from '@/components/samples/chat-about';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { useRemind } from '@/hooks/desk/useSampleActions';
import { useAccount } from '@/hooks/people/usePeople';
import { useOffline } from '@/hooks/useOffline';
import { openProblems } from '@/lib/samples/follow-ups';
import type { Sample } from '@/lib/samples/sample';

import { Corrections } from './Corrections';
import { WholeRecord } from './WholeRecord';

/** What staff have at the foot of a sample: its client, and the ways to put it right. */
export function StaffTools({ sample }: { sample: Sample }) {
  const account = useAccount(sample.clientAccountId).row;
  const remind = useRemind(sample);
  const offline = useOffline();
  return (
    <>
      <Card title="Client">
        <Rows>
          {account && <AccountRow account={account} onPress={() => openAccount(account.id)} />}
          <ListRow
            icon="chatbubble-ellipses-outline"
            title="Chat about this sample"
            onPress={() => chatAbout(sample)}
          />
          {openProblems(sample).length > 0 && (
            <ListRow
              icon="notifications-outline"
              title="Remind the client"
              detail={remind.busy ? 'Sending…' : 'Notify them of this problem again'}
              disabled={offline || remind.busy}
              onPress={remind.run}
            />
          )}
        </Rows>
      </Card>
      <WholeRecord sample={sample} />
      <PartTools sample={sample} />
      <Corrections sample={sample} />
      <ReportVersions sample={sample} />
    </>
  );
}
