import { readFile } from 'node:fs/promises';

import { demoLetterhead } from '@/dev/demo/letterhead';
import { addFootprint } from '@/dev/lab/deletion';
import { addClient, setPasswordFromEmail } from '@/dev/lab/people';
import { openRequest, refuseDeletion } from '@/functions/deletion/requests';
import { DAY } from '@/lib/time';
import { button, expect, field, pick, signIn, tab, test, text } from '@/test/support/e2e';

const DELETED = 'Your account was deleted, and its data was removed from this phone.';

const keptOn = page =>
  page.evaluate(() => Object.keys(localStorage).filter(key => key.includes('vialine/')));

async function openYourData(page) {
  await tab(page, 'Profile').click();
  await button(page, /^Your data/).click();
}

async function requestDeletion(page) {
  await button(page, 'Request data deletion').click();
  await button(page, 'Request').click();
  await expect(text(page, '30 days left')).toBeVisible();
}

async function openQueue(admin) {
  await tab(admin, 'Admin').click();
  await button(admin, /^Deletion requests/).click();
}

async function deleteData(admin) {
  await button(admin, 'Delete data').click();
  await button(admin, 'Delete').click();
  await expect(button(admin, 'Share receipt')).toBeVisible();
}

test('a confirmed request is pending in the admin’s queue @check12', async ({ lab, phone }) => {
  await addFootprint(lab.client, lab.lakeview.id);
  const [client, admin] = await Promise.all([phone(lab.client), phone(lab.admin)]);
  await openQueue(admin);
  await openYourData(client);
  await expect(text(client, '2 photos and documents')).toBeVisible();

  const download = client.waitForEvent('download');
  await button(client, /^Save a copy/).click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /Priya Sharma.*3 messages.*Message 2/s
  );

  await button(client, 'Request data deletion').click();
  await button(client, 'Cancel').click();
  await expect(text(admin, 'No pending requests')).toBeVisible();
  await requestDeletion(client);
  await button(admin, /Priya Sharma.*Pending.*30 days left/).click();

  await button(admin, 'Refuse').click();
  await button(admin, 'Refuse request').click();
  await expect(admin.getByRole('alert')).toHaveText('Choose a reason.');
  await text(admin, 'It is needed for an open dispute').click();
  await button(admin, 'Refuse request').click();
  await expect(text(client, 'It is needed for an open dispute')).toBeVisible();
  await expect(text(admin, 'The user has seen the refusal')).toBeVisible();

  await requestDeletion(client);
  await button(client, 'Withdraw request').click();
  await button(admin, 'Back').click();
  await tab(admin, 'History').click();
  await expect(button(admin, /Priya Sharma.*(Withdrawn|Refused)/)).toHaveCount(2);
});

test('a request is replaced only when asked, redated, and its refusal passed on', async ({
  lab,
  phone,
}) => {
  const byEmail = (user, requestedAt) =>
    openRequest({ userId: user.id, via: 'email', requestedAt }, lab.admin);
  const leaver = await addClient(lab.hospital, { displayName: 'Aarti Bose', disabled: true });
  await byEmail(leaver, Date.now() - 25 * DAY);
  // Refused while its user was signed out.
  await refuseDeletion({ ...(await byEmail(lab.admin, Date.now())), reason: 'No' }, lab.agent);
  const admin = await phone(lab.admin);
  await expect(tab(admin, 'Profile, 1 waiting')).toBeVisible();
  await expect(tab(admin, 'Admin, 1 waiting, . days left')).toContainText('1!');

  await openQueue(admin);
  await expect(button(admin, /^Aarti Bose.*Due soon/)).toBeVisible();
  await button(admin, 'Record a request').click();
  await button(admin, /^Who asked/).click();
  await button(admin.getByRole('dialog'), /^Aarti Bose/).click();
  await text(admin, 'By phone').click();
  await button(admin, /^When it came/).click();
  for (let months = 0; months < 2; months++) await button(admin, 'Month before').click();
  await admin.getByRole('checkbox', { name: /^3 / }).click();
  await button(admin, 'Add to the queue').click();
  await expect(text(admin, /made by email .* would become one made by phone on 3 /)).toBeVisible();
  await button(admin, 'Replace it').click();
  await expect(text(admin, /^3 \w{3}( \d{4})?$/)).toBeVisible();

  await button(admin, 'Correct the date').click();
  await admin.getByRole('checkbox', { name: /^13 / }).click();
  await button(admin, 'Correct').click();
  await expect(text(admin, /^13 \w{3}( \d{4})?$/)).toBeVisible();

  await button(admin, 'Refuse').click();
  await expect(text(admin, /cannot sign in, so you must pass your reason on/)).toBeVisible();
  await text(admin, 'We could not confirm who asked').click();
  await button(admin, 'Refuse request').click();
  await expect(button(admin, 'Email the reason')).toBeVisible();
});

test('the whole life of an account, from its issue to its user’s deletion', async ({
  lab,
  phone,
}) => {
  const [email, password] = ['meena@hill.example', 'her-own-password'];
  const [admin, meena] = await Promise.all([phone(lab.admin), phone()]);
  await tab(admin, 'Accounts').click();
  await button(admin, 'New account').click();
  await field(admin, 'Name').fill('Hill Clinic');
  await button(admin, 'Issue account').click();
  await button(admin, 'Add user').click();
  await field(admin, 'Name').fill('Meena Nair');
  await field(admin, 'Email').fill(email);
  await button(admin, 'Issue and send email').click();
  await expect(button(admin, /^Meena Nair/)).toBeVisible();
  await button(admin, 'Back').click();

  await setPasswordFromEmail(email, password);
  await signIn(meena, email, password);
  await tab(meena, 'Chat').click();
  await button(meena, 'Add a photo').click();
  await pick(button(meena, /Choose photos/), {
    name: 'Form.png',
    mime: 'image/png',
    bytes: demoLetterhead(),
  });
  await button(meena, 'Send 1 photo').click();
  await tab(admin, 'Inbox').click();
  await expect(button(admin, /Hill Clinic.*Meena Nair: Photo/)).toBeVisible();
  await openYourData(meena);
  await requestDeletion(meena);

  await expect(tab(admin, 'Admin, 1 waiting')).toBeVisible();
  await openQueue(admin);
  await button(admin, /Meena Nair.*Pending/).click();
  await expect(text(admin, 'The account’s last user')).toBeVisible();
  await expect(text(admin, '1 photo or document')).toBeVisible();
  await deleteData(admin);

  await expect(text(meena, DELETED)).toBeVisible();
  await expect.poll(() => keptOn(meena)).toEqual([]);
  await signIn(meena, email, password);
  await expect(text(meena, 'Wrong email or password.')).toBeVisible();

  await button(admin, 'Share receipt').click();
  await expect(admin.getByRole('link', { name: /Deletion receipt.pdf/ })).toBeVisible();
  await admin.goto('/staff/inbox');
  await expect(button(admin, /Hill Clinic.*Former user: Attachment removed/)).toBeVisible();
});

test('a phone that was offline during the deletion erases what it never sent', async ({
  lab,
  phone,
}) => {
  const [client, admin] = await Promise.all([phone(lab.client), phone(lab.admin)]);
  await tab(client, 'Chat').click();
  await client.context().setOffline(true);
  await field(client, 'Message').fill('Never sent');
  await button(client, 'Send').click();
  await tab(client, 'Profile').click();
  await button(client, 'Sign out').click();
  await expect(text(client, 'Sign out with 1 unsent item?')).toBeVisible();
  await button(client, 'Stay').click();

  await openQueue(admin);
  await button(admin, 'Record a request').click();
  await button(admin, /^Who asked/).click();
  await field(admin, 'Name or email').fill(lab.client.email);
  await expect(button(admin, /^Imran Khan/)).toBeHidden();
  await button(admin, /^Priya Sharma/).click();
  await text(admin, 'By phone').click();
  await button(admin, 'Add to the queue').click();
  await deleteData(admin);

  await client.goto('about:blank');
  await client.context().setOffline(false);
  await client.goto('/');
  await expect(text(client, DELETED)).toBeVisible();
  await expect.poll(() => keptOn(client)).toEqual([]);
});
