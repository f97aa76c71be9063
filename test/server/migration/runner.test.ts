import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PROJECT_ID } from '@/dev/addresses';
import { db } from '@/functions/core/firestore';
import { readStoredFormat, writeStoredFormat } from '@/functions/core/format';
import { readLabSettings } from '@/functions/laboratory/settings';
import { hasRulesFor } from '@/functions/migration/deployed-rules';
import { migrate } from '@/functions/migration/migrate';
import { settleTimeZone } from '@/functions/migration/time-zone';
import { FORMAT, formatGap } from '@/lib/format';
import { clearProject } from '@/test/support/lab';

const notes = db.collection('notes');
const stored = async () => (await notes.get()).docs.map(it => it.data());
const gap = async () => formatGap(await readStoredFormat());

const rename = old => ('old' in old ? { text: old.old, old: undefined } : null);
const run = (update, options = {}) =>
  migrate({ pageSize: 2, ...options }, [
    { format: FORMAT, passes: [{ summary: 'Rename', collection: 'notes', update }] },
  ]);

beforeEach(async () => {
  await clearProject();
  await writeStoredFormat(FORMAT - 1);
  for (const id of 'abc') await notes.doc(id).set({ old: id });
});

test('a write or a delete between the read and the commit is not overwritten', async () => {
  let meddling;
  await run(async old => {
    await (meddling ??= db
      .batch()
      .update(notes.doc('a'), { old: 'new' })
      .delete(notes.doc('b'))
      .commit());
    return rename(old);
  });
  expect(await stored()).toEqual([{ text: 'new' }, { text: 'c' }]);
});

test('a late write to a page already passed is migrated too, and the run says what it did', async () => {
  const lines = [];
  let late;
  const onPage = () => (late ??= notes.doc('a').set({ old: 'late' }));
  await run(rename, { onPage, log: line => lines.push(line.trim()) });
  expect(await stored()).toEqual([{ text: 'late' }, { text: 'b' }, { text: 'c' }]);
  expect(lines).toEqual([
    `From format ${FORMAT - 1} to ${FORMAT}:`,
    ...['notes: 3 read, 3 changed', 'Rename: 3', 'notes: 3 read, 1 changed', 'Rename: 1'],
    `The project is at format ${FORMAT}.`,
  ]);
});

test('a document that cannot be migrated is named, also by a dry run, and keeps the lab closed', async () => {
  const picky = old => (old.old === 'b' ? Promise.reject(new Error('Odd')) : rename(old));
  await expect(run(picky, { dryRun: true })).rejects.toThrow('notes/b: Odd');
  expect(await gap()).toBe('server_behind');
  await expect(run(picky)).rejects.toThrow('notes/b: Odd');
  expect(await gap()).toBe('migrating');
  await notes.doc('b').set({ old: 'mended' });
  await run(picky);
  expect(await gap()).toBeNull();
});

test('a pass may not touch updatedAt, or go on changing a document', async () => {
  await notes.doc('a').update({ updatedAt: new Date(1000) });
  await expect(run(() => ({ updatedAt: new Date(2000) }))).rejects.toThrow('leave updatedAt');
  expect((await stored())[0].updatedAt.toMillis()).toBe(1000);
  await expect(run(({ count = 0 }) => ({ count: count + 1 }))).rejects.toThrow('still changing');
});

test("a newer release's project is left alone", async () => {
  await writeStoredFormat(FORMAT, FORMAT + 1);
  await expect(run(rename)).rejects.toThrow('newer release');
  expect(await gap()).toBe('app_behind');
});

test('samples get no days until the time zone is named, and a second run cannot change it', async () => {
  await db.doc('samples/old').set({});
  for (const dryRun of [true, false]) {
    await expect(settleTimeZone(undefined, dryRun)).rejects.toThrow('Name it');
    await expect(settleTimeZone('Nairobi', dryRun)).rejects.toThrow('not a time zone');
  }
  await settleTimeZone('Europe/London', true);
  await settleTimeZone('Africa/Nairobi', false);
  await settleTimeZone('Africa/Nairobi', false);
  await settleTimeZone(undefined, false);
  await expect(settleTimeZone('Europe/London', false)).rejects.toThrow('already Africa/Nairobi');
  expect((await readLabSettings(db)).timeZone).toBe('Africa/Nairobi');
});

test('the script gives a new project its format, once its rules are deployed', async () => {
  await clearProject();
  expect(await hasRulesFor(PROJECT_ID, FORMAT + 1)).toBe(false);
  // Jest has its own copy of the environment, and only that copy points at the emulators.
  const script = (...flags) =>
    promisify(execFile)(
      'node_modules/.bin/tsx',
      ['scripts/migrate.ts', '--project', PROJECT_ID, ...flags],
      { env: process.env }
    );
  expect((await script('--dry-run')).stdout).toContain('Nothing was written');
  expect(await gap()).toBe('server_behind');
  expect((await script('--time-zone', 'Asia/Dubai')).stdout).toContain(`at format ${FORMAT}`);
  expect((await readLabSettings(db)).timeZone).toBe('Asia/Dubai');
  expect(await gap()).toBeNull();
});
