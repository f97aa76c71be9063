import { chunk } from 'es-toolkit/array/chunk';
import type { Transaction } from 'firebase-admin/firestore';

import { logActs } from '@/functions/core/act-log';
import { audit } from '@/functions/core/audit';
import { db, serverTime } from '@/functions/core/firestore';
import { accounts, users } from '@/functions/core/records';
import type { Handler } from '@/functions/core/serve';
import { relistThread } from '@/functions/core/threads';
import { AppError } from '@/lib/errors';
import { ACCOUNT_TYPE_LABELS } from '@/lib/people/account';
import type { peopleCalls } from '@/lib/people/contract';
import { sortNameOf } from '@/lib/people/name-keys';
import { userRecordSchema, type Profile } from '@/lib/people/profile';
import { withSignInsEnded } from '@/lib/people/revocation';
import { can } from '@/lib/roles';
import { readKnown } from '@/lib/stored';

import { readAccount } from './records';
import { revokeEndedTokens } from './sign-ins';
import { writeAccount } from './write';

type Calls = typeof peopleCalls;

const REVOKED_AT_ONCE = 20;

/** Runs a change, which returns its acts for the audit log. */
const changeAccount = (
  accountId: string,
  caller: Pick<Profile, 'id'>,
  change: (tx: Transaction) => Promise<(string | false)[]>
) =>
  db.runTransaction(async tx => {
    for (const summary of await change(tx)) {
      if (summary)
        audit(tx, { actorId: caller.id, subject: 'account', targetId: accountId, summary });
    }
  });

function allowedCap(caller: Profile, current: number, asked?: number | null): number {
  const cap = asked ?? current;
  if (cap === current || can(caller, 'setDiscountCaps')) return cap;
  throw new AppError('forbidden', 'Only an admin sets the discount cap.');
}

/** With two accounts of one name, a sample would sooner or later be registered to the wrong one. */
async function checkNameFree(tx: Transaction, accountId: string, name: string) {
  const { docs } = await tx.get(accounts.where('sortName', '==', sortNameOf(name)).limit(2));
  const other = docs.find(it => it.id !== accountId);
  if (!other) return;
  const message = `Another account is named “${other.get('name')}”. Add the branch or town.`;
  throw new AppError('conflict', message, 'name');
}

export const issueAccount: Handler<Calls['issueAccount']> = ({ accountId: id, ...given }, caller) =>
  changeAccount(id, caller, async tx => {
    const maxDiscountPct = allowedCap(caller, 0, given.maxDiscountPct);
    if ((await tx.get(accounts.doc(id))).exists) return [];
    await checkNameFree(tx, id, given.name);
    const now = Date.now();
    writeAccount(tx, {
      ...given,
      id,
      maxDiscountPct,
      phone: given.phone ?? null,
      active: true,
      createdAt: now,
      updatedAt: now,
    });
    return [`Issued an account with a ${maxDiscountPct}% discount cap`];
  });

export const editAccount: Handler<Calls['editAccount']> = ({ accountId, ...given }, caller) =>
  changeAccount(accountId, caller, async tx => {
    const account = await readAccount(tx, accountId);
    const { name = account.name, type = account.type, phone = account.phone } = given;
    const maxDiscountPct = allowedCap(caller, account.maxDiscountPct, given.maxDiscountPct);
    if (name !== account.name) await checkNameFree(tx, accountId, name);
    writeAccount(tx, { ...account, name, type, phone, maxDiscountPct });
    return [
      name !== account.name && 'Renamed an account',
      type !== account.type &&
        `Changed an account’s type to ${ACCOUNT_TYPE_LABELS[type].toLowerCase()}`,
      phone !== account.phone && 'Changed an account’s phone number',
      maxDiscountPct !== account.maxDiscountPct &&
        `Changed the discount cap from ${account.maxDiscountPct}% to ${maxDiscountPct}%`,
    ];
  });

export async function setAccountActive(
  { accountId, active }: { accountId: string; active: boolean },
  caller: Pick<Profile, 'id'>
) {
  const team = users.where('clientAccountId', '==', accountId);
  await changeAccount(accountId, caller, async tx => {
    const account = await readAccount(tx, accountId);
    if (account.active === active) return [];
    const members = readKnown(userRecordSchema, (await tx.get(team)).docs);
    writeAccount(tx, { ...account, active });
    for (const member of members.filter(it => it.lockedBy !== 'deletion')) {
      tx.update(users.doc(member.id), {
        lockedBy: active ? null : 'account',
        // Enabling ends them too, so that no sign-in that was made meanwhile comes to life.
        minAuthTime: withSignInsEnded(member, Date.now()).minAuthTime,
        updatedAt: serverTime(),
      });
    }
    return [active ? 'Enabled an account' : 'Disabled an account'];
  });
  logActs([{ kind: 'account', id: accountId, active }]);
  await relistThread(accountId);
  const members = readKnown(userRecordSchema, (await team.get()).docs);
  for (const some of chunk(members, REVOKED_AT_ONCE))
    await Promise.all(some.map(revokeEndedTokens));
}
