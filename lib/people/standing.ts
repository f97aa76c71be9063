import type { Profile } from './profile';

/** Why a user cannot sign in, in words for staff, or null if they can. */
export function whyLockedOut({ disabled, lockedBy }: Profile): string | null {
  if (lockedBy === 'deletion') return 'This user’s data is being deleted.';
  if (disabled) return 'This user is disabled, and cannot sign in.';
  return lockedBy && 'This user’s account is disabled, so they cannot sign in.';
}
