import { db, leaveTombstone, toStored } from '@/functions/core/firestore';
import { sweep } from '@/functions/migration/sweep';
import { movedSamples } from '@/functions/migration/to-format-2/moved-samples';
import { reportParts } from '@/functions/migration/to-format-2/report-parts';
import { sampleSummaries, testStates } from '@/functions/migration/to-format-2/test-states';
import { movedSampleRef } from '@/functions/samples/moved-samples';
import { codeRef, sampleRef, writeEvent } from '@/functions/samples/records';
import { HIDDEN_REASON } from '@/lib/samples/account-view';
import { headline } from '@/lib/samples/describe';
import { clearProject } from '@/test/support/lab';
import { changed } from '@/test/support/sample';
import { eventsOf, storedSample } from '@/test/support/tracking';

// Histories that the frozen laboratory lacks, in the shape that 1.1.0 stored.

const START = Date.now() - 60_000;
const report = fields => ({
  status: 'report_ready',
  report: {
    ...{ plainPath: 'plain', letterheadPath: 'stamped', publishedAt: START, version: 1 },
    ...{ withdrawnReason: null, sharedVersion: null, ...fields },
  },
});
const rejected = { status: 'rejected', statusReason: 'Clotted' };
const share = { kind: 'share', version: 1 };
const corrected = { kind: 'correct_report', version: 2, reason: 'As Lakeview asked' };
const newMobile = { kind: 'edit', edits: [{ label: 'Mobile', from: '+91 91234 56789', to: '' }] };
const move = { kind: 'transfer' };

/** By code: the sample's fields, its events after registration, and the accounts that lost it. */
const STORIES = {
  'MOBILE-1': [report({ sharedVersion: 1 }), [share, newMobile]],
  'DOWNLOADS-1': [
    report({ version: 2, sharedVersion: 2 }),
    [{ kind: 'download', version: 1 }, corrected, { kind: 'download', version: 2 }],
  ],
  'HELD-1': [
    { clientAccountId: 'b', status: 'on_hold', statusReason: 'Ask Priya', statusNote: 'Lakeview' },
    [{ kind: 'hold', reason: 'Ask Priya', note: 'Lakeview' }, move],
    ['a'],
  ],
  'CORRECTED-1': [{ clientAccountId: 'b', ...report({ version: 2 }) }, [corrected, move], ['a']],
  'BACK-1': [report({}), [share, move, { kind: 'download', version: 1 }, move], ['a', 'b']],
  'BACK-2': [{ ...rejected, attention: 'rejected' }, [{ kind: 'resolve' }, move, move], ['a', 'b']],
  'LEFT-1': [
    { clientAccountId: 'b', ...rejected },
    [{ kind: 'replace', note: 'NEW-1' }, move],
    ['a'],
  ],
  'NEW-1': [{}, []],
  'STAYED-2': [
    { ...rejected, resolved: true },
    [{ id: 'NEW-2-0', kind: 'replace', note: 'NEW-2' }],
  ],
  'NEW-2': [{ clientAccountId: 'b' }, [move], ['a']],
};

beforeAll(async () => {
  await clearProject();
  const batch = db.batch();
  for (const [id, [fields, later, lostBy = []]] of Object.entries(STORIES)) {
    const timeline = [{ kind: 'register' }, ...later].map((event, n) => ({
      ...{ id: `${id}-${n}`, at: START + n, actorId: 'user', status: 'collected' },
      ...{ reason: null, note: null, ...event },
    }));
    const sample = {
      ...{ id, code: id, clientAccountId: 'a', patientName: 'Mira Rao', patientMobile: null },
      ...{ testCodes: ['LIP'], status: 'collected', resolved: false, replacedBy: null },
      ...{ collectedAt: START, updatedAt: START, timeline, ...fields },
    };
    batch.set(sampleRef(id), toStored(sample));
    batch.set(codeRef(id), { sampleId: id });
    for (const event of timeline) writeEvent(batch, id, event);
    for (const accountId of lostBy) leaveTombstone(batch, sampleRef(id), accountId);
  }
  for (const version of [1, 2]) {
    batch.set(db.doc(`reports/${version}`), {
      sampleId: 'CORRECTED-1',
      clientAccountId: 'b',
      version,
    });
  }
  await batch.commit();
  const run = () => sweep('samples', [reportParts, testStates, movedSamples, sampleSummaries], {});
  expect((await run()).failures).toEqual([]);
  expect(await run()).toMatchObject({ changed: 0, failures: [] });
});

const kept = async (id, accountId) => (await movedSampleRef(id, accountId).get()).data();

test('a report that was off the list stays off it, without becoming a send', async () => {
  const samples = await Promise.all(['MOBILE-1', 'DOWNLOADS-1'].map(storedSample));
  expect(samples.map(it => headline(it, START).text)).toEqual(['Sent', 'Downloaded, not sent']);
  expect(samples[0].parts[0].handovers).toMatchObject([{ mobile: '+919123456789' }]);
  for (const sample of samples) {
    const edited = changed(sample, { set: { ward: 'ICU' }, event: { kind: 'edit' } });
    expect([sample.attention, edited.attention]).toEqual([null, null]);
  }
});

test("a moved sample loses its first account's words and versions, which staff keep", async () => {
  const samples = await Promise.all(['HELD-1', 'CORRECTED-1'].map(storedSample));
  expect(JSON.stringify(samples)).not.toMatch(/Priya|Lakeview/);
  expect(samples[0].statusReason).toBe(HIDDEN_REASON);
  expect((await eventsOf(samples[0]))[1]).toMatchObject({ note: 'Lakeview', formerAccountId: 'a' });
  const { docs } = await db.collection('reports').get();
  expect(docs.map(it => it.get('clientAccountId'))).toEqual([null, 'b']);
});

test('a sample that was moved back has its own send again, and the other account a recall', async () => {
  expect(await storedSample('BACK-1')).toMatchObject({
    attention: null,
    parts: [{ handovers: [{ kind: 'send' }] }],
  });
  expect(await kept('BACK-1', 'a')).toBeUndefined();
  expect(await kept('BACK-1', 'b')).toMatchObject({
    recall: 'open',
    handovers: [{ kind: 'download' }],
  });
});

test('a rejection that was dealt with, moved and moved back is off the list again', async () => {
  expect(await storedSample('BACK-2')).toMatchObject({ resolved: true, attention: null });
});

test('the links that a move cut wait for the sample to come back', async () => {
  expect(await kept('LEFT-1', 'a')).toMatchObject({ resolved: true, redrawIds: ['NEW-1'] });
  expect(await kept('NEW-2', 'a')).toMatchObject({ replaces: { id: 'STAYED-2' } });
});
