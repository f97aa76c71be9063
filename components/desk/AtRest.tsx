import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP = 400;
/** Long enough to notice that something has moved. */
const REACTION = 700;

/**
 * Buttons that have just come under the finger must not take the tap meant for those before.
 * They wait when they appear, and again whenever `since` changes.
 */
export function AtRest({ since = '', children }: { since?: string; children: ReactNode }) {
  const [settledOn, setSettledOn] = useState<string | null>(null);
  const settled = settledOn === since;
  const wait = settledOn === null ? DOUBLE_TAP : REACTION;
  useEffect(() => {
    if (settled) return;
    const timer = setTimeout(() => setSettledOn(since), wait);
    return () => clearTimeout(timer);
  }, [since, settled, wait]);
  return (
    <View className="gap-2" pointerEvents={settled ? 'auto' : 'none'}>
      {children}
    </View>
  );
}
