import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { signalRef } from '@/functions/calls/records';
import { ringerCalls, voiceCalls } from '@/lib/calls/contract';
import { createCall } from '@/services/session/call-function';
import { withFormat } from '@/services/session/format';
import { closeApps } from '@/test/support/app';
import { everyCaller, EVERYONE, whoMay, whoMayCall } from '@/test/support/callers';
import { age, lastCall, startRinging, storedCalls } from '@/test/support/calls';
import { freshLab } from '@/test/support/lab';

const HANDSHAKE = { sdp: 'v=0', candidates: ['address'] };

let lab, callers, callId;
beforeAll(async () => {
  lab = await freshLab();
  callers = await everyCaller(lab);
});
afterAll(closeApps);

const ask = (name, action, input) =>
  createCall(callers[name].functions)(voiceCalls[action], { callId, answer: HANDSHAKE, ...input });
const refusal = (...request) => ask(...request).catch(error => error.kind);
const signal = (db, name) => doc(db, 'calls', callId, 'signals', name);
const readers = name => whoMay(callers, ({ db }) => getDoc(signal(db, name)));
const writers = name =>
  whoMay(callers, ({ db }) => setDoc(signal(db, name), withFormat(HANDSHAKE)));

async function ring() {
  callId = await startRinging(createCall(callers.owner.functions), lab.lakeview.id);
}

test('who may call calls', async () => {
  expect(await whoMayCall(callers, { ...voiceCalls, ...ringerCalls })).toEqual({
    place: EVERYONE,
    ring: EVERYONE,
    accept: EVERYONE,
    sendEvent: EVERYONE,
    ringOut: EVERYONE,
  });
});

test('signalling is read by the two people on the call, and each writes their own', async () => {
  await ring();
  expect(await readers('offer')).toEqual(['owner']);
  expect(await writers('offer')).toEqual(['owner']);
  expect(await writers('answer')).toEqual([]);

  expect((await ask('admin', 'ring')).offer).toEqual({ sdp: 'v=0', candidates: [] });
  expect(await ask('agent', 'accept')).toEqual(HANDSHAKE);
  expect(await writers('answer')).toEqual(['agent']);
  expect(await writers('offer')).toEqual(['owner']);
  expect(await writers('other')).toEqual([]);
  for (const name of ['offer', 'answer']) expect(await readers(name)).toEqual(['owner', 'agent']);
  for (const forbidden of [
    ({ db }) => getDocs(collection(db, 'calls', callId, 'signals')),
    ({ db }) => deleteDoc(signal(db, 'offer')),
    ({ db }) => updateDoc(doc(db, 'calls', callId), withFormat({ state: 'ended' })),
  ]) {
    expect(await whoMay(callers, forbidden)).toEqual([]);
  }

  const shapes = {
    plain: {},
    extraField: { note: 'x' },
    noDescription: { sdp: null },
    longDescription: { sdp: 'x'.repeat(20_001) },
    manyAddresses: { candidates: Array(101).fill('x') },
    longAddress: { candidates: ['x'.repeat(100_001)] },
  };
  const write = fields =>
    setDoc(signal(callers.owner.db, 'offer'), withFormat({ ...HANDSHAKE, ...fields }));
  expect(await whoMay(shapes, write)).toEqual(['plain']);

  await age(60);
  expect(await writers('offer')).toEqual([]);
  await age(-60);
  await ask('agent', 'sendEvent', { event: 'hangUp' });
  expect(await writers('offer')).toEqual([]);
});

test('of phones that accept at once, one gets the call and only its answer is stored', async () => {
  await ring();
  // Two of these are the same agent's.
  const phones = ['agent', 'agent', 'admin'];
  const accept = n => refusal(phones[n], 'accept', { answer: { ...HANDSHAKE, sdp: `phone ${n}` } });
  const race = () => Promise.all(phones.map((_, n) => accept(n)));

  const answers = await race();
  expect(answers.filter(Boolean)).toEqual(['conflict', 'conflict']);
  expect(await race()).toEqual(answers);
  const winner = answers.indexOf(null);
  expect((await signalRef(callId, 'answer').get()).get('sdp')).toBe(`phone ${winner}`);
  expect(await lastCall()).toMatchObject({ state: 'active', answeredBy: lab[phones[winner]].id });
  expect(await writers('answer')).toEqual([phones[winner]]);
  await ask('owner', 'sendEvent', { event: 'hangUp' });
  expect(await writers('answer')).toEqual([]);
});

test('nobody places, takes or ends a call that is not theirs', async () => {
  await ring();
  const to = clientAccountId => ({ callId: 'new', clientAccountId });
  expect(await refusal('otherAccount', 'place', to(lab.lakeview.id))).toBe('not_found');
  expect(await refusal('agent', 'place', to('nowhere'))).toBe('not_found');
  expect(await refusal('agent', 'place', to(lab.northside.id))).toBe('conflict');
  expect(await refusal('agent', 'place', { clientAccountId: lab.lakeview.id })).toBe('conflict');
  expect(await refusal('otherAccount', 'sendEvent', { event: 'hangUp' })).toBe('not_found');
  for (const action of ['ring', 'accept']) {
    expect(await refusal('otherAccount', action)).toBe('not_found');
    for (const name of ['owner', 'colleague']) expect(await refusal(name, action)).toBe('conflict');
  }

  expect(await refusal('demoted', 'accept')).toBe('locked');
  await ask('agent', 'accept');
  for (const name of ['colleague', 'admin']) await ask(name, 'sendEvent', { event: 'hangUp' });
  expect(await lastCall()).toMatchObject({ state: 'active', answeredBy: lab.agent.id });
});

test('a user rings with one call at a time', async () => {
  await ring();
  await ring();
  expect((await storedCalls()).slice(-2).map(call => call.state)).toEqual(['ended', 'ringing']);
  await ask('owner', 'sendEvent', { event: 'hangUp' });
});
