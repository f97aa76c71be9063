import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/**
 * Lets slow work ask whether its screen is still the one in front. A share sheet or viewer that
 * opened late would lie over another screen, perhaps another patient's.
 */
export function useInFront(): () => boolean {
  const inFront = useRef(false);
  useFocusEffect(
    useCallback(() => {
      inFront.current = true;
      return () => void (inFront.current = false);
    }, [])
  );
  return useCallback(() => inFront.current, []);
}
