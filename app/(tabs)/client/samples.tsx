import { router } from 'expo-router';

import { BookingAlerts } from '@/components/bookings/BookingAlerts';
import { useBookedRows } from '@/components/bookings/BookingRow';
import { BoxLinks } from '@/components/bookings/boxes/BoxLinks';
import { LabNotice } from '@/components/laboratory/LabNotice';
import { StatementLink } from '@/components/month/MonthLink';
import { Bell } from '@/components/notifications/Bell';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { HandoverQuestion } from '@/components/reports/HandoverQuestion';
import { SeveralReportsLink } from '@/components/reports/SeveralReportsLink';
import { Recalls } from '@/components/samples/Recalls';
import { SamplesScreen } from '@/components/samples/SamplesScreen';
import { LateLink, ToDoSummary } from '@/components/samples/ToDoSummary';
import { Button } from '@/components/ui/Button';
import { useOwnAccount } from '@/hooks/people/usePeople';
import { isFiltered } from '@/lib/samples/filter';

// These follow their own data. Made once, they are not drawn again at each change to the list.
const ALERTS = (
  <>
    <PermissionBanner />
    <Recalls />
    <BookingAlerts />
    <LabNotice />
  </>
);
const JOBS = (
  <>
    <ToDoSummary />
    <BoxLinks />
  </>
);

export default function Samples() {
  return (
    <>
      <SamplesScreen
        tab
        title="Samples"
        subtitle={useOwnAccount()?.name}
        expected={useBookedRows()}
        end={
          <>
            <Button
              small
              capped
              label="Book"
              spoken="Book a patient"
              icon="add"
              variant="secondary"
              onPress={() => router.push('/client/book')}
            />
            <Bell />
          </>
        }
        aside={<LateLink />}
        above={({ tab, filter, rows }) => (
          <>
            {ALERTS}
            {tab === 'all' && !isFiltered(filter) && JOBS}
            {tab === 'all' && <StatementLink filter={filter} />}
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
