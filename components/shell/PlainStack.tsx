import { Stack } from 'expo-router';

import { NAVIGATOR_DEFAULTS } from './CrashScreen';

export function PlainStack() {
  return <Stack {...NAVIGATOR_DEFAULTS} />;
}
