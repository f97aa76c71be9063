import { z } from 'zod';

import { orNull, requiredText, time } from '@/lib/fields';
import { ROLES, type Role } from '@/lib/roles';

export const ROLE_LABELS: Record<Role, string> = {
  client: 'Client user',
  agent: 'Support agent',
  admin: 'Lab admin',
};

/** A typed name, with single spaces between its words. */
export const typedName = (max: number, whenMissing: string) =>
  requiredText(max, whenMissing).overwrite(name => name.replace(/\s+/g, ' '));

export const notifyPrefsSchema = z.object({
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
  /** Sign-ins before this have been ended. It is in whole seconds, like a token's `auth_time`. */
  minAuthTime: z.number().default(0),
  /** No password link is known to have gone to this address, and nobody has signed in with it. */
  needsPasswordEmail: z.boolean().default(false),
  /** Oldest first. */
  formerRoles: z.array(z.object({ role: z.enum(ROLES), untilAt: time })).default([]),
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
  .pick({ id: true, displayName: true, formerRoles: true, updatedAt: true })
  .extend({ team: z.string(), role: orNull(z.enum(ROLES)), former: z.boolean().default(false) });

export type Name = z.infer<typeof nameSchema>;

/** The role that someone had at a time. A deleted user and a system have none. */
export const roleAt = ({ role, formerRoles }: Name, at: number): Role | null =>
  formerRoles.find(({ untilAt }) => at < untilAt)?.role ?? role;

/** A name is readable within its team; the staff's are readable by everyone. */
export const STAFF_TEAM = 'staff';
export const teamOf = (user: User): string => user.clientAccountId ?? STAFF_TEAM;

export const FORMER_USER = 'Former user';

/** An actor that is no user has a name and no profile. No user's id starts like this. */
export const systemId = (key: string) => `system-${key}`;
export const isSystemId = (id: string) => id.startsWith(systemId(''));
