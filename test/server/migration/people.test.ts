import { db } from '@/functions/core/firestore';
import { sweep } from '@/functions/migration/sweep';
import { accountNames, userNames } from '@/functions/migration/to-format-2/people';
import { editAccount } from '@/functions/people/accounts';
import { nameSchema, roleAt } from '@/lib/people/profile';
import { readStored } from '@/lib/stored';
import { clearProject } from '@/test/support/lab';

const account = name => ({
  name,
  type: 'hospital',
  maxDiscountPct: 0,
  active: true,
  createdAt: new Date(1),
});

/** As 1.1.0 stored them. */
const STORED = {
  'clientAccounts/a': account('Hill Clinic'),
  'clientAccounts/b': account('HILL  CLINIC'),
  'users/anita': { displayName: 'Anita Desai', email: 'desk@lab.example', role: 'admin' },
  'names/anita': { displayName: 'Anita Desai', team: 'staff' },
  'auditLog/promotion': {
    targetId: 'anita',
    summary: 'Changed a role to lab admin',
    updatedAt: new Date(2000),
  },
};

const read = path => db.doc(path).get();

beforeAll(async () => {
  await clearProject();
  await Promise.all(Object.entries(STORED).map(([path, fields]) => db.doc(path).set(fields)));
  for (const pass of [accountNames, userNames]) await sweep(pass.collection, [pass], {});
});

test('a second run changes nothing', async () => {
  for (const pass of [accountNames, userNames])
    expect(await sweep(pass.collection, [pass], {})).toMatchObject({ changed: 0, failures: [] });
});

test('accounts whose names clash both stay, and can be edited and told apart', async () => {
  expect((await read('clientAccounts/b')).data()).toMatchObject({
    name: 'HILL  CLINIC',
    sortName: 'hill clinic',
  });
  const edit = fields => editAccount({ accountId: 'b', ...fields }, { id: 'anita', role: 'admin' });
  await edit({ maxDiscountPct: 5 });
  await expect(edit({ name: 'Hill Clinic' })).rejects.toMatchObject({ field: 'name' });
  await edit({ name: 'Hill Clinic, Ooty' });
  expect((await read('clientAccounts/b')).get('sortName')).toBe('hill clinic ooty');
});

test('an old user can be found, and their old acts show the role that they had', async () => {
  expect((await read('users/anita')).data()).toMatchObject({
    sortName: 'anita desai',
    searchKeys: expect.arrayContaining(['desai', 'desk']),
  });
  const name = readStored(nameSchema, await read('names/anita'));
  expect([1000, 3000].map(at => roleAt(name, at))).toEqual(['agent', 'admin']);
});
