import { Stack } from 'expo-router';

import { NAVIGATOR_DEFAULTS } from './navigator-defaults';

export function PlainStack() {
  return <Stack {...NAVIGATOR_DEFAULTS} />;
}
