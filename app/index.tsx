import { Redirect } from 'expo-router';

import { useSessionState } from '@/contexts/AppContext';

export default function Home() {
  const { session } = useSessionState();
  if (!session) return <Redirect href="/sign-in" />;
  return <Redirect href={session.user.role === 'client' ? '/client/samples' : '/staff/inbox'} />;
}
