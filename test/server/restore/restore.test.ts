import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { countBy } from 'es-toolkit/array/countBy';
import { getAuth } from 'firebase-admin/auth';
import { GrpcStatus } from 'firebase-admin/firestore';
import { info } from 'firebase-functions/logger';

import { PROJECT_ID } from '@/dev/addresses';
import { addMessages } from '@/dev/lab/chat';
import { addSource } from '@/dev/lab/feed';
import { addAccount, addClient } from '@/dev/lab/people';
import { addSamples, reportFor, transferSample } from '@/dev/lab/samples';
import { unsend } from '@/functions/chat/remove';
import { actorOf } from '@/functions/core/actor';
import { readCounter } from '@/functions/core/counters';
import { app, db } from '@/functions/core/firestore';
import { readStoredFormat, writeStoredFormat } from '@/functions/core/format';
import { processDeletion } from '@/functions/deletion/process';
import { requestDeletion } from '@/functions/deletion/requests';
import { admit, issueKey, revokeKey } from '@/functions/feed/keys';
import { readyFile, storeFile } from '@/functions/media/files';
import { setAccountActive } from '@/functions/people/accounts';
import { editUser, setUserDisabled } from '@/functions/people/users';
import { reportOperations } from '@/functions/reports/operations';
import { closeForRestore, closeOnceRestored } from '@/functions/restore/close';
import { openAfterRestore, reapply } from '@/functions/restore/reapply';
import { restoreRecordSchema } from '@/functions/restore/record';
import { criticalOperations } from '@/functions/samples/criticals';
import { monthCounter } from '@/functions/samples/month-counts';
import { sampleOperations } from '@/functions/samples/operations';
import { FORMAT, formatGap } from '@/lib/format';
import { datedActSchema } from '@/lib/lasting-act';
import { monthOf } from '@/lib/month/calendar';
import { patientOf } from '@/lib/samples/patient-details';
import { NO_LONGER_MATCHES, RESTORED_WRONG } from '@/lib/samples/reasons';
import { eventually } from '@/test/support/app';
import { storedMessages, storedThread } from '@/test/support/chat';
import { dumpLab, restoreDocuments } from '@/test/support/frozen-lab';
import { freshLab } from '@/test/support/lab';
import { KB, kindOf, pdfOfSize } from '@/test/support/media';
import { recount, replayAll } from '@/test/support/month-recount';
import { entryFor, request, storedSample } from '@/test/support/tracking';
import { withoutTriggers } from '@/test/support/triggers';

jest.mock('firebase-functions/logger');

const REPORTED = ['receive', 'publish'];
const NEW_MOBILE = '+919123456789';
const gap = async () => formatGap(await readStoredFormat());
const stored = async path => (await db.doc(path).get()).data();

let lab, samples, later, backup, backupAt, lastState, logged;

/** Puts these documents in the database's place, and leaves the sign-ins as they are. */
async function replaceDatabase({ documents }) {
  const gone = Object.keys((await dumpLab()).documents).filter(path => !documents[path]);
  await gone.reduce((batch, path) => batch.delete(db.doc(path)), db.batch()).commit();
  await restoreDocuments(documents);
}

function newStore() {
  let text = null;
  return {
    read: () => text && restoreRecordSchema.parse(JSON.parse(text)),
    write: record => void (text = JSON.stringify(record)),
  };
}

const close = (store, options) =>
  closeForRestore({
    backupAt,
    store,
    readLog: async () => logged,
    settle: async () => {},
    log() {},
    ...options,
  });

async function run(store, dryRun = false) {
  const done = [];
  const left = await reapply({ store, dryRun, log: line => done.push(line.trim()) });
  return { done, left };
}

async function publish(sample, pdf, fields) {
  const path = await storeFile('report', lab.agent.id, pdf, 'application/pdf');
  return reportOperations.publish.run(actorOf(lab.agent), {
    ...{ sampleId: sample.id, path, seenVersion: sample.parts.length },
    ...{ testCodes: sample.testCodes, preliminary: false, ...fields },
  });
}

async function beforeTheBackup() {
  lab = await freshLab();
  const stories = [
    'withdrawn',
    'corrected',
    'moved',
    'renamed',
    'aged',
    'critical',
    'untouched',
    'reissued',
    'late',
  ];
  const added = await addSamples(
    stories.map(name => ({
      clientAccountId: lab.lakeview.id,
      code: `${name.toUpperCase()}-1`,
      steps: ['critical', 'late'].includes(name) ? ['receive'] : REPORTED,
    }))
  );
  samples = Object.fromEntries(stories.map((name, n) => [name, added[n]]));
  const raising = request({ sampleId: samples.critical.id, testCode: 'LIP', value: '9.9' });
  await criticalOperations.raiseCritical.run(actorOf(lab.agent), raising);
  const file = { name: 'Private.pdf', bytes: pdfOfSize(KB) };
  const [regretted, attached] = await withoutTriggers(() =>
    addMessages(lab.lakeview.id, [
      { from: lab.client, text: 'Wrong chat' },
      { from: lab.colleague, file },
    ])
  );
  const { id: requestId } = await requestDeletion({}, lab.colleague);
  later = {
    regretted,
    attached,
    requestId,
    criticalId: raising.requestId,
    revoked: await addSource(),
    replaced: await addSource({ name: 'Branch' }),
  };
}

async function afterTheBackup() {
  const agent = actorOf(lab.agent);
  const about = (sample, fields) => request({ sampleId: sample.id, ...fields });
  const correction = (sample, details) =>
    about(sample, {
      seenVersion: 0,
      details: { ...patientOf(sample), testCodes: sample.testCodes, ...details },
    });
  const { withdrawn, corrected, moved, renamed, aged, critical, reissued, late } = samples;

  await sampleOperations.withdrawReport.run(
    agent,
    about(withdrawn, { version: 1, reason: 'Wrong patient' })
  );
  const anew = sample => reportFor({ ...sample, referringDoctor: 'Dr Sen' });
  await publish(corrected, await anew(corrected), { corrects: 1, reason: 'Mira’s unit was wrong' });
  await publish(reissued, await anew(reissued), { unchanged: true });
  later.wrongPdf = await reportFor(late);
  await publish(late, later.wrongPdf);
  for (const [sample, version] of [
    [reissued, 2],
    [late, 1],
  ]) {
    await sampleOperations.withdrawReport.run(
      agent,
      about(sample, { version, reason: 'Wrong patient' })
    );
  }
  for (const [sample, details, choice] of [
    [renamed, { patientName: 'Kavya Nair', patientMobile: NEW_MOBILE }, 'withdraw'],
    [aged, { patientAge: '61' }, 'keep'],
  ]) {
    const input = correction(sample, details);
    const { doubt } = await reportOperations.editReported.run(agent, input);
    await reportOperations.editReported.run(agent, {
      ...input,
      answer: { key: doubt.key, choice },
    });
  }
  await criticalOperations.retractCritical.run(
    agent,
    about(critical, { criticalId: later.criticalId, reason: 'Not Mira’s' })
  );
  await criticalOperations.raiseCritical.run(
    agent,
    about(critical, { testCode: 'A1C', value: '15' })
  );
  await sampleOperations.register.run(
    agent,
    request({ samples: [entryFor(lab.lakeview, 'NEW-1')] })
  );

  later.account = await addAccount({ name: 'Hillside Clinic' });
  later.user = await addClient(later.account, { displayName: 'Tara Bose' });
  await transferSample(lab.agent, moved, later.account.id);
  await unsend({ messageId: later.regretted.id }, lab.client);
  await processDeletion({ id: later.requestId }, lab.admin);
  await setUserDisabled({ userId: lab.hospitalClient.id, disabled: true }, lab.admin);
  await editUser({ userId: lab.client.id, email: 'priya@new.example' }, lab.admin);
  await setAccountActive({ accountId: lab.northside.id, active: false }, lab.admin);
  await revokeKey({ sourceId: later.revoked.id }, lab.admin);
  await issueKey({ sourceId: later.replaced.id }, lab.admin);
}

beforeAll(async () => {
  await beforeTheBackup();
  [backup, backupAt] = [await dumpLab(), Date.now()];
  process.env.K_SERVICE = 'samples';
  await afterTheBackup();
  delete process.env.K_SERVICE;
  logged = info.mock.calls.map(([, { act }]) => datedActSchema.parse(act));
  lastState = await dumpLab();
});
beforeEach(() => replaceDatabase(lastState));

/** What must hold, wherever the record came from. */
async function expectActsToStand() {
  const reasonOn = async ({ id }) => (await storedSample(id)).parts[0].withdrawnReason;
  const readerOf = async ({ parts }) => (await readyFile(parts[0].plainPath)).clientAccountId;
  const { withdrawn, corrected, renamed, moved, untouched, critical } = samples;
  expect(await Promise.all([withdrawn, corrected, renamed, untouched].map(reasonOn))).toEqual([
    ...['Wrong patient', RESTORED_WRONG, NO_LONGER_MATCHES, null],
  ]);
  expect(await Promise.all([withdrawn, corrected, moved, untouched].map(readerOf))).toEqual([
    ...[null, null, later.account.id, lab.lakeview.id],
  ]);
  expect(await reasonOn(samples.reissued)).toBe(RESTORED_WRONG);
  expect((await storedSample(critical.id)).criticals).toMatchObject([
    { closing: { how: 'retracted' } },
  ]);

  expect(await stored(`users/${lab.colleague.id}`)).toBeUndefined();
  expect(await stored(`formerUsers/${lab.colleague.id}`)).toEqual({});
  expect(await stored(`deletionRequests/${later.requestId}`)).toMatchObject({ status: 'done' });
  expect(await kindOf(readyFile(later.attached.attachmentPath))).toBe('not_found');
  expect((await storedMessages(lab.lakeview.id)).map(it => it.removed)).toEqual([
    'message',
    'attachment',
  ]);
  expect((await storedThread(lab.lakeview.id)).preview).not.toContain('Private');

  expect(await stored(`users/${lab.hospitalClient.id}`)).toMatchObject({ disabled: true });
  expect(await stored(`users/${lab.labClient.id}`)).toMatchObject({ lockedBy: 'account' });
  expect(await stored(`users/${lab.client.id}`)).toMatchObject({ email: 'priya@new.example' });
  expect(await stored(`users/${later.user.id}`)).toMatchObject({
    role: 'client',
    clientAccountId: later.account.id,
  });
  for (const { key } of [later.revoked, later.replaced]) {
    expect(await kindOf(admit(`Bearer ${key}`))).toBe('signed_out');
  }
}

/** The counters add up to what the events say, and a lost wrong PDF does not go out again unasked. */
async function expectLaterWorkToBeSound() {
  const replayed = await replayAll('UTC');
  const month = monthOf(samples.moved.collectedOn);
  const inMonth = Object.values(samples).filter(it => monthOf(it.collectedOn) === month);
  const countsOf = accountId => {
    const own = replayed.filter(it => [null, it.clientAccountId].includes(accountId));
    return recount(own.filter(({ id }) => inMonth.some(it => it.id === id))).counts;
  };
  expect(countsOf(later.account.id).samples).toBe(1);
  for (const accountId of [null, lab.lakeview.id, later.account.id]) {
    const tally = await readCounter(monthCounter(month, accountId));
    for (const name of ['samples', 'tests', 'paise', 'open', 'withdrawn', 'corrected']) {
      expect([accountId, name, tally[name] ?? 0]).toEqual([
        accountId,
        name,
        countsOf(accountId)[name],
      ]);
    }
  }

  const { doubt } = await publish(samples.late, later.wrongPdf);
  expect(doubt.message).toBe(
    'This very file was withdrawn or corrected before a backup was restored.'
  );
  expect((await storedSample(samples.late.id)).parts).toEqual([]);
}

test('the log holds each act, and nothing that anyone typed', () => {
  expect(countBy(logged, it => it.kind)).toEqual({
    ...{ account: 1, correction: 2, critical: 1, deletion: 1, file: 6 },
    ...{ key: 2, move: 1, report: 6, unsend: 1 },
  });
  expect(JSON.stringify(info.mock.calls)).not.toMatch(/Mira|Kavya|9123456789|Wrong chat/);
});

test('the old database alone is enough, and each step can be tried first and repeated', async () => {
  const store = newStore();
  await close(store, { dryRun: true });
  expect([await gap(), store.read()]).toEqual([null, null]);
  const record = await close(store, { readLog: () => Promise.reject(new Error('No access.')) });
  expect(await gap()).toBe('restoring');
  await expect(run(store)).rejects.toThrow('Run close again');
  await expect(close(store, { backupAt: 1 })).rejects.toThrow('is under way');

  await replaceDatabase(backup);
  expect(await close(store)).toEqual(record);
  await closeOnceRestored(record, () => {});
  expect(await gap()).toBe('restoring');
  await expect(openAfterRestore(store, false, async () => {})).rejects.toThrow('Run reapply first');

  const before = await dumpLab();
  expect((await run(store, true)).done).toContain('RENAMED-1: correct the name, mobile');
  expect([await dumpLab(), store.read()]).toEqual([before, record]);

  const { left } = await run(store);
  await expectActsToStand();
  expect(await storedSample(samples.renamed.id)).toMatchObject({
    patientName: 'Kavya Nair',
    patientMobile: NEW_MOBILE,
  });
  expect(await storedSample(samples.aged.id)).toMatchObject({
    patientAge: '61',
    parts: [{ withdrawnReason: null }],
  });
  expect(await stored(`clientAccounts/${later.account.id}`)).toMatchObject({
    name: 'Hillside Clinic',
  });
  expect(await stored(`names/${later.user.id}`)).toMatchObject({ displayName: 'Tara Bose' });
  for (const line of [
    'Register again 1 sample: NEW-1.',
    'CRITICAL-1: ring the client now',
    'CORRECTED-1: publish the right report',
    'new key for the lab system Branch',
    'No access.',
    'Changed a user’s email',
  ]) {
    expect(left.join('\n')).toContain(line);
  }

  const again = await run(store);
  expect([again.done, again.left.sort()]).toEqual([[], left.sort()]);
  await expect(
    openAfterRestore(store, false, () => Promise.reject(new Error('Dead')))
  ).rejects.toThrow('Dead');
  expect(await gap()).toBe('restoring');
  await openAfterRestore(store, false, async () => {});
  expect(await gap()).toBeNull();
  await expectLaterWorkToBeSound();
});

test('the log alone is enough to make it safe, also if a run is cut off after any step', async () => {
  await replaceDatabase(backup);
  const store = newStore();
  const blind = { alreadyRestored: true, readLog: () => Promise.reject(new Error('No access.')) };
  await expect(close(store, blind)).rejects.toThrow('Nothing else is left');
  await close(store, { alreadyRestored: true });
  await writeStoredFormat(FORMAT - 1);
  await expect(run(store)).rejects.toThrow('npm run migrate');
  await writeStoredFormat(FORMAT);
  expect(await gap()).toBe('restoring');

  const cut = new Error('Cut off');
  const log = () => {
    throw cut;
  };
  let left;
  while (!left)
    left = await reapply({ store, log }).catch(error =>
      error === cut ? null : Promise.reject(error)
    );

  await expectActsToStand();
  expect(await storedSample(samples.renamed.id)).toMatchObject({
    patientName: 'Mira Rao',
    patientMobile: null,
  });
  expect((await storedSample(samples.aged.id)).parts[0].withdrawnReason).toBe(RESTORED_WRONG);
  for (const line of [
    'RENAMED-1: correct the name, mobile again',
    'AGED-1: correct the age again',
    'Give “Unnamed account',
    `Give the user ${later.user.email} their name`,
    'cannot be listed',
  ]) {
    expect(left.join('\n')).toContain(line);
  }
  await expectLaterWorkToBeSound();
});

test('a database that is deleted or not yet back is waited for, and no other failure passes for that', async () => {
  const store = newStore();
  const reads = jest.spyOn(db, 'getAll');
  const failOnce = status =>
    reads.mockRejectedValueOnce(Object.assign(new Error(status), { code: GrpcStatus[status] }));
  failOnce('PERMISSION_DENIED');
  await expect(close(store)).rejects.toThrow('PERMISSION_DENIED');
  failOnce('FAILED_PRECONDITION');
  const blind = { readLog: () => Promise.reject(new Error('No access.')) };
  await expect(close(store, blind)).rejects.toThrow('Nothing else is left');
  expect(store.read()).toBeNull();

  failOnce('NOT_FOUND');
  const record = await close(store);
  expect(record).toMatchObject({
    acts: logged,
    samples: [],
    todo: [expect.stringContaining('was gone')],
  });
  expect(await gap()).toBeNull();

  await replaceDatabase(backup);
  ['NOT_FOUND', 'FAILED_PRECONDITION'].forEach(failOnce);
  const log = jest.fn();
  await closeOnceRestored(record, log);
  reads.mockRestore();
  expect(log.mock.calls.join()).toMatch(/NOT_FOUND.*FAILED_PRECONDITION/);
  expect(await readStoredFormat()).toMatchObject({
    restoreId: record.restoreId,
    restoring: 'restored',
  });
});

test('a restored database that is taken for the old one does not pass for a loss of nothing', async () => {
  await replaceDatabase(backup);
  const { todo } = await close(newStore(), { dryRun: true });
  expect(todo).toContainEqual(expect.stringContaining('already the restored database'));
});

test('a damaged record is named, and a user who only lacks a sign-in is disabled, not deleted', async () => {
  const store = newStore();
  await db.doc(`samples/${samples.withdrawn.id}`).update({ parts: 'damaged' });
  const record = await close(store);
  await getAuth(app).deleteUser(lab.agent.id);
  await replaceDatabase(backup);
  await closeOnceRestored(record, () => {});

  const left = (await run(store)).left.join('\n');
  await expectActsToStand();
  expect(left).toContain(`samples/${samples.withdrawn.id} was damaged`);
  expect(left).toContain(`${lab.agent.email} has no sign-in any more`);
  expect(await stored(`users/${lab.agent.id}`)).toMatchObject({ disabled: true });
});

test('the command takes a laboratory from closed to open', async () => {
  const cwd = mkdtempSync(join(tmpdir(), 'vialine-restore-'));
  // Jest has its own copy of the environment, and only that copy points at the emulators.
  const script = (...args) =>
    promisify(execFile)(
      resolve('node_modules/.bin/tsx'),
      [
        '--tsconfig',
        resolve('tsconfig.json'),
        resolve('scripts/restore.ts'),
        ...args,
        '--project',
        PROJECT_ID,
      ],
      { env: process.env, cwd }
    );
  const file = ending => join(cwd, `restore-${PROJECT_ID}.${ending}`);
  const closing = script('close', '--backup-time', new Date(backupAt).toISOString());
  try {
    await Promise.race([
      closing,
      eventually(() => expect(existsSync(file('json'))).toBe(true), 120_000),
    ]);
    await replaceDatabase(backup);
    expect((await closing).stdout).toContain('The restored database is closed');
    expect((await script('reapply')).stdout).toContain('WITHDRAWN-1: withdraw version 1');
    await expectActsToStand();
    expect((await script('open')).stdout).toContain('Rules: fine');
    expect([await gap(), existsSync(file('json'))]).toEqual([null, false]);
    expect(readFileSync(file('txt'), 'utf8')).toContain('NEW-1');
  } finally {
    closing.child.kill();
    rmSync(cwd, { recursive: true });
  }
});
