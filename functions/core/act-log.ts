import { info } from 'firebase-functions/logger';

import { ACT_LOG_MESSAGE, type LastingAct } from '@/lib/lasting-act';

/**
 * Notes committed acts in the functions' log, the one record of them that outlives the database.
 * `npm run restore` reads it.
 */
export function logActs(acts: LastingAct[]) {
  // Cloud Run sets this. A script's output is a terminal, and never reaches that log.
  if (!process.env.K_SERVICE) return;
  for (const act of acts) info(ACT_LOG_MESSAGE, { act: { ...act, at: Date.now() } });
}
