import { z } from 'zod';

import { orNull, requiredText, time } from '@/lib/fields';
import { ROLES, type Role } from '@/lib/roles';

export const ROLE_LABELS: Record<Role, string> = {
  client: 'Client user',
  agent: 'Support agent',
  admin: 'Lab admin',
};

export const displayName = requiredText(80, 'Enter a name.');

const notifyPrefsSchema = z.object({
  received: z.boolean(),
  reportReady: z.boolean(),
  rejected: z.boolean(),
  onHold: z.boolean(),
});

export const userRecordSchema = z.object({
  id: z.string(),
  clientAccountId: z.string().nullable(),
  role: z.enum(ROLES),
  displayName: z.string(),
  email: z.string(),
  pushToken: z.string().nullable(),
  notifyPrefs: notifyPrefsSchema,
  disabled: z.boolean(),
  /** Any other lock-out. It is marked here because a user can always read their own profile. */
  lockedBy: orNull(z.enum(['account', 'deletion'])),
  updatedAt: time.default(0),
});

export type Profile = z.infer<typeof userRecordSchema>;
export type NotifyPrefs = Profile['notifyPrefs'];

export const NOTIFY_PREFS: { pref: keyof NotifyPrefs; label: string }[] = [
  { pref: 'received', label: 'Sample received' },
  { pref: 'reportReady', label: 'Report ready' },
  { pref: 'rejected', label: 'Sample rejected' },
  { pref: 'onHold', label: 'Sample on hold' },
];

/** Who is acting: what a sign-in token claims, and what the profile must still say. */
export type User = Pick<Profile, 'id' | 'role' | 'clientAccountId'>;

export const isLockedOut = (profile: Profile): boolean =>
  profile.disabled || profile.lockedBy !== null;

export type Claimed = Partial<Record<'role' | 'clientAccountId' | 'email', unknown>>;

export const sameAccess = (user: User, other: Claimed) =>
  user.role === other.role && user.clientAccountId === (other.clientAccountId ?? null);

/** Whether a token still speaks for this profile: its role, account and any email must be today's. */
export const tokenMatches = (profile: Profile, claims: Claimed): boolean =>
  !isLockedOut(profile) &&
  sameAccess(profile, claims) &&
  String(claims.email ?? profile.email).toLowerCase() === profile.email.toLowerCase();

/**
 * The only copy of a user's name outside the profile. Records hold the user's id and screens look
 * the name up here, so that a change or a deletion reaches every record at once.
 */
export const nameSchema = userRecordSchema
  .pick({ id: true, displayName: true, updatedAt: true })
  .extend({ team: z.string(), former: z.boolean().default(false) });

export type Name = z.infer<typeof nameSchema>;

/** A name is readable within its team; the staff's are readable by everyone. */
export const STAFF_TEAM = 'staff';
export const teamOf = (user: User): string => user.clientAccountId ?? STAFF_TEAM;

export const FORMER_USER = 'Former user';

/** An actor that is no user has a name and no profile. No user's id starts like this. */
export const systemId = (key: string) => `system-${key}`;
export const isSystemId = (id: string) => id.startsWith(systemId(''));
