import {
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  truncateSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { range } from 'es-toolkit/math/range';

import { openFeed } from '@/connector/feed';
import { openSpool } from '@/connector/spool';
import { MAX_BATCH_BYTES, MAX_BATCH_ITEMS } from '@/lib/feed/protocol';
import { HOUR } from '@/lib/time';
import { eventually } from '@/test/support/app';
import {
  closeConnectors,
  hl7,
  labConnection,
  newFeed,
  newFolder,
  openConnector,
} from '@/test/support/connector';

let feed, data;
beforeEach(async () => void ([feed, data] = [await newFeed(), newFolder()]));
afterEach(closeConnectors);

const numbered = count => range(1, count + 1).map(id => hl7(id));
const itemFile = (folder, number) => join(data, folder, `${String(number).padStart(12, '0')}.item`);
const start = () => openConnector(feed, { DATA_FOLDER: data });
const drained = () => eventually(() => expect(readdirSync(join(data, 'queue'))).toEqual([]));

async function queue(messages) {
  const spool = await openSpool(data, () => {});
  for (const text of messages) await spool.add({ kind: 'message', bytes: Buffer.from(text) });
}

test('a backlog goes in batches, in order, and before what comes after it', async () => {
  const backlog = numbered(MAX_BATCH_ITEMS + 30);
  await queue(backlog);
  await labConnection((await start()).port).send(hl7('new'));
  await drained();
  expect(feed.texts()).toEqual([...backlog, hl7('new')]);
  expect(feed.batches[0]).toBe(MAX_BATCH_ITEMS);
});

test('no more than a batch is held at once, and a larger item goes alone', async () => {
  const sizes = [0.4, 0.4, 0.4, 1.1, 0.1, 0.1];
  await queue(sizes.map((share, id) => hl7(id, 'x'.repeat(share * MAX_BATCH_BYTES))));
  await start();
  await drained();
  expect(feed.batches).toEqual([2, 1, 1, 2]);
});

test.each([
  [{ status: 401 }, 'does not know FEED_KEY'],
  [{ status: 404 }, 'there is no feed at FEED_URL'],
  [{ status: 409 }, 'being upgraded'],
  [{ status: 429 }, 'asked for a pause'],
  [{ status: 500, body: 'Divya Iyer' }, 'HTTP 500'],
  [{ status: 307, headers: { Location: '/feed/elsewhere' } }, 'HTTP 307'],
  [{ status: 200, body: '<html>Welcome</html>' }, 'is not the feed'],
  [{ status: 200 }, 'is not the feed'],
])('%j is waited out, and logged once without patient or key', async (answer, words) => {
  let failures = 0;
  feed.spoil = items => items.length > 0 && failures++ < 4 && answer;
  await queue(numbered(5));
  const { log } = await start();
  await eventually(() => expect(log()).toContain('Sending works again.'));
  await drained();
  expect(feed.texts()).toEqual(numbered(5));
  expect(log().split(words)).toHaveLength(2);
  expect(log()).not.toMatch(new RegExp(`Divya|Iyer|UH4471|${feed.key}`));
});

test('the pause that the server asks for is the one taken', async () => {
  feed.spoil = () => ({ status: 429, headers: { 'Retry-After': '7' } });
  const asking = openFeed(feed, new AbortController().signal).orders();
  await expect(asking).rejects.toMatchObject({ waitMs: 7000 });
});

test('an item whose answer was lost is sent again', async () => {
  feed.spoil = items => items.length > 0 && feed.items.length === 0 && 'lose';
  await queue([hl7(1)]);
  await start();
  await drained();
  expect(feed.texts()).toEqual([hl7(1), hl7(1)]);
});

test.each([400, 413])(
  'an item refused with %i is kept aside, and can be put back',
  async status => {
    feed.spoil = items => items.some(({ bytes }) => String(bytes) === hl7(4)) && { status };
    await queue(numbered(9));
    const connector = await start();
    await eventually(() => expect(feed.heartbeats.at(-1)).toMatchObject({ queued: 0, refused: 1 }));
    expect(feed.texts()).toEqual(numbered(9).filter(text => text !== hl7(4)));
    expect(readFileSync(itemFile('refused', 4), 'utf8')).toContain(hl7(4));

    await connector.stop();
    feed.spoil = () => null;
    renameSync(itemFile('refused', 4), itemFile('queue', 4));
    await start();
    await drained();
    expect(feed.texts().slice(8)).toEqual([hl7(4)]);
  }
);

test('a damaged item is kept aside, and one that was never finished is dropped', async () => {
  await queue(numbered(3));
  truncateSync(itemFile('queue', 2), 60);
  writeFileSync(`${itemFile('queue', 4)}.part`, '{"kind":"mess');
  await start();
  await drained();
  expect(feed.texts()).toEqual([hl7(1), hl7(3)]);
  expect(readdirSync(join(data, 'refused'))).toHaveLength(1);
});

test('heartbeats say how much waits and for how long, and an item taken away blocks nothing', async () => {
  feed.spoil = items => items.length > 0 && { status: 503 };
  await queue(numbered(2));
  const earlier = new Date(Date.now() - 2 * HOUR);
  utimesSync(itemFile('queue', 1), earlier, earlier);
  const { log } = await start();
  await eventually(() => expect(feed.heartbeats.length).toBeGreaterThan(1));
  expect(feed.heartbeats[0]).toMatchObject({ queued: 2, refused: 0 });
  expect(Math.round(feed.heartbeats[0].oldestMs / HOUR)).toBe(2);

  rmSync(itemFile('queue', 1));
  await eventually(() => expect(log()).toContain('was taken out of the queue'));
  feed.spoil = () => null;
  await eventually(() =>
    expect(feed.heartbeats.at(-1)).toMatchObject({ queued: 0, oldestMs: null })
  );
  expect(feed.texts()).toEqual([hl7(2)]);
});
