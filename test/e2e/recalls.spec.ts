import { addSample, transferSample } from '@/dev/lab/samples';
import { dismissBanners } from '@/test/support/desk-steps';
import { button, expect, test, text } from '@/test/support/e2e';

test('a sent report whose sample is moved away stays recalled until it is dealt with', async ({
  lab,
  phone,
}) => {
  const sample = await addSample({
    clientAccountId: lab.lakeview.id,
    steps: ['receive', 'publish', { do: 'send', actorId: lab.colleague.id }],
  });
  const page = await phone(lab.client);
  const sent = text(page, `Sent by ${lab.colleague.displayName}`);
  const recall = button(page, new RegExp(`Recall the report for ${sample.code}`));
  await sent.click();

  await transferSample(lab.agent, sample, lab.hospital.id);
  await expect(text(page, 'Recall this report')).toBeVisible();
  await expect(text(page, sample.patientName)).toHaveCount(0);
  await dismissBanners(page);
  await button(page, 'Back').click();
  await recall.click();
  await button(page, 'Mark as dealt with').click();
  await expect(text(page, 'The recall was dealt with')).toBeVisible();

  await transferSample(lab.agent, sample, lab.lakeview.id);
  await expect(button(page, 'View report')).toBeVisible();
  await dismissBanners(page);
  await button(page, 'Back').click();
  await expect(sent).toBeVisible();
  await expect(recall).toHaveCount(0);
});
