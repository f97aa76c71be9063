import type { Project } from '@/scripts/support/project';

import type { Check } from './check';
import { checkBackups, checkFormat, checkIndexes, checkRules } from './database';
import { checkDeployed, checkPublic, checkRoles, checkSecrets } from './functions';
import { checkAdmin, checkSignIn } from './sign-ins';
import { checkDelivery, checkTriggers } from './triggers';

/** What a laboratory cannot work without, in the order in which to mend it. */
export const SERVING_CHECKS: Record<string, Check> = {
  Secrets: checkSecrets,
  Functions: checkDeployed,
  'Public access to functions': checkPublic,
  Triggers: checkTriggers,
  Rules: checkRules,
  Indexes: checkIndexes,
};

export const ALL_CHECKS: Record<string, Check> = {
  'Service account': checkRoles,
  ...SERVING_CHECKS,
  Inbox: checkDelivery,
  Format: checkFormat,
  'Sign-in settings': checkSignIn,
  Admin: checkAdmin,
  Backups: checkBackups,
};

/** Says what each check found. False if one found a fault, or could not be made. */
export async function runChecks(
  project: Project,
  checks: Record<string, Check>,
  log: (line: string) => void
) {
  let passed = true;
  for (const [name, check] of Object.entries(checks)) {
    try {
      const faults = await check(project);
      log(
        `${name}: ${!faults ? 'not checked on the emulators' : faults.length > 0 ? 'WRONG' : 'fine'}`
      );
      for (const { wrong, mend } of faults ?? []) {
        log([`  ${wrong}`, ...mend].join('\n    '));
        passed = false;
      }
    } catch (error) {
      log(`${name}: NOT CHECKED\n  ${(error as Error).message}`);
      passed = false;
    }
  }
  return passed;
}
