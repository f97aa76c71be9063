import { addBookings, bookedTests } from '@/dev/lab/bookings';
import { addBox } from '@/dev/lab/boxes';
import { addSample } from '@/dev/lab/samples';
import { boxOperations } from '@/functions/bookings/boxes/operations';
import { db } from '@/functions/core/firestore';
import { sampleIdOfBooking } from '@/lib/bookings/booking';
import { tubeOfBooking } from '@/lib/bookings/boxes/answer';
import { DAY, HOUR } from '@/lib/time';
import { runAs, sampleOf, storedBooking, storedBox } from '@/test/support/boxes';
import { freshLab } from '@/test/support/lab';
import { entryFor, notificationsFor, request, storedSample } from '@/test/support/tracking';

let lab;
beforeAll(async () => {
  lab = await freshLab();
});

const book = async (fields, { id: createdBy, clientAccountId } = lab.client) =>
  (await addBookings([{ clientAccountId, createdBy, ...fields }]))[0];
const scan = async ({ code }, fields) =>
  (await runAs(lab.agent, 'scan', { scans: [{ code, at: Date.now(), ...fields }] })).answers[0];
const choosing = (booking, ...despite) => ({ seen: tubeOfBooking(booking), chosen: true, despite });
const newsOf = async booking =>
  (await notificationsFor(lab.client))
    .filter(it => it.sampleId === sampleIdOfBooking(booking.id))
    .map(it => it.title)
    .sort();

/** The scan stops at this obstacle and writes nothing. Resolves to the answer of going on past it. */
async function stopsAt(obstacle, booking) {
  const before = await storedBooking(booking);
  expect(await scan(booking, choosing(booking))).toMatchObject({ outcome: 'refused', obstacle });
  expect(await storedBooking(booking)).toEqual(before);
  return scan(booking, choosing(booking, obstacle));
}

test('a booking is registered and received in one step, once, with its tests from the menu', async () => {
  const tests = [{ ...bookedTests('LIP')[0], name: 'As the client wrote it' }];
  const booking = await book({ tests, urgent: true, note: 'Fasting' });
  const input = request({ bookings: [{ id: booking.id }, { id: 'nothing' }] });
  for (let tries = 0; tries < 2; tries++) {
    expect(await runAs(lab.agent, 'acceptBookings', input)).toMatchObject([
      { outcome: 'received', patientName: 'Mira Rao', urgent: true, note: 'Fasting' },
      { outcome: 'refused' },
    ]);
  }
  expect(await scan(booking)).toMatchObject({ outcome: 'already', note: 'Fasting' });
  expect(await sampleOf(booking)).toMatchObject({
    status: 'received',
    bookingId: booking.id,
    tests: [{ name: 'Lipid Profile' }],
    timeline: [{ kind: 'register', note: expect.stringMatching('Fasting') }, { kind: 'receive' }],
    updatedAt: (await storedBooking(booking)).updatedAt,
  });
  expect(await newsOf(booking)).toEqual(['Sample received']);
});

test('an actor accepts nothing beyond its reach', async () => {
  const { id } = await book({}, lab.hospitalClient);
  const system = { id: 'system', rights: ['registerSamples'], accounts: [lab.lakeview.id] };
  expect(
    await boxOperations.acceptBookings.run(system, request({ bookings: [{ id }] }))
  ).toMatchObject([{ outcome: 'refused', tube: null }]);
});

test('a scan’s own time starts the clock, but never before collection or in the future', async () => {
  const collectedAt = Date.now() - 5 * HOUR;
  const [sentLate, early, ahead] = await Promise.all([1, 2, 3].map(() => book({ collectedAt })));
  const plain = await addSample({ clientAccountId: lab.lakeview.id, collectedAt });
  const at = collectedAt + HOUR;
  for (const tube of [sentLate, plain]) {
    const sample = await storedSample((await scan(tube, { at })).sampleId);
    expect([sample.receivedAt, sample.timeline[1].at, sample.tests[0].startsAt]).toEqual([
      at,
      at,
      at,
    ]);
  }
  expect((await scan(early, { at: 0 })).receivedAt).toBe(collectedAt);
  expect((await scan(ahead, { at: Date.now() + DAY })).receivedAt).toBeLessThanOrEqual(Date.now());
});

test('a hold or a rejection goes with its scan, once, and a refused one is told', async () => {
  const [held, spoilt] = [await book(), await book()];
  const hold = request({ move: 'hold', reason: 'Low volume' });
  expect(await scan(held, { problem: hold })).toMatchObject({ outcome: 'on_hold' });
  expect(await scan(held, { problem: hold })).toMatchObject({ outcome: 'on_hold' });
  expect(await newsOf(held)).toEqual(['Sample on hold', 'Sample received']);

  const reject = () => ({
    problem: request({ move: 'reject', reason: 'Clotted', testCodes: ['A1C'] }),
  });
  expect(await scan(spoilt, reject())).toMatchObject({ outcome: 'part_rejected' });
  expect((await sampleOf(spoilt)).tests.map(it => it.state)).toEqual(['pending', 'rejected']);
  expect((await scan(spoilt, reject())).message).toMatch(/^It was not rejected.*already rejected/);
});

describe('the agent is asked, and has a way on, when', () => {
  test('the booking was edited after the phone showed it, even to another label', async () => {
    const seen = await book();
    await db
      .doc(`bookings/${seen.id}`)
      .update({ patientName: 'Dev Rao', code: 'ED-2', revision: 2 });
    expect(await stopsAt('edited', seen)).toMatchObject({ tube: { patientName: 'Dev Rao' } });
    expect(await scan(seen, choosing(await storedBooking(seen)))).toMatchObject({
      outcome: 'received',
      code: 'ED-2',
    });
  });

  test('it was withdrawn', async () => {
    const booking = await book({ state: 'withdrawn' });
    expect(await scan(booking)).toMatchObject({ obstacle: 'withdrawn' });
    expect(await stopsAt('withdrawn', booking)).toMatchObject({ outcome: 'on_hold' });
    expect((await sampleOf(booking)).statusNote).toMatch('withdrawn');
  });

  test('a test has left the menu, or all of them have', async () => {
    const gone = { code: 'OLD', name: 'Old Assay', sampleType: 'Serum' };
    const some = await book({ tests: [...bookedTests('CBC'), gone] });
    expect(await stopsAt('tests', some)).toMatchObject({ outcome: 'received' });
    expect((await sampleOf(some)).tests.map(it => it.state)).toEqual(['pending', 'cancelled']);
    expect(await newsOf(some)).toEqual(['1 test cancelled', 'Sample received']);
    const all = await book({ tests: [gone] });
    expect(await stopsAt('tests', all)).toMatchObject({ outcome: 'on_hold' });
  });

  test('the account is disabled, which only enabling it gets past', async () => {
    const booking = await book({}, lab.labClient);
    const account = db.doc(`clientAccounts/${lab.northside.id}`);
    await account.update({ active: false });
    expect(await stopsAt('account', booking)).toMatchObject({ obstacle: 'account' });
    await account.update({ active: true });
    expect(await scan(booking)).toMatchObject({ outcome: 'received' });
  });

  test('its redraw link is used up, or is another account’s', async () => {
    const [own, theirs] = await Promise.all(
      [lab.lakeview, lab.hospital].map(({ id }) =>
        addSample({ clientAccountId: id, steps: ['reject'] })
      )
    );
    const redraw = await book({ replacesId: own.id });
    await scan(redraw);
    for (const { id } of [own, theirs]) {
      const booking = await book({ replacesId: id });
      expect(await stopsAt('redraw', booking)).toMatchObject({ outcome: 'received' });
      expect((await sampleOf(booking)).replaces).toBeNull();
    }
    expect((await storedSample(own.id)).replacedBy.code).toBe(redraw.code);
    expect(await storedSample(theirs.id)).toEqual(theirs);
  });

  test.each([{ patientAge: '340' }, { patientName: '---' }, { tests: [] }, { collectedAt: 0 }])(
    'it holds %j, and it is then registered by hand',
    async fields => {
      const booking = await book(fields);
      expect(await stopsAt('details', booking)).toMatchObject({ obstacle: 'details' });
      await runAs(lab.agent, 'register', { samples: [entryFor(lab.lakeview, booking.code)] });
      expect(await scan(booking)).toMatchObject({ sampleId: sampleIdOfBooking(booking.id) });
    }
  );

  test('staff had typed the same order in before the booking arrived', async () => {
    const typed = await addSample({ clientAccountId: lab.lakeview.id });
    const { id, bookings } = await addBox(lab.client, [{ code: typed.code }]);
    const answer = await stopsAt('registered', bookings[0]);
    expect(answer).toMatchObject({ outcome: 'received', sampleId: typed.id, boxId: id });
    expect(await storedBooking(bookings[0])).toMatchObject({
      state: 'withdrawn',
      boxId: null,
      gaveWayTo: typed.id,
    });
    await expect(runAs(lab.colleague, 'withdraw', { bookingId: bookings[0].id })).rejects.toThrow(
      'has accepted it'
    );
    expect(await storedBox(id)).toMatchObject({ state: 'closed', count: 1 });
  });
});

test('two centres’ label is matched within the open box, and the second gets a new code', async () => {
  const label = { code: 'T-1' };
  const ours = await addBox(lab.client, [label]);
  const theirs = await addBox(lab.hospitalClient, [{ ...label, patientName: 'Omar Ali' }]);
  const { outcome, offers } = await scan(label);
  expect([outcome, offers.length]).toEqual(['choose', 2]);

  expect(await scan(label, { boxId: ours.id })).toMatchObject({ patientName: 'Mira Rao' });
  expect(await scan(label, { boxId: theirs.id })).toMatchObject({ obstacle: 'label' });
  const [second] = theirs.bookings;
  expect(await stopsAt('label', second)).toMatchObject({
    outcome: 'received',
    code: expect.stringMatching(/^LAB-\d{8}$/),
  });
  expect(await scan(label, { boxId: theirs.id })).toMatchObject({
    outcome: 'already',
    patientName: 'Omar Ali',
  });

  const sample = await sampleOf(second);
  // Reports and orders go by this, and T-1 is another patient's code.
  expect(sample.tubeLabel).toBeNull();
  const story = ({ timeline }) => timeline.map(({ kind, note, reason }) => [kind, note, reason]);
  expect(story(sample)).toEqual(story(await sampleOf(ours.bookings[0])));
  const readable = [sample, await storedBox(theirs.id), await notificationsFor(lab.hospitalClient)];
  expect(JSON.stringify(readable)).not.toMatch(new RegExp(`Mira|${lab.lakeview.id}|${ours.id}`));
});

describe.each([false, true])('registering a booked label, with isManifest %p', isManifest => {
  const register = async (booking, fields, account = lab.lakeview) => {
    const samples = [entryFor(account, booking.code, fields)];
    return (await runAs(lab.agent, 'register', { samples, isManifest }))[0];
  };

  test('makes the booking’s own sample, in its box, with the details that were left empty', async () => {
    const { id, bookings } = await addBox(lab.client, [{ urgent: true }]);
    const [booking] = bookings;
    await register(booking, { patientAge: '35' });
    expect((await storedBooking(booking)).state).toBe('accepted');
    expect(await sampleOf(booking)).toMatchObject({
      status: 'collected',
      boxId: id,
      patientAge: '35',
      patientMobile: booking.patientMobile,
      urgent: true,
    });
    expect(await storedBox(id)).toMatchObject({ state: 'on_its_way', count: 1 });
    await runAs(lab.agent, 'acceptBookings', { bookings: [{ id: booking.id }] });
    expect((await sampleOf(booking)).status).toBe('received');
  });

  test('is refused for another patient or fewer tests, and leaves another account’s alone', async () => {
    const booking = await book();
    const refusal = async fields => (await register(booking, fields)).refusal.message;
    expect(await refusal({ patientName: 'Dev Shah' })).toMatch('is booked for Mira Rao');
    expect(await refusal({ testCodes: ['LIP'] })).toMatch('is also booked for HbA1c');
    const { sampleId } = await register(booking, {}, lab.hospital);
    expect(await storedSample(sampleId)).toMatchObject({ bookingId: null, patientMobile: null });
    expect((await storedBooking(booking)).state).toBe('booked');
  });
});
