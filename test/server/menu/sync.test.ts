import { addTests, EVERYDAY_TESTS, grownTo } from '@/dev/lab/menu';
import { db } from '@/functions/core/firestore';
import { PAGE_SIZE } from '@/services/menu/pages';
import { searchIndexOf } from '@/services/menu/search-index';
import { menuOf } from '@/services/menu/sync';
import { closeApps, openApp, until } from '@/test/support/app';
import { documentsRead } from '@/test/support/documents-read';
import { freshLab } from '@/test/support/lab';
import { openLink } from '@/test/support/link';

const LARGE = grownTo(PAGE_SIZE + 100);
const CBC = EVERYDAY_TESTS.find(test => test.code === 'CBC');

let lab;
beforeEach(async () => {
  lab = await freshLab();
});
afterEach(closeApps);

const synced = async ({ session }, check = _menu => true) =>
  (await until(menuOf(session), ({ current, menu }) => current && check(menu))).menu;

const menuDocumentsRead = app => documentsRead(() => synced(app), /documents\/(menu|tests)\//);

async function restarted(app, options = {}) {
  await app.kill();
  return openApp(lab.client, { handset: app.handset, ...options });
}

test('a restart reads the summary and what has changed, and no more', async () => {
  await addTests(LARGE);
  let app = await openApp(lab.client);
  expect(Object.fromEntries(await synced(app))).toEqual(
    Object.fromEntries(LARGE.map(test => [test.code, test]))
  );

  app = await restarted(app);
  expect(await menuDocumentsRead(app)).toBe(1);

  app = await restarted(app);
  const raised = LARGE.slice(0, PAGE_SIZE + 1).map(test => ({ ...test, mrp: 1.5 }));
  await addTests(raised);
  expect(await menuDocumentsRead(app)).toBe(1 + raised.length);
  const kept = [...(await synced(await restarted(app))).values()];
  expect(kept).toHaveLength(LARGE.length);
  expect(kept.filter(test => test.mrp === 1.5)).toHaveLength(raised.length);
});

test('a first copy shows progress, resumes, and misses no change made meanwhile', async () => {
  await addTests(LARGE);
  const first = await openApp(lab.client);
  const halfway = await until(menuOf(first.session), ({ progress }) => progress?.done);
  expect(halfway).toMatchObject({ menu: null, progress: { done: PAGE_SIZE, total: LARGE.length } });

  const second = await restarted(first);
  await addTests([{ ...CBC, mrp: 999 }]);
  const resumed = await until(menuOf(second.session), ({ progress }) => progress);
  expect(resumed.progress.done).toBe(PAGE_SIZE);
  const menu = await synced(second);
  expect([menu.size, menu.get('CBC').mrp]).toEqual([LARGE.length, 999]);
});

test('the menu opens with no server, and catches up when it is back', async () => {
  const link = await openLink();
  const first = await openApp(lab.client);
  await synced(first);
  const app = await restarted(first, { link });
  link.cut();
  await addTests([{ ...CBC, mrp: 999 }]);
  const offline = await until(menuOf(app.session), ({ menu }) => menu);
  expect([offline.current, offline.menu.get('CBC')]).toEqual([false, CBC]);

  link.mend();
  app.handset.network.wake();
  expect((await synced(app)).get('CBC').mrp).toBe(999);
  await app.kill();
  await link.close();
});

test('a full phone still has the menu, and saves all of it once there is room', async () => {
  const app = await openApp(lab.client);
  app.handset.storage.capacity = 0;
  expect((await synced(app)).size).toBe(10);
  app.handset.storage.capacity = Infinity;
  await addTests([{ ...CBC, code: 'NEW' }]);
  await synced(app, menu => menu.has('NEW'));
  const { menu } = await until(menuOf((await restarted(app)).session), ({ opened }) => opened);
  expect(menu.size).toBe(11);
});

test('a damaged copy is fetched again', async () => {
  const app = await openApp(lab.client);
  await synced(app);
  await app.session.mirror.remove('kept/menu/0');
  expect((await synced(await restarted(app))).size).toBe(10);
});

test('a database restored from a backup is copied afresh', async () => {
  const app = await openApp(lab.client);
  await synced(app);
  await db.recursiveDelete(db.collection('tests'));
  await db.doc('tests/CBC').set(CBC);
  await db.doc('menu/summary').delete();
  expect([...(await synced(app, menu => menu.size < 10)).values()]).toEqual([CBC]);
});

test("only the admin's own search finds an inactive test", async () => {
  await addTests([{ ...CBC, active: false }]);
  const app = await openApp(lab.admin);
  const found = async scope => {
    const index = searchIndexOf(app.session, scope);
    await index.cover(await synced(app));
    return index
      .get()('cbc')
      .map(hit => hit.test.code);
  };
  expect([await found('active'), await found('all')]).toEqual([[], ['CBC']]);
});
