import { test } from '@playwright/test';

import { seedDemoLab } from '@/dev/demo/seed';
import { LOGINS } from '@/dev/logins';
import { button, expect, tab, text } from '@/test/support/e2e';
import { emptyLab } from '@/test/support/lab';
import { openMonth } from '@/test/support/month-steps';

import { afternoonZone, openCamera, save, saveSideBySide } from './camera';
import { CENTRE_JOBS, HOSPITAL_JOBS } from './client';
import { ADMIN_JOBS, AGENT_JOBS } from './staff';

/** Starts each job from the first screen. One that fails the run does not stop the others. */
async function walk(browser, email, jobs) {
  const page = await openCamera(browser, email);
  for (const [n, [name, job]] of Object.entries(jobs).entries()) {
    if (n > 0) await page.goto('/');
    await job(page).catch(error => expect.soft(String(error), name).toBe(''));
  }
  await page.context().close();
}

test.beforeEach(async () => {
  process.env.TZ = afternoonZone();
  await emptyLab();
});

test.afterEach(({ browser }) => Promise.all(browser.contexts().map(it => it.close())));

test('a day at the laboratory', async ({ browser }) => {
  await seedDemoLab();
  await walk(browser, LOGINS.client, CENTRE_JOBS);
  await walk(browser, LOGINS.hospital, HOSPITAL_JOBS);
  await walk(browser, LOGINS.admin, ADMIN_JOBS);
  await walk(browser, LOGINS.agent, AGENT_JOBS);

  const agent = await openCamera(browser, LOGINS.agent);
  const client = await openCamera(browser, LOGINS.client);
  await tab(client, 'Chat').click();
  await button(client, 'Call').click();
  await button(agent, 'Accept').click();
  await save(client, 'call', /^Connected/);
});

// Three months of samples slow the emulator's listeners, so only this picture is taken with them.
test('the month, and the README’s picture', async ({ browser }) => {
  await seedDemoLab({ withMonths: true });
  const page = await openCamera(browser, LOGINS.client);
  await openMonth(page);
  await button(page, 'Month before').click();
  await expect(text(page, 'so far')).toBeHidden();
  await save(page, 'month', 'Samples a day');
  await saveSideBySide('docs/screens.png', ['samples', 'sample', 'send', 'month', 'desk-dark']);
});
