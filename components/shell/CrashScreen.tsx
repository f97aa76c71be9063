import type { ErrorBoundaryProps } from 'expo-router';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/Header';
import { EmptyState } from '@/components/ui/States';

export function CrashScreen({
  retry,
  children,
}: Pick<ErrorBoundaryProps, 'retry'> & { children?: ReactNode }) {
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState
        icon="bandage-outline"
        tone="bad"
        title="This screen stopped working"
        message="Everything that you sent or saved is safe."
      >
        <Button label="Try again" icon="refresh" onPress={retry} />
        {children}
      </EmptyState>
    </View>
  );
}

class ScreenBoundary extends Component<{ children: ReactNode }> {
  state = { crashed: false };
  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <CrashScreen retry={async () => this.setState({ crashed: false })}>
        <Button label="Go back" variant="secondary" onPress={goBack} />
      </CrashScreen>
    );
  }
}

/** For every navigator: screens draw their own headers, and one that crashes takes no other down. */
export const NAVIGATOR_DEFAULTS = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactNode }) => (
    <ScreenBoundary>{children}</ScreenBoundary>
  ),
};
