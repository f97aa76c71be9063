import { DEMO_MENU } from '@/dev/demo/menu';
import { seedQuotes } from '@/dev/demo/quotes';
import { addTests, EVERYDAY_TESTS } from '@/dev/lab/menu';
import { addQuotes } from '@/dev/lab/quotes';
import { db } from '@/functions/core/firestore';
import { readMenuFile } from '@/lib/menu/file';
import { toItem } from '@/lib/quotes/items';
import { button, expect, field, tab, test, text } from '@/test/support/e2e';
import { shoot } from '@/test/support/shoot';

const LONG_NAME = 'Venkata Satyanarayana Subrahmanyam Chandrasekhar Raghavendran';

test('a first quote', async ({ lab, phone }) => {
  const page = await phone(lab.client);
  await expect(text(page, lab.lakeview.name)).toBeVisible();
  await page.route(/Listen/, () => {});
  await page.addInitScript(() => {
    const saved = Object.keys(localStorage).filter(key => key.includes('cache/quotes/'));
    saved.forEach(key => localStorage.removeItem(key));
  });
  await page.goto('/client/quotes');
  await expect(tab(page, 'Quotes')).toBeVisible();
  await shoot(page, 'quotes-loading');
  await expect(text(page, 'No connection').last()).toBeVisible();
  await shoot(page, 'quotes-error');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('/client/quote/none');
  await expect(text(page, 'Quote not found')).toBeVisible();
  await shoot(page, 'quote-not-found');
  await page.goto('/client/quotes');
  await expect(text(page, 'No quotes yet')).toBeVisible();
  await shoot(page, 'quotes-empty');
  await button(page, 'New quote').click();
  await shoot(page, 'quote-builder-empty');
  await button(page, 'Add tests').click();
  for (const name of ['Lipid Profile', 'HbA1c', 'Glucose, Fasting']) {
    await button(page, `Add ${name}`).click();
  }
  await shoot(page, 'quote-picker');
  await button(page, 'Done').click();
  await field(page, 'Recipient (optional)').fill('Mira Rao');
  await field(page, 'Discount').fill('20');
  await shoot(page, 'quote-over-cap');
  await field(page, 'Discount').fill('10');
  await shoot(page, 'quote-builder');
  await button(page, 'Save').click();
  await expect(text(page, 'Saved')).toBeVisible();
  await shoot(page, 'quote-saved');

  const twelve = DEMO_MENU.slice(-12);
  await addTests(twelve);
  await addQuotes(lab.client, [{ recipientName: LONG_NAME, items: twelve.map(toItem) }]);
  await button(page, 'Back').click();
  await button(page, new RegExp(`^${LONG_NAME}`)).click();
  await shoot(page, 'quote-long');
  await button(page, 'Edit').click();
  await shoot(page, 'quote-builder-long');
});

test('saved quotes', async ({ lab, phone }) => {
  await seedQuotes(lab);
  await addTests(EVERYDAY_TESTS.map(it => ({ ...it, active: it.code !== 'TFT' })));
  const page = await phone(lab.client);
  await tab(page, 'Quotes').click();
  await expect(text(page, /^Imran Khan/).first()).toBeVisible();
  await shoot(page, 'quotes');
  await field(page, 'Recipient or test').fill('camp');
  await expect(button(page, /^Mira Rao/)).toBeHidden();
  await button(page, /^Sunrise/).click();
  await button(page, 'Duplicate').click();
  await shoot(page, 'quote-duplicate');

  await page.context().setOffline(true);
  await field(page, 'Recipient (optional)').fill(LONG_NAME);
  await button(page, 'Save').click();
  await expect(text(page, 'Pending')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Clear search').click();
  await shoot(page, 'quotes-offline');
  await button(page, new RegExp(`^${LONG_NAME}`)).click();
  await db.doc(`clientAccounts/${lab.lakeview.id}`).update({ maxDiscountPct: 10 });
  await page.context().setOffline(false);
  await expect(text(page, 'Not saved')).toBeVisible();
  await expect(text(page, 'A quote needs your attention')).toBeHidden();
  await shoot(page, 'quote-refused');
});

test('a quote changed on two phones', async ({ lab, phone }) => {
  const [{ id }] = await addQuotes(lab.client, [{ recipientName: 'Mira Rao' }]);
  const stored = db.doc(`quotes/${id}`);
  const page = await phone(lab.client);
  await tab(page, 'Quotes').click();
  await button(page, /^Mira Rao/).click();
  await button(page, 'Edit').click();
  await field(page, 'Discount').fill('10');
  await stored.update({ discountPct: 5, updatedAt: new Date() });
  await button(page, 'Save').click();
  await expect(text(page, /^The other version.*5% off/)).toBeVisible();
  await expect(text(page, 'A quote needs your attention')).toBeHidden();
  await shoot(page, 'quote-conflict');
  await button(page, 'Keep this one').click();
  await expect(text(page, 'Saved')).toBeVisible();
  expect((await stored.get()).get('discountPct')).toBe(10);
});

test('from a real price list to a quote', async ({ lab, phone }) => {
  const list = `Test name,MRP,Specimen type,Test schedule,TAT
"Zinc, Serum (ICP-MS)",2000,"2 ml Serum In Metal Free Vacutainer (Royal Blue tube). Patient should avoid fish 3 days prior to specimen collection, use powder less gloves during collection",Tue / Thu / Sat 2 pm,Same Day 6 hrs`;
  await addTests((await readMenuFile(Buffer.from(list), 'list.csv')).tests);
  await seedQuotes(lab);
  const page = await phone(lab.client);
  await tab(page, 'Tests').click();
  await button(page, 'Add Lipid Profile').click();
  await button(page, 'Add HbA1c').click();
  await field(page, 'Test name, code or alias').fill('zinc');
  await expect(text(page, '1 of 11 tests')).toBeVisible();
  await button(page, /^Zinc/).click();
  await shoot(page, 'real-test');
  await button(page, 'Add to quote').click();
  await shoot(page, 'real-menu');
  await button(page, /View quote/).click();
  await field(page, 'Recipient (optional)').fill('Farah Siddiqui');
  await field(page, 'Discount').fill('10');
  await shoot(page, 'real-builder');
  await button(page, 'Save').click();
  await expect(text(page, 'Saved')).toBeVisible();
  await shoot(page, 'real-quote');
  await button(page, 'Back').click();
  await tab(page, 'Quotes').click();
  await expect(text(page, /^Imran Khan/).first()).toBeVisible();
  await shoot(page, 'real-quotes');
});
