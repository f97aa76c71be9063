import type { Actor } from '@/functions/core/actor';

import type { RestoreRecord } from './record';

/** One run of reapplying. Each step goes by what the database holds now, so a run can be repeated. */
export interface Run {
  record: RestoreRecord;
  actor: Actor;
  /** Does one thing and says so, or in a dry run only says so. False if a rule refused it. */
  step(what: string, work: () => Promise<unknown>): Promise<boolean>;
  /** Leaves something to people. Call it before the step that would hide it from a repeated run. */
  leave(what: string): void;
}
