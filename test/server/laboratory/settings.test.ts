import { openFrom, weekOf } from '@/dev/lab/hours';
import { EVERYDAY_TESTS } from '@/dev/lab/menu';
import { db } from '@/functions/core/firestore';
import { readLabSettings } from '@/functions/laboratory/settings';
import { laboratoryCalls } from '@/lib/laboratory/contract';
import { DEFAULT_LAB_SETTINGS } from '@/lib/laboratory/settings';
import { clockAt, weekdayOf } from '@/lib/laboratory/time-zone';
import { HOUR } from '@/lib/time';
import { labSettingsOf, saveLabSettings } from '@/services/laboratory/settings';
import { openRow } from '@/services/live/live-row';
import { saveTest } from '@/services/menu/save-test';
import { closeApps, openApp, until } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { deskOf, entryFor, storedSample } from '@/test/support/tracking';

const LIPIDS = EVERYDAY_TESTS.find(test => test.code === 'LIP');
const SETTINGS = {
  timeZone: 'Asia/Dubai',
  hours: weekOf(openFrom(8, 21)),
  closedDays: ['2027-01-26'],
  ringAfterMinutes: 10,
};

let lab, admin;
beforeAll(async () => {
  lab = await freshLab();
  admin = await openApp(lab.admin);
});
afterAll(closeApps);

async function receive(code) {
  const desk = deskOf(admin);
  const [{ sampleId }] = await desk.register(entryFor(lab.lakeview, code, { testCodes: ['LIP'] }));
  await desk.move('receive', { id: sampleId, status: 'collected' });
  return storedSample(sampleId);
}

test('hours and run days reach a client and new promises, and leave those already made', async () => {
  const earlier = await receive('LV-1');
  expect(earlier.tests[0].dueAt).toBe(earlier.receivedAt + LIPIDS.turnaroundHours * HOUR);
  const followed = openRow(labSettingsOf((await openApp(lab.client)).session), 'laboratory');
  followed.subscribe(() => {});
  expect((await until(followed, ({ loading }) => !loading)).row).toBeNull();

  // The second is a retry.
  await saveLabSettings(admin.session, SETTINGS, DEFAULT_LAB_SETTINGS);
  await saveLabSettings(admin.session, SETTINGS, DEFAULT_LAB_SETTINGS);
  expect((await until(followed, ({ row }) => row)).row).toMatchObject(SETTINGS);
  const log = await db.collection('auditLog').where('subject', '==', 'laboratory').get();
  expect(log.docs.map(it => it.data())).toMatchObject([
    { actorId: lab.admin.id, summary: expect.stringContaining('Sun: 24 hours → closed') },
  ]);

  const onWednesdays = { turnaroundHours: 6, runDays: [3], cutOff: 14 * 60 };
  await saveTest(admin.session, { ...LIPIDS, ...onWednesdays }, LIPIDS);
  const { tests, lateAt } = await receive('LV-2');
  expect(tests).toMatchObject([{ ...onWednesdays, dueAt: lateAt }]);
  const { day, minutes } = clockAt(lateAt, SETTINGS.timeZone);
  expect([weekdayOf(day), minutes]).toEqual([3, 20 * 60]);
  expect((await storedSample(earlier.id)).tests).toEqual(earlier.tests);
});

test('an edit does not undo one that the admin has not seen', async () => {
  const seen = await readLabSettings(db);
  await saveLabSettings(admin.session, { ...seen, ringAfterMinutes: 5 }, seen);
  const late = saveLabSettings(admin.session, { ...seen, closedDays: ['2027-08-15'] }, seen);
  await expect(late).rejects.toThrow('→ 5 minutes');
  expect(await readLabSettings(db)).toEqual({ ...seen, ringAfterMinutes: 5 });
});

test.each([
  ['timeZone', 'Asia/Atlantis'],
  ['hours', weekOf(null)],
])('the server refuses a bad %s', async (field, value) => {
  const seen = await readLabSettings(db);
  const unchecked = {
    ...laboratoryCalls.saveSettings,
    input: { safeParse: () => ({ success: true }) },
  };
  const call = admin.call(unchecked, { settings: { ...seen, [field]: value }, seen });
  await expect(call).rejects.toMatchObject({ kind: 'invalid', field });
});
