import fc from 'fast-check';
import { z } from 'zod';

import { FORMAT } from '@/lib/format';
import { migratePhone } from '@/services/migration/migrate-phone';
import { parseKey, rootOf } from '@/services/storage/layout';
import { createMirror } from '@/services/storage/mirror';
import { FROZEN_FORMATS, frozenPhone } from '@/test/support/frozen';
import { openStored } from '@/test/support/stored-phone';

const FROZEN = frozenPhone(1);
const { user } = FROZEN;
const oldKey = name => `${rootOf(1)}${user.id}/${name}#0`;
const oldValue = name => JSON.parse(FROZEN.handset.storage.entries.get(oldKey(name)));
const payloads = items => items.map(item => item.payload);

async function migrated() {
  const { handset } = frozenPhone(1);
  expect(await migratePhone(handset.storage)).toBeNull();
  return handset;
}

test.each(FROZEN_FORMATS)('a phone of format %s keeps its work and its files', async format => {
  const { handset, user } = frozenPhone(format);
  expect(await migratePhone(handset.storage)).toBeNull();
  const { unsent, ...found } = await openStored(handset, user);
  expect(found).toMatchObject({
    profile: { id: user.id },
    draft: { text: 'Can you add a', sampleCode: 'LV-1002' },
    quote: { recipientName: 'Half typed' },
    lost: [],
  });
  expect([unsent.messages, unsent.quotes, unsent.handovers].map(it => it.length)).toEqual([
    4, 3, 2,
  ]);
  expect(handset.device.files.contents).toEqual(frozenPhone(format).handset.device.files.contents);
});

test('a phone that 1.1.0 left opens whole, without its caches', async () => {
  const handset = await migrated();
  const found = await openStored(handset, user);

  expect(found).toMatchObject({
    profile: { id: user.id, email: user.email },
    draft: { text: 'Can you add a', sampleCode: 'LV-1002' },
    quote: oldValue('kept/quote'),
    downloads: oldValue('kept/downloads'),
    lost: [],
  });
  for (const kind of ['messages', 'quotes']) {
    expect(payloads(found.unsent[kind])).toMatchObject(payloads(oldValue(`unsent/${kind}`)));
  }
  expect(payloads(found.unsent.handovers)).toEqual(
    payloads(oldValue('unsent/handovers')).map(({ id, samples }, n) => ({
      id,
      kind: ['send', 'download'][n],
      at: null,
      samples: samples.map(sample => ({ ...sample, mobile: null })),
    }))
  );
  for (const name of ['plain-reports', 'test-usage', 'announced/notifications']) {
    expect(await found.session.mirror.read(`kept/${name}`, z.any())).toEqual(
      oldValue(`kept/${name}`)
    );
  }
  expect(handset.device.files.contents).toEqual(FROZEN.handset.device.files.contents);
  const left = [...handset.storage.entries.keys()].map(parseKey);
  expect(left.filter(it => it.format !== FORMAT || it.name.startsWith('cache/'))).toEqual([]);
});

test('a draft and an unsent message get their sample’s id from the old cache, or no link', async () => {
  const { id } = oldValue('cache/samples').rows.find(it => it.code === 'LV-1002');
  for (const sampleId of [id, null]) {
    const { handset } = frozenPhone(1);
    if (!sampleId) handset.storage.entries.delete(oldKey('cache/samples'));
    await migratePhone(handset.storage);
    const { draft, unsent } = await openStored(handset, user);
    const mention = { sampleId, sampleCode: 'LV-1002' };
    expect([draft, ...payloads(unsent.messages).filter(it => it.sampleCode)]).toMatchObject([
      mention,
      mention,
    ]);
  }
});

test('what the rules refused an old app is tried again, and other refusals stand', async () => {
  const { handset } = frozenPhone(1);
  const [refused, second] = oldValue('unsent/messages');
  expect(refused.failure).not.toBeNull();
  const items = [refused, { ...second, failure: 'This is too large to send.' }];
  handset.storage.entries.set(oldKey('unsent/messages'), JSON.stringify(items));
  await migratePhone(handset.storage);
  const { unsent } = await openStored(handset, user);
  expect(unsent.messages.map(it => it.failure)).toEqual([null, 'This is too large to send.']);
});

test('the items of a user who was signed out by force are migrated too', async () => {
  const { handset } = frozenPhone(1);
  for (const [key, text] of [...handset.storage.entries]) {
    if (key.includes('/unsent/')) handset.storage.entries.set(key.replace(user.id, 'away'), text);
  }
  await migratePhone(handset.storage);
  const { unsent } = await openStored(handset, { ...user, id: 'away' });
  expect(unsent).toEqual((await openStored(handset, user)).unsent);
  expect(unsent.messages).toHaveLength(4);
});

test('cut off at each key that it writes or removes, and run again, it ends the same', async () => {
  const expected = (await migrated()).storage.entries;
  const { storage } = frozenPhone(1).handset;
  let cuts = 0;
  for (; ; cuts++) {
    storage.entries = new Map(FROZEN.handset.storage.entries);
    let left = cuts;
    // Last key first: only Android makes a call's changes all at once.
    const dying = method => async changes => {
      for (const change of [...changes].reverse()) {
        if (left-- <= 0) throw new Error('killed');
        await storage[method]([change]);
      }
    };
    const doomed = { ...storage, multiSet: dying('multiSet'), multiRemove: dying('multiRemove') };
    if ((await migratePhone(doomed)) === null) break;
    expect(await migratePhone(storage)).toBeNull();
    expect(storage.entries).toEqual(expected);
  }
  expect(cuts).toBeGreaterThan(FROZEN.handset.storage.entries.size);
});

test('a phone with no byte to spare is migrated, and one that cannot write loses nothing', async () => {
  const expected = (await migrated()).storage.entries;
  const full = frozenPhone(1).handset.storage;
  full.capacity = Buffer.byteLength([...full.entries.values()].join(''));
  expect([await migratePhone(full), full.entries]).toEqual([null, expected]);

  const { storage } = frozenPhone(1).handset;
  storage.capacity = 0;
  expect(await migratePhone(storage)).toBe('not_migrated');
  storage.capacity = Infinity;
  expect([await migratePhone(storage), storage.entries]).toEqual([null, expected]);
});

test('a phone whose only spare room is its samples is migrated with its links', async () => {
  const [storage, roomy] = [frozenPhone(1), frozenPhone(1)].map(it => it.handset.storage);
  const others = [...storage.entries.keys()].filter(key =>
    /\/cache\/(?!samples)|\/kept\/menu/.test(key)
  );
  await Promise.all([storage, roomy].map(it => it.multiRemove(others)));
  expect(await migratePhone(roomy)).toBeNull();
  const expected = roomy.entries;
  storage.capacity = Buffer.byteLength([...storage.entries.values()].join(''));
  expect([await migratePhone(storage), storage.entries]).toEqual([null, expected]);
});

test('an entry of many parts is joined in their order', async () => {
  const { storage } = frozenPhone(1).handset;
  const key = `${rootOf(1)}${user.id}/kept/long`;
  const parts = [...'"abcdefghijk"'];
  await storage.multiSet(parts.map((part, at) => [`${key}#${at}`, part]).sort());
  await storage.multiSet([[key, String(parts.length)]]);
  await migratePhone(storage);
  expect(await createMirror(storage, user.id).read('kept/long', z.string())).toBe('abcdefghijk');
});

test('of an old outbox that was cut short, the whole items are kept and the loss is told', async () => {
  const items = oldValue('unsent/messages');
  items[0].payload.body = 'Looks like an item: },{"payload":{"id":"x"}}]';
  const text = JSON.stringify(items);
  const ends = items.map((_, at) => JSON.stringify(items.slice(0, at + 1)).length - 1);
  const { handset } = frozenPhone(1);
  await fc.assert(
    fc.asyncProperty(fc.nat(text.length - 1), async length => {
      handset.storage.entries = new Map(FROZEN.handset.storage.entries);
      handset.storage.entries.set(oldKey('unsent/messages'), text.slice(0, length));
      await migratePhone(handset.storage);
      const { unsent, lost } = await openStored(handset, user);
      const whole = items.filter((_, at) => ends[at] <= length);
      expect(payloads(unsent.messages)).toMatchObject(payloads(whole));
      expect(lost).toMatchObject([{ count: null, wording: { many: 'messages' } }]);
    }),
    { numRuns: 60, examples: [0, 1, 2, 5, 12, 13].map(past => [ends[1] + past]) }
  );
});
