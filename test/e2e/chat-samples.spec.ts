import { demoPhoto } from '@/dev/demo/chat';
import { addMessages } from '@/dev/lab/chat';
import { addSamples } from '@/dev/lab/samples';
import { serverTime } from '@/functions/core/firestore';
import { sampleRef } from '@/functions/samples/records';
import { storedMessages } from '@/test/support/chat';
import { button, expect, field, pick, tab, test, text } from '@/test/support/e2e';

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

  // The emulator can miss a write made just as a listener starts, so this one is repeated.
  await expect
    .poll(() =>
      change(first, { clientAccountId: lab.hospital.id }).then(() => bubble.textContent())
    )
    .toContain('LV-1Not a sample of this account');
  await expect(bubble).not.toContainText(/LV-7|Mira|Omar|Collected/);
});

test('an old question is found and answered, and the agent releases the hold in the thread', async ({
  lab,
  phone,
}) => {
  const clientAccountId = lab.lakeview.id;
  await addSamples([{ clientAccountId, code: 'LV-1', steps: [{ do: 'hold', after: 1 }] }]);
  await addMessages(clientAccountId, [
    { from: lab.agent, text: 'Was she fasting?', sampleCode: 'LV-1' },
    ...Array.from({ length: 35 }, (_, n) => ({ from: lab.agent, text: `Note ${n}` })),
  ]);
  const [client, agent] = await Promise.all([phone(lab.client), phone(lab.agent)]);
  const said = (page, words) => text(page.getByTestId('messages'), words);

  await tab(client, 'Chat').click();
  await button(client, 'Search and files').click();
  await field(client, 'Words, codes or file names').fill('note fast');
  await expect(text(client, 'Nothing matches')).toBeVisible();
  await field(client, 'Words, codes or file names').fill('fast');
  await button(client, /Was she fasting/).click();
  await said(client, 'Was she fasting?').click();
  await button(client, 'Reply').click();
  await button(client, 'Add a photo').click();
  const photo = { name: 'Form.jpg', mime: 'image/jpeg', bytes: await demoPhoto() };
  await pick(button(client, /Choose photos/), photo, photo, photo);
  await field(client, 'Caption').fill('Yes, since 9 pm');
  await button(client, 'Send 3 photos').click();
  const photos = async () => (await storedMessages(clientAccountId)).filter(it => it.attachment);
  await expect.poll(photos).toMatchObject(Array(3).fill({ sampleCode: 'LV-1' }));
  await expect(said(client, 'Answered').first()).toBeVisible();

  await agent.goto(`/sample/${(await photos())[0].sampleId}`);
  await expect(text(agent, 'Answered in chat')).toBeVisible();
  await button(agent, /Yes, since 9 pm/).click();
  await button(agent, /^In reply to You.*Was she fasting/).click();
  await expect(said(agent, 'Was she fasting?')).toBeInViewport();
  await expect(said(agent, 'Note 0')).toBeInViewport();
  await button(agent, /^Jump to latest/).click();
  await button(agent.getByTestId('messages'), 'Release hold').click();
  await expect(said(client, 'Collected').first()).toBeVisible();
});
