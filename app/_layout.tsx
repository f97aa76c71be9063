import { Stack } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import { CallBar } from '@/components/calls/CallBar';
import { CallLayer } from '@/components/calls/CallLayer';
import { UnderTimer } from '@/components/calls/InCall';
import { CallMessages } from '@/components/chat/CallMessages';
import { FormatGapScreen } from '@/components/migration/FormatGapScreen';
import { FeedbackLayer } from '@/components/modals/FeedbackLayer';
import { ToastClocks } from '@/components/modals/ToastClocks';
import { NewsStrip } from '@/components/modals/Toasts';
import { CrashScreen } from '@/components/shell/CrashScreen';
import { NAVIGATOR_DEFAULTS } from '@/components/shell/navigator-defaults';
import { Providers } from '@/components/shell/Providers';
import { SessionToasts } from '@/components/shell/SessionToasts';
import { AboveFooter, UnderHeader } from '@/components/ui/Screen';
import { useApp, useSessionState } from '@/contexts/AppContext';
import { useNotificationTaps } from '@/hooks/notifications/useNotificationTaps';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useSignal } from '@/hooks/useSignal';
import { isClient, isStaff, type Role } from '@/lib/roles';

preventAutoHideAsync();

export const ErrorBoundary = CrashScreen;

const CALL_BAR = <CallBar />;
const NEWS_STRIP = <NewsStrip />;
const CALL_MESSAGES = <CallMessages />;

/**
 * One guard for each role's folders. The rules and functions stand behind it. A start, a sign-in or
 * a link that is refused opens the first of these that is allowed, so none needs a redirect.
 */
function Routes({ role }: { role?: Role }) {
  useNotificationTaps();
  const client = !!role && isClient({ role });
  const staff = !!role && isStaff({ role });
  const guards = {
    index: !role,
    '(tabs)/client': client,
    '(tabs)/staff': staff,
    client,
    staff,
    admin: role === 'admin',
    '(shared)': Boolean(role),
  };
  return (
    <Stack {...NAVIGATOR_DEFAULTS}>
      {Object.entries(guards).map(([name, guard]) => (
        <Stack.Protected key={name} guard={guard}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}

export default function RootLayout() {
  const { status, session } = useSessionState();
  const formatGap = useSignal(useApp().sessions.formatGap);
  // The router hears which screen the guards chose only from a navigator that mounts after it has.
  const [routerIsUp, setRouterIsUp] = useState(false);
  useEffect(() => setRouterIsUp(true), []);
  const ready = useAppFonts() && routerIsUp && (formatGap !== null || status !== 'restoring');
  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <Providers>
      <StatusBar style="auto" />
      <UnderHeader value={CALL_BAR}>
        <AboveFooter value={NEWS_STRIP}>
          {formatGap ? <FormatGapScreen gap={formatGap} /> : <Routes role={session?.user.role} />}
        </AboveFooter>
      </UnderHeader>
      {session && <SessionToasts />}
      <UnderTimer value={CALL_MESSAGES}>{session && <CallLayer />}</UnderTimer>
      <FeedbackLayer />
      <ToastClocks />
    </Providers>
  );
}
