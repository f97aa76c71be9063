import { addMessages } from '@/dev/lab/chat';
import { addAccount } from '@/dev/lab/people';
import { addQuotes } from '@/dev/lab/quotes';
import { addSamples } from '@/dev/lab/samples';
import { audit } from '@/functions/core/audit';
import { db } from '@/functions/core/firestore';
import { HOUR } from '@/lib/time';
import { closeApps, openApp } from '@/test/support/app';
import { card } from '@/test/support/desk-steps';
import { button, expect, field, tab, test, text } from '@/test/support/e2e';
import { numbered, scrollTo, series, topOf } from '@/test/support/list-steps';
import { deskOf } from '@/test/support/tracking';

const WHOLE = { ratio: 1 };

test.afterEach(() => closeApps());

test('a list that empties behind a detail shows the rows that come later', async ({
  lab,
  phone,
}) => {
  const [page, agent] = await Promise.all([phone(lab.agent), openApp(lab.agent)]);
  const box = await addSamples(series(lab.lakeview, 'A', 3, Date.now()));
  await tab(page, 'Desk').click();
  await tab(page, 'Awaited').click();
  await card(page, 'A-1').click();
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
  await deskOf(agent).move('receive', box);
  await expect(button(page, 'Publish report')).toBeVisible();
  await button(page, 'Back').click();

  await addSamples(series(lab.lakeview, 'B', 1, Date.now()));
  await expect(card(page, 'B-1')).toBeInViewport(WHOLE);
  await expect(card(page, 'A-1')).toBeHidden();
});

test('the Inbox, the audit log and Receive show new rows at their top', async ({ lab, phone }) => {
  async function chatFrom(name) {
    const { id } = await addAccount({ name });
    await addMessages(id, [{ from: { ...lab.client, clientAccountId: id }, text: 'Hello' }]);
  }
  function log(...summaries) {
    const batch = db.batch();
    for (const summary of summaries)
      audit(batch, { actorId: lab.admin.id, subject: 'menu', targetId: null, summary });
    return batch.commit();
  }
  await Promise.all(numbered(10, number => chatFrom(`Clinic ${number}`)));
  await log(...numbered(20, () => 'An old change'));
  const page = await phone(lab.admin);

  await tab(page, 'Inbox').click();
  await expect(text(page, /^Clinic \d/).first()).toBeVisible();
  await chatFrom('Newest Clinic');
  await expect(text(page, 'Newest Clinic').first()).toBeInViewport(WHOLE);

  await page.goto('/admin/audit');
  await expect(text(page, 'An old change').first()).toBeVisible();
  await log('A new change');
  await expect(text(page, 'A new change')).toBeInViewport(WHOLE);

  await page.goto('/staff/receive');
  for (const codes of [numbered(20, number => `OLD-${number}`).join(), 'NEW-1']) {
    await field(page, 'Sample codes').fill(codes);
    await page.keyboard.press('Enter');
  }
  await expect(text(page, /21 to set aside/)).toBeVisible();
  await expect(text(page, 'NEW-1')).toBeInViewport(WHOLE);
});

test("a colleague's quote shows at the top of the quotes", async ({ lab, phone }) => {
  await addQuotes(
    lab.client,
    numbered(12, number => ({ recipientName: `Patient ${number}` }))
  );
  const page = await phone(lab.client);
  await tab(page, 'Quotes').click();
  await expect(text(page, 'Patient 1')).toBeVisible();
  await addQuotes(lab.colleague, [{ recipientName: 'Dr Newest', createdAt: Date.now() }]);
  await expect(text(page, 'Dr Newest')).toBeInViewport(WHOLE);
});

test('further down, a list keeps its place and counts only what is new', async ({ lab, phone }) => {
  await addSamples(series(lab.lakeview, 'LV', 60, Date.now() - HOUR));
  const page = await phone(lab.client);
  const pill = button(page, /^\d+ new/);
  const place = await scrollTo(card(page, 'LV-40'));
  await expect(pill).toBeHidden();

  await addSamples(series(lab.lakeview, 'NEW', 3, Date.now()));
  await expect(pill).toContainText('3 new');
  await expect.poll(() => topOf(card(page, 'LV-40'))).toBe(place);

  await card(page, 'LV-40').click();
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
  await addSamples(series(lab.lakeview, 'LATER', 2, Date.now()));
  await button(page, 'Back').click();
  await expect(pill).toContainText('5 new');
  await expect.poll(() => topOf(card(page, 'LV-40'))).toBe(place);

  await pill.click();
  await expect(card(page, 'LATER-1')).toBeInViewport(WHOLE);
  await expect(pill).toBeHidden();

  // A wider search puts rows above the reader's, but they are not news.
  await field(page, 'Patient name or sample code').fill('LV-');
  await expect(card(page, 'LATER-1')).toBeHidden();
  await scrollTo(card(page, 'LV-15'));
  await field(page, 'Patient name or sample code').fill('Mira');
  await expect(card(page, 'LATER-1')).toBeInViewport(WHOLE);
  await expect(pill).toBeHidden();
});
