import { addBookings } from '@/dev/lab/bookings';
import { addBox } from '@/dev/lab/boxes';
import { addSample, transferSample } from '@/dev/lab/samples';
import { MOST_IN_A_BOX } from '@/lib/bookings/boxes/box';
import { labelsInUse } from '@/lib/bookings/labels';
import { labelled, runAs, sampleOf, storedBooking, storedBox } from '@/test/support/boxes';
import { freshLab } from '@/test/support/lab';
import { entryFor, notificationsFor, request, storedSample } from '@/test/support/tracking';

let lab;
beforeAll(async () => {
  lab = await freshLab();
});

const book = ({ id: createdBy, clientAccountId }, ...wanted) =>
  addBookings(wanted.map(fields => ({ clientAccountId, createdBy, ...fields })));
const packing = (...bookings) =>
  request({ courier: 'Suresh', bookingIds: bookings.map(it => it.id) });
const scan = (boxId, tubes, agent = lab.agent) =>
  runAs(agent, 'scan', { scans: tubes.map(({ code }) => ({ code, boxId, at: Date.now() })) });
const close = (boxId, ...strangers) => runAs(lab.agent, 'closeBox', { boxId, strangers });
const newsOf = async (boxId, user = lab.client) =>
  (await notificationsFor(user)).filter(it => it.boxId === boxId).map(it => it.title);

test('a colleague hands over a box once, whole or not at all', async () => {
  const [one, two, spare, withdrawn] = await book(lab.client, {}, {}, {}, { state: 'withdrawn' });
  const [theirs] = await book(lab.hospitalClient, {});
  const input = packing(one, two);
  const { boxId } = await runAs(lab.colleague, 'handOver', input);
  expect(await runAs(lab.colleague, 'handOver', input)).toEqual({ boxId });
  expect(await storedBox(boxId)).toMatchObject({
    state: 'on_its_way',
    count: 2,
    courier: 'Suresh',
  });

  // Another account's booking is answered like one that is not there.
  for (const unfit of [one, withdrawn, theirs, { id: 'nothing' }]) {
    await expect(runAs(lab.client, 'handOver', packing(spare, unfit))).rejects.toThrow(
      '1 booking is no longer waiting'
    );
  }
  expect((await storedBooking(spare)).boxId).toBeNull();
  const tooMany = packing(...Array(MOST_IN_A_BOX + 1).fill(spare));
  await expect(runAs(lab.client, 'handOver', tooMany)).rejects.toThrow('at most 500');
  for (const name of ['moveToNextBox', 'recountBox']) {
    await expect(
      runAs(lab.hospitalClient, name, { boxId, bookingId: one.id })
    ).rejects.toMatchObject({
      kind: 'not_found',
    });
  }

  const next = await runAs(lab.colleague, 'handOver', { ...input, bookingIds: [spare.id] });
  expect(next.boxId).not.toBe(boxId);
  expect(await storedBooking(spare)).toMatchObject(next);
});

test('two agents scan one box without writing it, until its last tube closes it', async () => {
  const { id, bookings } = await addBox(lab.client, labelled('TWO', 6));
  expect((await scan(null, bookings.slice(0, 1))).opens).toEqual([id]);
  const opened = await storedBox(id);
  expect(opened).toMatchObject({
    state: 'open',
    openedAt: (await sampleOf(bookings[0])).receivedAt,
  });
  await Promise.all([scan(id, bookings.slice(1, 3)), scan(id, bookings.slice(3, 5), lab.admin)]);
  expect(await storedBox(id)).toEqual(opened);

  await scan(id, bookings.slice(5));
  expect(await storedBox(id)).toMatchObject({ state: 'closed', count: 6, closedBy: null });
  await close(id);
  expect(await newsOf(id)).toEqual([]);
});

test('closing tells the account what is missing, once, and the count follows each tube', async () => {
  const { id, bookings } = await addBox(lab.client, labelled('MIS', 3));
  const [came, turnsUp, leftBehind] = bookings;
  await scan(id, [came]);
  const stranger = { key: 'k1', code: 'EXTRA-1' };
  expect(await close(id, stranger)).toMatchObject({ state: 'short', count: 3, missing: 2 });
  await close(id, stranger);
  for (const user of [lab.client, lab.colleague]) {
    expect(await newsOf(id, user)).toEqual(['Box checked in: 2 missing, 1 not on the list']);
  }
  expect((await storedBooking(turnsUp)).missing).toBe(true);

  expect(await scan(null, [turnsUp])).toMatchObject({
    answers: [{ outcome: 'received' }],
    opens: [],
  });
  expect(await storedBox(id)).toMatchObject({ state: 'short', count: 3, missing: 1 });
  const move = ({ id: bookingId }) =>
    runAs(lab.colleague, 'moveToNextBox', { boxId: id, bookingId });
  await expect(move(turnsUp)).rejects.toThrow('accepted by the laboratory');
  await move(leftBehind);
  const next = await runAs(lab.client, 'handOver', packing(leftBehind));
  await move(leftBehind);
  expect(await storedBooking(leftBehind)).toMatchObject({ ...next, missing: false });
  expect(await storedBox(id)).toMatchObject({ state: 'closed', count: 2, missing: 0, moved: 1 });
});

test('a stranger that is, or may be, another account’s shows nothing', async () => {
  const { id } = await addBox(lab.client, [{}]);
  const own = await addSample({ clientAccountId: lab.lakeview.id, code: 'OWN-1' });
  const theirs = await addSample({ clientAccountId: lab.hospital.id, code: 'CH-1' });
  const [booked] = await book(lab.hospitalClient, { code: 'CH-2' });
  expect((await scan(id, [booked])).answers).toMatchObject([{ outcome: 'choose' }]);

  const found = [
    { code: 'OWN-1', sampleId: own.id },
    { code: 'NOBODY-1' },
    { code: 'CH-1', sampleId: theirs.id },
    ...['CH-1', 'CH-2', 'CH1', 'OMAR ALI, 52 M'].map(code => ({ code })),
  ];
  await close(id, ...found.map((it, n) => ({ ...it, key: `k${n}` })));
  const nothing = { code: null, patientName: null, sampleId: null };
  expect((await storedBox(id)).strangers).toEqual([
    { key: 'k0', code: 'OWN-1', patientName: 'Mira Rao', sampleId: own.id },
    { ...nothing, key: 'k1', code: 'NOBODY-1' },
    ...[2, 3, 4, 5, 6].map(n => ({ ...nothing, key: `k${n}` })),
  ]);
});

test('a tube that came in another box does not open its own, even at a recount', async () => {
  const { id: here } = await addBox(lab.client, [{}]);
  const { id, bookings } = await addBox(lab.client, labelled('STRAY', 4));
  const samples = ['STRAY-8', 'STRAY-9'].map(code => entryFor(lab.lakeview, code));
  const [{ sampleId }] = await runAs(lab.agent, 'register', { samples, isManifest: true });
  const { answers } = await scan(here, [bookings[0], samples[0]]);
  expect(answers.map(it => it.outcome)).toEqual(['received', 'received']);
  await runAs(lab.client, 'recountBox', { boxId: id });
  for (const boxId of [id, (await storedSample(sampleId)).boxId]) {
    expect(await storedBox(boxId)).toMatchObject({ state: 'on_its_way', openedAt: null });
  }

  await scan(id, [bookings[1]]);
  const { receivedAt } = await sampleOf(bookings[1]);
  expect(await storedBox(id)).toMatchObject({ state: 'open', openedAt: receivedAt });
  expect(await close(id)).toMatchObject({ count: 4, missing: 2 });
});

test('the server counts a colleague’s withdrawal, with no phone open', async () => {
  const { id, bookings } = await addBox(lab.client, [{}, {}]);
  await scan(id, [bookings[0]]);
  await close(id);
  await runAs(lab.colleague, 'withdraw', { bookingId: bookings[1].id });
  expect(await storedBox(id)).toMatchObject({ state: 'closed', count: 1, missing: 0 });
});

async function correct({ id }, { code, ...details }) {
  const sample = await storedSample(id);
  await runAs(lab.agent, 'edit', {
    sampleId: id,
    seenVersion: sample.detailsVersion,
    code,
    collectedAt: sample.collectedAt,
    details: { ...sample, ...details },
  });
  return storedSample(id);
}

test('a corrected code frees the booked label, unless the sample has left the account', async () => {
  const [booking] = await book(lab.client, { code: 'FIX-1' });
  await scan(null, [booking]);
  const sample = await correct(await sampleOf(booking), { code: 'FIX-2' });
  const clashOf = labelsInUse([sample], [await storedBooking(booking)]);
  expect([clashOf('FIX-1'), clashOf('FIX-2')]).toEqual([
    null,
    'FIX-2 is already registered for Mira Rao.',
  ]);
  const again = await book(lab.client, { code: 'FIX-1', patientName: 'Dev Shah' });
  expect((await scan(null, again)).answers).toMatchObject([
    { outcome: 'received', code: 'FIX-1', patientName: 'Dev Shah' },
  ]);

  await transferSample(lab.agent, sample, lab.hospital.id);
  const moved = await correct(sample, { code: 'FIX-3' });
  expect((await storedBooking(booking)).code).toBe('FIX-2');
  await transferSample(lab.agent, moved, lab.lakeview.id);
  expect((await storedBooking(booking)).code).toBe('FIX-3');
});

test('a stranger follows its sample’s correction, and shows nothing after a transfer', async () => {
  const { id } = await addBox(lab.client, [{}]);
  const sample = await addSample({ clientAccountId: lab.lakeview.id, code: 'ODD-1' });
  const found = { key: 'k1', code: 'ODD-1', sampleId: sample.id };
  await close(id, found);
  const corrected = { code: 'ODD-2', patientName: 'Meera Rao' };
  await correct(sample, corrected);
  expect((await storedBox(id)).strangers).toEqual([{ ...found, ...corrected }]);

  await transferSample(lab.agent, sample, lab.hospital.id);
  const hidden = [{ key: 'k1', code: null, patientName: null, sampleId: null }];
  expect((await storedBox(id)).strangers).toEqual(hidden);
  expect((await close(id, found)).strangers).toEqual(hidden);
});

test('a manifest is a box for each account, counted however its samples are received', async () => {
  const input = request({ isManifest: true });
  const calls = [
    [entryFor(lab.lakeview, 'MF-1'), entryFor(lab.hospital, 'MF-9')],
    [2, 3, 4, 5].map(n => entryFor(lab.lakeview, `MF-${n}`)),
  ];
  const answers = [];
  for (const samples of [...calls, calls[0]]) {
    answers.push(...(await runAs(lab.agent, 'register', { ...input, samples })));
  }
  const [marked, hospitals, scanned, cancelled, moved] = await Promise.all(
    answers.map(it => storedSample(it.sampleId))
  );
  const { boxId } = marked;
  expect(await storedBox(boxId)).toMatchObject({
    source: 'manifest',
    state: 'on_its_way',
    count: 5,
  });

  const mark = ({ id }) =>
    runAs(lab.agent, 'move', { move: 'receive', samples: [{ id, seen: 'collected' }] });
  await mark(marked);
  await runAs(lab.agent, 'receiveByCode', { codes: [scanned.code] });
  await runAs(lab.agent, 'cancelSample', { sampleId: cancelled.id, reason: 'Registered twice' });
  await transferSample(lab.agent, moved, lab.hospital.id);
  expect((await storedSample(moved.id)).boxId).toBeNull();
  expect(await close(boxId)).toMatchObject({ state: 'short', count: 3, missing: 1 });
  expect(await newsOf(boxId)).toEqual(['Box checked in: 1 missing']);
  await scan(null, [{ code: 'MF-5' }]);
  expect(await storedBox(boxId)).toMatchObject({ state: 'closed', count: 3, missing: 0 });

  await mark(hospitals);
  expect(await storedBox(hospitals.boxId)).toMatchObject({
    clientAccountId: lab.hospital.id,
    state: 'closed',
    count: 1,
  });
});
