import { grownTo } from '@/dev/lab/menu';
import { db } from '@/functions/core/firestore';
import { AppError } from '@/lib/errors';
import { IMPORT_BATCH, menuCalls } from '@/lib/menu/contract';
import { planMenuImport, readMenuFile, testsToWrite, writeMenuFile } from '@/lib/menu/file';
import { labTestSchema } from '@/lib/menu/lab-test';
import { atOnce } from '@/lib/slices';
import { readStored } from '@/lib/stored';
import { importTests } from '@/services/menu/import-tests';
import { closeApps, openApp } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';

const ZINC = {
  code: 'ZN/01',
  name: 'Zinc',
  aliases: ['Zn'],
  sampleType: 'Serum',
  mrp: 900,
  turnaroundHours: null,
  active: true,
};

let lab, app;
beforeEach(async () => {
  lab = await freshLab();
  app = await openApp(lab.admin);
});
afterEach(closeApps);

const save = (test, seen = null) => app.call(menuCalls.saveTest, { test, seen });
const documents = async name => (await db.collection(name).orderBy('updatedAt').get()).docs;
const storedTests = async () => (await documents('tests')).map(it => readStored(labTestSchema, it));
const log = async () => (await documents('auditLog')).map(it => it.get('summary'));

test('adding, editing and deactivating are each logged once, even if sent twice', async () => {
  const retired = { ...ZINC, mrp: 950.5, active: false };
  await save({ ...ZINC, code: ' zn/01 ' });
  await save(ZINC);
  await save(retired, ZINC);
  await save(retired, ZINC);
  expect((await storedTests()).slice(10)).toEqual([retired]);
  expect(await log()).toEqual([
    'Added Zinc (ZN/01) at ₹900',
    'Changed Zinc (ZN/01). MRP: ₹900 → ₹950.50; Status: active → inactive',
  ]);
});

test('a test remembers the name that it was imported under, through later edits', async () => {
  const [typo, dearer] = [
    { ...ZINC, name: 'Zink' },
    { ...ZINC, mrp: 950 },
  ];
  await save(typo);
  await save(ZINC, typo);
  await save(dearer, ZINC);
  expect(await storedTests()).toContainEqual({ ...dearer, formerNames: ['Zink'] });
});

test("a new test cannot take another's code", async () => {
  const before = await storedTests();
  await expect(save({ ...ZINC, code: 'cbc' })).rejects.toMatchObject({ field: 'code' });
  expect(await storedTests()).toEqual(before);
});

test('an edit does not undo one that the admin has not seen', async () => {
  await save({ ...ZINC, mrp: 1000 });
  await expect(save({ ...ZINC, aliases: [] }, ZINC)).rejects.toThrow('MRP: ₹900 → ₹1,000');
  expect(await storedTests()).toContainEqual({ ...ZINC, mrp: 1000 });
});

test('writes at the same moment get a revision each', async () => {
  await Promise.all(['A', 'B'].map(code => save({ ...ZINC, code })));
  const revisions = (await documents('tests')).map(it => it.get('revision'));
  expect(revisions.slice(10).sort()).toEqual([11, 12]);
});

test('an import that is interrupted and repeated ends in the menu of the file', async () => {
  const file = await readMenuFile(writeMenuFile(grownTo(IMPORT_BATCH + 60)), 'rates.csv');
  const changes = async () =>
    testsToWrite(atOnce(planMenuImport(await storedTests(), file)), { deactivateAbsent: true });
  const apply = async session => importTests(session, 'rates.csv', await changes(), () => {});
  const losingAnswers = (...call) =>
    app.call(...call).then(() => Promise.reject(new AppError('offline')));

  await expect(apply({ ...app.session, call: losingAnswers })).rejects.toThrow('unreachable');
  await apply(app.session);
  expect(await changes()).toEqual([]);
  expect(await log()).toEqual([
    'Imported 400 of 450 changes to the test menu from rates.csv',
    'Imported 50 changes to the test menu from rates.csv',
  ]);
});

test('an import of several batches reports progress, and is one entry in the log', async () => {
  const progress = [];
  await importTests(app.session, 'all.xlsx', grownTo(IMPORT_BATCH + 1), sent =>
    progress.push(sent)
  );
  expect(progress).toEqual([0, IMPORT_BATCH]);
  expect(await log()).toEqual(['Imported 401 changes to the test menu from all.xlsx']);
});
