import { addSamples } from '@/dev/lab/samples';
import { HOUR } from '@/lib/time';
import { card } from '@/test/support/desk-steps';
import { button, expect, test } from '@/test/support/e2e';
import { scrollTo, series } from '@/test/support/list-steps';
import { shoot } from '@/test/support/shoot';

test('new rows above a list that is scrolled down', async ({ lab, phone }) => {
  await addSamples(series(lab.lakeview, 'LV', 25, Date.now() - HOUR));
  const page = await phone(lab.client);
  await scrollTo(card(page, 'LV-12'));
  await addSamples(series(lab.lakeview, 'NEW', 3, Date.now()));
  await expect(button(page, /^3 new/)).toBeVisible();
  await shoot(page, 'samples-new-above');
});
