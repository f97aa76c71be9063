import fc from 'fast-check';
import { z } from 'zod';

import { userRoot } from '@/services/storage/layout';
import { createMirror } from '@/services/storage/mirror';
import { memoryStorage } from '@/test/support/handset';

let storage, mirror;
function newPhone() {
  storage = memoryStorage();
  mirror = createMirror(storage, 'u1');
}
beforeEach(newPhone);

const keyOf = name => userRoot('u1') + name;
const read = name => mirror.read(name, z.any());
const readAll = async prefix => {
  const { entries, damaged } = await mirror.readAll(prefix, z.string());
  return { entries: [...entries], damaged };
};

test('an entry of over 2 MB reopens whole, emoji and all, and is one key when it shrinks', async () => {
  const large = 'मीरा'.repeat(100_000) + '🧪'.repeat(600_000);
  await mirror.write('cache/samples', large);
  mirror = createMirror(storage, 'u1');
  expect((await read('cache/samples')) === large).toBe(true);
  expect((await readAll('cache/')).entries.map(([, text]) => text === large)).toEqual([true]);
  await mirror.write('cache/samples', 'small');
  expect(storage.entries.size).toBe(1);
});

test('any value that is cut short anywhere reads as missing, even a number', () =>
  fc.assert(
    fc.asyncProperty(fc.oneof(fc.nat(), fc.string(), fc.object()), fc.nat(), async (value, at) => {
      newPhone();
      await mirror.write('kept/value', value);
      expect(JSON.stringify(await read('kept/value'))).toBe(JSON.stringify(value));
      const stored = storage.entries.get(keyOf('kept/value'));
      storage.entries.set(keyOf('kept/value'), stored.slice(0, at % stored.length));
      expect(await read('kept/value')).toBeNull();
      expect((await mirror.readAll('kept/', z.any())).damaged).toEqual(['kept/value']);
    })
  ));

test('a value of another shape reads as missing, and a storage error is not taken for that', async () => {
  await mirror.write('kept/draft', 7);
  expect(await mirror.read('kept/draft', z.string())).toBeNull();
  jest.spyOn(storage, 'multiGet').mockRejectedValue(new Error('busy'));
  await expect(read('kept/draft')).rejects.toThrow('busy');
  await expect(readAll('kept/')).rejects.toThrow('busy');
});

test('all entries under a prefix come in one read, in order, with the damaged ones named', async () => {
  const values = { 'a/4': 'four', 'a/1': 'one', 'a/2': 2, 'a/3': 'three', 'b/1': 'other' };
  await mirror.writeMany(Object.entries(values).map(([name, it]) => [`cache/${name}`, it]));
  // On iOS, an app that is killed while an entry shrinks can be left with no value for it.
  storage.entries.set(keyOf('cache/a/3'), null);
  const reads = jest.spyOn(storage, 'multiGet');
  expect(await readAll('cache/a/')).toEqual({
    entries: [
      ['cache/a/1', 'one'],
      ['cache/a/4', 'four'],
    ],
    damaged: ['cache/a/2', 'cache/a/3'],
  });
  expect(reads).toHaveBeenCalledTimes(1);
});

test('writes and removals take effect together, even if the app dies after the first write', async () => {
  await mirror.write('cache/old', 'old');
  const writes = jest.spyOn(storage, 'multiSet');
  jest.spyOn(storage, 'multiRemove').mockResolvedValue();
  await mirror.writeMany([
    ['cache/old', null],
    ['cache/new', 'new'],
  ]);
  expect(writes).toHaveBeenCalledTimes(1);
  expect(await readAll('cache/')).toEqual({ entries: [['cache/new', 'new']], damaged: [] });
});

test('on a full phone the cache gives way, and the menu and outbox never do', async () => {
  await mirror.write('cache/samples', 'x'.repeat(600));
  await mirror.write('kept/menu', 'menu');
  storage.capacity = 700;
  await mirror.write('unsent/outbox', 'y'.repeat(300));
  await expect(mirror.write('unsent/outbox', 'y'.repeat(900))).rejects.toThrow('out of space');
  await mirror.write('cache/cursor', 'past the rows that have gone');
  const names = ['cache/samples', 'cache/cursor', 'kept/menu', 'unsent/outbox'];
  expect(await Promise.all(names.map(read))).toEqual([null, null, 'menu', 'y'.repeat(300)]);
});

test.each([true, false])(
  "a wipe takes only this user's data (keeping unsent: %s)",
  async keepUnsent => {
    await createMirror(storage, 'u10').write('cache/samples', 'theirs');
    await Promise.all(
      ['cache/samples', 'kept/draft', 'unsent/outbox'].map(name => mirror.write(name, 'mine'))
    );
    await mirror.wipe({ keepUnsent });
    await mirror.write('cache/samples', 'a late save');
    expect([...storage.entries.keys()]).toEqual([
      `${userRoot('u10')}cache/samples`,
      ...(keepUnsent ? [keyOf('unsent/outbox')] : []),
    ]);
  }
);
