import { addSample } from '@/dev/lab/samples';
import { db } from '@/functions/core/firestore';
import { button, expect, field, signIn, test, text } from '@/test/support/e2e';
import { openLink } from '@/test/support/link';

test('unknown credentials get an error, and there is no way to sign up @check1', async ({
  phone,
}) => {
  const page = await phone();
  await signIn(page, 'stranger@lab.example');
  await expect(page.getByRole('alert')).toContainText('Wrong email or password.');
  await expect(text(page, 'Contact the laboratory to have one issued.')).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(2);
  await expect(page.getByText(/sign up|register|create/i)).toHaveCount(0);

  await button(page, 'Forgot password').click();
  await expect(text(page, /If stranger@lab.example has an account/)).toBeVisible();
});

test('a new client sees the empty state, and a banner if notifications are refused @check2', async ({
  lab,
  phone,
}) => {
  const page = await phone(lab.client, { notifications: 'denied' });
  await expect(text(page, 'No samples yet')).toBeVisible();
  await expect(text(page, 'Notifications are off')).toBeVisible();

  await page.goto('/staff/desk');
  await expect(page).toHaveURL('/client/samples');
});

test('a session survives an offline restart, and ends when the user is disabled', async ({
  lab,
  phone,
}) => {
  await addSample({ clientAccountId: lab.lakeview.id, steps: ['receive', 'publish'] });
  const link = await openLink();
  const page = await phone(null, { baseURL: `http://127.0.0.1:${link.ports.app}` });
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  try {
    link.cut();
    await signIn(page, lab.client.email);
    await expect(text(page, /unreachable/)).toBeVisible();
    link.mend();
    await button(page, 'Retry').click();
    await expect.poll(stored).toContain('Mira Rao');

    link.cut();
    await page.reload();
    await text(page, /Mira Rao/).click();
    await expect(text(page, 'Offline')).toBeVisible();
    await button(page, 'View report').click();
    await expect(button(page, 'Download')).toBeDisabled();
    link.mend();
    await expect(button(page, 'Download')).toBeEnabled({ timeout: 60_000 });

    await db.doc(`users/${lab.client.id}`).update({ disabled: true });
    await expect(text(page, 'Account disabled; contact the laboratory')).toBeVisible();
    await expect(field(page, 'Email')).toBeVisible();
    await expect.poll(stored).not.toContain('Mira Rao');
  } finally {
    await link.close();
  }
});
