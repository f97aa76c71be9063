import { db } from '@/functions/core/firestore';
import { peopleCalls } from '@/lib/people/contract';
import { openList } from '@/services/live/live-list';
import { accountsByName, accountsNamed, accountsOf } from '@/services/people/accounts';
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

const issue = fields =>
  agent.call(issueAccount, { accountId: crypto.randomUUID(), type: 'hospital', ...fields });

test('an edit keeps an account’s phone number unless it changes or removes it', async () => {
  const accountId = crypto.randomUUID();
  const after = async edits => {
    await agent.call(editAccount, { accountId, ...edits });
    return (await db.doc(`clientAccounts/${accountId}`).get()).get('phone');
  };
  await issue({ accountId, name: 'Vale Lab', phone: '080 2555 0102' });
  expect(await after({ type: 'referring_lab' })).toBe('+918025550102');
  expect(await after({ phone: '98765 43210' })).toBe('+919876543210');
  expect(await after({ phone: null })).toBeNull();
});

test('a name is one name in any case or spacing, and lists ignore case', async () => {
  for (const name of ['CITY HOSPITAL', 'City  Hospital'])
    await expect(issue({ name })).rejects.toThrow('Another account is named “City Hospital”');
  await agent.call(editAccount, { accountId: lab.hospital.id, name: 'CITY Hospital' });
  await issue({ name: 'apex hospital' });

  const listed = async view => {
    const { rows } = await until(openList(accountsOf(agent.session), view), it => it.complete);
    return rows.map(account => account.name);
  };
  for (const typed of ['', 'hosp'])
    expect((await listed(accountsByName(typed))).slice(0, 2)).toEqual([
      'apex hospital',
      'CITY Hospital',
    ]);
  expect(await listed(accountsNamed('city hospital'))).toEqual(['CITY Hospital']);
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
