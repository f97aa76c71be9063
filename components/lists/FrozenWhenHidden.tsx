import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

/**
 * In a browser, a screen behind another has no size. FlashList would measure its rows as 0 high,
 * lose its place, and draw no row again once it had emptied. On a phone the screen keeps its size,
 * and shows during a swipe back.
 */
export function FrozenWhenHidden({ children }: { children: ReactNode }) {
  return <Freeze freeze={!useIsFocused() && Platform.OS === 'web'}>{children}</Freeze>;
}
