import { Redirect } from 'expo-router';

import { useSessionState } from '@/contexts/AppContext';
import { isStaff } from '@/lib/roles';

export default function Home() {
  const { session } = useSessionState();
  if (!session) return <Redirect href="/sign-in" />;
  return <Redirect href={isStaff(session.user) ? '/staff/inbox' : '/client/samples'} />;
}
