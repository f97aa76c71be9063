import { addMessages } from '@/dev/lab/chat';
import { addAccount } from '@/dev/lab/people';
import { addQuotes } from '@/dev/lab/quotes';
import { addSamples } from '@/dev/lab/samples';
import { audit } from '@/functions/core/audit';
import { db } from '@/functions/core/firestore';
import { sampleCalls } from '@/lib/samples/contract';
import { HOUR, MINUTE } from '@/lib/time';
import { closeApps, openApp } from '@/test/support/app';
import { card, dismissBanners } from '@/test/support/desk-steps';
import { button, expect, field, tab, test, text } from '@/test/support/e2e';
import { numbered, scrollTo, series, topOf } from '@/test/support/list-steps';
import { deskOf, entryFor, request } from '@/test/support/tracking';

const WHOLE = { ratio: 1 };

test.afterEach(() => closeApps());

test('a list that empties behind a detail shows the rows that come later', async ({
  lab,
  phone,
}) => {
  const [page, agent] = await Promise.all([phone(lab.agent), openApp(lab.agent)]);
  const send = (prefix, count) => addSamples(series(lab.lakeview, prefix, count, Date.now()));
  async function receiveBehind(row, box) {
    await row.click();
    await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
    await deskOf(agent).move('receive', box);
    await expect(button(page, 'Publish report')).toBeVisible();
    await button(page, 'Back').click();
    await expect(row).toBeHidden();
  }
  const first = await send('A', 3);
  await tab(page, 'Desk').click();
  await tab(page, 'Awaited').click();
  await receiveBehind(card(page, 'A-1'), first);
  const second = await send('B', 1);
  await expect(card(page, 'B-1')).toBeInViewport(WHOLE);

  // The same from far down. This queue has the oldest, and so the highest number, first.
  second.push(...(await send('C', 20)));
  await scrollTo(card(page, 'C-5'));
  await receiveBehind(card(page, 'C-5'), second);
  await send('D', 20);
  await expect(card(page, 'D-20')).toBeInViewport(WHOLE);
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
  // Half past a minute, so that no midnight falls among them.
  const newestAt = Math.floor(Date.now() / MINUTE) * MINUTE - HOUR + MINUTE / 2;
  await addSamples(series(lab.lakeview, 'LV', 60, newestAt));
  const page = await phone(lab.client);
  await expect(text(page, '60 samples')).toBeVisible();
  const pill = button(page, /^\d+ new/);
  const place = await scrollTo(card(page, 'LV-40'));
  // Rows have fractional heights, and a browser scrolls by whole pixels.
  const drift = async () => Math.abs((await topOf(card(page, 'LV-40'))) - place);
  await expect(pill).toBeHidden();

  await addSamples(series(lab.lakeview, 'NEW', 3, Date.now()));
  await expect(pill).toContainText('3 new');
  await expect.poll(drift).toBeLessThanOrEqual(1);

  await card(page, 'LV-40').click();
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
  // As when a row is tapped just after a scroll, whose last event then finds the list hidden.
  await page.getByText('LV-41', { exact: true }).evaluate(row => {
    for (let box = row; box; box = box.parentElement) box.dispatchEvent(new Event('scroll'));
  });
  await addSamples(series(lab.lakeview, 'LATER', 2, Date.now()));
  await button(page, 'Back').click();
  await expect(pill).toContainText('5 new');
  await expect.poll(drift).toBeLessThanOrEqual(1);

  await pill.click();
  await expect(card(page, 'LATER-1')).toBeInViewport(WHOLE);
  await expect(pill).toBeHidden();

  // A search starts at its top, and a wider one puts rows above the reader's that are not news.
  await scrollTo(card(page, 'LV-15'));
  await field(page, 'Name, code or mobile').fill('LV-');
  await expect(card(page, 'LV-1')).toBeInViewport(WHOLE);
  await expect(card(page, 'LATER-1')).toBeHidden();
  for (const typed of ['Mira', '']) {
    await scrollTo(card(page, 'LV-15'));
    await field(page, 'Name, code or mobile').fill(typed);
    await expect(card(page, 'LATER-1')).toBeInViewport(WHOLE);
    await expect(pill).toBeHidden();
  }
});

test('after a long gap, a client has its place, its problems and its saved reports', async ({
  lab,
  phone,
}) => {
  test.slow();
  const ready = await addSamples(
    series(lab.lakeview, 'READY', 6, Date.now() - HOUR).map(story => ({
      ...story,
      steps: ['receive', 'publish'],
    }))
  );
  const open = await addSamples(series(lab.lakeview, 'LV', 220, Date.now() - 2 * HOUR));
  const [page, agent] = await Promise.all([phone(lab.client), openApp(lab.agent)]);
  const desk = deskOf(agent);
  async function readReport({ code }) {
    await card(page, code).click();
    await button(page, 'View report').click();
    await expect(page.getByRole('document', { name: 'PDF' })).toContainText(code);
    await button(page, 'Back').click();
    await expect(button(page, 'View report')).toBeVisible();
    await button(page, 'Back').click();
  }
  for (const sample of ready) await readReport(sample);
  const place = await scrollTo(card(page, 'LV-200'));

  await page.context().setOffline(true);
  await expect(text(page, /^Offline/)).toBeVisible();
  const [withdrawn, ...current] = ready;
  await agent.call(
    sampleCalls.withdrawReport,
    request({ sampleId: withdrawn.id, version: 1, reason: 'Wrong result' })
  );
  await desk.move('hold', open.slice(0, 2), { reason: 'Paperwork incomplete' });
  await desk.move('reject', open[2], { reason: 'Haemolysed' });
  await desk.register(...numbered(300, number => entryFor(lab.lakeview, `NEW-${number}`)));
  await page.context().setOffline(false);

  await expect(tab(page, 'Problems')).toHaveText('Problems 3');
  await expect(button(page, /^\d+ new/)).toContainText('300 new');
  // The list corrects its offset once for each page, and may end a pixel out.
  const drift = async () => Math.abs((await topOf(card(page, 'LV-200'))) - place);
  await expect.poll(drift).toBeLessThanOrEqual(1);
  await button(page, /^300 new/).click();
  await expect(button(page, '3 need you')).toBeInViewport();

  await dismissBanners(page);
  await tab(page, 'Ready').click();
  await expect(card(page, 'READY-2')).toBeVisible();
  await page.context().setOffline(true);
  for (const sample of current) await readReport(sample);
});
