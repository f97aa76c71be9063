import { card } from '@/test/support/desk-steps';
import { button, expect, field, tab, test, text } from '@/test/support/e2e';
import { addLakshmis, pickFilter } from '@/test/support/find-steps';
import { shoot } from '@/test/support/shoot';

async function shootWith(page, words, name) {
  await text(page, words).first().scrollIntoViewIfNeeded();
  await shoot(page, name);
}

test('Finding a patient, as a client', async ({ lab, phone }) => {
  await addLakshmis(lab);
  const page = await phone(lab.client);
  const search = field(page, 'Name, code or mobile');
  await search.fill('laxmi');
  await shootWith(page, 'Similar spelling', 'find-similar');
  await card(page, 'LV-3').click();
  await shootWith(page, /same mobile/, 'find-earlier');
  await button(page, 'Back').click();
  await search.fill('');

  await button(page, 'Filter samples').click();
  await page.getByRole('radio', { name: 'Last 7 days' }).click();
  await pickFilter(page, 'ward', 'ICU');
  await shoot(page, 'find-filter');
  await button(page, /Any doctor$/).click();
  await shootWith(page, 'Dr Nair', 'find-doctors');
  await button(page, 'Dr. S. Bhat').click();
  await button(page, 'Show samples').click();
  await shootWith(page, 'In progress 1', 'find-filtered');
  await page.context().setOffline(true);
  await search.fill('zubin');
  await shootWith(page, 'Not on this phone', 'find-offline');
});

test('Finding a patient, at the Desk', async ({ lab, phone }) => {
  await addLakshmis(lab);
  const page = await phone(lab.agent);
  await tab(page, 'Desk').click();
  await button(page, 'Filter samples').click();
  await page.getByRole('radio', { name: 'Last 7 days' }).click();
  await pickFilter(page, 'client', lab.lakeview.name);
  await button(page, 'Show samples').click();
  await expect(card(page, 'LV-3')).toBeVisible();
  await shoot(page, 'find-desk');
});
