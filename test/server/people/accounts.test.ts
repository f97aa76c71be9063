import { db } from '@/functions/core/firestore';
import { peopleCalls } from '@/lib/people/contract';
import { closeApps, openApp, until } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';

const { issueAccount, editAccount, setAccountActive, issueUser, setUserDisabled } = peopleCalls;

let lab, agent, admin;
beforeAll(async () => {
  lab = await freshLab();
  [agent, admin] = await Promise.all([openApp(lab.agent), openApp(lab.admin)]);
});
afterAll(closeApps);

test('an agent issues and edits an account, and only an admin sets its cap', async () => {
  const hill = { accountId: crypto.randomUUID(), name: 'Hill Clinic', type: 'hospital' };
  const withCap = maxDiscountPct => ({ ...hill, maxDiscountPct });
  await expect(agent.call(issueAccount, withCap(5))).rejects.toThrow('Only an admin');
  await agent.call(issueAccount, hill);
  await agent.call(issueAccount, hill);
  await expect(agent.call(editAccount, withCap(5))).rejects.toThrow('Only an admin');
  await expect(admin.call(editAccount, withCap(30.5))).rejects.toThrow('from 0 to 30');
  await admin.call(editAccount, withCap(12.5));
  await expect(agent.call(editAccount, { ...hill, name: lab.hospital.name })).rejects.toMatchObject(
    { field: 'name' }
  );
  await agent.call(editAccount, { accountId: hill.accountId, name: 'Ridge Clinic' });

  expect((await db.doc(`clientAccounts/${hill.accountId}`).get()).data()).toMatchObject({
    name: 'Ridge Clinic',
    type: 'hospital',
    maxDiscountPct: 12.5,
    active: true,
    searchKeys: expect.arrayContaining(['ridge']),
  });
  const log = await db.collection('auditLog').orderBy('updatedAt').get();
  expect(log.docs.map(it => it.get('summary'))).toEqual([
    'Issued an account with a 0% discount cap',
    'Changed the discount cap from 0% to 12.5%',
    'Renamed an account',
  ]);
});

test('disabling an account signs its users out, and enabling it leaves a disabled user disabled', async () => {
  const accountId = lab.lakeview.id;
  const { sessions } = await openApp(lab.client);
  await agent.call(setUserDisabled, { userId: lab.colleague.id, disabled: true });
  await agent.call(setAccountActive, { accountId, active: false });
  await until(sessions.state, state => state.ending === 'locked');
  await expect(openApp(lab.client)).rejects.toThrow('Account disabled');
  const newcomer = { ...lab.client, email: 'new@lakeview.example', requestId: 'r' };
  await expect(agent.call(issueUser, newcomer)).rejects.toThrow('Enable this account');

  await agent.call(setAccountActive, { accountId, active: true });
  expect((await openApp(lab.client)).session).not.toBeNull();
  await expect(openApp(lab.colleague)).rejects.toThrow('Account disabled');
});
