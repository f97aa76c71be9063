import type { z } from 'zod';

import { useSession } from '@/contexts/AppContext';
import { savedValue, type SavedValue } from '@/services/session/saved-value';

import { useShowError } from './useShowError';
import { useSignal } from './useSignal';

export function useSaved<T>(kept: SavedValue<T>) {
  const { value, loaded } = useSignal(kept);
  const showError = useShowError();
  return [value, (next: T) => void kept.set(next).catch(showError), loaded] as const;
}

/** Like `useState`, but shared by name and kept across restarts until sign-out. */
export const useSavedValue = <T>(name: string, schema: z.ZodType<T>, initial: T) =>
  useSaved(savedValue(useSession(), name, schema, initial));
