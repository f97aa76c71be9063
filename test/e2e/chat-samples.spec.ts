import { addMessages } from '@/dev/lab/chat';
import { addSamples } from '@/dev/lab/samples';
import { serverTime } from '@/functions/core/firestore';
import { sampleRef } from '@/functions/samples/records';
import { expect, test } from '@/test/support/e2e';

test('a message stays with its patient when the code goes to another', async ({ lab, phone }) => {
  const clientAccountId = lab.lakeview.id;
  const [first, second] = await addSamples([
    { clientAccountId, code: 'LV-1', patientName: 'Mira Rao' },
    { clientAccountId, code: 'LV-2', patientName: 'Omar Ali' },
  ]);
  const change = ({ id }, fields) => sampleRef(id).update({ ...fields, updatedAt: serverTime() });
  await addMessages(clientAccountId, [{ from: lab.client, text: 'Fasting', sampleCode: 'LV-1' }]);
  await change(first, { code: 'LV-7' });
  await change(second, { code: 'LV-1' });

  const page = await phone(lab.agent);
  await page.goto(`/thread/${clientAccountId}`);
  const bubble = page.getByTestId('bubble');
  await expect(bubble).toContainText('LV-7 (was LV-1)Mira Rao');

  await change(first, { clientAccountId: lab.hospital.id });
  await expect(bubble).toContainText('LV-1Not a sample of this account');
  await expect(bubble).not.toContainText(/LV-7|Mira|Omar|Collected/);
});
