import { sortBy } from 'es-toolkit/array/sortBy';

import { db } from '@/functions/core/firestore';
import { names } from '@/functions/core/records';
import type { Pass } from '@/functions/migration/pass';
import { sortNameOf, userKeys } from '@/lib/people/name-keys';

/** Accounts whose names turn out to be one both stay. Their pages ask staff to rename one. */
export const accountNames: Pass = {
  summary: 'Order accounts by name, whatever its case',
  collection: 'clientAccounts',
  update: ({ name, phone = null }) => ({ sortName: sortNameOf(name), phone }),
};

/** Format 1 logged only the new role, but staff had just two. */
const ROLE_BEFORE = new Map([
  ['Changed a role to lab admin', 'agent'],
  ['Changed a role to support agent', 'admin'],
]);

async function readFormerRoles(userId: string) {
  const { docs } = await db.collection('auditLog').where('targetId', '==', userId).get();
  return sortBy(docs, [entry => entry.get('updatedAt').toMillis()]).flatMap(entry => {
    const role = ROLE_BEFORE.get(entry.get('summary'));
    return role ? { role, untilAt: entry.get('updatedAt') } : [];
  });
}

export const userNames: Pass = {
  summary: 'Make users searchable, and note their roles for the audit log',
  collection: 'users',
  async update({ displayName, email, role, ...old }, { ref, alsoUpdate }) {
    const formerRoles = old.formerRoles ?? (role === 'client' ? [] : await readFormerRoles(ref.id));
    const name = await names.doc(ref.id).get();
    if (name.exists) alsoUpdate(name.ref, { role, formerRoles });
    return { ...userKeys({ displayName, email }), formerRoles };
  },
};
