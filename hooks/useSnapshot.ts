import { useState } from 'react';

/** The value as it was when the occasion last changed. */
export function useSnapshot<T>(value: T, occasion: unknown): T {
  const [snapshot, setSnapshot] = useState({ value, occasion });
  if (snapshot.occasion === occasion) return snapshot.value;
  setSnapshot({ value, occasion });
  return value;
}
