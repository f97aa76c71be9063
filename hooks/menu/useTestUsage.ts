import { useIsFocused } from '@react-navigation/native';

import { useSavedValue } from '@/hooks/useSavedValue';
import { useSnapshot } from '@/hooks/useSnapshot';
import { usageSchema, withUse } from '@/lib/menu/usage';

/**
 * Which tests this user chooses. `usage` moves on only with the query or the screen, because a row
 * that shifted under the thumb would have the next tap add the wrong test.
 */
export function useTestUsage(query: string) {
  const [usage, keep, loaded] = useSavedValue('test-usage', usageSchema, []);
  const shown = useSnapshot(usage, [loaded, useIsFocused(), query].join());
  return { usage: shown, noteUse: (code: string) => keep(withUse(usage, code)) };
}
