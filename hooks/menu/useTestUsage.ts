import { useIsFocused } from '@react-navigation/native';

import { useKept } from '@/hooks/useKept';
import { withUse, type Usage } from '@/lib/menu/usage';

import { useHeld } from './useHeld';

/**
 * Which tests this user chooses. `usage` moves on only with the query or the screen, because a row
 * that shifted under the thumb would have the next tap add the wrong test.
 */
export function useTestUsage(query: string) {
  const [usage, keep, loaded] = useKept<Usage>('test-usage', []);
  const shown = useHeld(usage, [loaded, useIsFocused(), query].join());
  return { usage: shown, noteUse: (code: string) => keep(withUse(usage, code)) };
}
