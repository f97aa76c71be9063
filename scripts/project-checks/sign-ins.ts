import { compact } from 'es-toolkit/array/compact';

import { users } from '@/functions/core/records';
import { findSignIn } from '@/functions/people/sign-ins';
import { isLockedOut, tokenMatches, userRecordSchema } from '@/lib/people/profile';
import { readKnown } from '@/lib/stored';

import { onGoogle, type Check } from './check';

interface AuthConfig {
  signIn?: { email?: { enabled?: boolean } };
  client?: { permissions?: { disabledUserSignup?: boolean; disabledUserDeletion?: boolean } };
}

export const checkSignIn = onGoogle(async (id, google) => {
  const config = await google.find<AuthConfig>(`identitytoolkit/admin/v2/projects/${id}/config`);
  const { disabledUserSignup, disabledUserDeletion } = config?.client?.permissions ?? {};
  const turnOff = (action: string) => [
    `Under Authentication, Settings, User actions, turn off ${action}.`,
  ];
  return compact([
    !config?.signIn?.email?.enabled && {
      wrong: 'Nobody can sign in with an email and a password.',
      mend: ['Under Authentication, Sign-in method, turn on Email/Password.'],
    },
    !disabledUserSignup && { wrong: 'Anyone can sign up.', mend: turnOff('sign-up') },
    !disabledUserDeletion && {
      wrong: 'Users can delete their own sign-in.',
      mend: turnOff('deletion'),
    },
  ]);
});

export const checkAdmin: Check = async ({ id }) => {
  const admins = readKnown(userRecordSchema, (await users.where('role', '==', 'admin').get()).docs);
  for (const admin of admins) {
    const signIn = await findSignIn({ uid: admin.id });
    const claims = { ...signIn?.customClaims, email: signIn?.email };
    if (signIn && !signIn.disabled && tokenMatches(admin, claims)) return [];
  }
  const firstAdmin = (email: string) => `npm run first-admin -- ${id} ${email}`;
  const [admin] = [...admins.filter(it => !isLockedOut(it)), ...admins];
  if (!admin) return [{ wrong: 'The project has no admin.', mend: [firstAdmin('EMAIL "NAME"')] }];
  const enable =
    isLockedOut(admin) && `In the Firestore console, set disabled to false in users/${admin.id}.`;
  return [{ wrong: 'No admin can sign in.', mend: compact([enable, firstAdmin(admin.email)]) }];
};
