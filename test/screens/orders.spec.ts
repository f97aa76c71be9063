import { demoPatient } from '@/dev/demo/patients';
import { addSamples } from '@/dev/lab/samples';
import { actorOf } from '@/functions/core/actor';
import { sampleOperations } from '@/functions/samples/operations';
import { HOUR } from '@/lib/time';
import { card, chooseFurtherTests } from '@/test/support/desk-steps';
import { button, expect, field, tab, test, text } from '@/test/support/e2e';
import { shoot } from '@/test/support/shoot';
import { request } from '@/test/support/tracking';

async function snap(page, name, words) {
  await expect(text(page, words).first()).toBeVisible();
  await shoot(page, name);
}

/** A morning's work, in which the first sample has a result, an open request and a declined one. */
async function addMorning(lab) {
  const [{ id: sampleId }] = await addSamples([
    {
      clientAccountId: lab.lakeview.id,
      code: 'LV-240185',
      patientName: 'Ramesh Kumar',
      patientAge: '61',
      patientSex: 'M',
      testCodes: ['CBC', 'ESR', 'LIP', 'TFT'],
      steps: ['receive', { do: 'publish', testCodes: ['CBC'] }],
    },
    ...Array.from({ length: 8 }, (_, n) => ({
      ...demoPatient(n),
      clientAccountId: [lab.lakeview, lab.hospital][n % 2].id,
      code: `LV-24017${n}`,
      urgent: n === 2,
      collectedAt: Date.now() - (n === 7 ? 9 : 1 + n / 3) * HOUR,
      steps: ['receive'],
    })),
  ]);
  const run = (user, name, input) =>
    sampleOperations[name].run(actorOf(user), request({ sampleId, ...input }));
  await run(lab.client, 'ask', { requestId: 'first', kind: 'cancel', testCodes: ['ESR'] });
  await run(lab.agent, 'declineRequest', { askId: 'first', reason: 'Testing has begun' });
  await run(lab.client, 'ask', { kind: 'add', testCodes: ['GLU-F'], note: 'Dr Bhat rang for it.' });
}

test('the queues, and a change of order at the Desk', async ({ lab, phone }) => {
  await addMorning(lab);
  const page = await phone(lab.agent);
  await tab(page, 'Desk').click();
  await snap(page, 'desk-queue', 'LV-240172');
  await button(page, 'New').click();
  await snap(page, 'desk-new', 'Add manifest');
  await button(page, 'Close').click();
  await tab(page, 'Requests').click();
  await snap(page, 'desk-requests', 'Accept');
  await button(page, /^Decline/).click();
  await snap(page, 'desk-decline', 'Not enough sample left');
  await button(page, 'Write a reason or a note').click();
  await snap(page, 'desk-decline-note', 'Note to the client (optional)');
  await button(page, 'Close').click();
  await field(page, 'Name, code or mobile').fill('LV-240185');
  await snap(page, 'desk-found-one', 'Put on hold');
  await button(page, 'Reject').click();
  await page.getByRole('checkbox', { name: 'Thyroid Profile' }).click();
  await snap(page, 'desk-reject-tests', 'Reject 2 tests');
  await button(page, 'Close').click();
  await card(page, 'LV-240185').click();
  await button(page, 'Cancel a test').scrollIntoViewIfNeeded();
  await snap(page, 'sample-staff-requests', 'Cancel a test');
  await button(page, 'Cancel a test').click();
  await shoot(page, 'desk-cancel-tests');
});

test('a client asks for changes', async ({ lab, phone }) => {
  await addMorning(lab);
  const page = await phone(lab.client);
  await card(page, 'LV-240185').click();
  await button(page, 'Ask for urgent').scrollIntoViewIfNeeded();
  await snap(page, 'sample-requests', 'Take back');
  await button(page, /^Take back/).click();
  await expect(button(page, /^Take back/)).toBeHidden();
  await chooseFurtherTests(page, 'Ask to add a test', 'Vitamin D', 'Glucose, Fasting');
  await snap(page, 'ask-to-add', 'Further cost at MRP');
  await button(page, 'Close').click();
  await button(page, 'Ask to cancel').click();
  await snap(page, 'ask-to-cancel', 'Which tests?');
  await button(page, 'Close').click();
  await button(page, 'Ask for urgent').click();
  await shoot(page, 'ask-for-urgent');
});
