import { DEMO_MENU } from '@/dev/demo/menu';
import { addSamples } from '@/dev/lab/samples';
import { createMenuLookup, MANIFEST_LAYOUT, planManifest, readManifest } from '@/lib/desk/manifest';
import { createMenuSearch } from '@/lib/menu/search';
import { sampleCalls } from '@/lib/samples/contract';
import { atOnce } from '@/lib/slices';
import { openTable } from '@/lib/tables';
import { applyManifest, checkCodes, fetchActiveAccounts } from '@/services/desk/manifest';
import { lines } from '@/test/lib/tables/files';
import { closeApps, openApp } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { request, storedSample } from '@/test/support/tracking';

afterAll(closeApps);

test('a manifest does what its preview showed, once, and reports what has changed since', async () => {
  const lab = await freshLab();
  const agent = await openApp(lab.agent);
  const story = code => ({ clientAccountId: lab.lakeview.id, code, testCodes: ['LIP'] });
  const [open, rejectedSince] = await addSamples(['M-1', 'M-2', 'M-3'].map(story));
  const file = lines(
    'Client,Code,Name,Tests,Mobile,UHID,Priority',
    `${lab.lakeview.name},M-1,Mira Rao,CBC,9123456789,,`,
    `${lab.lakeview.name},M-2,Mira Rao,LIP;CBC,,,`,
    `${lab.lakeview.name},M-3,Dev Shah,CBC,,,`,
    `${lab.lakeview.name},M-4,Mira Rao,CBC,,,`,
    `${lab.hospital.name},M-5,Uma Das,CBC,,UH9,STAT`
  );
  const manifest = atOnce(
    readManifest(await openTable(file, 'box.csv', MANIFEST_LAYOUT), {
      clientAccountId: '',
      collectedAt: Date.now(),
      accounts: await fetchActiveAccounts(agent),
      menu: atOnce(createMenuLookup(DEMO_MENU, createMenuSearch(DEMO_MENU))),
    })
  );
  const plan = atOnce(planManifest(manifest, await checkCodes(agent, manifest.codes)));
  expect(plan).toMatchObject({
    changed: [{ row: 2 }, { row: 3 }],
    problems: [{ row: 4, message: 'M-3 is already registered for Mira Rao.' }],
    fresh: [{ row: 5 }, { row: 6 }],
  });

  await addSamples([story('M-4')]);
  for (const [{ id }, move] of [
    [open, 'receive'],
    [rejectedSince, 'reject'],
  ]) {
    await agent.call(
      sampleCalls.move,
      request({ move, reason: 'Clotted', samples: [{ id, seen: 'collected' }] })
    );
  }
  const apply = () => applyManifest(agent, { plan, updates: plan.changed }, 'request', () => {});
  const tally = await apply();
  expect(tally).toMatchObject({
    registered: 1,
    updated: 1,
    problems: [{ row: 3 }, { row: 4 }, { row: 5 }],
  });
  expect(await apply()).toEqual(tally);

  expect(await storedSample(open.id)).toMatchObject({
    testCodes: ['LIP', 'CBC'],
    patientMobile: '+919123456789',
    patientAge: '34',
    detailsVersion: 1,
  });
  expect((await storedSample(rejectedSince.id)).testCodes).toEqual(['LIP']);
  expect((await checkCodes(agent, ['M-5'])).get('M-5')).toMatchObject({
    clientAccountId: lab.hospital.id,
    hospitalNumber: 'UH9',
    urgent: true,
  });
});
