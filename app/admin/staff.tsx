import { AddUserButton, Team } from '@/components/people/Team';
import { Screen } from '@/components/ui/Screen';

export default function Staff() {
  return (
    <Screen
      title="Staff"
      subtitle="Support agents and admins"
      footer={<AddUserButton accountId={null} />}
    >
      <Team accountId={null} />
    </Screen>
  );
}
