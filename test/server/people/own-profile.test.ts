import { addClient } from '@/dev/lab/people';
import { addSample, reportFor } from '@/dev/lab/samples';
import { db } from '@/functions/core/firestore';
import { PREF_OF_KIND } from '@/lib/notifications/notification';
import { peopleCalls } from '@/lib/people/contract';
import { nameSchema, roleAt } from '@/lib/people/profile';
import { NOTIFICATION_KINDS } from '@/lib/samples/news';
import { readStored } from '@/lib/stored';
import { prefOutbox, setNotifyPref } from '@/services/people/notify-prefs';
import { rename } from '@/services/people/own-profile';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { openLink } from '@/test/support/link';
import { deskOf, notificationsFor } from '@/test/support/tracking';

let lab;
beforeAll(async () => {
  lab = await freshLab();
});
afterAll(closeApps);

test('each toggle silences its own kind of news, and no other', async () => {
  const { lakeview, agent } = lab;
  const silenced = await Promise.all(
    NOTIFICATION_KINDS.map(async kind => {
      const { session } = await openApp(await addClient(lakeview));
      await setNotifyPref(session, PREF_OF_KIND[kind], false);
      await until(prefOutbox(session), unsent => unsent.length === 0);
      return { kind, user: session.user };
    })
  );

  const desk = deskOf(await openApp(agent));
  const sample = (...steps) => addSample({ clientAccountId: lakeview.id, steps });
  for (const move of ['receive', 'hold', 'reject'])
    await desk.move(move, await sample(), { reason: 'Clotted' });
  const received = await sample('receive');
  await desk.publish(received, await reportFor(received));

  for (const { kind, user } of silenced) {
    const heard = (await notificationsFor(user)).map(it => it.kind);
    expect(NOTIFICATION_KINDS.filter(it => !heard.includes(it))).toEqual([kind]);
  }
});

test('a switch that is changed on a failing link outlasts a restart, and its last state counts', async () => {
  const link = await openLink();
  const { session, handset, kill } = await openApp(lab.client, { link });
  link.cut();
  for (const [pref, on] of [
    ['received', false],
    ['onHold', false],
    ['onHold', true],
  ])
    await setNotifyPref(session, pref, on);
  expect(session.unsentCount()).toBe(2);
  await kill().finally(link.close);

  await openApp(lab.client, { handset });
  await eventually(() =>
    expect([...handset.storage.entries.keys()].join()).not.toContain('unsent/')
  );
  const stored = await db.doc(`users/${lab.client.id}`).get();
  expect(stored.get('notifyPrefs')).toMatchObject({ received: false, onHold: true });
});

test('an agent who takes the admin’s name is logged once, as an agent even after a promotion', async () => {
  const { id } = lab.agent;
  const [agent, admin] = await Promise.all([openApp(lab.agent), openApp(lab.admin)]);
  await rename(agent.session, lab.admin.displayName);
  await rename(agent.session, lab.admin.displayName);
  await admin.call(peopleCalls.editUser, { userId: id, role: 'admin' });

  const { docs } = await db.collection('auditLog').where('actorId', '==', id).get();
  expect(docs.map(it => it.data())).toMatchObject([
    { summary: 'Changed their own name', targetId: id },
  ]);
  const name = readStored(nameSchema, await db.doc(`names/${id}`).get());
  expect(name).toMatchObject({ displayName: lab.admin.displayName, role: 'admin' });
  expect(roleAt(name, docs[0].get('updatedAt').toMillis())).toBe('agent');
});
