import { Redirect } from 'expo-router';

import { useSessionState } from '@/contexts/AppContext';
import { isStaff } from '@/lib/roles';

/** Where Back leads from a screen that a link opened. */
export default function Home() {
  const { session } = useSessionState();
  if (!session) return <Redirect href="/" />;
  return <Redirect href={isStaff(session.user) ? '/staff/inbox' : '/client/samples'} />;
}
