import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import type { UserRecord } from 'firebase-admin/auth';
import { z } from 'zod';

import { audit } from '@/functions/core/audit';
import { db } from '@/functions/core/firestore';
import { accounts, users } from '@/functions/core/records';
import { freeThreadsOf } from '@/functions/core/threads';
import { setAccountActive } from '@/functions/people/accounts';
import { allSignIns, revokedIn } from '@/functions/people/sign-ins';
import { newProfile, writeAccount, writeProfile } from '@/functions/people/write';
import { id as anId, orNull } from '@/lib/fields';
import { accountSchema } from '@/lib/people/account';
import { isLockedOut, userRecordSchema, type Profile } from '@/lib/people/profile';
import { ROLES } from '@/lib/roles';
import { readKnown } from '@/lib/stored';

import { lastActs } from './record';
import type { Run } from './run';

/** Only the server sets claims, so a sign-in that has them was issued by the laboratory. */
const claimsSchema = z.object({ role: z.enum(ROLES), clientAccountId: orNull(anId) });
const claimsOf = (signIn: UserRecord) => claimsSchema.safeParse(signIn.customClaims).data;

/** Accounts that are newer than the backup. Their users' unsent items and moved samples need them. */
export async function addMissingAccounts({ record, step, leave }: Run) {
  const ids = compact([
    ...record.accounts.map(it => it.id),
    ...lastActs(record.acts, 'move').map(it => it.accountId),
    ...(await allSignIns()).map(it => claimsOf(it)?.clientAccountId),
  ]);
  const present = new Set((await accounts.select().get()).docs.map(it => it.id));

  for (const id of uniq(ids).filter(it => !present.has(it))) {
    const known = record.accounts.find(it => it.id === id);
    const account =
      known ??
      accountSchema.parse({
        ...{ id, name: `Unnamed account ${id.slice(0, 8)}`, type: 'collection_centre' },
        ...{ maxDiscountPct: 0, active: true, createdAt: Date.now() },
      });
    if (!known) leave(`Give “${account.name}” its name, type, phone number and discount cap.`);
    // One that was disabled is disabled last, so that its users are locked out with it.
    await step(`Add the account “${account.name}”`, () =>
      db.runTransaction(async tx => writeAccount(tx, { ...account, active: true }))
    );
  }
}

/** Enables the accounts that were last enabled, or disables those that were last disabled. */
export async function setAccounts({ record, actor, step }: Run, active: boolean) {
  for (const { id } of lastActs(record.acts, 'account').filter(it => it.active === active)) {
    const account = await accounts.doc(id).get();
    if (account.get('active') !== !active) continue;
    await step(`${active ? 'Enable' : 'Disable'} the account “${account.get('name')}”`, () =>
      setAccountActive({ accountId: id, active }, actor)
    );
  }
}

const saveProfile = ({ actor, step }: Run, profile: Profile, what: string) =>
  step(`The user ${profile.email}: ${what}`, async () => {
    if (profile.disabled) await freeThreadsOf(profile.id);
    await db.runTransaction(async tx => {
      writeProfile(tx, profile);
      const summary = `After a restore: ${what}`;
      audit(tx, { actorId: actor.id, subject: 'user', targetId: profile.id, summary });
    });
  });

async function updateProfile(run: Run, profile: Profile, signIn?: UserRecord) {
  if (!signIn) {
    if (profile.disabled) return;
    // Most likely they were deleted, but that cannot be undone, so it is not done on a guess.
    run.leave(`${profile.email} has no sign-in any more. If they were deleted, delete them again.`);
    return saveProfile(run, { ...profile, disabled: true }, 'disable');
  }
  if (profile.disabled && !signIn.disabled) {
    run.leave(
      `${profile.email} is disabled, as in the backup. Enable them if that is out of date.`
    );
  }
  const next: Profile = {
    ...profile,
    email: signIn.email ?? profile.email,
    role: claimsOf(signIn)?.role ?? profile.role,
    disabled: profile.disabled || signIn.disabled,
    // Lifting a lock-out ends them anyway.
    minAuthTime: Math.max(profile.minAuthTime, isLockedOut(profile) ? 0 : revokedIn(signIn)),
  };
  if (next.role !== profile.role) {
    next.formerRoles = [
      ...profile.formerRoles,
      { role: profile.role, untilAt: run.record.backupAt },
    ];
  }
  const changes = compact([
    next.disabled !== profile.disabled && 'disable',
    next.email !== profile.email && 'change the email',
    next.role !== profile.role && `change the role to ${next.role}`,
    next.minAuthTime !== profile.minAuthTime && 'end earlier sign-ins',
  ]);
  if (changes.length > 0) await saveProfile(run, next, changes.join(', '));
}

async function addProfile(run: Run, signIn: UserRecord) {
  const { uid: id, email, disabled } = signIn;
  const claims = claimsOf(signIn);
  if (!claims || !email) return;
  const { clientAccountId } = claims;
  const displayName = run.record.userNames[id] ?? 'Unnamed user';
  if (!run.record.userNames[id]) run.leave(`Give the user ${email} their name.`);
  const isClosed =
    clientAccountId && (await accounts.doc(clientAccountId).get()).get('active') === false;
  const profile: Profile = {
    ...newProfile({ id, email, displayName, ...claims }),
    disabled,
    minAuthTime: revokedIn(signIn),
    lockedBy: isClosed ? 'account' : null,
  };
  await saveProfile(run, profile, `add as ${claims.role}${disabled ? ', disabled' : ''}`);
}

/** A restore leaves Firebase Auth as it was, so for once the sign-ins are newer than the profiles. */
export async function followSignIns(run: Run) {
  const deleted = new Set(lastActs(run.record.acts, 'deletion').map(it => it.id));
  const signIns = new Map((await allSignIns()).map(it => [it.uid, it]));
  const { docs } = await users.get();

  for (const profile of readKnown(userRecordSchema, docs)) {
    if (deleted.has(profile.id) || profile.lockedBy === 'deletion') continue;
    await updateProfile(run, profile, signIns.get(profile.id));
  }
  for (const { id } of docs) signIns.delete(id);
  for (const signIn of signIns.values()) {
    if (!deleted.has(signIn.uid)) await addProfile(run, signIn);
  }
}
