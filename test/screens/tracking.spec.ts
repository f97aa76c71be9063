import { seedSamples } from '@/dev/demo/samples';
import { addLetterhead } from '@/dev/lab/letterhead';
import { button, expect, tab, test, text } from '@/test/support/e2e';
import { shoot } from '@/test/support/shoot';

test('tracking', async ({ lab, phone }) => {
  await addLetterhead(lab.admin);
  await seedSamples(lab);
  await shoot(await phone(), 'sign-in');
  const page = await phone(lab.client);
  await expect(text(page, 'LV-240183')).toBeVisible();
  await shoot(page, 'samples');
  await text(page, 'LV-240183').click();
  await shoot(page, 'sample-on-hold');
  await button(page, 'Back').click();
  await text(page, 'LV-240182').click();
  await button(page, 'View report').click();
  await expect(text(page, /Page 1 of/).first()).toBeVisible();
  await shoot(page, 'report');
  await button(page, 'Send to patient').click();
  await shoot(page, 'report-send');
  const desk = await phone(lab.admin);
  await shoot(desk, 'desk');
  await tab(desk, 'In lab').click();
  await shoot(desk, 'desk-queue');
  await button(desk, 'Reject').first().click();
  await shoot(desk, 'desk-reject');
});
