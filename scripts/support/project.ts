import { initializeApp } from 'firebase-admin/app';

import { AppError } from '@/lib/errors';

import { SetupError } from './processes';

/** Works on a Firebase project. `work` imports the server's code itself, which binds as it loads. */
export async function onProject(projectId: string, work: () => Promise<unknown>) {
  initializeApp({ projectId });
  await work().catch(error => {
    throw error instanceof AppError ? new SetupError(error.message) : error;
  });
}
