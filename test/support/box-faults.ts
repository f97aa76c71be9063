import { countBy } from 'es-toolkit/array/countBy';
import { retry } from 'es-toolkit/function/retry';
import fc from 'fast-check';
import { z } from 'zod';

import { db } from '@/functions/core/firestore';
import { AppError } from '@/lib/errors';
import { receivingOf } from '@/services/bookings/boxes/receiving';
import { scanLogOf } from '@/services/bookings/boxes/scan-log';
import { handOverBox } from '@/services/bookings/boxes/store';
import { saveBooking } from '@/services/bookings/changes';
import { bookingOutbox } from '@/services/bookings/deliver';

import { openApp, until } from './app';
import { bookingFor } from './bookings';
import { isWhole, labelled, openBySheet } from './boxes';

const PATIENCE = 120_000;

/** Each kind once, so that even a short run meets them all, and then at random by weight. */
function draw(weights, seed) {
  const kinds = Object.entries(weights).flatMap(([kind, weight]) => Array(weight).fill(kind));
  const random = fc.sample(fc.constantFrom(...kinds), { seed, numRuns: 5000, unbiased: true });
  return [...Object.keys(weights), ...random];
}

/** A phone that can be killed at any moment, and whose calls are dropped or lose their answers. */
async function unreliablePhone(user, seed, met) {
  const fates = draw({ answerLost: 1, dropped: 1, arrives: 6 }, seed);
  const phone = {
    fates,
    /** The mirror works in order, so a read ends after every write before it. */
    saved: () => phone.session.mirror.read('cache/nothing', z.null()),
    async restart(restored = []) {
      if (phone.session) await phone.saved().then(phone.kill);
      for (const [key, text] of restored) phone.handset.storage.entries.set(key, text);
      Object.assign(phone, await openApp(user, { handset: phone.handset }));
      const { call } = phone.session;
      phone.session.call = async (...args) => {
        const fate = fates.shift();
        met.push(fate);
        if (fate === 'arrives') return call(...args);
        if (fate === 'answerLost') await call(...args).catch(() => {});
        throw new AppError('offline');
      };
      await phone.saved();
    },
  };
  await phone.restart();
  return phone;
}

async function bookAndHandOver(phone, codes, seed, met) {
  const steps = draw({ restart: 1, bookingAnswersLost: 1, wait: 8, next: 30 }, seed);
  const sent = () => until(bookingOutbox(phone.session), items => items.length === 0, PATIENCE);
  const bookingIds = [];
  for (const [index, code] of codes.entries()) {
    // A step comes before its booking, so that the last booking finds the outbox loaded.
    const step = index > 0 && steps[index - 1];
    met.push(step);
    if (step === 'wait') await sent();
    if (step === 'restart') await phone.restart();
    if (step === 'bookingAnswersLost') {
      const unsent = [...phone.handset.storage.entries].filter(([key]) => key.includes('/unsent/'));
      await sent().then(() => phone.restart(unsent));
    }
    bookingIds.push((await saveBooking(phone.session, bookingFor(code))).id);
  }
  await sent();
  const input = { requestId: crypto.randomUUID(), courier: 'Suresh', bookingIds };
  return (await retry(() => handOverBox(phone.session, input), 30)).boxId;
}

async function scanAndClose(phone, boxId, codes, seed, met) {
  const steps = draw({ wait: 16, restart: 1, next: 23 }, seed);
  await openBySheet(phone, boxId);
  for (const [index, code] of codes.entries()) {
    const tried = receivingOf(phone.session).scan([code]);
    met.push(steps[index]);
    await until(scanLogOf(phone.session), ({ scans }) => scans.some(it => it.id === code));
    if (steps[index] === 'wait') await tried;
    if (steps[index] === 'restart') await phone.restart();
  }
  const [log, receiving] = [scanLogOf(phone.session), receivingOf(phone.session)];
  await until(receiving.openBox, isWhole, PATIENCE);
  for (let tries = 0; log.unsentCount() > 0 && tries < 100; tries++) await log.askAgain('failed');
  phone.fates.unshift('answerLost');
  return retry(receiving.close, 30);
}

/** Takes bookings from a client's phone to a closed box, and counts what the server ends up with. */
export async function boxThroughFaults({ client, agent }, size) {
  const seed = Number(process.env.VIALINE_SEED ?? 17);
  const codes = labelled('FX', size).map(it => it.code);
  const met = [];
  const centre = await unreliablePhone(client, seed, met);
  const boxId = await bookAndHandOver(centre, codes, seed + 1, met);
  const desk = await unreliablePhone(agent, seed + 2, met);
  const box = await scanAndClose(desk, boxId, codes, seed + 3, met);

  const tally = async (query, field) => countBy((await query.get()).docs, it => it.get(field));
  return {
    met: countBy(met, String),
    box,
    stored: {
      boxes: await tally(db.collection('boxes'), 'state'),
      bookings: await tally(db.collection('bookings'), 'state'),
      samples: await tally(db.collection('samples'), 'status'),
      events: await tally(db.collectionGroup('events'), 'kind'),
      news: await tally(db.collection('notifications').where('userId', '==', client.id), 'title'),
    },
  };
}

export const storedAfterBox = size => ({
  boxes: { closed: 1 },
  bookings: { accepted: size },
  samples: { received: size },
  events: { register: size, receive: size },
  news: { 'Sample received': size },
});
