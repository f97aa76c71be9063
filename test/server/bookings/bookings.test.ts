import { addBookings, bookedTests } from '@/dev/lab/bookings';
import { addSample } from '@/dev/lab/samples';
import { boxOperations } from '@/functions/bookings/boxes/operations';
import { actorOf } from '@/functions/core/actor';
import { db, serverTime } from '@/functions/core/firestore';
import { bookingSchema, sampleIdOfBooking } from '@/lib/bookings/booking';
import { bookingFormSchema, draftOfRedraw, EMPTY_BOOKING } from '@/lib/bookings/form';
import { samplesOnMobile } from '@/lib/bookings/returning';
import { MAX_TESTS } from '@/lib/samples/sample';
import { readStored } from '@/lib/stored';
import { DAY } from '@/lib/time';
import { saveBooking, withdrawBooking } from '@/services/bookings/changes';
import { bookingOutbox } from '@/services/bookings/deliver';
import { bookingDraftsOf } from '@/services/bookings/drafts';
import { fetchLabelHolders } from '@/services/bookings/labels';
import { openBookingsOf } from '@/services/bookings/open-bookings';
import { bookingsOf } from '@/services/bookings/store';
import { openList } from '@/services/live/live-list';
import { samplesOf } from '@/services/samples/store';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { bookingFor, bookingsSettled as settled } from '@/test/support/bookings';
import { freshLab } from '@/test/support/lab';
import { openLink } from '@/test/support/link';
import { newSample } from '@/test/support/sample';
import { request, storedSample } from '@/test/support/tracking';

let lab, link, app;
beforeAll(async () => {
  lab = await freshLab();
});
afterEach(async () => {
  await closeApps();
  await link?.close();
  link = undefined;
});

const book = (code, fields) => saveBooking(app.session, bookingFor(code, fields));
const edit = (seen, fields) => saveBooking(app.session, { ...seen, ...fields }, seen);
const withdraw = (booking, { session } = app) =>
  withdrawBooking(session, booking, crypto.randomUUID());
const by = ({ id, clientAccountId }, fields) => ({ createdBy: id, clientAccountId, ...fields });
const ref = ({ id }) => db.doc(`bookings/${id}`);
const stored = async booking => readStored(bookingSchema, await ref(booking).get());
const accept = booking => ref(booking).update({ state: 'accepted', updatedAt: serverTime() });
const rowsOf = ({ id }) =>
  openBookingsOf(app.session)
    .get()
    .rows.filter(it => it.booking.id === id);

async function openOffline() {
  link = await openLink();
  app = await openApp(lab.client, { link });
  link.cut();
  app.handset.network.setConnected(false);
}

/** On the same phone, with a network that nothing cuts. */
async function restart() {
  await app.kill();
  app.handset.network.setConnected(true);
  app = await openApp(lab.client, { handset: app.handset });
  // This waits for the stored outbox to load.
  await bookingOutbox(app.session).retry({ id: 'none' });
}

async function listen() {
  const open = openBookingsOf(app.session);
  const stores = [bookingsOf(app.session), samplesOf(app.session)];
  await eventually(() => expect(stores.every(it => it.caughtUp) && open.get().complete).toBe(true));
}

test('a booking of the most tests is made, changed and withdrawn', async () => {
  app = await openApp(lab.client);
  const [first] = bookedTests('CBC');
  const tests = Array.from({ length: MAX_TESTS }, (_, n) => ({ ...first, code: `T${n}` }));
  const booking = await book('L-1', { tests });
  expect(await settled(app)).toEqual([]);
  await edit(await stored(booking), { tests: tests.slice(1) });
  expect(await settled(app)).toEqual([]);
  await withdraw(await stored(booking));
  expect(await settled(app)).toEqual([]);
  expect(await stored(booking)).toMatchObject({ state: 'withdrawn', tests: tests.slice(1) });
  await ref(booking).delete();
});

test('booked, changed and withdrawn offline: each shows at once, and arrives after a kill', async () => {
  await openOffline();
  const [kept, dropped] = [await book('A-1'), await book('A-2')];
  await edit(kept, { urgent: true });
  await withdraw(dropped);
  const again = await book('A-2', { patientName: 'Dev Rao' });
  expect([kept, dropped, again].map(rowsOf)).toMatchObject([
    [{ booking: { urgent: true }, unsent: { failure: null } }],
    [],
    [{ clash: null }],
  ]);
  // Signing out warns with this count.
  expect(app.session.unsentCount()).toBe(3);

  await restart();
  expect(await settled(app)).toEqual([]);
  expect(await Promise.all([kept, dropped, again].map(stored))).toMatchObject([
    { urgent: true, state: 'booked', revision: 1, boxId: null },
    { state: 'withdrawn' },
    { patientName: 'Dev Rao', state: 'booked' },
  ]);
});

test('a half-typed booking outlasts a restart, and a sign-out that was not asked for', async () => {
  app = await openApp(lab.client);
  const draft = { ...EMPTY_BOOKING, patientName: 'Half ty', patientMobile: '987' };
  await bookingDraftsOf(app.session).keep('walk-in', draft);
  await app.session.mirror.wipe({ keepUnsent: true });
  await restart();
  const drafts = bookingDraftsOf(app.session);
  await until(drafts.loaded, Boolean);
  expect([drafts.find('walk-in'), drafts.find('quote/q')]).toEqual([draft, undefined]);
});

test('a label that the account has used is caught, and another account’s is not seen', async () => {
  await openOffline();
  const mine = [];
  for (const code of ['B-1', 'B-2', 'B-3', 'B-4']) mine.push(await book(code));
  await expect(book('B-1')).rejects.toMatchObject({ kind: 'conflict', field: 'code' });
  const longAgo = { patientName: 'Om Das', collectedAt: Date.now() - 300 * DAY };
  await addSample({ clientAccountId: lab.lakeview.id, code: 'B-1', ...longAgo });
  await addSample({ clientAccountId: lab.hospital.id, code: 'B-3' });
  await addBookings([
    by(lab.colleague, { code: 'B-2', patientName: 'Uma Pai' }),
    by(lab.hospitalClient, { code: 'B-4' }),
  ]);

  // A refusal is still there after a further restart.
  for (let restarts = 0; restarts < 2; restarts++) {
    await restart();
    expect((await settled(app)).map(it => it.failure)).toEqual([
      'B-1 is already registered for Om Das.',
      'B-2 is already booked for Uma Pai.',
    ]);
  }
  const many = Array.from({ length: 40 }, (_, n) => `B-${n + 3}`);
  expect(await fetchLabelHolders(app.session, many)).toMatchObject({
    samples: [],
    bookings: [by(lab.client), by(lab.client)],
  });
  expect(rowsOf(mine[1])).toMatchObject([{ unsent: { failure: expect.any(String) } }]);
  await edit(mine[1], { code: 'B-5' });
  expect(await settled(app)).toHaveLength(1);
  expect(await stored(mine[1])).toMatchObject({ code: 'B-5' });
});

test('two labels can be swapped offline', async () => {
  const [one, other] = await addBookings(['C-1', 'C-2'].map(code => by(lab.client, { code })));
  await openOffline();
  const parked = await edit(one, { code: 'C-9' });
  await edit(other, { code: 'C-1' });
  await edit(parked, { code: 'C-2' });
  await restart();
  expect(await settled(app)).toEqual([]);
  expect(await Promise.all([one, other].map(stored))).toMatchObject([
    { code: 'C-2' },
    { code: 'C-1' },
  ]);
});

test('two phones that take one label at the same moment both see it marked', async () => {
  app = await openApp(lab.client);
  const both = await addBookings([lab.client, lab.colleague].map(it => by(it, { code: 'D-1' })));
  await listen();
  expect(both.flatMap(rowsOf).map(it => it.clash)).toEqual(
    Array(2).fill('D-1 is already booked for Mira Rao.')
  );
});

test('a write that is sent again changes nothing, also once it is accepted', async () => {
  app = await openApp(lab.client);
  const sent = new Map();
  const outbox = bookingOutbox(app.session);
  outbox.subscribe(() => outbox.get().forEach(({ payload }) => sent.set(payload.id, payload)));
  async function replayLast() {
    await settled(app);
    const change = [...sent.values()].at(-1);
    const before = await stored(change.booking);
    await outbox.add(change);
    expect(await settled(app)).toEqual([]);
    expect(await stored(change.booking)).toEqual(before);
  }
  const booking = await book('E-1');
  await replayLast();
  await edit(booking, { patientAge: '43' });
  await replayLast();
  await accept(booking);
  await replayLast();
  expect(await stored(booking)).toMatchObject({ patientAge: '43', revision: 2 });
});

test('an edit that races the scan lands whole, or its author is told what did not arrive', async () => {
  app = await openApp(lab.client);
  const wanted = { patientAge: '43', tests: bookedTests('LIP', 'A1C', 'CBC') };
  const [early, late, unwanted, ...racing] = await addBookings(Array(7).fill(by(lab.client)));
  await edit(early, wanted);
  await settled(app);
  await Promise.all([early, late, unwanted].map(accept));
  await edit(late, wanted);
  await withdraw(unwanted);
  await Promise.all(racing.flatMap(it => [edit(it, wanted), accept(it)]));

  const refused = new Map((await settled(app)).map(it => [it.payload.booking.id, it.failure]));
  expect([early, late].map(({ id }) => refused.has(id))).toEqual([false, true]);
  expect(refused.get(unwanted.id)).toContain('ask to cancel');
  for (const booking of [early, late, ...racing]) {
    const { patientAge, tests } = await stored(booking);
    expect([{ patientAge, tests }, refused.get(booking.id)]).toEqual(
      refused.has(booking.id)
        ? [
            { patientAge: '34', tests: booking.tests },
            'The laboratory accepted it first. This did not arrive:\nAdd Complete Blood Count\nAge: 43',
          ]
        : [wanted, undefined]
    );
  }
});

test('a booking keeps its row from the tap until the server’s copy is heard', async () => {
  app = await openApp(lab.client);
  await listen();
  const booking = await book('F-1');
  const counts = new Set([rowsOf(booking).length]);
  openBookingsOf(app.session).subscribe(() => counts.add(rowsOf(booking).length));
  await settled(app);
  const heard = await stored(booking);
  await eventually(() =>
    expect(rowsOf(booking)[0].booking.createdAt).toBeCloseTo(heard.createdAt, -1)
  );
  expect([...counts]).toEqual([1]);
});

test.each([
  ['booking', 'sample'],
  ['sample', 'booking'],
])('there is always one row when the %s is heard before the %s', async (...order) => {
  app = await openApp(lab.client);
  const [booking] = await addBookings([by(lab.colleague)]);
  await listen();
  const id = sampleIdOfBooking(booking.id);
  const updatedAt = Date.now() + DAY;
  const news = {
    booking: [bookingsOf(app.session), { ...booking, state: 'accepted', updatedAt }],
    sample: [samplesOf(app.session), { ...newSample({ id, code: booking.code }), updatedAt }],
  };
  for (const [store, row] of order.map(name => news[name])) {
    store.rows.put(row);
    store.commit();
    const arrived = samplesOf(app.session).rows.get(id);
    expect(rowsOf(booking)).toMatchObject(arrived ? [] : [{ booking: { state: 'booked' } }]);
  }
});

test('a redraw that is accepted is linked to its rejection, and its sample takes its row', async () => {
  const steps = ['receive', { do: 'reject', testCodes: ['LIP'] }];
  const rejected = await addSample({ clientAccountId: lab.lakeview.id, steps });
  app = await openApp(lab.client);
  await listen();
  const typed = { ...draftOfRedraw(rejected, [], Date.now()), code: 'G-1' };
  const booking = await saveBooking(app.session, bookingFormSchema.parse(typed));
  await settled(app);
  await boxOperations.acceptBookings.run(
    actorOf(lab.agent),
    request({ bookings: [{ id: booking.id }] })
  );

  const id = sampleIdOfBooking(booking.id);
  await eventually(() => expect(rowsOf(booking)).toEqual([]));
  expect(samplesOf(app.session).rows.get(id)).toMatchObject({
    testCodes: ['LIP'],
    replaces: { id: rejected.id },
  });
  expect((await storedSample(rejected.id)).replacedBy).toEqual({ id, code: 'G-1' });
});

test('an accepted booking whose sample is not the account’s leaves the list', async () => {
  app = await openApp(lab.client);
  const [booking] = await addBookings([by(lab.client)]);
  await listen();
  expect(rowsOf(booking)).toHaveLength(1);
  // The emulator can lose a write that lands just as the listener starts.
  await eventually(() => accept(booking).then(() => expect(rowsOf(booking)).toEqual([])));
});

test('the list holds an old booking and none of the history, until a colleague withdraws it', async () => {
  app = await openApp(lab.client);
  const [old, accepted] = await addBookings([
    by(lab.colleague, { collectedAt: Date.now() - 90 * DAY }),
    ...Array(30).fill(by(lab.colleague, { state: 'accepted' })),
  ]);
  await listen();
  expect(rowsOf(old)).toHaveLength(1);
  expect(
    bookingsOf(app.session)
      .rows.all()
      .filter(it => it.state !== 'booked')
  ).toEqual([]);

  const stranger = await openApp(lab.hospitalClient);
  for (const booking of [old, { id: 'none' }]) {
    await expect(withdraw(booking, stranger)).rejects.toMatchObject({ kind: 'not_found' });
  }
  await expect(withdraw(accepted)).rejects.toMatchObject({ kind: 'conflict' });
  await withdraw(old);
  await withdraw(old);
  expect(await stored(old)).toMatchObject({ state: 'withdrawn', withdrawnBy: lab.client.id });
  await eventually(() => expect(rowsOf(old)).toEqual([]));
});

test('a mobile finds the account’s own earlier samples, and no other account’s', async () => {
  app = await openApp(lab.client);
  const patientMobile = '+919811122233';
  const own = await addSample({ clientAccountId: lab.lakeview.id, patientMobile });
  await addSample({ clientAccountId: lab.hospital.id, patientMobile });
  const list = openList(samplesOf(app.session), samplesOnMobile(patientMobile));
  expect((await until(list, it => it.complete)).rows).toMatchObject([{ id: own.id }]);
});
