import { createMirror } from '@/services/storage/mirror';
import { memoryStorage } from '@/test/support/handset';

let storage, mirror;
beforeEach(() => {
  storage = memoryStorage();
  mirror = createMirror(storage, 'u1');
});

test('an entry of over 2 MB reopens whole, emoji and all, and leaves nothing when it shrinks', async () => {
  const large = 'मीरा'.repeat(100_000) + '🧪'.repeat(600_000);
  await mirror.write('cache/samples', large);
  expect((await createMirror(storage, 'u1').read('cache/samples')) === large).toBe(true);
  await mirror.write('cache/samples', 'small');
  expect(storage.entries.size).toBe(2);
});

test('format 1 is what phones hold', async () => {
  await storage.multiSet([
    ['vialine/v1/u1/kept/draft', '2'],
    ['vialine/v1/u1/kept/draft#0', '{"text":'],
    ['vialine/v1/u1/kept/draft#1', '"hello"}'],
  ]);
  expect(await mirror.read('kept/draft')).toEqual({ text: 'hello' });
});

test('an entry whose value was lost as it was emptied reads as absent', async () => {
  await storage.multiSet([['vialine/v1/u1/unsent/messages', '1']]);
  expect(await mirror.read('unsent/messages')).toBeNull();
});

test('on a full phone the cache gives way, and the menu and outbox never do', async () => {
  await mirror.write('cache/samples', 'x'.repeat(600));
  await mirror.write('kept/menu', 'menu');
  storage.capacity = 700;
  await mirror.write('unsent/outbox', 'y'.repeat(300));
  await expect(mirror.write('unsent/outbox', 'y'.repeat(900))).rejects.toThrow('out of space');
  const entries = await Promise.all(
    ['cache/samples', 'kept/menu', 'unsent/outbox'].map(mirror.read)
  );
  expect(entries).toEqual([null, 'menu', 'y'.repeat(300)]);
});

test.each([true, false])(
  "a wipe takes only this user's data (keeping unsent: %s)",
  async keepUnsent => {
    const other = createMirror(storage, 'u10');
    await other.write('cache/samples', 'theirs');
    await Promise.all(
      ['cache/samples', 'kept/draft', 'unsent/outbox'].map(name => mirror.write(name, 'mine'))
    );
    await mirror.wipe({ keepUnsent });
    await mirror.write('cache/samples', 'a late save');
    const left = [...storage.entries.values()].filter(text => text.startsWith('"'));
    expect(left).toEqual(keepUnsent ? ['"theirs"', '"mine"'] : ['"theirs"']);
  }
);
