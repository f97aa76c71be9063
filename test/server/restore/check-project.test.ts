import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { PROJECT_ID } from '@/dev/addresses';
import { addMessages } from '@/dev/lab/chat';
import declared from '@/firestore.indexes.json';
import { db } from '@/functions/core/firestore';
import { writeStoredFormat } from '@/functions/core/format';
import * as source from '@/functions/index';
import { FORMAT } from '@/lib/format';
import { ALL_CHECKS, runChecks } from '@/scripts/project-checks';
import { readActLog } from '@/scripts/support/act-log';
import { isEmulated } from '@/scripts/support/project';
import { inPages, standInForGoogle } from '@/test/support/google-stand-in';
import { clearProject, freshLab } from '@/test/support/lab';
import { withoutTriggers } from '@/test/support/triggers';

const PROJECT = `projects/${PROJECT_ID}`;
const PLACE = `${PROJECT}/locations/asia-south1`;
const DATABASE = `${PROJECT}/databases/(default)`;
const ACCOUNT = '42-compute@developer.gserviceaccount.com';
const TRIGGERS = ['messageSent', 'quoteDeleted'];
const service = name => `run/v2/${PLACE}/services/${name.toLowerCase()}`;
const secret = name => `secretmanager/v1/${PROJECT}/secrets/${name}/versions/latest`;
const POLICY = `cloudresourcemanager/v1/${PROJECT}:getIamPolicy`;
const AUTH = `identitytoolkit/admin/v2/${PROJECT}/config`;

let lab, standIn, answers, functions, indexes, fields;

/** A project as a whole deploy leaves it. */
function deployWell() {
  functions = Object.keys(source).map(name => ({
    name: `${PLACE}/functions/${name}`,
    state: 'ACTIVE',
    serviceConfig: {
      service: `${PLACE}/services/${name.toLowerCase()}`,
      serviceAccountEmail: ACCOUNT,
      ingressSettings: 'ALLOW_ALL',
    },
    ...(TRIGGERS.includes(name) && { eventTrigger: { trigger: `${PLACE}/triggers/${name}` } }),
  }));
  indexes = declared.indexes.map(({ collectionGroup, queryScope, fields }, n) => ({
    name: `${DATABASE}/collectionGroups/${collectionGroup}/indexes/${n}`,
    queryScope,
    fields: [...fields, { fieldPath: '__name__', order: 'ASCENDING' }],
    state: 'READY',
  }));
  fields = declared.fieldOverrides.map(it => ({
    name: `${DATABASE}/collectionGroups/${it.collectionGroup}/fields/${it.fieldPath}`,
    indexConfig:
      it.indexes.length > 0 ? { indexes: it.indexes.map(() => ({ state: 'READY' })) } : {},
    ...(it.ttl && { ttlConfig: { state: 'ACTIVE' } }),
  }));
  answers = standIn.answers = {
    [`cloudfunctions/v2/${PROJECT}/locations/-/functions`]: page =>
      inPages('functions', functions)(page),
    [`firestore/v1/${DATABASE}`]: { createTime: '2026-01-01T00:00:00.123456Z' },
    [`firestore/v1/${DATABASE}/backupSchedules`]: { backupSchedules: [{}] },
    [`firestore/v1/${DATABASE}/collectionGroups/-/indexes`]: page =>
      inPages('indexes', indexes)(page),
    [`firestore/v1/${DATABASE}/collectionGroups/-/fields`]: page => inPages('fields', fields)(page),
    [`firebaserules/v1/${PROJECT}/releases/cloud.firestore`]: {
      rulesetName: `${PROJECT}/rulesets/1`,
    },
    [`firebaserules/v1/${PROJECT}/rulesets/1`]: {
      source: { files: [{ content: readFileSync('firestore.rules', 'utf8') }] },
    },
    [secret('MEDIA_SIGNING_KEY')]: { state: 'ENABLED' },
    [secret('TURN_SECRET')]: { state: 'ENABLED' },
    [`cloudresourcemanager/v1/${PROJECT}`]: { projectNumber: '42' },
    [POLICY]: { bindings: [{ role: 'roles/editor', members: [`serviceAccount:${ACCOUNT}`] }] },
    [AUTH]: {
      signIn: { email: { enabled: true } },
      client: { permissions: { disabledUserSignup: true, disabledUserDeletion: true } },
    },
  };
  for (const name of Object.keys(source)) {
    answers[service(name)] = {};
    answers[`${service(name)}:getIamPolicy`] = TRIGGERS.includes(name)
      ? {}
      : { bindings: [{ role: 'roles/run.invoker', members: ['allUsers'] }] };
    answers[`eventarc/v1/${PLACE}/triggers/${name}`] = { createTime: '2026-01-02T00:00:00Z' };
  }
}

async function check() {
  const lines = [];
  const passed = await runChecks({ id: PROJECT_ID, google: standIn.google }, ALL_CHECKS, line =>
    lines.push(line)
  );
  const failed = lines.flatMap(line => /^(\w.*): (WRONG|NOT CHECKED)/.exec(line)?.[1] ?? []);
  expect(passed).toBe(failed.length === 0);
  return { failed, said: lines.join('\n') };
}

beforeAll(async () => void ([lab, standIn] = [await freshLab(), await standInForGoogle()]));
beforeEach(deployWell);
afterAll(() => standIn.close());

const named = name => functions.find(it => it.name.endsWith(`/${name}`));

test('a whole project passes, also with a function that is public by the other way', async () => {
  Object.assign(answers, {
    [service('chat')]: { invokerIamDisabled: true },
    [`${service('chat')}:getIamPolicy`]: {},
  });
  expect((await check()).failed).toEqual([]);
});

test.each([
  [
    'Functions',
    'Missing: samples.',
    () => functions.splice(functions.indexOf(named('samples')), 1),
  ],
  [
    'Functions',
    'functions:delete feed',
    () => Object.assign(named('feed'), { state: 'FAILED', serviceConfig: undefined }),
  ],
  [
    'Functions',
    'asia-south1 and us-central1',
    () =>
      functions.push({ ...named('chat'), name: `${PROJECT}/locations/us-central1/functions/chat` }),
  ],
  [
    'Public access to functions',
    `update labnotice --project ${PROJECT_ID} --region asia-south1 --no-invoker-iam-check`,
    () => (answers[`${service('labNotice')}:getIamPolicy`] = {}),
  ],
  [
    'Public access to functions',
    '--ingress all',
    () => (named('media').serviceConfig.ingressSettings = 'ALLOW_INTERNAL_ONLY'),
  ],
  [
    'Triggers',
    'functions:delete messageSent quoteDeleted',
    () => (answers[`firestore/v1/${DATABASE}`].createTime = '2026-03-01T00:00:00Z'),
  ],
  [
    'Triggers',
    'functions:delete quoteDeleted',
    () => delete answers[`eventarc/v1/${PLACE}/triggers/quoteDeleted`],
  ],
  ['Service account', '--role roles/datastore.user', () => (answers[POLICY] = {})],
  ['Secrets', 'secrets:set TURN_SECRET', () => delete answers[secret('TURN_SECRET')]],
  ['Secrets', 'secretmanager answered 403', () => (answers[secret('TURN_SECRET')] = 403)],
  [
    'Rules',
    'differ from firestore.rules',
    () => (answers[`firebaserules/v1/${PROJECT}/rulesets/1`].source.files[0].content += '//'),
  ],
  ['Indexes', '2 indexes missing', () => [indexes.pop(), fields.pop()]],
  ['Indexes', '1 index still being built', () => (indexes[0].state = 'CREATING')],
  ['Indexes', '1 index broken', () => (indexes[0].state = 'NEEDS_REPAIR')],
  [
    'Indexes',
    'broken: notifications.expiresAt',
    () =>
      (fields.find(it => it.name.endsWith('/notifications/fields/expiresAt')).ttlConfig.state =
        'NEEDS_REPAIR'),
  ],
  ['Sign-in settings', 'Anyone can sign up', () => delete answers[AUTH].client],
  [
    'Backups',
    'no backup schedule',
    () => (answers[`firestore/v1/${DATABASE}/backupSchedules`] = {}),
  ],
])('%s: %s', async (name, words, spoil) => {
  spoil();
  expect(await check()).toEqual({ failed: [name], said: expect.stringContaining(words) });
});

test('the data shows a trigger that does not run, another format and a locked-out admin', async () => {
  await withoutTriggers(() =>
    addMessages(lab.lakeview.id, [{ from: lab.client, text: 'Anyone?', minutesAgo: 10 }])
  );
  expect((await check()).failed).toEqual([]);
  await db.doc(`threads/${lab.lakeview.id}`).update({ countedAt: new Date(1) });
  await writeStoredFormat(FORMAT - 1);
  await db.doc(`users/${lab.admin.id}`).update({ disabled: true });
  expect(await check()).toEqual({
    failed: ['Inbox', 'Format', 'Admin'],
    said: expect.stringContaining('npm run migrate'),
  });
});

test('the command fails on a new project, and says what the emulators cannot show', async () => {
  await clearProject();
  // Jest has its own copy of the environment, and only that copy points at the emulators.
  const { code, stdout } = await promisify(execFile)(
    'node_modules/.bin/tsx',
    ['scripts/check-project.ts', '--project', PROJECT_ID],
    { env: process.env }
  ).catch(error => error);
  expect(code).toBe(1);
  expect(stdout).toMatch(
    /Functions: not checked on the emulators.*no format yet.*npm run first-admin/s
  );
});

test('a command is wholly on the emulators or wholly off them', () => {
  const both = { FIRESTORE_EMULATOR_HOST: 'here', FIREBASE_AUTH_EMULATOR_HOST: 'here' };
  expect([isEmulated('demo-lab', both), isEmulated('lab', {})]).toEqual([true, false]);
  for (const mix of [
    ['demo-lab', {}],
    ['demo-lab', { FIRESTORE_EMULATOR_HOST: 'here' }],
    ['lab', both],
  ]) {
    expect(() => isEmulated(...mix)).toThrow('needs both');
  }
});

test('the log is read to its last page, past a full quota, and an entry that cannot be read is not passed over', async () => {
  const acts = ['a', 'b'].map(id => ({ kind: 'deletion', id, at: 5 }));
  const asked = jest.fn(page =>
    inPages(
      'entries',
      acts.map(act => ({ jsonPayload: { act } }))
    )(page)
  );
  answers['logging/v2/entries:list'] = asked;
  const read = () => readActLog({ id: PROJECT_ID, google: standIn.google }, 0);
  asked.mockReturnValueOnce({ nextPageToken: 'second' }).mockReturnValueOnce(429);
  expect(await read()).toEqual(acts);
  expect(asked.mock.lastCall[0]).toMatchObject({
    resourceNames: [PROJECT],
    filter: expect.stringContaining('timestamp>="1970-01-01'),
  });
  acts.push({ kind: 'newer' });
  await expect(read()).rejects.toThrow('cannot read');
});
