import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useKept } from '@/hooks/useKept';
import { withUse, type Usage } from '@/lib/menu/usage';

/**
 * Which tests this user chooses. `usage` moves on only with the query or the screen, because a row
 * that shifted under the thumb would have the next tap add the wrong test.
 */
export function useTestUsage(query: string) {
  const [usage, keep, loaded] = useKept<Usage>('test-usage', []);
  const occasion = [loaded, useIsFocused(), query].join();
  const [shown, setShown] = useState({ occasion, usage });
  if (shown.occasion !== occasion) setShown({ occasion, usage });
  return { usage: shown.usage, noteUse: (code: string) => keep(withUse(usage, code)) };
}
