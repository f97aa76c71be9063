import { applicationDefault, initializeApp } from 'firebase-admin/app';

import { AppError } from '@/lib/errors';

import { googleApi, type GoogleApi } from './google-api';
import { SetupError } from './processes';

export interface Project {
  id: string;
  /** Null on the emulators, which have none of Google's management APIs. */
  google: GoogleApi | null;
}

/** npm keeps for itself a --dry-run that comes before the "--". */
export const isDryRun = (given: { 'dry-run'?: boolean }) =>
  given['dry-run'] || process.env.npm_config_dry_run === 'true';

/** Refuses any mix, so that no command works partly on the emulators and partly on Google. */
export function isEmulated(projectId: string, env: Record<string, string | undefined>): boolean {
  const signs = [
    projectId.startsWith('demo-'),
    env.FIRESTORE_EMULATOR_HOST,
    env.FIREBASE_AUTH_EMULATOR_HOST,
  ];
  if (signs.some(Boolean) === signs.every(Boolean)) return signs.every(Boolean);
  throw new SetupError(
    'A demo- project needs both FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST, and a real one neither.'
  );
}

async function signIn(projectId: string): Promise<GoogleApi> {
  // Auth refuses a person's own credentials unless they name the project that the calls count against.
  if (!process.env.GOOGLE_APPLICATION_CREDENTIALS)
    process.env.GOOGLE_CLOUD_QUOTA_PROJECT ??= projectId;
  const credential = applicationDefault();
  const token = async () => (await credential.getAccessToken()).access_token;
  await token().catch((error: Error) => {
    throw new SetupError(`Sign in with: gcloud auth application-default login\n${error.message}`);
  });
  return googleApi({
    originOf: service => `https://${service}.googleapis.com`,
    token,
    quotaProject: process.env.GOOGLE_CLOUD_QUOTA_PROJECT,
  });
}

/** Works on a Firebase project. `work` imports the server's code itself, which binds as it loads. */
export async function onProject(id: string, work: (project: Project) => Promise<unknown>) {
  const google = isEmulated(id, process.env) ? null : await signIn(id);
  initializeApp({ projectId: id });
  await work({ id, google }).catch(error => {
    throw error instanceof AppError ? new SetupError(error.message) : error;
  });
}
