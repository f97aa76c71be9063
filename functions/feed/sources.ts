import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { z } from 'zod';

import { audit } from '@/functions/core/audit';
import { db, serverTime, toStored } from '@/functions/core/firestore';
import { enrolSystemActor } from '@/functions/people/system-actor';
import type { heartbeatSchema } from '@/lib/feed/protocol';
import { sourceSchema, type SourceSettings } from '@/lib/feed/source';
import type { User } from '@/lib/people/profile';
import { readStored } from '@/lib/stored';

import { release } from './answers';
import { catchUp } from './catch-up';
import { FEED_ACTOR, FEED_KEY, messages, readMessages, sources } from './records';
import { runFor, type Run } from './run';
import { workOn } from './work';

const TRIED_AGAIN = 20;
/** A heartbeat that says nothing new is written no more often than this. */
const QUIET = 20_000;

function describeChanges(before: SourceSettings, after: SourceSettings): string[] {
  const words: Record<keyof SourceSettings, string> = {
    name: `renamed from ${before.name}`,
    trial: after.trial ? 'now on trial' : 'now live',
    takesTraining: after.takesTraining ? 'now a test system' : 'no longer a test system',
    codeField: `the tube’s code is in ${after.codeField ?? 'no field'}`,
    clientField: `the client is in ${after.clientField ?? 'no field'}`,
  };
  const fields = Object.keys(words) as (keyof SourceSettings)[];
  return fields.filter(it => before[it] !== after[it]).map(it => words[it]);
}

export async function saveSource(
  { sourceId: id, settings }: { sourceId: string; settings: SourceSettings },
  caller: Pick<User, 'id'>
) {
  await enrolSystemActor(FEED_KEY, 'Lab system', FEED_ACTOR);
  const existed = await db.runTransaction(async tx => {
    const record = await tx.get(sources.doc(id));
    const log = (summary: string) =>
      audit(tx, { actorId: caller.id, subject: 'feed', targetId: id, summary });
    if (!record.exists) {
      const source = sourceSchema.parse({ ...settings, id, createdAt: Date.now(), updatedAt: 0 });
      tx.create(record.ref, { ...toStored(source), updatedAt: serverTime() });
      log(`Added the lab system ${settings.name}`);
      return false;
    }
    const changes = describeChanges(readStored(sourceSchema, record), settings);
    if (changes.length > 0) {
      tx.update(record.ref, { ...settings, updatedAt: serverTime() });
      log(`Changed the lab system ${settings.name}: ${changes.join('; ')}`);
    }
    return true;
  });
  if (!existed) return;

  const run = await runFor(id);
  const own = messages.where('sourceId', '==', id);
  if (!settings.trial) {
    const lost = own
      .where('state', '==', 'waiting')
      .where('waitsFor', 'in', ['fields', 'sample', 'client']);
    return release(run, lost);
  }
  const latest = await readMessages(own.orderBy('order', 'desc').limit(TRIED_AGAIN));
  await workOn(
    run,
    latest.filter(it => it.trial).map(message => ({ message }))
  );
}

export async function noteHeartbeat(run: Run, beat: z.output<typeof heartbeatSchema>) {
  const { id, heartbeat: last } = run.source;
  const isSame =
    last?.queued === beat.queued &&
    last.refused === beat.refused &&
    isEqual(last.failing, beat.failing);
  if (!last || !isSame || Date.now() - last.at > QUIET) {
    const heartbeat = { ...beat, at: serverTime() };
    await sources.doc(id).update({ heartbeat, updatedAt: serverTime() });
  }
  await catchUp(run);
}
