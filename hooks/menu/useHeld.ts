import { useState } from 'react';

/** The value as it was when the occasion last changed. */
export function useHeld<T>(value: T, occasion: unknown): T {
  const [held, setHeld] = useState({ value, occasion });
  if (held.occasion === occasion) return held.value;
  setHeld({ value, occasion });
  return value;
}
