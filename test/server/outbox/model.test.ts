import fc from 'fast-check';
import { runTransaction } from 'firebase/firestore';

import { readBytes, readyFile, sha256Of } from '@/functions/media/files';
import { AppError } from '@/lib/errors';
import { messageOutbox, sendMessage } from '@/services/chat/send';
import { mediaOf } from '@/services/session/session';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { picked, storedMessages, storedThread } from '@/test/support/chat';
import { freshLab } from '@/test/support/lab';
import { KB, pdfOfSize } from '@/test/support/media';

// Every request still goes to the emulators. These only let the test lose some, and skip the waits.
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  runTransaction: jest.fn(),
}));
jest.mock('@/lib/backoff', () => ({ ...jest.requireActual('@/lib/backoff'), backoff: () => 1 }));

afterAll(closeApps);

const weighted = weights =>
  fc.oneof(
    ...Object.entries(weights).map(([value, weight]) => ({ arbitrary: fc.constant(value), weight }))
  );
const draw = (weights, numRuns) => fc.sample(weighted(weights), { numRuns, unbiased: true });

const STEPS = draw(
  { text: 160, file: 6, writeWhenFull: 5, sendWhenFull: 3, restart: 4, wait: 14 },
  640
);
const FATES = draw({ arrives: 8, dropped: 1, answerLost: 1 }, 1000);

test('500 messages through drops, lost answers, restarts and a full store: each once, in order', async () => {
  const lab = await freshLab();
  const account = lab.lakeview.id;
  const met = {};
  const meet = event => (met[event] = (met[event] ?? 0) + 1);

  let requests = 0;
  const unreliable =
    request =>
    async (...args) => {
      const fate = FATES[requests++ % FATES.length];
      meet(fate);
      if (fate === 'arrives') return request(...args);
      if (fate === 'answerLost') await request(...args).catch(() => {});
      throw new AppError('offline');
    };
  runTransaction.mockImplementation(
    unreliable(jest.requireActual('firebase/firestore').runTransaction)
  );

  let app;
  async function restart() {
    await app?.kill();
    app = await openApp(lab.client, { handset: app?.handset });
    const media = mediaOf(app.session);
    media.put = unreliable(media.put);
    messageOutbox(app.session);
  }

  /** The model: whatever the outbox accepted, in that order. */
  const accepted = [];
  async function write(text, bytes) {
    const file = bytes && (await picked(app, 'report.pdf', bytes));
    await sendMessage(app.session, account, { text }, file);
    accepted.push([text, bytes ? sha256Of(bytes) : null]);
  }
  const waitUntilLeft = count => until(messageOutbox(app.session), items => items.length <= count);
  async function whenFull(work) {
    app.handset.storage.capacity = 0;
    await work();
    app.handset.storage.capacity = Infinity;
  }

  const actions = {
    restart,
    text: write,
    file: text => write(text, pdfOfSize(KB)),
    wait: () => waitUntilLeft(3),
    writeWhenFull: text => whenFull(() => expect(write(text)).rejects.toThrow('out of space')),
    // The phone cannot note what it has sent, so all of it goes again.
    sendWhenFull: () => whenFull(() => waitUntilLeft(0).then(restart)),
  };
  await restart();
  for (const [index, step] of STEPS.entries()) {
    meet(step);
    await actions[step](`Step ${index}`);
  }
  await write('The last');
  await waitUntilLeft(0);

  const arrived = (await storedMessages(account)).map(async ({ body, attachmentPath }) => [
    body,
    attachmentPath && sha256Of(await readBytes(await readyFile(attachmentPath))),
  ]);
  expect(await Promise.all(arrived)).toEqual(accepted);
  expect(accepted.length).toBeGreaterThanOrEqual(500);
  for (const event of [...Object.keys(actions), 'dropped', 'answerLost']) {
    expect(met[event]).toBeGreaterThan(2);
  }
  await eventually(async () =>
    expect((await storedThread(account)).unread.support.count).toBe(accepted.length)
  );
}, 300_000);
