import { db, leaveTombstone, toStored } from '@/functions/core/firestore';
import { blobs } from '@/functions/media/blob-store';
import { claimFile, fileRef, storeFile } from '@/functions/media/files';
import { migrate } from '@/functions/migration/migrate';
import { STEPS } from '@/functions/migration/steps';
import { correctedPatients } from '@/functions/migration/to-format-2/corrected-patients';
import { codeRef, sampleRef, writeEvent } from '@/functions/samples/records';
import { MIME } from '@/lib/media/file-types';
import { NO_LONGER_MATCHES } from '@/lib/samples/reasons';
import { dumpLab, restoreDocuments } from '@/test/support/frozen-lab';
import { clearProject } from '@/test/support/lab';
import { reportText, textPdf } from '@/test/support/pdfs';

// Histories that the frozen laboratory lacks, in the shape that 1.1.0 stored.

const START = Date.now() - 60_000;
const publish = { kind: 'publish', version: 1, confirmedByAgent: false };
const vouch = { ...publish, confirmedByAgent: true };
const share = { kind: 'share', version: 1 };
const edit = label => ({ kind: 'edit', edits: [{ label, from: 'Old', to: 'New' }] });

const hers = code => reportText(code);
const anothers = code => reportText(code, 'Sunil Verma');
const printing = line => code => `${hers(code)}\n${line}`;
const nameless = code => `Results for ${code}`;

/** Every patient is now Mira Rao, 34, female. Each has her PDF's text, and her later events. */
const WITHDRAWN = {
  renamed: [anothers, [publish, edit('Name')]],
  sent: [anothers, [publish, share, edit('Name')]],
  age: [printing('Age: 71 years'), [publish, edit('Age')]],
  sex: [printing('Sex: Male'), [publish, edit('Sex')]],
  nameNotShown: [nameless, [publish, edit('Name')]],
  moved: [anothers, [publish, share, edit('Name'), { kind: 'transfer' }]],
  longAgo: [anothers, [publish, edit('Name'), ...Array(100).fill({ kind: 'remind' })]],
  renamedAfterVouching: [anothers, [vouch, edit('Name')]],
};
const READ_AND_KEPT = {
  fits: [hers, [publish, share, edit('Name')]],
  ageNotShown: [nameless, [publish, edit('Age')]],
  vouched: [() => 'Results', [vouch, edit('Name')]],
  vouchedWithThatName: [anothers, [vouch, edit('Age')]],
};
const NOT_READ = {
  untouched: [anothers, [publish]],
  correctedFirst: [anothers, [edit('Name'), publish]],
  mobile: [anothers, [publish, edit('Mobile')]],
  republished: [anothers, [publish, edit('Name'), { kind: 'correct_report', version: 2 }]],
  withdrawn: [anothers, [publish, edit('Name'), { kind: 'withdraw_report', reason: 'Wrong' }]],
};
const STORIES = { ...WITHDRAWN, ...READ_AND_KEPT, ...NOT_READ };

async function storeStory(id, code, [text, later]) {
  const events = [{ kind: 'register' }, ...later].map((event, n) => ({
    ...{ id: `${id}-${n}`, at: START + n, actorId: 'user', status: 'report_ready' },
    ...{ reason: null, note: null, ...event },
  }));
  const last = (...kinds) => events.filter(it => kinds.includes(it.kind)).at(-1);
  const pdf = await textPdf(text(code));
  const paths = await Promise.all([1, 2].map(() => storeFile('report', 'user', pdf, MIME.pdf)));
  const { version, at: publishedAt } = last('publish', 'correct_report');
  const report = {
    ...{ plainPath: paths[0], letterheadPath: paths[1], version, publishedAt },
    withdrawnReason: last('withdraw_report')?.reason ?? null,
    sharedVersion: last('share', 'transfer')?.version ?? null,
  };
  const shown = last('transfer') ? events.map(({ edits: _edits, ...event }) => event) : events;
  const sample = {
    ...{ id, code, clientAccountId: 'a', testCodes: ['LIP'], status: 'report_ready', report },
    ...{ patientName: 'Mira Rao', patientAge: '34', patientSex: 'F', patientMobile: null },
    ...{ collectedAt: START, updatedAt: START, timeline: shown.slice(-100) },
  };
  const batch = db.batch();
  batch.set(sampleRef(id), toStored(sample));
  batch.set(codeRef(code), { sampleId: id });
  for (const event of events) writeEvent(batch, id, event);
  for (const path of paths) claimFile(batch, path, 'a');
  if (last('transfer')) leaveTombstone(batch, sampleRef(id), 'b');
  await batch.commit();
}

let old, migrated, withoutThePass;
const allDocuments = async () => (await dumpLab()).documents;
const unmigrate = () => clearProject().then(() => restoreDocuments(old));
const filesOf = id =>
  ['plainPath', 'letterheadPath'].map(it => fileRef(old[`samples/${id}`].report[it]));

beforeAll(async () => {
  await clearProject();
  await Promise.all(
    Object.entries(STORIES).map(([id, story], n) => storeStory(id, `LV-${2001 + n}`, story))
  );
  old = await allDocuments();
  await migrate(
    {},
    STEPS.map(step => ({ ...step, passes: step.passes.filter(it => it !== correctedPatients) }))
  );
  withoutThePass = await allDocuments();
  await unmigrate();
  await migrate();
  migrated = await allDocuments();
});

test.each(Object.keys(WITHDRAWN))('%s: it is withdrawn, and closed to the account', id => {
  const sample = migrated[`samples/${id}`];
  expect(sample).toMatchObject({
    parts: [{ withdrawnReason: NO_LONGER_MATCHES }],
    awaitsCorrection: true,
    attention: id === 'sent' ? 'resend' : null,
  });
  const { id: eventId, ...event } = sample.timeline.at(-1);
  expect(event).toMatchObject({ kind: 'withdraw_report', version: 1, reason: NO_LONGER_MATCHES });
  expect(migrated[`samples/${id}/events/${eventId}`]).toEqual({ ...event, sampleId: id });
  expect(migrated[`names/${event.actorId}`].displayName).toBe('Vialine upgrade');
  expect(filesOf(id).map(file => migrated[file.path].clientAccountId)).toEqual([null, null]);
});

test('every other sample, event and file is as it would be without the check', () => {
  const touched = Object.keys(WITHDRAWN).flatMap(id => [sampleRef(id), ...filesOf(id)]);
  for (const [path, fields] of Object.entries(withoutThePass)) {
    if (touched.some(it => it.path === path) || path.startsWith('monthFigures/')) continue;
    expect([path, migrated[path]]).toEqual([path, fields]);
  }
  expect(migrated['movedSamples/moved_b'].recall).toBe('open');
});

test('a dry run counts them, writes nothing, and reads only the PDFs of corrected patients', async () => {
  await unmigrate();
  const [read, log] = [jest.spyOn(blobs, 'read'), jest.fn()];
  await migrate({ dryRun: true, log });
  const wanted = Object.keys({ ...WITHDRAWN, ...READ_AND_KEPT }).map(id => filesOf(id)[0].id);
  expect(read.mock.calls.map(([id]) => id).sort()).toEqual(wanted.sort());
  read.mockRestore();
  const count = Object.keys(WITHDRAWN).length;
  expect(log).toHaveBeenCalledWith(`    ${correctedPatients.summary}: ${count}`);
  expect(await allDocuments()).toEqual(old);
});

test('cut off and run again, it ends the same', async () => {
  await unmigrate();
  const onPage = () => Promise.reject(new Error('Cut off'));
  await expect(migrate({ pageSize: 8, onPage })).rejects.toThrow('Cut off');
  await migrate();
  expect(await allDocuments()).toEqual(migrated);
});

test('a report that cannot be read is named, and not taken to fit', async () => {
  await unmigrate();
  await blobs.remove(filesOf('renamed')[0].id);
  await expect(migrate({ dryRun: true })).rejects.toThrow('report of LV-2001 could not be checked');
});
