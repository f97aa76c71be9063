import { sortBy } from 'es-toolkit/array/sortBy';
import pLimit from 'p-limit';

import { toSafeError } from '@/functions/core/failures';
import type { FeedMessage } from '@/lib/feed/message';
import { follow, type Followed } from '@/lib/feed/plan/follow';

import { contentOf, type Content, type Job } from './job';
import type { Locator, Place } from './locate';
import type { Run } from './run';
import { stageFor } from './stage';

/** A message with the place of each of its parts. Both are absent if they could not be read. */
export interface Turn {
  message: FeedMessage;
  content?: Content;
  places?: Place[];
}

/** A stored message can be 30 MB. */
const fewFilesAtOnce = pLimit(4);

/** One message's failure holds up no other tube. It is logged, and the message is tried again. */
function logFailure(error: unknown, { id }: FeedMessage): null {
  toSafeError(error, { feedMessageId: id });
  return null;
}

export async function prepareTurns(run: Run, locator: Locator, jobs: Job[]): Promise<Turn[]> {
  if (Date.now() > run.stopAt) return jobs.map(({ message }) => ({ message }));
  async function read(job: Job) {
    const isFile = !job.content && job.message.bodyPath;
    const content = await (isFile ? fewFilesAtOnce(contentOf, run, job) : contentOf(run, job));
    const finders = await Promise.all(content.parts.map(it => locator.prepare(job.message, it)));
    return { content, finders };
  }
  const inOrder = sortBy(jobs, [it => it.message.order]);
  const all = await Promise.all(
    inOrder.map(job => read(job).catch(error => logFailure(error, job.message)))
  );
  return inOrder.map(({ message }, n) => {
    const { content, finders } = all[n] ?? {};
    return { message, content, places: finders?.map(find => find()) };
  });
}

/** What came of each part of the message, or null after a failure that nobody expected. */
export async function followTurn(run: Run, turn: Turn, isBehind: boolean) {
  const { message, content, places } = turn;
  if (!content || !places) return null;
  const last = new Map<string, Promise<Followed>>();
  const results = await Promise.allSettled(
    places.map((place, n) => {
      if ('ending' in place) return place.ending;
      // Another message may have changed the same tube under a follow-on's code.
      if (place.exact) run.reads.forget(place.label);
      const stage = stageFor(run, message, content.parts[n]!, place, n);
      const done = Promise.resolve(last.get(place.label))
        .then(() => follow(stage, isBehind))
        .finally(() => place.exact && place.keys.forEach(run.reads.forget));
      last.set(place.label, done);
      return done;
    })
  );
  const failure = results.find(it => it.status === 'rejected');
  if (failure) return logFailure(failure.reason, message);
  return results.flatMap(it => (it.status === 'fulfilled' ? it.value : []));
}
