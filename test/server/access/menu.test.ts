import { laboratoryCalls } from '@/lib/laboratory/contract';
import { menuCalls } from '@/lib/menu/contract';
import { closeApps } from '@/test/support/app';
import { everyCaller, whoMayCall } from '@/test/support/callers';
import { freshLab } from '@/test/support/lab';

afterAll(closeApps);

test('who may call menu', async () => {
  const calls = { ...menuCalls, ...laboratoryCalls };
  expect(await whoMayCall(await everyCaller(await freshLab()), calls)).toEqual({
    saveTest: ['admin'],
    importTests: ['admin'],
    saveSettings: ['admin'],
  });
});
