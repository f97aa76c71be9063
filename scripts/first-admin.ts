import { AppError } from '@/lib/errors';

import { main, SetupError } from './support/processes';

main(async () => {
  const [project, email, ...name] = process.argv.slice(2);
  if (!project || !email) {
    throw new SetupError('Usage: npm run first-admin -- PROJECT_ID EMAIL [NAME]');
  }
  // The Admin SDK reads its project as it loads.
  process.env.GOOGLE_CLOUD_PROJECT = project;
  const { createFirstAdmin } = await import('@/functions/people/first-admin');
  await createFirstAdmin(email, name.join(' ') || 'Lab admin').catch(error => {
    throw error instanceof AppError ? new SetupError(error.message) : error;
  });
  console.log(`${email} is the admin of ${project}.`);
  console.log('To set the password, open Vialine, enter this address and tap Forgot password.');
});
