import { addSample } from '@/dev/lab/samples';
import { db } from '@/functions/core/firestore';
import { DAY, HOUR, MINUTE } from '@/lib/time';
import { card } from '@/test/support/desk-steps';
import { button, expect, field, test, text } from '@/test/support/e2e';

/** Starts the app again, on a phone whose clock was changed while it was closed. */
async function restartWithClock(page, wrongBy, link) {
  await page.addInitScript(`{ const real = Date.now; Date.now = () => real() + ${wrongBy}; }`);
  await page.goto(link);
}

test("an agent's form that opened a day slow does not store yesterday", async ({ lab, phone }) => {
  const rejected = await addSample({ clientAccountId: lab.lakeview.id, steps: ['reject'] });
  const page = await phone(lab.agent);
  let answer;
  const held = new Promise(resolve => (answer = resolve));
  await page.route(/\/clock$/, route => held.then(() => route.continue()));
  const openedAt = Date.now();
  await restartWithClock(page, -DAY, `/staff/replace/${rejected.id}`);
  await field(page, 'Sample code').fill('LV-2');
  await button(page, 'Register').click();
  answer();
  await expect(text(page, /clock is wrong/)).toBeVisible();

  await button(page, 'Register').click();
  await expect(text(page, 'LV-2 registered')).toBeVisible();
  const [stored] = (await db.collection('samples').where('code', '==', 'LV-2').get()).docs;
  expect(stored.get('collectedAt').toMillis()).toBeGreaterThan(openedAt - 2 * MINUTE);
});

test('a client whose clock is a day fast sees only what is really overdue', async ({
  lab,
  phone,
}) => {
  const received = { clientAccountId: lab.lakeview.id, steps: ['receive'] };
  await addSample({ ...received, code: 'LV-1' });
  await addSample({ ...received, code: 'LV-2', collectedAt: Date.now() - 9 * HOUR });
  const page = await phone(lab.client);
  await restartWithClock(page, DAY, '/');
  await expect(card(page, 'LV-2')).toContainText(/2 tests are up to .* late/);
  await expect(card(page, 'LV-1')).toContainText('Expected by');
  await button(page, '1 running late').click();
  await expect(text(page, 'Overdue at the laboratory')).toBeVisible();
  await expect(card(page, 'LV-\\d')).toHaveText([/LV-2/]);
});
