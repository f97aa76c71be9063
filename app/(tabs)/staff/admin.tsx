import { router } from 'expo-router';

import { FirstSteps } from '@/components/admin/FirstSteps';
import { LetterheadLink, MenuLink } from '@/components/admin/LabLinks';
import { QueueLink } from '@/components/deletion/QueueLink';
import { LabSystemLink } from '@/components/feed/LabSystemLink';
import { HoursLink } from '@/components/laboratory/HoursLink';
import { LabNoticeLink } from '@/components/laboratory/LabNoticeLink';
import { MonthLink } from '@/components/month/MonthLink';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { usePorts } from '@/contexts/AppContext';

export default function Admin() {
  return (
    <Screen tab title="Admin" subtitle={usePorts().lab.name}>
      <FirstSteps />
      <Card title="People">
        <Rows>
          <QueueLink />
          <ListRow
            icon="people-outline"
            title="Staff"
            detail="Support agents and admins"
            onPress={() => router.push('/admin/staff')}
          />
        </Rows>
      </Card>
      <Card title="Laboratory">
        <Rows>
          <MonthLink />
          <LabNoticeLink />
          <MenuLink />
          <HoursLink />
          <LetterheadLink />
          <LabSystemLink />
          <ListRow
            icon="time-outline"
            title="Audit log"
            detail="Who changed what, and when"
            onPress={() => router.push('/admin/audit')}
          />
        </Rows>
      </Card>
    </Screen>
  );
}
