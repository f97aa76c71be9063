import { addLetterhead } from '@/dev/lab/letterhead';
import { addSample } from '@/dev/lab/samples';
import { actorOf } from '@/functions/core/actor';
import { db } from '@/functions/core/firestore';
import { fileRef, sweepAbandonedFiles } from '@/functions/media/files';
import { readReport } from '@/functions/pdf/read-report';
import { reportOperations } from '@/functions/reports/operations';
import { findUpload, prepareUpload } from '@/functions/reports/prepare';
import { reportCalls } from '@/lib/reports/contract';
import { sampleCalls } from '@/lib/samples/contract';
import { DAY } from '@/lib/time';
import { openRow } from '@/services/live/live-row';
import { downloadsOf } from '@/services/media/downloads';
import { createReportBatch } from '@/services/reports/batch';
import { sendToPatient } from '@/services/reports/handover';
import { dropStaleReports } from '@/services/reports/saved-reports';
import { reportVersions } from '@/services/reports/versions';
import { samplesOf } from '@/services/samples/store';
import { mediaOf } from '@/services/session/session';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { fetchLink } from '@/test/support/media';
import { lockedPdf, photo, reportText, textPdf } from '@/test/support/pdfs';
import { deskOf, eventsOf, notificationsFor, request, storedSample } from '@/test/support/tracking';

let lab, agent, client, desk;
beforeAll(async () => {
  lab = await freshLab();
  [agent, client] = await Promise.all([openApp(lab.agent), openApp(lab.client)]);
  desk = deskOf(agent);
});
afterAll(closeApps);

const received = code => addSample({ clientAccountId: lab.lakeview.id, code, steps: ['receive'] });
const linkFor = ({ session }, path) => mediaOf(session).getUrl(path);
const bytesAt = async link => Buffer.from(await (await fetchLink(await link)).arrayBuffer());

async function ready(code) {
  const sample = await received(code);
  await desk.publish(sample, await textPdf(reportText(code)));
  return storedSample(sample.id);
}

test('with no letterhead, the upload itself is published, once', async () => {
  const [sample, pdf] = [await received('P-1'), await textPdf(reportText('P-1'))];
  const path = await desk.upload(pdf);
  for (const _retry of [1, 2]) expect(await desk.publish(sample, path)).toEqual({ doubt: null });
  expect((await storedSample(sample.id)).parts[0]).toMatchObject({
    version: 1,
    plainPath: path,
    letterheadPath: path,
  });
  expect((await eventsOf(sample)).slice(2)).toMatchObject([
    { status: 'report_ready', confirmedByAgent: false },
  ]);
  await expect(desk.publish(await received('P-2'), path)).rejects.toThrow('already in use');
});

test('the plain copy is byte for byte the upload, beside a stamped one', async () => {
  await addLetterhead(lab.admin);
  const [sample, pdf] = [await received('P-3'), await lockedPdf(reportText('P-3'))];
  await desk.publish(sample, pdf);
  const [report] = (await storedSample(sample.id)).parts;
  expect((await bytesAt(linkFor(client, report.plainPath))).equals(pdf)).toBe(true);
  const stamped = await bytesAt(linkFor(client, report.letterheadPath));
  expect(stamped.length).toBeGreaterThan(pdf.length);
  expect((await readReport(stamped)).text).toMatch('P-3');
  await expect(linkFor(await openApp(lab.hospitalClient), report.plainPath)).rejects.toMatchObject({
    kind: 'not_found',
  });
});

test("another sample's code needs the agent's word, which the event records", async () => {
  const [sample] = await Promise.all([received('LV-12'), received('LV-123')]);
  const path = await desk.upload(await textPdf(reportText('LV-123')));
  const { doubt } = await desk.publish(sample, path);
  expect(doubt.message).toBe('This PDF mentions LV-123, not LV-12.');
  expect(await storedSample(sample.id)).toEqual(sample);
  await desk.publish(sample, path, { vouchedFor: doubt.key });
  expect((await eventsOf(sample)).pop()).toMatchObject({ kind: 'publish', confirmedByAgent: true });
});

test.each([
  ['password', () => lockedPdf('Sample', 'secret')],
  ['empty', () => new Uint8Array()],
  ['a picture, not a PDF', photo],
])('a file refused for "%s" leaves the sample as it was', async (cause, make) => {
  const sample = await received(`F-${cause.length}`);
  await expect(desk.publish(sample, await make())).rejects.toThrow(cause);
  expect(await storedSample(sample.id)).toEqual(sample);
});

describe('an upload that is prepared before the tap', () => {
  const first = ({ id }) => ({ sampleId: id, seenVersion: 0 });
  const noteOn = async path => (await fileRef(path).get()).get('prepared');
  async function prepared(...pages) {
    const path = await desk.upload(await textPdf(...pages));
    await agent.call(reportCalls.prepare, { path });
    return { path, copy: (await noteOn(path)).letterheadPath };
  }

  test('shows a client nothing until its copy is published, and then keeps no text', async () => {
    const [sample, { path, copy }] = [await received('E-1'), await prepared(reportText('E-1'))];
    await expect(linkFor(client, copy)).rejects.toMatchObject({ kind: 'not_found' });
    for (const _retry of [1, 2]) expect(await desk.publish(sample, path)).toEqual({ doubt: null });
    expect((await storedSample(sample.id)).parts[0].letterheadPath).toBe(copy);
    expect((await readReport(await bytesAt(linkFor(client, copy)))).text).toBe(reportText('E-1'));
    expect(await noteOn(path)).toBeUndefined();
  });

  test('keeps no text if the tap overtakes the work', async () => {
    const [sample, path] = [
      await received('E-8'),
      await desk.upload(await textPdf(reportText('E-8'))),
    ];
    const overtaken = await prepareUpload(await findUpload(path), lab.agent);
    await desk.publish(sample, path);
    await overtaken.keep();
    expect(await noteOn(path)).toBeUndefined();
  });

  test('is checked on every page against the samples that there are at the tap', async () => {
    const [sample, { path }] = [
      await received('E-2'),
      await prepared(reportText('E-2'), 'E-2', 'XE-3'),
    ];
    await received('XE-3');
    expect((await desk.publish(sample, path)).doubt.message).toBe('This PDF also mentions XE-3.');
    expect(await storedSample(sample.id)).toEqual(sample);
  });

  test('is stamped again if the letterhead has changed', async () => {
    const [sample, { path, copy }] = [await received('E-4'), await prepared(reportText('E-4'))];
    await addLetterhead(lab.admin);
    await desk.publish(sample, path);
    expect([path, copy]).not.toContain((await storedSample(sample.id)).parts[0].letterheadPath);
  });

  test("becomes one patient's report, and only by the hand that uploaded it", async () => {
    const samples = await Promise.all(['E-5', 'E-6'].map(received));
    const { path } = await prepared('A report with no code');
    const reports = await Promise.all(
      samples.map(async sample => ({
        ...first(sample),
        path,
        testCodes: sample.testCodes,
        vouchedFor: (await desk.publish(sample, path)).doubt.key,
      }))
    );
    await expect(
      (await openApp(lab.admin)).call(reportCalls.publish, reports[0])
    ).rejects.toMatchObject({ kind: 'not_found' });
    const refusals = await agent.call(reportCalls.publishMany, { reports });
    expect(refusals.filter(Boolean)).toMatchObject([{ message: expect.stringMatching('in use') }]);
    const after = await Promise.all(samples.map(it => storedSample(it.id)));
    expect(after.map(it => it.parts.length === 0)).toEqual(refusals.map(Boolean));
  });

  test('counts as published for a repeat that its own first try overtakes', async () => {
    const [sample, path] = [
      await received('E-20'),
      await desk.upload(await textPdf(reportText('E-20'))),
    ];
    const reads = jest.spyOn(db, 'getAll').mockImplementationOnce(async (...refs) => {
      reads.mockRestore();
      const soonStale = await db.getAll(...refs);
      await desk.publish(sample, path);
      return soonStale;
    });
    const repeat = reportOperations.publish.run(actorOf(lab.agent), { ...first(sample), path });
    expect(await repeat).toEqual({ doubt: null });
    expect((await storedSample(sample.id)).parts[0].version).toBe(1);
  });

  test('is refused once abandoned, and swept with its copy', async () => {
    const [sample, { path, copy }] = [await received('E-7'), await prepared(reportText('E-7'))];
    for (const record of await db.getAll(fileRef(path), fileRef(copy))) {
      await record.ref.update({
        expiresAt: new Date(record.get('expiresAt').toMillis() - 3 * DAY),
      });
    }
    await expect(desk.publish(sample, path)).rejects.toMatchObject({ kind: 'not_found' });
    await sweepAbandonedFiles();
    expect((await db.getAll(fileRef(path), fileRef(copy))).filter(it => it.exists)).toEqual([]);
  });

  test.each([
    ['at once', false],
    ['after a look', true],
  ])('is published or refused by a tap %s', async (_, looks) => {
    const sample = await received(`T-${Number(looks)}`);
    async function tap(pdf) {
      const draft = desk.pick(await pdf);
      if (looks) await draft.prepared;
      return draft.publish(first(sample));
    }
    await expect(tap(lockedPdf(sample.code, 'secret'))).rejects.toThrow('password');
    expect(await tap(textPdf(reportText(sample.code)))).toEqual({ doubt: null });
    expect((await storedSample(sample.id)).status).toBe('report_ready');
  });
});

test('a correction needs a reason, is always announced, and leaves version 1 to staff', async () => {
  await db.doc(`users/${lab.colleague.id}`).update({ 'notifyPrefs.reportReady': false });
  const sample = await ready('C-1');
  const oldLink = await linkFor(client, sample.parts[0].letterheadPath);
  const path = await desk.upload(await textPdf(`${reportText('C-1')}\nCorrected`));
  await expect(desk.publish(sample, path)).rejects.toMatchObject({ field: 'reason' });
  await desk.publish(sample, path, { reason: 'Unit was wrong' });

  expect((await reportVersions(agent.session, sample.id)).map(it => it.version)).toEqual([2, 1]);
  expect((await fetchLink(oldLink)).status).toBe(404);
  expect((await fetchLink(await linkFor(agent, sample.parts[0].plainPath))).status).toBe(200);
  const told = (await notificationsFor(lab.colleague)).filter(it => it.sampleId === sample.id);
  expect(told).toMatchObject([{ kind: 'report_ready', title: 'Report corrected' }]);
  await expect(desk.publish(sample, await textPdf('C-1'), { reason: 'Late' })).rejects.toThrow(
    'now has version 2'
  );
});

test('a withdrawn report cannot be opened or shared, and leaves the phone', async () => {
  const sample = await ready('W-1');
  const { session, handset } = client;
  const share = (handset.device.sharing = { share: jest.fn(async () => 'done') }).share;
  await until(openRow(samplesOf(session), sample.id), state => state.row);
  dropStaleReports(session);

  const handing = { samples: [sample], plain: false, stillWanted: () => true };
  expect(await sendToPatient(session, { ...handing, stillWanted: () => false })).toBe('cancelled');
  const withOldNumber = { ...handing, samples: [{ ...sample, patientMobile: '+919876500000' }] };
  await expect(sendToPatient(session, withOldNumber)).rejects.toThrow('has just changed');
  await sendToPatient(session, handing);
  expect(share).toHaveBeenCalledWith(
    [expect.objectContaining({ name: 'Mira Rao W-1.pdf' })],
    '+91 98765 43210'
  );
  await eventually(async () =>
    expect((await eventsOf(sample)).pop()).toMatchObject({
      kind: 'send',
      version: 1,
      actorId: lab.client.id,
    })
  );

  const link = await linkFor(client, sample.parts[0].plainPath);
  await agent.call(
    sampleCalls.withdrawReport,
    request({ sampleId: sample.id, version: 1, reason: 'Wrong patient' })
  );
  expect((await fetchLink(link)).status).toBe(404);
  await expect(sendToPatient(session, handing)).rejects.toThrow(/has just changed|no longer/);
  await eventually(async () => expect(await downloadsOf(session).paths()).toEqual([]));
  expect([share.mock.calls.length, handset.device.files.contents.size]).toEqual([1, 0]);
});

test("a sample moved to another account leaves the first one's phones, links and notifications", async () => {
  const sample = await ready('M-1');
  const onPhone = openRow(samplesOf(client.session), sample.id);
  await until(onPhone, state => state.row);
  const link = await linkFor(client, sample.parts[0].plainPath);

  await agent.call(
    sampleCalls.transfer,
    request({ sampleId: sample.id, clientAccountId: lab.hospital.id })
  );
  await until(onPhone, state => !state.row && !state.loading);
  expect((await fetchLink(link)).status).toBe(404);
  expect(
    (await notificationsFor(lab.client)).filter(it => it.sampleId === sample.id)
  ).toMatchObject([{ title: 'Moved to another account' }]);
  expect(
    (await fetchLink(await linkFor(await openApp(lab.hospitalClient), sample.parts[0].plainPath)))
      .status
  ).toBe(200);
});

test('of a batch, only sure matches are published, and a bad file stops nothing', async () => {
  const samples = await Promise.all(['K-12', 'K-123', 'K-7', 'K-8', 'K-9'].map(received));
  const pdfs = {
    'one.pdf': textPdf(reportText('K-123')),
    'K-12.pdf': textPdf('A report with no code'),
    'K-7.pdf': textPdf(reportText('K-8')),
    'locked.pdf': lockedPdf('K-9', 'secret'),
    'stray.pdf': textPdf(reportText('Z-1')),
  };
  const files = await Promise.all(
    Object.entries(pdfs).map(async ([name, pdf]) => desk.save(name, await pdf))
  );
  const batch = createReportBatch(agent.session);
  const publishedCodes = async () => {
    await batch.publishReady();
    return (await Promise.all(samples.map(it => storedSample(it.id))))
      .filter(it => it.parts[0])
      .map(it => it.code);
  };

  await batch.add(files);
  expect(await publishedCodes()).toEqual(['K-123']);
  const [, nameOnly, two, locked] = batch.files.get();
  expect([two.verdict.held, locked.error.message]).toEqual([
    'It names K-7 and K-8.',
    expect.stringMatching('password'),
  ]);
  batch.choose(nameOnly.id, nameOnly.candidates[0]);
  expect(await publishedCodes()).toEqual(['K-12', 'K-123']);
});
