import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PROJECT_ID } from '@/dev/addresses';
import { addUser, setPasswordFromEmail } from '@/dev/lab/people';
import { readStoredFormat } from '@/functions/core/format';
import { createFirstAdmin } from '@/functions/people/first-admin';
import { emailPasswordLink } from '@/services/session/sign-in';
import { closeApps, newFirebase, openApp } from '@/test/support/app';
import { clearProject } from '@/test/support/lab';

afterAll(closeApps);

test('the script makes one first admin, also after a typo, who sets their own password', async () => {
  const email = 'owner@lab.example';
  await clearProject();
  await expect(createFirstAdmin('owner', 'Owner')).rejects.toThrow('email address');
  await createFirstAdmin('onwer@lab.example', 'Mistyped');
  // Jest has its own copy of the environment, and only that copy points at the emulators.
  await promisify(execFile)(
    'node_modules/.bin/tsx',
    ['scripts/first-admin.ts', PROJECT_ID, email, 'Rekha', 'Iyer'],
    { env: process.env }
  );

  await emailPasswordLink(newFirebase(), email);
  await setPasswordFromEmail(email);
  await createFirstAdmin(email, 'Again');
  await expect(createFirstAdmin('other@lab.example', 'Other')).rejects.toThrow('has an admin');
  const { session } = await openApp({ email });
  expect(session.profile.get()).toMatchObject({ role: 'admin', displayName: 'Rekha Iyer' });
});

test('a project that has users keeps its format', async () => {
  await clearProject();
  await addUser('agent');
  await expect(createFirstAdmin('owner@lab.example', 'Owner')).rejects.toThrow('another format');
  expect((await readStoredFormat()).format).toBe(1);
});
