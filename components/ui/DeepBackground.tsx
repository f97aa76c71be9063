import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/hooks/useColors';

export function DeepBackground({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.deep, colors['deep-mid'], colors['deep-end']]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={{ flex: 1 }}
    >
      <StatusBar style="light" />
      <View className="absolute inset-0 overflow-hidden">
        <View className="absolute -right-28 -top-20 h-64 w-64 rounded-full bg-on-deep/10" />
        <View className="absolute -bottom-12 -left-36 h-72 w-72 rounded-full bg-on-deep/5" />
      </View>
      {children}
    </LinearGradient>
  );
}
