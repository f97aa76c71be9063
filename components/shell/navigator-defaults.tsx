import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CrashBoundary } from './CrashScreen';

interface LayoutProps {
  navigation: { isFocused(): boolean };
  children: ReactNode;
}

export const NAVIGATOR_DEFAULTS = {
  screenOptions: { headerShown: false },
  // On a slow phone, the second of two quick taps reaches the screen that the first has left. It
  // stops here, or it would open a screen twice or go back twice.
  screenLayout: ({ navigation, children }: LayoutProps) => (
    <View className="flex-1" onStartShouldSetResponderCapture={() => !navigation.isFocused()}>
      <CrashBoundary>{children}</CrashBoundary>
    </View>
  ),
};
