import { router } from 'expo-router';

import { FirstSteps } from '@/components/admin/FirstSteps';
import { QueueLink } from '@/components/deletion/QueueLink';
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
          <ListRow
            icon="time-outline"
            title="Audit log"
            detail="Who changed what, and when"
            onPress={() => router.push('/admin/audit')}
          />
        </Rows>
      </Card>
      <Card title="Laboratory">
        <Rows>
          <ListRow
            icon="list-outline"
            title="Test menu"
            detail="Tests, prices and imports"
            onPress={() => router.push('/admin/menu')}
          />
          <ListRow
            icon="document-text-outline"
            title="Letterhead"
            detail="Stamped on each report as it is published"
            onPress={() => router.push('/admin/letterhead')}
          />
        </Rows>
      </Card>
    </Screen>
  );
}
