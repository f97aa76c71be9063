import { useWindowDimensions } from 'react-native';

import { useLargeText } from './useLargeText';

const ROOMY_WIDTH = 360;

/** Whether a row of buttons needs its shorter words: on a narrow phone, or with large text. */
export function useNarrow() {
  const { width } = useWindowDimensions();
  return useLargeText() || width < ROOMY_WIDTH;
}
