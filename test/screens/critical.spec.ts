import { addSample, addSamples } from '@/dev/lab/samples';
import { actorOf } from '@/functions/core/actor';
import { sampleOperations } from '@/functions/samples/operations';
import { raiseCritical } from '@/lib/samples/critical-changes';
import { alertClient, criticalBanner, typeCritical } from '@/test/support/critical-steps';
import { card, dismissBanners } from '@/test/support/desk-steps';
import { button, expect, field, tab, test, text } from '@/test/support/e2e';
import { shoot } from '@/test/support/shoot';
import { request } from '@/test/support/tracking';

async function snap(page, name, words) {
  await expect(text(page, words).first()).toBeVisible();
  await dismissBanners(page);
  await shoot(page, `critical-${name}`);
}

test('critical results, and the news around them', async ({ lab, phone }) => {
  const clientAccountId = lab.lakeview.id;
  const result = {
    testCode: 'K',
    value: '7.1 mmol/L',
    note: 'Repeated and confirmed. Not haemolysed.',
  };
  const raise = (sample, at) =>
    raiseCritical(sample, result, { id: 'k', actorId: lab.agent.id, at });
  await addSample({
    ...{ clientAccountId, code: 'LV-1', patientName: 'Om Mehta', referringDoctor: 'Dr Bhat' },
    testCodes: ['K', 'CBC'],
    steps: ['receive', { do: raise }],
  });
  const box = await addSamples(Array(6).fill({ clientAccountId }));
  await sampleOperations.receiveByCode.run(
    actorOf(lab.agent),
    request({ codes: box.map(it => it.code) })
  );
  const [client, agent] = await Promise.all([phone(lab.client), phone(lab.agent)]);

  await snap(client, 'samples', /^Critical result for/);
  await criticalBanner(client).click();
  await expect(text(client, 'Potassium 7.1 mmol/L')).toBeVisible();
  await snap(client, 'acknowledge', 'Who has this result now?');

  await tab(agent, 'Desk').click();
  await snap(agent, 'desk', /^Ring the client now/);
  await card(agent, 'LV-1').click();
  await typeCritical(agent, 'Complete Blood Count', 'Platelets 9,000 per µL');
  await snap(agent, 'raise', 'With its unit.');
  await alertClient(agent);
  await criticalBanner(agent).click();
  await snap(agent, 'ring', 'Ring the client now');
  await field(agent, 'Who took the call').fill('Asha Nair');
  await agent.getByRole('switch').click();
  await button(agent, 'Record the call').click();
  await snap(client, 'closed', /^Read back by Asha Nair/);

  await button(agent, /^Retract Potassium/).click();
  await agent.getByRole('radio', { name: 'Wrong value' }).click();
  await snap(agent, 'retract', 'Retract this critical result');
  await button(agent, 'Retract').click();
  await snap(client, 'retracted', /^Retracted: Potassium/);

  await button(client, 'Done').click();
  await button(client, /^Notifications/).click();
  await snap(client, 'news', '6 samples received');
  await button(client, /6 samples received/).click();
  await snap(client, 'receipts', 'Samples received');
});
