import { seedDeletionRequests } from '@/dev/demo/deletion';
import { addLetterhead } from '@/dev/lab/letterhead';
import { addAccount, addClient, addUser } from '@/dev/lab/people';
import { button, expect, field, tab, test, text } from '@/test/support/e2e';
import { emptyLab } from '@/test/support/lab';
import { shoot } from '@/test/support/shoot';

async function addLongNames() {
  const account = await addAccount({
    name: 'Sri Venkateswara Multi-Speciality Hospital and Research Centre',
  });
  return addClient(account, {
    displayName: 'Lakshminarayanan Venkatasubramaniam Thiruvananthapuram Iyer',
    email: 'lakshminarayanan.venkatasubramaniam@srivenkateswara.example',
  });
}

test('profile', async ({ lab, phone }) => {
  const page = await phone(lab.client);
  await tab(page, 'Profile').click();
  await page.getByRole('switch').first().click();
  await shoot(page, 'profile');
  await button(page, 'Sign out').scrollIntoViewIfNeeded();
  await shoot(page, 'profile-end');
  await button(page, 'Edit name').click();
  await field(page, 'Name').fill('');
  await button(page, 'Save').click();
  await shoot(page, 'profile-name');

  const long = await phone(await addLongNames(), { notifications: 'denied' });
  await tab(long, 'Profile').click();
  await expect(text(long, 'Collection centre')).toBeVisible();
  await long.context().setOffline(true);
  await long.getByRole('switch').first().click();
  await text(long, /^Pending/).waitFor();
  await shoot(long, 'profile-offline');
});

test('accounts', async ({ lab, phone }) => {
  await Promise.all([
    addLongNames(),
    seedDeletionRequests(lab),
    addLetterhead(lab.admin),
    addAccount({ name: 'Old Town Clinic', active: false }),
  ]);
  const page = await phone(lab.admin);
  await tab(page, 'Profile').click();
  await shoot(page, 'profile-staff');
  await tab(page, 'Accounts').click();
  await shoot(page, 'accounts');
  await button(page, 'New account').click();
  await field(page, 'Discount cap (%)').fill('45');
  await button(page, 'Issue account').click();
  await shoot(page, 'account-form');
  await button(page, 'Close').click();
  await button(page, 'Leave').click();
  await button(page, /^Old Town/).click();
  await shoot(page, 'account-disabled');
  await button(page, 'Back').click();
  await button(page, /^City Hospital Hospital/).click();
  await shoot(page, 'account');
  await button(page, /^Sameer/).click();
  await shoot(page, 'user-disabled');
  await page.goto('/staff/accounts');
  await button(page, /^Sri Venkateswara/).click();
  await button(page, /^Lakshminarayanan/).waitFor();
  await shoot(page, 'account-long');
  await button(page, /^Lakshminarayanan/).click();
  await button(page, /^Disable user/).waitFor();
  await shoot(page, 'user');
  await button(page, /^Disable user/).click();
  await button(page, 'Disable').click();
  await button(page, 'Enable user').waitFor();
  await page.goto('/staff/accounts');
  await button(page, /^Old Town/).waitFor();
  await page.context().setOffline(true);
  await shoot(page, 'accounts-offline');
  await page.context().setOffline(false);
  await tab(page, 'Users').click();
  await shoot(page, 'accounts-users');
  await tab(page, 'Admin').click();
  await shoot(page, 'admin');
  await button(page, /^Audit log/).click();
  await shoot(page, 'audit');
  await button(page, 'Back').click();
  await button(page, /^Staff/).click();
  await shoot(page, 'staff');
  await button(page, 'Add user').click();
  await shoot(page, 'staff-form');
});

test('sign-ins, marks and the audit trail', async ({ lab, phone }) => {
  await Promise.all([
    addLongNames(),
    addAccount({ name: 'CITY HOSPITAL', active: false }),
    addClient(lab.hospital, { displayName: 'Farah Ali', needsPasswordEmail: true }),
    addClient(lab.hospital, { displayName: 'dev malhotra', disabled: true }),
  ]);
  const page = await phone(lab.admin);
  await tab(page, 'Accounts').click();
  await button(page, /^City Hospital Hospital/).click();
  await text(page, /^Another account is named/).waitFor();
  await shoot(page, 'account-namesake');
  await button(page, 'Back').click();
  await tab(page, 'Users').click();
  await button(page, /^Farah Ali.*City Hospital/).waitFor();
  await shoot(page, 'users-marked');
  await button(page, /^Farah Ali/).click();
  await button(page, /^Sign out their phones/).waitFor();
  await shoot(page, 'user-needs-link');
  await button(page, /^Sign out their phones/).click();
  await button(page, 'Sign out').click();
  await text(page, 'Signed out on all phones').waitFor();
  await page.goto('/admin/audit');
  await button(page, /^Signed out a user’s phones.*Lab admin/).click();
  await shoot(page, 'audit-entry');
  await page.goto('/staff/profile');
  await button(page, /^Sign out other phones/).click();
  await field(page, 'Your password').fill('wrong');
  await button(page, 'Sign them out').click();
  await text(page, 'Wrong password.').waitFor();
  await shoot(page, 'profile-other-phones');
});

test('an empty laboratory', async ({ phone }) => {
  await emptyLab();
  const page = await phone(await addUser('admin'));
  await button(page, /^Upload your letterhead/).waitFor();
  await shoot(page, 'inbox-first-steps');
  await tab(page, 'Admin').click();
  await button(page, /^Staff/).waitFor();
  await shoot(page, 'admin-first-steps');
  await button(page, /Issue your first account/).click();
  await expect(text(page, 'No accounts yet')).toBeVisible();
  await shoot(page, 'accounts-empty');
  await page.goto('/admin/audit');
  await expect(text(page, 'Nothing recorded yet')).toBeVisible();
  await shoot(page, 'audit-empty');
  await page.goto('/admin/menu');
  await expect(text(page, 'No tests yet')).toBeVisible();
  await shoot(page, 'menu-admin-empty');
});
