import { mediaCalls } from '@/lib/contract/media';
import { reportCalls } from '@/lib/contract/reports';
import { sampleCalls } from '@/lib/contract/samples';
import { closeApps } from '@/test/support/app';
import { CLIENTS, everyCaller, EVERYONE, STAFF, whoMayCall } from '@/test/support/callers';
import { freshLab } from '@/test/support/lab';

let callers;
beforeAll(async () => {
  callers = await everyCaller(await freshLab());
});
afterAll(closeApps);

test('who may call samples', async () => {
  expect(await whoMayCall(callers, sampleCalls)).toEqual({
    register: STAFF,
    move: STAFF,
    receiveByCode: STAFF,
    edit: STAFF,
    transfer: STAFF,
    withdrawReport: STAFF,
    remind: STAFF,
    resolve: EVERYONE,
    recordHandover: CLIENTS,
    markAllRead: CLIENTS,
  });
});

test('who may call reports', async () => {
  expect(await whoMayCall(callers, reportCalls)).toEqual({
    prepare: STAFF,
    publish: STAFF,
    publishMany: STAFF,
    match: STAFF,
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
