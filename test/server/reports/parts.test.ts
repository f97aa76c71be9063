import { addSample, reportFor } from '@/dev/lab/samples';
import { sampleCalls } from '@/lib/samples/contract';
import { correctDetails } from '@/services/desk/sample-changes';
import { createReportBatch } from '@/services/reports/batch';
import { printReport, sendToPatient } from '@/services/reports/handover';
import { mediaOf } from '@/services/session/session';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { fetchLink } from '@/test/support/media';
import { reportText, textPdf } from '@/test/support/pdfs';
import { deskOf, request, storedSample } from '@/test/support/tracking';

let lab, agent, client, desk;
beforeAll(async () => {
  lab = await freshLab();
  [agent, client] = await Promise.all([openApp(lab.agent), openApp(lab.client)]);
  desk = deskOf(agent);
});
afterAll(closeApps);

const testCodes = ['CBC', 'LIP', 'A1C'];
const withParts = (fields, ...parts) =>
  addSample({
    clientAccountId: lab.lakeview.id,
    testCodes,
    steps: ['receive', ...parts.map(codes => ({ do: 'publish', testCodes: codes }))],
    ...fields,
  });
const naming = (code, ...tests) => textPdf(reportText(code, 'Mira Rao', tests));
const correct = (sample, fields) =>
  correctDetails(
    agent.session,
    request({ sampleId: sample.id, seenVersion: 0, details: sample, ...fields })
  );

async function batchOf(...pdfs) {
  const batch = createReportBatch(agent.session);
  const files = pdfs.map(async (pdf, n) => desk.save(`${'abcd'[n]}.pdf`, await pdf));
  await batch.add(await Promise.all(files));
  return batch;
}

test('a PDF on some tests, or a preliminary one, is published only on the agent’s word', async () => {
  const sample = await withParts({ code: 'P-1' });
  const path = await desk.upload(await naming('P-1', 'Cholesterol panel'));
  expect(await desk.publish(sample, path)).toEqual({
    doubt: null,
    reading: { testCodes: ['LIP'], preliminary: false },
  });
  const interim = await textPdf(`${reportText('P-1')}\nInterim report`);
  expect((await desk.publish(sample, interim, { testCodes })).reading.preliminary).toBe(true);
  expect(await desk.publish(sample, await textPdf('A scan'))).toMatchObject({
    doubt: { message: expect.stringMatching('does not mention P-1') },
    reading: { testCodes: [] },
  });
  expect((await storedSample(sample.id)).parts).toEqual([]);

  await desk.publish(sample, path, { testCodes: ['LIP'] });
  await desk.publish(await storedSample(sample.id), await reportFor(sample, ['CBC', 'A1C']));
  expect(await storedSample(sample.id)).toMatchObject({
    status: 'report_ready',
    parts: [{ testCodes: ['LIP'] }, { testCodes: ['CBC', 'A1C'], correctedReason: null }],
  });
});

test('while the sample is received, only its own account opens its parts, and only current ones', async () => {
  const { id } = await withParts({ code: 'P-2' }, ['CBC'], ['A1C']);
  await desk.publish(await storedSample(id), await naming('P-2', 'Lipids'), {
    testCodes: ['LIP'],
    preliminary: true,
  });
  const before = await storedSample(id);
  await agent.call(
    sampleCalls.withdrawReport,
    request({ sampleId: id, version: 2, reason: 'Wrong result' })
  );
  await desk.publish(before, await naming('P-2', 'Lipid Profile'), { testCodes: ['LIP'] });

  const after = await storedSample(id);
  const opens = ({ session }) =>
    Promise.all(
      [...before.parts, after.parts.at(-1)].map(({ plainPath }) =>
        mediaOf(session)
          .getUrl(plainPath)
          .then(
            async link => (await fetchLink(link)).ok,
            () => false
          )
      )
    );
  expect(after.status).toBe('received');
  expect(await opens(client)).toEqual([true, false, false, true]);
  expect(await opens(await openApp(lab.hospitalClient))).toEqual(Array(4).fill(false));
  expect(await opens(agent)).toEqual(Array(4).fill(true));
});

test('a batch takes one sample’s files together, and holds a lone part back', async () => {
  const [whole] = await Promise.all([withParts({ code: 'P-3' }), withParts({ code: 'P-4' })]);
  const batch = await batchOf(
    naming('P-3', 'CBC'),
    naming('P-3', 'Lipid Profile', 'HbA1c'),
    naming('P-4', 'CBC')
  );
  await batch.publishReady();
  expect(batch.files.get().map(it => it.stage)).toEqual(['published', 'published', 'waiting']);
  expect(await storedSample(whole.id)).toMatchObject({
    status: 'report_ready',
    parts: [{ version: 1 }, { version: 2, correctedReason: null }],
  });
});

test('a batch matches a file again once its sample’s code is corrected', async () => {
  const mistyped = await withParts({ code: 'P-55', testCodes: ['CBC'] });
  const batch = await batchOf(naming('P-5', 'CBC'));
  const stop = batch.follow();
  expect(batch.files.get()[0].verdict.held).toMatch('No sample code');
  await correct(mistyped, { code: 'P-5' });
  await until(batch.files, ([file]) => file.verdict.sample?.id === mistyped.id);
  stop();
});

test('a PDF that bears the tube’s label goes to the sample whose test it names', async () => {
  const first = await withParts({ code: 'P-6', testCodes: ['CBC'] }, ['CBC']);
  await agent.call(sampleCalls.addTests, request({ sampleId: first.id, testCodes: ['ESR'] }));
  const added = await storedSample((await storedSample(first.id)).followOnIds[0]);

  const pdf = await naming('P-6', 'ESR');
  expect((await desk.publish(first, pdf, { reason: 'Rerun' })).reading.testCodes).toEqual([]);
  expect((await desk.publish(added, await naming('P-6', 'CBC'))).reading.testCodes).toEqual([]);
  await (await batchOf(pdf)).publishReady();
  expect((await storedSample(added.id)).status).toBe('report_ready');
  expect((await storedSample(first.id)).parts).toMatchObject([{ version: 1 }]);
});

test('a corrected patient is checked against every part, and each has its own answer', async () => {
  const sample = await withParts({ code: 'P-7' }, ['CBC'], ['LIP'], ['A1C']);
  const details = { ...sample, patientName: 'Bina Sen' };
  const answers = [];
  const send = () =>
    correct(sample, {
      details,
      ...(answers[0] && { answer: answers[0], earlierAnswers: answers.slice(1) }),
    });
  for (const [n, choice] of ['withdraw', 'keep', 'withdraw'].entries()) {
    const { doubt, path } = await send().catch(error => error);
    expect(path).toBe(sample.parts[n].plainPath);
    answers.unshift({ key: doubt.key, choice });
  }
  expect((await storedSample(sample.id)).parts).toEqual(sample.parts);
  expect(await send()).toEqual({ withdrawn: true });
  const { parts } = await storedSample(sample.id);
  expect(parts.map(part => Boolean(part.withdrawnReason))).toEqual([true, false, true]);
});

test('each way out records exactly the parts that it took', async () => {
  const sample = await withParts({ code: 'P-8' }, ['CBC'], ['LIP'], ['A1C']);
  const share = jest.fn(async () => 'done');
  client.handset.device.sharing = { share, shareToChat: share, print: share };
  const all = { samples: [sample], plain: false, stillWanted: () => true };
  const recorded = kinds =>
    eventually(async () => {
      const { parts } = await storedSample(sample.id);
      expect(parts.map(part => part.handovers.map(it => it.kind).join())).toEqual(kinds);
    });

  await sendToPatient(client.session, all, 'WhatsApp');
  await recorded(['send', '', '']);
  await printReport(client.session, { ...all, versions: [3, 2] });
  await recorded(['send', '', 'print']);
  await expect(sendToPatient(client.session, all)).rejects.toThrow('has just been sent');
  await sendToPatient(client.session, { ...all, versions: [2, 3] });
  expect(share.mock.lastCall[0].map(file => file.name)).toEqual([
    'Mira Rao P-8 Lipid Profile.pdf',
    'Mira Rao P-8 HbA1c.pdf',
  ]);
  await recorded(['send', 'send', 'print,send']);
});
