import { LabNotice } from '@/components/laboratory/LabNotice';
import { Bell } from '@/components/notifications/Bell';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { HandoverQuestion } from '@/components/reports/HandoverQuestion';
import { SeveralReportsLink } from '@/components/reports/SeveralReportsLink';
import { Recalls } from '@/components/samples/Recalls';
import { SamplesScreen } from '@/components/samples/SamplesScreen';
import { LateLink, ToDoSummary } from '@/components/samples/ToDoSummary';
import { useOwnAccount } from '@/hooks/people/usePeople';
import { isFiltered } from '@/lib/samples/filter';

export default function Samples() {
  return (
    <>
      <SamplesScreen
        tab
        title="Samples"
        subtitle={useOwnAccount()?.name}
        end={<Bell />}
        aside={<LateLink />}
        above={({ tab, filter, rows }) => (
          <>
            <PermissionBanner />
            <Recalls />
            <LabNotice />
            {tab === 'all' && !isFiltered(filter) && <ToDoSummary />}
            {tab === 'ready' && rows.length > 1 && (
              <SeveralReportsLink list="ready" filter={filter} />
            )}
          </>
        )}
      />
      <HandoverQuestion />
    </>
  );
}
