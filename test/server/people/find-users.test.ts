import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';

import { db } from '@/functions/core/firestore';
import { newProfile, writeProfile } from '@/functions/people/write';
import { userMatches } from '@/lib/people/name-keys';
import { createSignal } from '@/lib/signal';
import { oneUser, planUserSearch, someUsers } from '@/services/people/find-users';
import { rename } from '@/services/people/own-profile';
import { setUserDisabled } from '@/services/people/users';
import { closeApps, openApp, until } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';

const CROWD = 700;
const crowdId = number => `crowd-${number}`;

async function forCrowd(write) {
  for (const numbers of chunk(range(CROWD), 240)) {
    const batch = db.batch();
    for (const number of numbers) write(batch, number);
    await batch.commit();
  }
}

let lab, agent, admin;
beforeAll(async () => {
  lab = await freshLab();
  await forCrowd((batch, number) => {
    const [id, displayName] = [
      crowdId(number),
      `${number % 2 ? 'asha' : 'ASHA'} Kumar ${number + 100}`,
    ];
    const email = `desk${number}@crowd.example`;
    writeProfile(batch, newProfile({ ...lab.client, id, displayName, email }));
  });
  [agent, admin] = await Promise.all([openApp(lab.agent), openApp(lab.admin)]);
});
afterAll(async () => {
  await closeApps();
  await forCrowd((batch, number) => batch.delete(db.doc(`users/${crowdId(number)}`)));
});

async function search({ session }, typed) {
  const plan = await planUserSearch(session, typed);
  const read = await someUsers(session, plan).fetch();
  const names = read.filter(user => userMatches(user, typed)).map(user => user.displayName);
  return { names, read: read.length, complete: read.length < plan.limit };
}

test.each([
  ['sethi', 'Vikram Sethi'],
  ['kumar asha 799', 'asha Kumar 799'],
  ['desk698@crowd.example', 'ASHA Kumar 798'],
])('among 700 users, %j reads only the one that it finds', async (typed, name) => {
  for (const app of [agent, admin])
    expect(await search(app, typed)).toEqual({ names: [name], read: 1, complete: true });
});

test('the order ignores case, a full page is not the end, and only an admin finds staff', async () => {
  const { names, complete } = await search(agent, '');
  expect(names.slice(0, 3)).toEqual(['ASHA Kumar 100', 'asha Kumar 101', 'ASHA Kumar 102']);
  expect(complete).toBe(false);
  expect((await search(admin, '')).names[0]).toBe('Anita Desai');
  expect(await search(agent, 'anita')).toEqual({ names: [], read: 0, complete: true });
});

test('a user’s page and their team follow changes, and a new name is found at once', async () => {
  const { id, clientAccountId } = lab.labClient;
  const [page, team] = [createSignal(null), createSignal([])];
  const where = [['clientAccountId', '==', clientAccountId]];
  const stops = [
    oneUser(agent.session, id).follow(page.set),
    someUsers(agent.session, { where }).follow(team.set),
  ];
  await until(page, Boolean);
  await rename((await openApp(lab.labClient)).session, 'Vikram Zutshi');
  await setUserDisabled(admin.session, id, true);
  await until(team, ([user]) => user?.disabled);
  expect(await until(page, user => user.disabled)).toMatchObject({ displayName: 'Vikram Zutshi' });
  expect((await search(agent, 'zut')).names).toEqual(['Vikram Zutshi']);
  stops.forEach(stop => stop());
});
