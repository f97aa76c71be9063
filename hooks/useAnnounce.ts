import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say these words whenever they change. */
export function useAnnounce(words: string) {
  const said = useRef(words);
  useEffect(() => {
    if (said.current !== words) AccessibilityInfo.announceForAccessibility(words);
    said.current = words;
  }, [words]);
}
