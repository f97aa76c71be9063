import { seedDeletionRequests } from '@/dev/demo/deletion';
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
  await shoot(page, 'profile', { sizes: true });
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
  await shoot(long, 'profile-offline', { sizes: true });
});

test('accounts', async ({ lab, phone }) => {
  await Promise.all([
    addLongNames(),
    seedDeletionRequests(lab),
    addAccount({ name: 'Old Town Clinic', active: false }),
  ]);
  const page = await phone(lab.admin);
  await tab(page, 'Profile').click();
  await shoot(page, 'profile-staff');
  await tab(page, 'Accounts').click();
  await shoot(page, 'accounts', { sizes: true });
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
  await shoot(page, 'account', { sizes: true });
  await button(page, /^Sameer/).click();
  await shoot(page, 'user');
  await page.goto('/staff/accounts');
  await tab(page, 'Users').click();
  await shoot(page, 'accounts-users');
  await tab(page, 'Admin').click();
  await shoot(page, 'admin', { sizes: true });
  await button(page, /^Audit log/).click();
  await shoot(page, 'audit');
  await button(page, 'Back').click();
  await button(page, /^Staff/).click();
  await shoot(page, 'staff');
  await button(page, 'Add user').click();
  await shoot(page, 'staff-form');
});

test('an empty laboratory', async ({ phone }) => {
  await emptyLab();
  const page = await phone(await addUser('admin'));
  await tab(page, 'Admin').click();
  await expect(text(page, 'Set up your laboratory')).toBeVisible();
  await shoot(page, 'admin-first-steps');
  await button(page, /Issue your first account/).click();
  await expect(text(page, 'No accounts yet')).toBeVisible();
  await shoot(page, 'accounts-empty');
});
