import { addSamples, reportFor } from '@/dev/lab/samples';
import { actorOf } from '@/functions/core/actor';
import { sampleOperations } from '@/functions/samples/operations';
import { button, expect, field, pick, test, text } from '@/test/support/e2e';
import { reportText, textPdf } from '@/test/support/pdfs';
import { shoot } from '@/test/support/shoot';

test('questions about whose report it is', async ({ lab, phone }) => {
  const divya = { clientAccountId: lab.lakeview.id, patientName: 'Divya Iyer', patientAge: '23' };
  const [waiting, reported] = await addSamples([
    { ...divya, code: 'BX-5004', steps: ['receive'] },
    { ...divya, code: 'BX-5001', steps: ['receive', 'publish'] },
  ]);
  const [page, colleague] = [await phone(lab.agent), await phone(lab.admin)];
  async function snap(name, words) {
    await expect(text(page, words).first()).toBeVisible();
    await shoot(page, name);
  }

  await page.goto(`/staff/edit/${reported.id}`);
  await field(page, "Patient's name").fill('Bina Sen');
  await field(page, 'Sample code').fill('BX-5010');
  await sampleOperations.edit.run(actorOf(lab.admin), {
    requestId: 'age',
    sampleId: reported.id,
    seenVersion: 0,
    details: { ...reported, ward: 'ICU' },
  });
  await text(page, 'Corrected while you were here').scrollIntoViewIfNeeded();
  await snap('edit-clash', 'Corrected while you were here');
  await expect(field(page, "Patient's name")).toHaveValue('Bina Sen');
  await expect(field(page, 'Ward (optional)')).toHaveValue('ICU');
  await button(page, 'Save').click();
  await snap('edit-report-doubt', 'Laboratory report');
  await button(page, 'Save and withdraw it').click();
  await expect(text(page, 'Details corrected, and the report withdrawn')).toBeVisible();

  const his = { ...waiting, patientName: 'Mr Ramesh Chandra', patientAge: '67', patientSex: 'M' };
  const wrong = { name: 'BX-5004.pdf', bytes: await reportFor(his) };
  await page.goto('/staff/publish-many');
  await pick(button(page, 'Choose PDFs'), wrong, {
    name: 'amended.pdf',
    bytes: await reportFor({ ...reported, patientName: 'Bina Sen' }),
  });
  await expect(text(page, '2 to look at')).toBeVisible();
  await button(page, /^BX-5004/).click();
  await snap('publish-many-doubt', 'Laboratory report');
  await button(page, 'Remove from this batch').click();
  await button(page, /^amended/).click();
  await field(page, 'What was corrected?').fill("The patient's name");
  await snap('publish-many-correction', 'Laboratory report');
  await button(page, /^It is for Bina Sen/).click();
  await button(page, 'Publish 1 report').click();
  await expect(text(page, '1 published')).toBeVisible();

  await page.goto(`/staff/publish/${waiting.id}`);
  await pick(button(page, 'Choose PDF'), wrong);
  await button(page, 'Publish').click();
  await snap('publish-other-patient', 'PDF, page 1');
  await colleague.goto(`/staff/publish/${waiting.id}`);
  await pick(button(colleague, 'Choose PDF'), {
    name: 'first.pdf',
    bytes: await textPdf(reportText('BX-5004', 'Divya Iyer')),
  });
  await pick(button(page, 'No, change it'), { name: 'hers.pdf', bytes: await reportFor(waiting) });
  await button(colleague, 'Publish').click();
  await snap('publish-clash', 'Another report has been published');
  await button(page, 'Correct it').click();
  await field(page, 'What was corrected?').fill('The results were missing');
  await button(page, 'Publish correction').click();
  await expect(text(page, 'Corrected report published')).toBeVisible();
});
