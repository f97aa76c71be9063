import { chunk } from 'es-toolkit/array/chunk';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { FeedMessage } from '@/lib/feed/message';
import { doubtAboutKey } from '@/lib/feed/plan/revoked';

import type { Job } from './job';
import { createLocator } from './locate';
import { failed, leftToStaff, outcomeOf, putOff, type Outcome } from './outcome';
import { isUnfinished } from './records';
import type { Run } from './run';
import { settle } from './settle';
import { followTurn, prepareTurns, type Turn } from './turn';

/** How many messages are in hand at once. Those with files are slow, and can be large. */
const [AT_ONCE, WITH_FILES] = [200, 16];

const keysOf = (turn: Turn) => uniq(turn.places?.flatMap(it => it.keys) ?? turn.message.waitKeys);

/** Only an answer moves these on. Any other wait can end through news of the same tube. */
const needsAnswer = ({ state, waitsFor }: FeedMessage) =>
  state === 'waiting' && (waitsFor === 'test' || waitsFor === 'client');

async function workOnGroup(run: Run, jobs: Job[], stored: Promise<void>) {
  const locator = createLocator(run);
  const outcomes = new Map<string, Outcome>();
  const own = await prepareTurns(run, locator, jobs);
  const ownKeys = own.flatMap(turn => (turn.message.trial ? [] : keysOf(turn)));
  const found = (await Promise.all(uniq(ownKeys).map(run.reads.unfinished))).flat();
  const everyJob = uniqBy<Job, string>(
    [...jobs, ...found.map(message => ({ message }))],
    it => it.message.id
  );
  const asItIsNow = ({ message }: Job) => outcomes.get(message.id)?.message ?? message;

  async function take(turn: Turn) {
    const { message } = turn;
    const doubt = doubtAboutKey(run.source, message);
    if (doubt) return leftToStaff(message, doubt);
    const keys = keysOf(turn);
    const earlier = everyJob
      .map(asItIsNow)
      .filter(it => it.order < message.order && it.waitKeys.some(key => keys.includes(key)));
    const isHeldUp = earlier.some(it => it.state === 'pending' && outcomes.has(it.id));
    if (isHeldUp || Date.now() > run.stopAt) return putOff(message);
    const ahead = earlier.find(needsAnswer);
    const followed = await followTurn(run, turn, Boolean(ahead));
    return followed ? outcomeOf(turn, followed, ahead) : failed(message);
  }

  /** Messages about one tube take turns in their order of arrival, and tubes go side by side. */
  async function takeAll(turns: Turn[]) {
    const last = new Map<string, Promise<unknown>>();
    await Promise.all(
      sortBy(turns, [it => it.message.order]).map(turn => {
        const keys = keysOf(turn);
        const done = Promise.all(keys.map(key => last.get(key))).then(async () =>
          outcomes.set(turn.message.id, await take(turn))
        );
        for (const key of keys) last.set(key, done);
        return done;
      })
    );
    return turns.filter(turn => {
      const now = asItIsNow(turn);
      return !isUnfinished(now) || now.outcome.length > turn.message.outcome.length;
    });
  }

  // What an earlier request left undone goes first, and so does whatever only lacked its tube.
  const adopted = everyJob
    .slice(jobs.length)
    .filter(({ message }) => message.state === 'pending' || message.waitsFor === 'sample');
  let turns = [...(await prepareTurns(run, locator, adopted)), ...own];
  while (turns.length > 0) {
    const moved = await takeAll(turns);
    const isWoken = (message: FeedMessage) =>
      message.state === 'waiting' &&
      !needsAnswer(message) &&
      moved.some(
        turn =>
          turn.message.id !== message.id && keysOf(turn).some(it => message.waitKeys.includes(it))
      );
    const woken = everyJob
      .map(job => ({ ...job, message: asItIsNow(job) }))
      .filter(job => isWoken(job.message));
    turns = await prepareTurns(run, locator, woken);
  }

  await stored;
  const ended = everyJob.flatMap(({ message: before }) => {
    const outcome = outcomes.get(before.id);
    return outcome ? { ...outcome, before } : [];
  });
  await settle(run, ended, locator);
  return ended.map(it => it.message);
}

/**
 * Takes each message as far as it can go, along with the stored ones that it bears on, and records
 * what came of them. Every step is safe to repeat, so two requests may work on one message at once.
 * `stored` is the write of any new messages, which need only have landed by the end.
 */
export async function workOn(run: Run, jobs: Job[], stored = Promise.resolve()) {
  const results = new Map<string, FeedMessage>();
  const size = jobs.some(it => it.message.files.length > 0) ? WITH_FILES : AT_ONCE;
  for (const group of chunk(sortBy(jobs, [it => it.message.order]), size)) {
    const left = group.filter(it => !results.has(it.message.id));
    for (const message of await workOnGroup(run, left, stored)) results.set(message.id, message);
    run.reads.forgetAll();
  }
  return results;
}
