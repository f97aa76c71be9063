import { setPasswordFromEmail } from '@/dev/lab/people';
import { PASSWORD } from '@/dev/logins';
import { db } from '@/functions/core/firestore';
import { setAccountActive } from '@/services/people/accounts';
import { closeApps, openApp, until } from '@/test/support/app';
import { button, expect, field, signIn, tab, test, text } from '@/test/support/e2e';

test.afterEach(() => closeApps());

test('a user keeps their profile, and staff manage their access', async ({ lab, phone }) => {
  const [client, admin] = await Promise.all([phone(lab.client), phone(lab.admin)]);
  await tab(client, 'Profile').click();
  await expect(text(client, 'Allowed on this phone')).toBeVisible();
  await expect(text(client, /^Vialine \d+\.\d+/)).toBeVisible();

  const prefs = async () => (await db.doc(`users/${lab.client.id}`).get()).get('notifyPrefs');
  for (const name of ['Sample received', 'Sample on hold'])
    await client.getByRole('switch', { name }).click();
  await expect
    .poll(prefs)
    .toEqual({ received: false, reportReady: true, rejected: true, onHold: false });

  await button(client, 'Edit name').click();
  await field(client, 'Name').fill('Priya Verma');
  await button(client, 'Save').click();
  await tab(admin, 'Accounts').click();
  await tab(admin, 'Users').click();
  await field(admin, 'Name or email').fill('verma');
  await button(admin, /^Priya Verma/).click();
  await button(admin, /^Disable user/).click();
  await button(admin, 'Disable').click();
  await expect(text(client, 'Account disabled; contact the laboratory')).toBeVisible();
  await button(admin, 'Enable user').click();
  await expect(text(admin, 'User enabled')).toBeVisible();

  await signIn(client, lab.client.email);
  await tab(client, 'Profile').click();
  await button(client, /^Change password/).click();
  await expect(text(client, 'Password email sent')).toBeVisible();
  await button(client, 'Sign out').click();
  await setPasswordFromEmail(lab.client.email, 'a-new-password');
  await signIn(client, lab.client.email, 'a-new-password');
  await expect(tab(client, 'Profile')).toBeVisible();

  await admin.goto('/admin/staff');
  await button(admin, /^Anita Desai/).click();
  await button(admin, 'Edit user').click();
  await admin.getByRole('radio', { name: 'Lab admin' }).click();
  await button(admin, 'Save').click();
  await expect(text(admin, 'User saved')).toBeVisible();
  await button(admin, 'Edit user').click();
  await field(admin, 'Email').fill('anita@lab.example');
  await button(admin, 'Save').click();
  await expect(text(admin, /^Anita Desai is signed out at once/)).toBeVisible();
  expect((await db.doc(`users/${lab.agent.id}`).get()).get('email')).toBe(lab.agent.email);
  await button(admin, 'Change email').click();
  await expect(text(admin, /anita@lab.example lasts about an hour/)).toBeVisible();

  await admin.goto('/admin/audit');
  await expect(text(admin, 'Disabled a user')).toBeVisible();
  await tab(admin, 'Deletions').click();
  await expect(text(admin, 'Nothing recorded yet')).toBeVisible();
  await tab(admin, 'Users').click();
  await expect(text(admin, 'Changed a role to lab admin')).toBeVisible();
  await button(admin, /^Changed their own name By Priya Verma · Client user/).click();
  await button(admin, /^Priya Verma Did this/).click();
  await expect(text(admin, lab.client.email)).toBeVisible();
});

test('a disabled account’s phone is signed out at once, and a user signs out their other phones', async ({
  lab,
  phone,
}) => {
  const [client, agent] = await Promise.all([phone(lab.client), openApp(lab.agent)]);
  await tab(client, 'Profile').click();
  await expect(text(client, 'Collection centre')).toBeVisible();
  await setAccountActive(agent.session, lab.lakeview.id, false);
  await expect(text(client, 'Account disabled; contact the laboratory')).toBeVisible();

  await setAccountActive(agent.session, lab.lakeview.id, true);
  await signIn(client, lab.client.email);
  const other = await openApp(lab.client);
  await tab(client, 'Profile').click();
  await button(client, /^Sign out other phones/).click();
  await field(client, 'Your password').fill(PASSWORD);
  await button(client, 'Sign them out').click();
  await expect(text(client, 'Other phones signed out')).toBeVisible();
  await until(other.sessions.state, state => state.ending === 'revoked');
  await expect(tab(client, 'Profile')).toBeVisible();
});
