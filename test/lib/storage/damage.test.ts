import fc from 'fast-check';

import { describeLosses } from '@/lib/outbox/losses';
import { draftOf } from '@/services/chat/draft';
import { downloadsOf } from '@/services/media/downloads';
import { migratePhone } from '@/services/migration/migrate-phone';
import { lossesOf } from '@/services/outbox/losses';
import { userRoot } from '@/services/storage/layout';
import { frozenPhone } from '@/test/support/frozen';
import { newHandset } from '@/test/support/handset';
import { openStored } from '@/test/support/stored-phone';

const { handset: healthy, user } = frozenPhone(1);
let before;
beforeAll(async () => {
  await migratePhone(healthy.storage);
  before = await openStored(healthy, user);
});

const OWN_WORK = /\/(unsent\/|kept\/draft\/|kept\/quote$)/;
const inHalf = text => text.slice(0, text.length / 2);
const keyOf = item => userRoot(user.id) + item.entry;
const allUnsent = ({ unsent }) => Object.values(unsent).flat();

function phoneWith(damage, keys) {
  const handset = newHandset();
  const { entries } = Object.assign(handset.storage, { entries: new Map(healthy.storage.entries) });
  healthy.device.files.contents.forEach((bytes, path) => handset.device.files.write(path, bytes));
  keys.forEach(key => entries.set(key, damage(entries.get(key))));
  return handset;
}

const damages = fc.oneof(
  fc.nat().map(at => text => text.slice(0, at % text.length)),
  fc.string().map(noise => () => noise),
  fc.constantFrom('[7]', '{}', '"x"').map(json => () => `${json.length}:${json}`),
  fc.constant(() => null)
);

test('whichever entry is damaged, it takes no other with it, and everything works again', () =>
  fc.assert(
    fc.asyncProperty(damages, async damage => {
      for (const key of healthy.storage.entries.keys()) {
        const handset = phoneWith(damage, [key]);
        const { session, queues, ...found } = await openStored(handset, user);

        const spared = allUnsent(before).filter(item => keyOf(item) !== key);
        expect(allUnsent(found)).toEqual(spared);
        expect(found.lost).toMatchObject(OWN_WORK.test(key) ? [{ count: 1 }] : []);
        expect(found.downloads).toEqual(key.endsWith('/downloads') ? [] : before.downloads);
        const savedFiles = await handset.device.files.list(`${user.id}/cache/media`);
        expect(savedFiles).toHaveLength(found.downloads.length);

        await queues.messages.add({ ...before.unsent.messages[0].payload, id: 'new' }, []);
        await draftOf(session, user.clientAccountId).change({ text: 'Again' });
        await downloadsOf(session).keep(before.downloads[0], new Uint8Array(1));
        const next = await openStored(handset, user);
        expect(next.unsent.messages.at(-1).payload.id).toBe('new');
        expect(next.draft.text).toBe('Again');
        expect(next.downloads).toContain(before.downloads[0]);
      }
    }),
    { numRuns: 10, examples: [[inHalf]] }
  ));

test('a loss is told at every start until it is acknowledged, and then its files go', async () => {
  const { messages, quotes } = before.unsent;
  const handset = phoneWith(inHalf, [messages[2], messages[3], quotes[0]].map(keyOf));
  await openStored(handset, user);
  const { session, lost } = await openStored(handset, user);
  expect(describeLosses(lost).message).toMatch(/2 messages may not[^]+1 change to a quote may not/);

  handset.storage.capacity = 0;
  await lossesOf(session).acknowledge(lost);
  expect([lossesOf(session).get(), (await openStored(handset, user)).lost]).toEqual([[], []]);
  expect(await handset.device.files.list(`${user.id}/unsent`)).toEqual([]);
});

test('a damaged draft and quote are told of, and acknowledging spares what was typed since', async () => {
  const keys = [...healthy.storage.entries.keys()].filter(key => /kept\/(draft|quote)/.test(key));
  const handset = phoneWith(inHalf, keys);
  const { session, lost } = await openStored(handset, user);
  expect(describeLosses(lost).message).toMatch(/begun in chat[^]+quote that you had begun/);

  await draftOf(session, user.clientAccountId).change({ text: 'Again' });
  await lossesOf(session).acknowledge(lost);
  expect(await openStored(handset, user)).toMatchObject({ lost: [], draft: { text: 'Again' } });
});

test('nobody is told to write again what they had discarded', async () => {
  const handset = phoneWith(inHalf, []);
  const { messages } = (await openStored(handset, user)).queues;
  await messages.markDiscarded(before.unsent.messages[0].payload);
  handset.storage.entries.set(keyOf(messages.items.get().at(-1)), '');
  const { lost, unsent } = await openStored(handset, user);
  expect([lost, unsent.messages]).toEqual([[], before.unsent.messages.slice(1)]);
});
