import { partition } from 'es-toolkit/array/partition';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { doc, getDocFromServer } from 'firebase/firestore';
import pLimit from 'p-limit';

import { db } from '@/functions/core/firestore';
import { sha256Of } from '@/functions/media/files';
import { migrate } from '@/functions/migration/migrate';
import { bookingSchema } from '@/lib/bookings/booking';
import { boxSchema } from '@/lib/bookings/boxes/box';
import { callSchema } from '@/lib/calls/call';
import { filesOf, messageSchema } from '@/lib/chat/message';
import { savedReplySchema } from '@/lib/chat/saved-reply';
import { threadSchema } from '@/lib/chat/thread';
import { deletionRequestSchema } from '@/lib/deletion/deletion-request';
import { feedMessageSchema } from '@/lib/feed/message';
import { feedQuestionSchema, rememberedSchema } from '@/lib/feed/question';
import { sourceSchema } from '@/lib/feed/source';
import { FORMAT, STORED_FORMAT_PATH } from '@/lib/format';
import { labNoticeSchema } from '@/lib/laboratory/notice';
import { labSettingsSchema } from '@/lib/laboratory/settings';
import { labTestSchema } from '@/lib/menu/lab-test';
import { notificationSchema } from '@/lib/notifications/notification';
import { accountSchema } from '@/lib/people/account';
import { auditEntrySchema } from '@/lib/people/audit-entry';
import { nameSchema, userRecordSchema } from '@/lib/people/profile';
import { quoteSchema } from '@/lib/quotes/quote';
import { letterheadSchema, reportSchema } from '@/lib/reports/report';
import { filtered, sampleSearch } from '@/lib/samples/find-views';
import { movedSampleSchema } from '@/lib/samples/moved-sample';
import { sampleSchema } from '@/lib/samples/sample';
import { sampleEventSchema } from '@/lib/samples/sample-event';
import { SAMPLE_VIEWS } from '@/lib/samples/views';
import { readStored } from '@/lib/stored';
import { scanLogOf } from '@/services/bookings/boxes/scan-log';
import { messageOutbox } from '@/services/chat/send';
import { openList } from '@/services/live/live-list';
import { downloadsOf } from '@/services/media/downloads';
import { handoverRecords } from '@/services/reports/handover-records';
import { samplesOf } from '@/services/samples/store';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { history, storedMessages } from '@/test/support/chat';
import { FROZEN_FORMATS, frozenPhone } from '@/test/support/frozen';
import { dumpLab, frozenLab, restoreDocuments } from '@/test/support/frozen-lab';
import { quoteList } from '@/test/support/quotes';

const SCHEMAS = {
  auditLog: auditEntrySchema,
  bookings: bookingSchema,
  boxes: boxSchema,
  calls: callSchema,
  clientAccounts: accountSchema,
  deletionRequests: deletionRequestSchema,
  events: sampleEventSchema,
  feedAnswers: rememberedSchema,
  feedMessages: feedMessageSchema,
  feedQuestions: feedQuestionSchema,
  feedSources: sourceSchema,
  labNotices: labNoticeSchema,
  letterheads: letterheadSchema,
  messages: messageSchema,
  movedSamples: movedSampleSchema,
  names: nameSchema,
  notifications: notificationSchema,
  quotes: quoteSchema,
  reports: reportSchema,
  samples: sampleSchema,
  settings: labSettingsSchema,
  tests: labTestSchema,
  savedReplies: savedReplySchema,
  threads: threadSchema,
  users: userRecordSchema,
};
const NOT_RECORDS = [
  'checkedLists',
  'chunks',
  ...['feedBodies', 'feedCursors', 'feedKeys', 'feedLinks', 'feedOrders', 'feedTubes'],
  'format',
  'formerUsers',
  'media',
  'menu',
  'monthFigures',
  'rung',
  'sampleCodes',
  'tombstones',
  'uploadAllowances',
  'wrongFiles',
];

/** The server works these out from other fields, so a step may replace them. */
const DERIVED = ['searchKeys', 'lateAt', 'attention', 'expiresAt'];
const RENAMED = new Map([['share', 'send']]);

/** A send that is not confirmed waits for its user's answer, and a box for its agent. */
const SENT_UNASKED = /\/unsent\/(?!unconfirmed\/|open-box)/;

const collectionOf = path => path.split('/').at(-2);
const allDocuments = async () => (await dumpLab()).documents;
const rowsIn = (documents, collection) =>
  Object.entries(documents)
    .filter(([path]) => collectionOf(path) === collection)
    .map(([path, fields]) => ({ ...fields, id: path.split('/').at(-1) }));
const idsOf = rows => rows.map(row => row.id).sort();

/** Every text, number and time in a document, wherever a step may have put it. */
function valuesIn(value) {
  if (value === null || typeof value === 'boolean') return [];
  if (typeof value !== 'object') return [RENAMED.get(value) ?? value];
  return Object.entries(value).flatMap(([key, it]) => (DERIVED.includes(key) ? [] : valuesIn(it)));
}

describe.each(FROZEN_FORMATS)('a laboratory stored at format %s', format => {
  let frozen, migrated;
  afterEach(closeApps);

  beforeAll(async () => {
    frozen = await frozenLab(format);
    await migrate();
    migrated = await allDocuments();
  });

  async function unmigrate() {
    const added = Object.keys(migrated).filter(path => !frozen.documents[path]);
    await Promise.all([STORED_FORMAT_PATH, ...added].map(path => db.doc(path).delete()));
    const changed = (fields, path) =>
      path === STORED_FORMAT_PATH || !isEqual(fields, migrated[path]);
    await restoreDocuments(pickBy(frozen.documents, changed));
  }

  test('a dry run writes nothing, and neither does a second run', async () => {
    await unmigrate();
    await migrate({ dryRun: true });
    expect(await allDocuments()).toEqual(frozen.documents);
    await migrate();
    await migrate();
    expect(await allDocuments()).toEqual(migrated);
  });

  test('cut off after any page and run again, it ends the same', async () => {
    await unmigrate();
    // Each run is cut off at its first commit, so in turn every commit is some run's last.
    const onPage = (_collection, _read, changed) => changed > 0 && Promise.reject('Cut off');
    const isCutOff = () =>
      migrate({ pageSize: 15, onPage }).then(
        () => false,
        error => error === 'Cut off' || Promise.reject(error)
      );
    let cuts = 0;
    while (await isCutOff()) cuts++;
    expect(cuts > 1).toBe(format < FORMAT);
    expect(await allDocuments()).toEqual(migrated);
  }, 240_000);

  test('no document or value is lost, and no row looks newly changed', () => {
    for (const [path, before] of Object.entries(frozen.documents)) {
      if (path === STORED_FORMAT_PATH) continue;
      const kept = new Set(valuesIn(migrated[path]));
      expect([path, valuesIn(before).filter(value => !kept.has(value))]).toEqual([path, []]);
      expect(migrated[path]).toMatchObject(before.updatedAt ? { updatedAt: before.updatedAt } : {});
    }
  });

  test('every notification expires 92 days after it was made', async () => {
    const { docs } = await db.collection('notifications').get();
    const days = docs.map(it => Math.round((it.get('expiresAt') - it.get('createdAt')) / 86_400));
    expect(new Set(days)).toEqual(new Set([92]));
  });

  test('every sample has a priority, and a place for a hospital number and a ward', () => {
    for (const { id, hospitalNumber = null, ward = null, urgent = false } of rowsIn(
      frozen.documents,
      'samples'
    )) {
      expect(migrated[`samples/${id}`]).toMatchObject({ hospitalNumber, ward, urgent });
    }
  });

  test('an old sample is found by its mobile, by a near spelling and by its doctor', async () => {
    const store = samplesOf((await openApp(frozen.people.admin)).session);
    const old = rowsIn(frozen.documents, 'samples').find(
      it => it.patientMobile && it.referringDoctor
    );
    const filter = { client: old.clientAccountId, doctor: old.referringDoctor.toUpperCase() };
    for (const view of [
      sampleSearch(old.patientMobile.slice(-5))[0],
      sampleSearch(old.patientName.replace(/a/, 'aa'))[2],
      filtered(SAMPLE_VIEWS.all(), filter),
    ]) {
      const { rows } = await until(openList(store, { ...view, pageSize: 100 }), it => it.complete);
      expect(idsOf(rows)).toContain(old.id);
    }
  });

  test('every record is read through the rules and its schema', async () => {
    const { admin, client, colleague, hospitalClient, labClient } = frozen.people;
    const apps = {};
    for (const user of [admin, client, colleague, hospitalClient, labClient])
      apps[user.id] = await openApp(user);
    const records = Object.keys(migrated).filter(path => !NOT_RECORDS.includes(collectionOf(path)));
    async function problemWith(path) {
      const { userId, createdBy } = migrated[path];
      const reader = apps[userId ?? createdBy] ?? apps[admin.id];
      try {
        readStored(SCHEMAS[collectionOf(path)], await getDocFromServer(doc(reader.db, path)));
        return [];
      } catch (error) {
        return [`${path}: ${error.message}`];
      }
    }
    const limit = pLimit(20);
    const problems = await Promise.all(records.map(path => limit(problemWith, path)));
    expect(problems.flat()).toEqual([]);
  });

  test.each(['client', 'hospitalClient'])(
    "the %s's lists are whole, and every file opens",
    async name => {
      const user = frozen.people[name];
      const app = await openApp(user);
      const own = collection =>
        rowsIn(frozen.documents, collection).filter(
          it => it.clientAccountId === user.clientAccountId
        );
      for (const [collection, list] of Object.entries({
        samples: openList(samplesOf(app.session), { ...SAMPLE_VIEWS.all(), pageSize: 100 }),
        messages: history(app, user.clientAccountId),
        quotes: quoteList(app),
      })) {
        const { rows } = await until(list, ({ complete }) => complete);
        expect(idsOf(rows)).toEqual(idsOf(own(collection)));
      }

      const purposes = name === 'client' ? ['report', 'chat'] : ['report'];
      expect(own('media').map(file => file.purpose)).toEqual(expect.arrayContaining(purposes));
      for (const { path, sha256 } of own('media')) {
        const uri = await downloadsOf(app.session).open(path);
        expect(sha256Of(await app.handset.device.files.read(uri))).toBe(sha256);
      }
    }
  );

  // From here on, a test adds to the laboratory.
  test("the phone's unsent items arrive once, also if every answer was lost", async () => {
    const { lakeview } = frozen.people;
    const added = async collection =>
      rowsIn(
        pickBy(await allDocuments(), (_, path) => !migrated[path]),
        collection
      );

    for (const { handset, user } of [frozenPhone(format), frozenPhone(format)]) {
      const app = await openApp(user, { handset });
      const unsent = () => [...handset.storage.entries.keys()].filter(it => SENT_UNASKED.test(it));
      const outbox = messageOutbox(app.session);
      const held = () => outbox.get().filter(item => item.failure);
      await eventually(() => expect(unsent()).toHaveLength(held().length), 60_000);
      // Format 1 could not tell a real refusal from an upgrade, so its held items go by themselves.
      expect(held()).toHaveLength(format === 1 ? 0 : 1);
      for (const { payload } of held()) await outbox.retry(payload);
      await eventually(() => expect(unsent()).toEqual([]));

      const messages = (await storedMessages(lakeview.id)).filter(
        it => !migrated[`messages/${it.id}`]
      );
      const [refused, others] = partition(messages, it => it.body === 'Refused by the rules');
      expect(refused).toHaveLength(1);
      expect(others.map(it => [it.body, it.attachment?.name])).toEqual([
        ['Is this one ready?', undefined],
        ['The signed form', 'Form.pdf'],
        [null, 'Tube.jpg'],
      ]);
      expect((await added('media')).map(it => it.path).sort()).toEqual(
        messages.flatMap(filesOf).sort()
      );
      expect((await added('events')).map(it => [it.kind, it.sampleId]).sort()).toEqual([
        ['download', frozen.samples.correctedAfterShare],
        ['send', frozen.samples.published],
      ]);
      const quotes = rowsIn(await allDocuments(), 'quotes').map(it => it.recipientName);
      expect(quotes.sort()).toEqual([
        ...(format > 2 ? ['A long list'] : []),
        'Edited offline',
        'Mira Rao',
        'Written offline',
      ]);
      expect(await added('bookings')).toMatchObject(
        format === 1 ? [] : [{ patientName: 'Booked offline', revision: 1 }]
      );
      expect(handoverRecords(app.session).unconfirmed.get()).toMatchObject(
        format === 1 ? [] : [{ kind: 'send', sampleId: frozen.samples.downloaded }]
      );
      await app.kill();
    }
  });

  if (format > 1) {
    test("an agent's open box is whole, and its unanswered scan is sent", async () => {
      const { agent } = frozen.people;
      const { handset } = frozenPhone(format);
      const { entries } = handset.storage;
      for (const key of entries.keys()) if (!key.includes(agent.id)) entries.delete(key);
      const log = scanLogOf((await openApp(agent, { handset })).session);
      const { scans } = await until(log, box => box.loaded && log.unsentCount() === 0);
      expect(idsOf(scans)).toEqual(['LV-1001', 'LV-1002']);
      const scanned = await db.doc(`samples/${frozen.samples.collected}`).get();
      expect(scanned.get('status')).toBe('received');
    });
  }

  if (format !== 1) return;

  test('a moved sample is found by its event, and hides what was corrected before the move', () => {
    const sample = name => migrated[`samples/${frozen.samples[name]}`];
    const moved = Object.keys(frozen.samples).filter(name => sample(name).transferred);
    expect(moved).toEqual(['longHistory', 'moved', 'movedEarlier']);
    const shownEdits = name =>
      sample(name)
        .timeline.filter(event => event.kind === 'edit')
        .map(event => 'edits' in event);
    expect(['movedEarlier', 'moved', 'edited'].map(shownEdits)).toEqual([
      [false, true],
      [false, true],
      [true],
    ]);
  });

  test('each report is one part that says what happened to it, and none is back on the list', () => {
    const found = {};
    for (const [name, id] of Object.entries(frozen.samples)) {
      const { parts, attention, awaitsCorrection } = migrated[`samples/${id}`];
      const left = parts.flatMap(part => part.handovers.map(it => `${it.kind} ${it.version}`));
      if (parts.length > 0) found[name] = [attention, ...left];
      expect(awaitsCorrection).toBe(name === 'withdrawn');
    }
    expect(found).toEqual({
      published: ['to_send'],
      shared: [null, 'send 1'],
      downloaded: [null, 'download 1'],
      correctedAfterShare: ['resend', 'send 1'],
      withdrawn: ['resend', 'send 1'],
      moved: ['to_send'],
      longHistory: [null, 'send 1'],
    });
    const { lakeview, colleague } = frozen.people;
    const send = { actorId: colleague.id, mobile: '+919876543210' };
    expect(migrated[`samples/${frozen.samples.correctedAfterShare}`].parts).toMatchObject([
      { testCodes: ['LIP', 'A1C'], correctedReason: 'Wrong units', handovers: [send] },
    ]);
    expect(migrated[`movedSamples/${frozen.samples.moved}_${lakeview.id}`]).toMatchObject({
      recall: 'open',
      handovers: [send],
    });
  });

  test('a bare message is filled in and keeps its file, and an unsent one gains no side', () => {
    const [text, file] = ['bare-text', 'bare-file'].map(id => migrated[`messages/${id}`]);
    expect(text).toMatchObject({
      side: 'support',
      removed: null,
      attachment: null,
      updatedAt: text.sentAt,
    });
    expect(file).toMatchObject({ side: 'client', attachment: { name: 'Attachment.pdf' } });
    expect(
      rowsIn(migrated, 'media').find(it => it.path === file.attachmentPath).expiresAt
    ).toBeNull();
    expect(rowsIn(migrated, 'messages').find(it => it.removed).side).toBeNull();
  });

  test('an old message has keys for its words and its file’s name, and an unsent one none', () => {
    const messages = rowsIn(migrated, 'messages');
    const form = messages.find(it => it.attachment?.name === 'Consent form.pdf');
    expect(form.searchKeys).toEqual(expect.arrayContaining(['sign', 'धन्यवाद', 'cons']));
    expect(messages.find(it => it.removed === 'message').searchKeys).toEqual([]);
  });

  test('a message links to the sample that had its code, if any did', () => {
    const about = rowsIn(migrated, 'messages').filter(it => it.sampleCode);
    const linked = about.map(it => [
      it.sampleCode,
      it.sampleId && migrated[`samples/${it.sampleId}`].code,
    ]);
    expect(linked.sort()).toEqual([
      ['CH-9999', null],
      ['LV-1003', 'LV-1003'],
      ['LV-1015', 'LV-1015'],
    ]);
  });

  test('an old sample is offered for a code that is nearly its own', async () => {
    const log = scanLogOf((await openApp(frozen.people.admin)).session);
    await log.add(['LV01003']);
    expect(log.get().scans).toMatchObject([{ answer: { offers: [{ code: 'LV-1003' }] } }]);
  });

  test("a deletion request's counts have their new name", () => {
    const [before, after] = [frozen.documents, migrated].map(it => rowsIn(it, 'deletionRequests'));
    expect(after.filter(it => it.dataCounts)).toHaveLength(2);
    for (const { holdings, ...rest } of before)
      expect(after).toContainEqual({ ...rest, dataCounts: holdings });
  });
});
