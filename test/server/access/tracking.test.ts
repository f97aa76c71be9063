import { addSample } from '@/dev/lab/samples';
import { mediaCalls } from '@/lib/media/contract';
import { notificationCalls } from '@/lib/notifications/contract';
import { reportCalls } from '@/lib/reports/contract';
import { sampleCalls } from '@/lib/samples/contract';
import { createCall } from '@/services/session/call-function';
import { closeApps } from '@/test/support/app';
import { CLIENTS, everyCaller, EVERYONE, STAFF, whoMayCall } from '@/test/support/callers';
import { freshLab } from '@/test/support/lab';
import { request, storedSample } from '@/test/support/tracking';

let lab, callers;
beforeAll(async () => {
  lab = await freshLab();
  callers = await everyCaller(lab);
});
afterAll(closeApps);

test('who may call samples', async () => {
  expect(await whoMayCall(callers, sampleCalls)).toEqual({
    register: STAFF,
    checkCodes: STAFF,
    move: STAFF,
    receiveByCode: STAFF,
    edit: STAFF,
    addTests: STAFF,
    cancelTests: STAFF,
    cancelSample: STAFF,
    ask: CLIENTS,
    takeBackRequest: CLIENTS,
    acceptRequest: STAFF,
    declineRequest: STAFF,
    transfer: STAFF,
    markRecall: CLIENTS,
    withdrawReport: STAFF,
    remind: STAFF,
    resolve: EVERYONE,
    reopen: EVERYONE,
    recordHandover: CLIENTS,
  });
});

test('who may call notifications', async () => {
  expect(await whoMayCall(callers, notificationCalls)).toEqual({ markAllRead: CLIENTS });
});

test('who may call reports', async () => {
  expect(await whoMayCall(callers, reportCalls)).toEqual({
    prepare: STAFF,
    publish: STAFF,
    publishMany: STAFF,
    match: STAFF,
    editReported: STAFF,
    previewLetterhead: ['admin'],
    activateLetterhead: ['admin'],
  });
});

test('who may call media', async () => {
  expect(await whoMayCall(callers, mediaCalls)).toEqual({
    upload: EVERYONE,
    link: EVERYONE,
    remove: EVERYONE,
  });
});

test('an action that reads ahead of the check changes and tells nothing for a locked-out caller', async () => {
  const clientAccountId = lab.lakeview.id;
  const { id, code } = await addSample({ clientAccountId });
  const {
    parts: [report],
  } = await addSample({ clientAccountId, steps: ['receive', 'publish'] });
  for (const [caller, action, input] of [
    [callers.demoted, sampleCalls.move, { move: 'receive', samples: [{ id, seen: 'collected' }] }],
    [callers.demoted, sampleCalls.receiveByCode, { codes: [code] }],
    [callers.demoted, sampleCalls.receiveByCode, { codes: ['UNKNOWN-1'] }],
    [callers.disabled, mediaCalls.link, { path: report.plainPath }],
  ]) {
    await expect(createCall(caller.functions)(action, request(input))).rejects.toMatchObject({
      kind: 'locked',
    });
  }
  expect((await storedSample(id)).status).toBe('collected');
});
