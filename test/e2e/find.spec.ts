import { card } from '@/test/support/desk-steps';
import { button, expect, field, tab, test, text } from '@/test/support/e2e';
import { addLakshmis, filterBy } from '@/test/support/find-steps';

const listed = (page, ...codes) =>
  expect(card(page, '[A-Z]+-\\d')).toHaveText(codes.map(code => new RegExp(code)));

test('a client finds a patient by mobile or by sound, and sees her earlier sample', async ({
  lab,
  phone,
}) => {
  await addLakshmis(lab);
  const page = await phone(lab.client);
  const search = field(page, 'Name, code or mobile');
  const top = async row => (await row.boundingBox())?.y;

  await search.fill('laxmi');
  const mark = page.getByRole('heading', { name: 'Similar spelling' });
  await expect.poll(async () => (await top(card(page, 'LV-1'))) < (await top(mark))).toBe(true);
  await expect.poll(async () => (await top(mark)) < (await top(card(page, 'LV-3')))).toBe(true);

  await filterBy(page, { doctor: 'Dr Nair' });
  await listed(page, 'LV-2');
  await expect(tab(page, 'In progress 1')).toBeVisible();
  await search.fill('43210');
  await expect(text(page, 'Nothing matches “43210” with these filters.')).toBeVisible();
  await button(page, 'Remove filter: Dr Nair').click();
  await card(page, 'LV-3').click();
  await expect(button(page, /LV-1.*Laxmi Iyer · Similar name, same mobile/)).toBeVisible();
  await button(page, 'Back').click();

  await page.context().setOffline(true);
  await search.fill('zubin');
  await expect(
    text(page, 'The search covered only the 3 samples saved on this phone.')
  ).toBeVisible();
  await expect(text(page, /Nothing matches/)).toBeHidden();
});

test('the Desk filters by client, and an account leads to its samples', async ({ lab, phone }) => {
  await addLakshmis(lab);
  const page = await phone(lab.agent);
  await tab(page, 'Desk').click();
  await expect(tab(page, 'Awaited 4')).toBeVisible();
  await tab(page, 'All').click();
  await filterBy(page, { client: lab.hospital.name });
  await listed(page, 'CH-1');
  await tab(page, 'Awaited 1').click();
  await listed(page, 'CH-1');

  await button(page, /^Remove filter/).click();
  await field(page, 'Name, code or mobile').fill('city hos');
  await button(page, /Show this client’s samples/).click();
  await expect(button(page, `Remove filter: ${lab.hospital.name}`)).toBeVisible();
  await listed(page, 'CH-1');

  await page.goto(`/staff/account/${lab.lakeview.id}`);
  await button(page, /^Samples/).click();
  await filterBy(page, { ward: 'ICU' });
  await listed(page, 'LV-3');
});
