import { startLabSystem } from '@/dev/lab-system/lab-system';
import { SAMPLE_VIEWS } from '@/lib/samples/views';
import { openList } from '@/services/live/live-list';
import { samplesOf } from '@/services/samples/store';
import { closeApps, openApp, until } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';

let system;
afterAll(() => Promise.all([system?.stop(), closeApps()]));

test("MLLP and the folder take a sample to its report on the client's phone, with no staff", async () => {
  const lab = await freshLab();
  const list = openList(samplesOf((await openApp(lab.client)).session), SAMPLE_VIEWS.all());
  system = await startLabSystem(lab.lakeview.name);
  const steps = system.workSample();

  for (const [status, parts] of [
    ['collected', 0],
    ['received', 0],
    ['received', 1],
    ['report_ready', 2],
  ]) {
    await steps.next();
    await until(
      list,
      ({ rows: [it] }) => it?.status === status && it.parts.length === parts,
      60_000
    );
  }

  expect(list.get().rows).toMatchObject([
    { code: 'LV-250001', parts: [{ testCodes: ['CBC'] }, { testCodes: ['LIP'] }] },
  ]);
});
