import { addSample } from '@/dev/lab/samples';
import { db } from '@/functions/core/firestore';
import { feedCalls } from '@/lib/feed/contract';
import { mediaCalls } from '@/lib/media/contract';
import { criticalCalls } from '@/lib/samples/critical-contract';
import { DAY, HOUR } from '@/lib/time';
import { closeApps, openApp } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import {
  answer,
  encodedPdf,
  openSource,
  orderOf,
  reportPdf,
  sampleCoded,
  statesOf,
  storyOf,
} from '@/test/support/lab-feed';
import { deskOf, entryFor, request } from '@/test/support/tracking';

let lab, agent, feed;
beforeAll(async () => {
  lab = await freshLab();
  agent = await openApp(lab.agent);
});
beforeEach(async () => {
  feed = await openSource();
});
afterAll(closeApps);

const sampleWith = (code, ...steps) => addSample({ clientAccountId: lab.lakeview.id, code, steps });
async function theQuestion(expected) {
  const questions = await feed.questions();
  expect(questions).toMatchObject([expected]);
  return questions[0];
}

test('an unknown test is asked once, released in order, remembered, and can be changed', async () => {
  const tests = ['LIP', { code: 'VITD25', name: '25-OH Vit D' }];
  await feed.sendBatch([orderOf('Q-1', { tests }), orderOf('Q-2', { tests })]);
  // By itself this could register the sample, without the test that is being asked about.
  await feed.send(orderOf('Q-1', { tests: ['LIP'], status: 'held', reason: 'Low volume' }));
  const question = await theQuestion({ title: 'Which test is “VITD25”?', waiting: 3 });
  expect(await sampleCoded('Q-1')).toBeNull();

  await expect(answer(agent, question, { kind: 'test', testCode: 'NOPE' })).rejects.toThrow('menu');
  await expect(answer(agent, question, { kind: 'same_patient' })).rejects.toThrow('does not fit');
  const reply = request({ questionId: question.id, reply: { kind: 'test', testCode: 'VITD' } });
  await agent.call(feedCalls.answer, reply);
  await agent.call(feedCalls.answer, reply);
  await expect(answer(agent, question, { kind: 'ignore' })).rejects.toThrow('settled already');
  expect(await feed.questions()).toEqual([]);
  expect(await storyOf('Q-1')).toEqual(['register', 'hold']);

  await feed.send(orderOf('Q-3', { tests }));
  const [{ id: answerId }] = (await db.collection('feedAnswers').get()).docs;
  await agent.call(feedCalls.changeAnswer, { answerId, reply: { kind: 'ignore' } });
  await feed.send(orderOf('Q-4', { tests }));
  const codesOf = async code => (await sampleCoded(code)).testCodes.join();
  expect(await Promise.all(['Q-2', 'Q-3', 'Q-4'].map(codesOf))).toEqual([
    'LIP,VITD',
    'LIP,VITD',
    'LIP',
  ]);
});

test('a message that nobody answers for 120 days is set aside, unless it may be critical', async () => {
  const orders = ['W-1', 'W-2', 'W-3'].map(code => orderOf(code, { tests: ['ODD'] }));
  const sent = await feed.sendBatch([...orders, 'not readable']);
  const ago = days => new Date(Date.now() - days * DAY);
  const age = ({ id }, days, fields) =>
    db.doc(`feedMessages/${id}`).update({ receivedAt: ago(days), ...fields });
  await Promise.all([
    age(sent[0], 121, { dueAt: ago(1) }),
    age(sent[1], 121, { dueAt: ago(1), critical: true }),
    age(sent[2], 119, { dueAt: ago(1) }),
    age(sent[3], 121),
  ]);
  await feed.heartbeat();
  const now = await Promise.all(sent.map(feed.message));
  expect(now).toMatchObject([
    {
      state: 'set_aside',
      cause: expect.stringMatching(/^Nobody answered in 120 days.*ODD/),
      expiresAt: expect.any(Number),
    },
    { state: 'waiting', expiresAt: null },
    { state: 'waiting', expiresAt: null, dueAt: now[2].receivedAt + 120 * DAY },
    { state: 'waiting', expiresAt: null, cause: expect.stringContaining('could not be read') },
  ]);
  expect((await db.doc(`feedQuestions/${now[2].questionId}`).get()).get('waiting')).toBe(2);
});

test('a code that the menu has under another name is asked about', async () => {
  await feed.send(orderOf('Q-5', { tests: [{ code: 'LIP', name: 'Lipase' }] }));
  await theQuestion({ kind: 'test', sent: { code: 'LIP', name: 'Lipase' } });
});

test('a client is asked about, and can be left out', async () => {
  await feed.send(orderOf('Q-6', { client: 'Lakeview' }));
  const clientAccountId = lab.northside.id;
  await answer(agent, await theQuestion({ kind: 'client' }), { kind: 'client', clientAccountId });
  expect(await sampleCoded('Q-6')).toMatchObject({ clientAccountId });

  await feed.send(orderOf('Q-7', { client: 'WALK-IN' }));
  await answer(agent, await theQuestion({ kind: 'client' }), { kind: 'ignore' });
  expect((await feed.send(orderOf('Q-8', { client: 'walk-in' }))).state).toBe('set_aside');
  expect([await sampleCoded('Q-7'), await feed.questions()]).toEqual([null, []]);
});

test('another patient under the same code publishes nothing, and the answer is not remembered', async () => {
  const before = await sampleWith('Q-9', 'receive');
  const patient = { name: 'Dev Malhotra', age: '52', sex: 'M' };
  const tests = [{ code: 'A1C', critical: '15 %' }];
  const sent = await feed.send(orderOf('Q-9', { patient, tests, pdf: await encodedPdf('Q-9') }));
  const question = await theQuestion({
    kind: 'patient',
    detail: expect.stringContaining(
      'Q-9 is Mira Rao, 34 F here. The message is for Dev Malhotra, 52 M.'
    ),
    critical: true,
    criticals: ['Q-9 · Dev Malhotra · A1C 15 %'],
  });
  await answer(agent, question, { kind: 'set_aside' });
  expect((await feed.message(sent)).state).toBe('set_aside');
  expect(await sampleCoded('Q-9')).toEqual(before);

  const married = { code: 'Q-9', patient: 'Mira Nair' };
  await feed.send({ ...married, status: 'held' });
  await answer(agent, await theQuestion({ critical: false }), { kind: 'same_patient' });
  await feed.send({ ...married, status: 'released' });
  await theQuestion({ kind: 'patient', waiting: 1 });
  expect((await sampleCoded('Q-9')).status).toBe('on_hold');
});

test('a result and a PDF wait for their sample, and apply once the Desk registers it', async () => {
  await feed.send({ code: 'Q-10', status: 'final', tests: [{ code: 'A1C', critical: '15 %' }] });
  await theQuestion({ title: 'Q-10 is not registered', critical: true });
  expect((await feed.drop(await reportPdf('Q-10'))).state).toBe('waiting');
  await deskOf(agent).register(entryFor(lab.lakeview, 'Q-10'));
  await feed.heartbeat();
  expect(await sampleCoded('Q-10')).toMatchObject({ status: 'report_ready', criticals: [{}] });
  expect(await feed.questions()).toEqual([]);
});

test('a result for a held sample waits for the release, and one for a rejected sample is asked', async () => {
  await Promise.all([sampleWith('Q-11', 'receive', 'hold'), sampleWith('Q-12', 'reject')]);
  await feed.send(orderOf('Q-11', { pdf: await encodedPdf('Q-11') }));
  await theQuestion({ kind: 'stuck', detail: expect.stringContaining('On hold') });
  await feed.send({ code: 'Q-11', status: 'released' });
  expect((await sampleCoded('Q-11')).status).toBe('report_ready');
  await feed.send(orderOf('Q-12', { tests: [{ code: 'LIP', status: 'final', critical: '900' }] }));
  await theQuestion({ detail: expect.stringContaining('Rejected'), critical: true });
});

test('a PDF for another patient is shown to staff alone, who can vouch for it', async () => {
  await sampleWith('Q-13', 'receive');
  await feed.send(orderOf('Q-13', { pdf: await encodedPdf('Q-13', { name: 'Meera Rao' }) }));
  const question = await theQuestion({ kind: 'patient', comparisons: [{ pages: [1] }] });
  await agent.call(mediaCalls.link, { path: question.pdfPath });
  const client = await openApp(lab.client);
  await expect(client.call(mediaCalls.link, { path: question.pdfPath })).rejects.toThrow();
  await answer(agent, question, { kind: 'same_patient' });
  expect((await sampleCoded('Q-13')).timeline.at(-1)).toMatchObject({
    kind: 'publish',
    confirmedByAgent: true,
  });
});

test('a correction whose PDF is doubted still takes the wrong report down', async () => {
  await sampleWith('Q-14', 'receive', 'publish');
  const pdf = await encodedPdf('Q-14', { name: 'Dev Malhotra' });
  await feed.send(orderOf('Q-14', { status: 'corrected', pdf }));
  await theQuestion({ kind: 'patient' });
  expect(await statesOf('Q-14')).toEqual(['withdrawn', 'withdrawn']);
});

test('a PDF in the final folder is asked about if it is provisional, or replaces a final', async () => {
  await sampleWith('Q-15', 'receive');
  const reply = { kind: 'publish', testCodes: ['LIP', 'A1C'], preliminary: true };
  await feed.drop(await reportPdf('Q-15', { remark: 'Interim report' }));
  await answer(agent, await theQuestion({ kind: 'report', report: { preliminary: true } }), reply);
  expect(await statesOf('Q-15')).toEqual(['preliminary', 'preliminary']);

  await feed.drop(await reportPdf('Q-15'));
  await feed.drop(await reportPdf('Q-15', { remark: 'Amended' }));
  const question = await theQuestion({
    detail: expect.stringContaining('would replace the final'),
  });
  await expect(answer(agent, question, reply)).rejects.toThrow('cannot replace the final');
  await answer(agent, question, { ...reply, preliminary: false, reason: 'Wrong unit' });
  expect((await sampleCoded('Q-15')).parts).toMatchObject([
    { version: 3, correctedReason: 'Wrong unit' },
  ]);
});

test('a PDF with no code takes the sample that staff choose, and is still checked', async () => {
  await sampleWith('Q-16', 'receive');
  await feed.drop(await reportPdf('the patient'));
  const question = await theQuestion({ kind: 'sample' });
  await expect(answer(agent, question, { kind: 'sample', code: 'Q-999' })).rejects.toThrow(
    'not registered'
  );
  await answer(agent, question, { kind: 'sample', code: 'q-16' });
  await answer(agent, await theQuestion({ kind: 'patient' }), { kind: 'same_patient' });
  expect((await sampleCoded('Q-16')).status).toBe('report_ready');
});

test('a six-byte or cut-off PDF, or a link in place of one, is a question', async () => {
  await sampleWith('Q-17', 'receive');
  const answers = [
    await feed.drop(Buffer.from('%PDF-1'), 'tiny.pdf'),
    await feed.drop((await reportPdf('Q-17')).subarray(0, 400), 'cut.pdf'),
    await feed.send(orderOf('Q-17', { pdf: 'https://reports.invalid/Q-17.pdf' })),
  ];
  expect(answers.map(it => it.state)).toEqual(Array(3).fill('waiting'));
  expect((await feed.questions()).map(it => it.kind)).toEqual(Array(3).fill('stuck'));
  expect((await sampleCoded('Q-17')).parts).toEqual([]);
});

test('a PDF that was written before a correction came is asked about, and a later one goes out', async () => {
  await sampleWith('Q-18', 'receive');
  const aged = hours => ({ 'X-Age-Ms': String(hours * HOUR) });
  await feed.ask('message', { code: 'Q-18', status: 'corrected' }, aged(2));
  const base64 = await encodedPdf('Q-18');
  await feed.ask('batch', { items: [{ kind: 'report', base64, ageMs: 3 * HOUR }] });
  expect((await sampleCoded('Q-18')).parts).toEqual([]);
  await feed.ask('report', await reportPdf('Q-18', { remark: 'Amended' }), aged(1));
  expect(await statesOf('Q-18')).toEqual(['ready', 'ready']);
  await theQuestion({ kind: 'report', detail: expect.stringContaining('taken back') });
});

test('a critical result that a correction drops is kept or retracted by staff', async () => {
  await feed.send(orderOf('Q-19', { status: 'final', tests: [{ code: 'A1C', critical: '15 %' }] }));
  const correction = { code: 'Q-19', status: 'corrected', tests: ['A1C'] };
  await feed.send(correction);
  await answer(agent, await theQuestion({ kind: 'critical' }), { kind: 'still_stands' });
  expect(await feed.questions()).toEqual([]);

  await feed.send({ ...correction, reason: 'Wrong unit' });
  const question = await theQuestion({ kind: 'critical' });
  const { id: sampleId, criticals } = await sampleCoded('Q-19');
  const retraction = { sampleId, criticalId: criticals[0].id, reason: 'Corrected' };
  await agent.call(criticalCalls.retractCritical, request(retraction));
  await answer(agent, question, { kind: 'retry' });
  expect(await feed.questions()).toEqual([]);
});

test('what is unreadable within a batch or a list is a question, and the rest is applied', async () => {
  await feed.sendBatch([orderOf('Q-20'), 'code,status']);
  const title = 'A message could not be read';
  const question = await theQuestion({ title, detail: 'It is not HL7 v2, FHIR or JSON.' });
  await answer(agent, question, { kind: 'set_aside' });

  const list = await feed.send([
    { code: 'Q-20', status: 'received' },
    { code: 'Q-20', state: 'held' },
  ]);
  expect(list.cause).toContain('“state” is not a field.');
  await theQuestion({ title });
  expect(await storyOf('Q-20')).toEqual(['register', 'receive']);
});

test('a message that was set aside is taken up when it is sent again', async () => {
  const pdf = await reportPdf('Q-21');
  await feed.drop(pdf);
  await answer(agent, await theQuestion({ kind: 'sample' }), { kind: 'set_aside' });
  await sampleWith('Q-21', 'receive');
  expect(await feed.drop(pdf)).toMatchObject({ state: 'applied', seenBefore: true });
  expect(await statesOf('Q-21')).toEqual(['ready', 'ready']);
});
