import { collection, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';

import { deletionCalls } from '@/lib/deletion/contract';
import { peopleCalls } from '@/lib/people/contract';
import { closeApps } from '@/test/support/app';
import { everyCaller, EVERYONE, STAFF, whoMay, whoMayCall } from '@/test/support/callers';
import { freshLab } from '@/test/support/lab';

let callers;
beforeAll(async () => {
  callers = await everyCaller(await freshLab());
});
afterAll(closeApps);

test('who may call people', async () => {
  expect(await whoMayCall(callers, { ...peopleCalls, ...deletionCalls })).toEqual({
    issueAccount: STAFF,
    editAccount: STAFF,
    setAccountActive: STAFF,
    issueUser: STAFF,
    editUser: STAFF,
    setUserDisabled: STAFF,
    signOutUser: STAFF,
    preparePasswordEmail: STAFF,
    notePasswordEmail: STAFF,
    renameSelf: EVERYONE,
    reportSignIn: EVERYONE,
    signOutOtherPhones: EVERYONE,
    countPersonalData: EVERYONE,
    copyOwnRecords: EVERYONE,
    requestDeletion: EVERYONE,
    withdrawDeletion: EVERYONE,
    markRefusalRead: EVERYONE,
    recordDeletion: ['admin'],
    correctDeletion: ['admin'],
    refuseDeletion: ['admin'],
    processDeletion: ['admin'],
  });
});

test('anyone may ask whether an id is a former user’s, and nobody may list or write them', async () => {
  expect(await whoMay(callers, ({ db }) => getDoc(doc(db, 'formerUsers/id')))).toEqual(
    Object.keys(callers)
  );
  expect(await whoMay(callers, ({ db }) => getDocs(collection(db, 'formerUsers')))).toEqual([]);
  expect(await whoMay(callers, ({ db }) => setDoc(doc(db, 'formerUsers/id'), {}))).toEqual([]);
});
