import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { TapShield } from '@/components/ui/TapShield';
import { PALETTES } from '@/constants/colors';
import { SessionContext, useSessionState } from '@/contexts/AppContext';
import { FeedbackProvider } from '@/contexts/FeedbackContext';
import { useColors } from '@/hooks/useColors';
import { toAppError } from '@/lib/errors';

// The session's connection decides what "offline" means, so react-query must not pause by itself.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: (failures, error) => failures < 1 && toAppError(error).retryable,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

function useNavigationTheme() {
  const colors = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colors === PALETTES.dark,
      colors: {
        primary: colors.action,
        background: colors.page,
        card: colors.surface,
        text: colors.ink,
        border: colors.hairline,
        notification: colors.alert,
      },
    }),
    [colors]
  );
}

export function Providers({ children }: { children: ReactNode }) {
  const { session } = useSessionState();
  const [queryClient] = useState(createQueryClient);
  // Nothing that one user fetched may reach the next.
  useEffect(() => (session ? () => queryClient.clear() : undefined), [queryClient, session]);
  // A read that failed mends itself once the network is back, as a live list does.
  useEffect(() => {
    const offline = session?.connection.offline;
    return offline?.subscribe(() => {
      if (offline.get()) return;
      queryClient.refetchQueries({
        type: 'active',
        predicate: ({ state }) => state.error !== null,
      });
    });
  }, [queryClient, session]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={useNavigationTheme()}>
          <QueryClientProvider client={queryClient}>
            <SessionContext value={session}>
              <FeedbackProvider>
                <TapShield>{children}</TapShield>
              </FeedbackProvider>
            </SessionContext>
          </QueryClientProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
