import { main, SetupError } from './support/processes';
import { onProject } from './support/project';

main(async () => {
  const [project, email, ...name] = process.argv.slice(2);
  if (!project || !email) {
    throw new SetupError('Usage: npm run first-admin -- PROJECT_ID EMAIL [NAME]');
  }
  await onProject(project, async () => {
    const { createFirstAdmin } = await import('@/functions/people/first-admin');
    await createFirstAdmin(email, name.join(' ') || 'Lab admin');
  });
  console.log(`${email} is the admin of ${project}.`);
  console.log('To set the password, open Vialine, enter this address and tap Forgot password.');
});
