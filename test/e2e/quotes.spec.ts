import { readFile } from 'node:fs/promises';

import { DEMO_MENU } from '@/dev/demo/menu';
import { addTests } from '@/dev/lab/menu';
import { addQuotes } from '@/dev/lab/quotes';
import { db } from '@/functions/core/firestore';
import { surveyReport } from '@/functions/pdf/survey-report';
import { toItem } from '@/lib/quotes/items';
import { button, expect, field, tab, test, text } from '@/test/support/e2e';
import { PORTS } from '@/test/support/lab';

const demoTest = code => DEMO_MENU.find(it => it.code === code);

/** Taps Share, and resolves to the text of each page of the PDF that the share sheet holds. */
async function sharedPages(page, share = 'Share') {
  await button(page, share).click();
  const sheet = page.getByRole('dialog', { name: 'Share sheet' });
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    sheet.getByRole('link', { name: /^Quote .*\.pdf/ }).click(),
  ]);
  await button(sheet, 'Done').click();
  const { pages } = await surveyReport(await readFile(await file.path()));
  return pages.map(it => it.text.replace(/\s+/g, ' '));
}

/** Taps Save, and taps the same spot again in the very instant that the saved quote appears. */
async function saveTwice(page) {
  await button(page, 'Save').evaluate(save => {
    const { x, y, width, height } = save.getBoundingClientRect();
    const watch = new MutationObserver(() => {
      if (!document.querySelector('[aria-label=Duplicate]')) return;
      watch.disconnect();
      // Both ends of the shield, since the middle of Save can lie between two buttons.
      for (const stray of [-20, 20]) {
        document.elementFromPoint(x + width / 2 + stray, y + height / 2).click();
      }
      window.tappedAgain = true;
    });
    watch.observe(document.body, { childList: true, subtree: true });
  });
  await button(page, 'Save').click();
  await page.waitForFunction(() => window.tappedAgain);
}

test('a quote is totalled, capped, shared, duplicated and deleted @check7', async ({
  lab,
  phone,
}) => {
  const [page, colleague] = await Promise.all([phone(lab.client), phone(lab.colleague)]);
  await tab(colleague, 'Quotes').click();
  await tab(page, 'Tests').click();
  await button(page, 'Add Lipid Profile').click();
  await button(page, 'Add HbA1c').click();
  await button(page, /View quote/).click();
  await field(page, 'Recipient (optional)').fill('<b>A & B</b>');
  await field(page, 'Discount').fill('16');
  await expect(text(page, 'This account can give at most 15%.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(field(page, 'Discount')).toBeFocused();
  await field(page, 'Discount').fill('10%');
  await expect(text(page, 'Subtotal₹800.00')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Total₹720.00')).toBeVisible();

  const pages = await sharedPages(page);
  expect(pages).toHaveLength(1);
  for (const words of ['<b>A & B</b>', lab.lakeview.name, '₹720.00', 'Serum', 'expected by']) {
    expect(pages[0]).toContain(words);
  }
  await expect(text(page, 'Saved')).toBeVisible();

  await addTests([
    { ...demoTest('LIP'), mrp: 600 },
    { ...demoTest('A1C'), active: false },
  ]);
  await expect(text(page, 'No longer offered')).toBeVisible();
  await button(page, 'Share').click();
  await expect(text(page, /^The laboratory no longer offers HbA1c/)).toBeVisible();
  expect((await sharedPages(page, 'Share anyway'))[0]).toContain('No longer offered');
  await button(page, 'Edit').click();
  await button(page, 'Add tests').click();
  await field(page.getByRole('dialog'), 'Test name, code or alias').fill('esr');
  await expect(text(page, 'Everyday tests')).toBeHidden();
  await button(page, 'Add ESR').click();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await button(page, 'Stay').click();
  await button(page, 'Save').click();

  await button(colleague, /A & B.*₹810\.00.*Priya Sharma/).click();
  await expect(button(colleague, /^(Edit|Duplicate|Delete quote)$/)).toHaveText(['Duplicate']);
  await button(colleague, 'Duplicate').click();
  await expect(text(colleague, /₹500 → ₹600\s+HbA1c is no longer offered/)).toBeVisible();
  await field(colleague, 'Recipient (optional)').fill('Dev');
  await button(colleague, 'Save').click();
  await expect(text(colleague, 'Saved')).toBeVisible();
  await button(colleague, 'Back').click();
  await button(colleague, 'Back').click();
  await expect(button(colleague, /% off/)).toHaveCount(2);

  await button(page, 'Delete quote').click();
  await button(page, 'Delete').click();
  await expect(button(colleague, /% off/)).toHaveText([/^Dev₹630\.00/]);
  await tab(page, 'Quotes').click();
  await expect(button(page, /% off|View quote/)).toHaveText([/^Dev/]);
});

test('with no server a quote is saved and shared, and comes back if the cap was lowered', async ({
  lab,
  phone,
}) => {
  const sixty = DEMO_MENU.slice(0, 60);
  await addTests(sixty);
  await addQuotes(lab.client, [{}, { recipientName: 'Camp मीरा', items: sixty.map(toItem) }]);
  const page = await phone(lab.client);
  await tab(page, 'Quotes').click();
  await button(page, 'New quote').click();
  await field(page, 'Recipient (optional)').fill('In progress');
  await field(page, 'Discount').fill('4');
  await button(page, 'Add tests').click();
  await button(page, 'Add Lipid Profile').click();
  await button(page, 'Done').click();
  await button(page, 'Back').click();
  await expect(button(page, /^1 test · 4% off · In progress\s*Total ₹480\.00/)).toBeVisible();
  await field(page, 'Recipient or test').fill('cam');
  await expect(button(page, /^No recipient/)).toBeHidden();
  await button(page, /^Camp/).click();
  await expect(text(page, 'What to collect')).toBeVisible();

  // Not `setOffline`, which would also cut off the browser's stand-in for the phone's printer.
  const firestore = url => url.port === String(PORTS.firestore);
  await page.route(firestore, route => route.abort());
  await button(page, 'Edit').click();
  await field(page, 'Discount').fill('7,5');
  const pages = await sharedPages(page);
  await expect(text(page, 'Pending')).toBeVisible();
  expect(pages[0].replaceAll(' ', '')).toContain('Campमीरा');
  expect(pages[0]).toContain('Revised quote');
  const priced = pages.filter(words => words.includes('₹'));
  expect(priced.length).toBeGreaterThan(1);
  for (const words of priced) expect(words).toContain('Test Turnaround MRP');
  expect(priced.at(-1)).toMatch(/ 60 .*Discount \(7\.5%\).*Total/);

  await db.doc(`clientAccounts/${lab.lakeview.id}`).update({ maxDiscountPct: 5 });
  await page.unroute(firestore);
  await page.goto('/');
  await text(page, 'A quote needs your attention').click();
  await expect(text(page, 'Not saved')).toBeVisible();
  await button(page, 'Fix quote').click();
  await expect(text(page, 'This account can give at most 5%.')).toBeVisible();
  await field(page, 'Discount').fill('5');
  await button(page, 'Save').click();
  await expect(text(page, 'Saved')).toBeVisible();
  await expect(text(page, 'Discount (5%)')).toBeVisible();

  await button(page, 'Back').click();
  await tab(page, 'Quotes').click();
  await button(page, /View quote/).click();
  await expect(field(page, 'Recipient (optional)')).toHaveValue('In progress');

  // Without its last test, nothing of it passes to the next quote.
  await button(page, 'Remove Lipid Profile').click();
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await tab(page, 'Tests').click();
  await button(page, 'Add HbA1c').click();
  await button(page, /^1 test\s*Total ₹300\.00/).click();
  await expect(field(page, 'Recipient (optional)')).toHaveValue('');

  await saveTwice(page);
  await expect(text(page, 'Saved')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Add HbA1c')).toBeVisible();
});

test('a refused edit can be discarded, or tried again under a raised cap', async ({
  lab,
  phone,
}) => {
  const setCap = cap => db.doc(`clientAccounts/${lab.lakeview.id}`).update({ maxDiscountPct: cap });
  await addQuotes(lab.client, [{ recipientName: 'Dev' }, { recipientName: 'Mira' }]);
  const page = await phone(lab.client);
  // Recent quotes reach the phone before their tab has ever been opened.
  await page.waitForFunction(() =>
    Object.keys(localStorage).some(key => /cache\/quotes\/\d/.test(key))
  );
  await tab(page, 'Quotes').click();
  await expect(button(page, /^Dev/)).toBeVisible();
  await page.context().setOffline(true);
  for (const name of [/^Dev/, /^Mira/]) {
    await button(page, name).click();
    await button(page, 'Edit').click();
    await field(page, 'Discount').fill('10');
    await button(page, 'Save').click();
    await expect(button(page, 'Edit')).toBeVisible();
    await button(page, 'Back').click();
  }
  await setCap(5);
  await page.context().setOffline(false);
  await expect(tab(page, 'Quotes, 2 waiting')).toBeVisible();

  await button(page, /^Dev/).click();
  await button(page, 'Discard change').click();
  await button(page, 'Discard').click();
  await expect(text(page, 'Total₹880.00')).toBeVisible();
  await button(page, 'Back').click();
  await setCap(10);
  await button(page, /^Mira/).click();
  await button(page, 'Retry').click();
  await expect(text(page, 'Saved')).toBeVisible();
  await expect(text(page, 'Total₹792.00')).toBeVisible();
});
