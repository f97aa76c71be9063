import { addSamples } from '@/dev/lab/samples';
import { DAY } from '@/lib/time';
import { enterCodes } from '@/test/support/desk-steps';
import { button, expect, field, tab, test, text } from '@/test/support/e2e';
import { shoot } from '@/test/support/shoot';

test('an awkward box, and ticks from two searches', async ({ lab, phone }) => {
  await addSamples(
    [
      { code: 'LV-240184' },
      { code: 'LV-240185', patientName: 'Ramesh Kumar' },
      { code: '12-345', patientName: 'Anjali Das' },
      {
        code: '123-45',
        patientName: 'B/O Venkatanarasimharajuvaripeta Lakshmi Sai Annapurna Reddy',
      },
      { code: 'LV-240166', patientName: 'Yusuf Khan', steps: ['hold'] },
      {
        code: 'LV-240101',
        patientName: 'Kavya Iyer',
        steps: ['receive', 'publish'],
        collectedAt: Date.now() - 7 * DAY,
      },
    ].map(entry => ({ clientAccountId: lab.lakeview.id, ...entry }))
  );
  const page = await phone(lab.agent);
  await tab(page, 'Desk').click();
  await button(page, 'Receive a box').click();
  await enterCodes(page, 'LV-240184 LV-240185 LV-240166 XX-99 LV-240101');
  await expect(text(page, '2 in the lab')).toBeVisible();
  await shoot(page, 'receive-box');
  await button(page, 'Turn the camera off').click();
  await enterCodes(page, '12345');
  await expect(text(page, 'No exact match')).toBeVisible();
  await shoot(page, 'receive-similar');

  await button(page, 'Back').click();
  await button(page, 'Choose several').click();
  for (const code of ['LV-240184', '123-45', 'LV-240185']) {
    await field(page, 'Name, code or mobile').fill(code);
    await page.getByRole('checkbox', { name: new RegExp(code) }).click();
  }
  await expect(button(page, 'Untick 123-45')).toBeVisible();
  await shoot(page, 'desk-several-searches');
  await button(page, 'Reject').click();
  await expect(text(page, '3 samples')).toBeVisible();
  await shoot(page, 'desk-reject-several');
});
