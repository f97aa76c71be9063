import { startLabSystem } from '@/dev/lab-system/lab-system';
import { db } from '@/functions/core/firestore';
import { SAMPLE_VIEWS } from '@/lib/samples/views';
import { openList } from '@/services/live/live-list';
import { samplesOf } from '@/services/samples/store';
import { closeApps, eventually, openApp } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { watched } from '@/test/support/live';

let system;
afterAll(() => Promise.all([system?.stop(), closeApps()]));

test("MLLP and the folder take a sample to its report on the client's phone, with no staff", async () => {
  const lab = await freshLab();
  const { session } = await openApp(lab.client);
  const list = watched(openList(samplesOf(session), SAMPLE_VIEWS.all()));
  system = await startLabSystem(lab.lakeview.name);
  const steps = system.workSample();

  for (const [status, parts] of [
    ['collected', 0],
    ['received', 0],
    ['received', 1],
    ['report_ready', 2],
  ]) {
    await steps.next();
    await eventually(async () => {
      const { docs } = await db.collection('feedMessages').get();
      expect(docs.filter(it => it.get('state') !== 'applied').map(it => it.data())).toEqual([]);
      expect(list.get().rows.map(it => [it.status, it.parts.length])).toEqual([[status, parts]]);
    }, 60_000);
  }

  expect(list.get().rows).toMatchObject([
    { code: 'LV-250001', parts: [{ testCodes: ['CBC'] }, { testCodes: ['LIP'] }] },
  ]);
});
