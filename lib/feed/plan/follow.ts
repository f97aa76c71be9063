import { AppError } from '@/lib/errors';
import type { Ask } from '@/lib/feed/question';

import { stuck } from './asks';
import { examinedKey, type Act, type Facts, type Step } from './facts';
import { keyOfStep, nextStep } from './next-step';
import type { Stamp } from './stamps';

/** Where an update's steps take effect: the database, or in a trial a copy of the tube. */
export interface Stage {
  /** How things stand now. */
  look(): Promise<Omit<Facts, 'examined'> | Ask>;
  /** Throws an AppError to refuse. */
  perform(act: Act, facts: Facts): Promise<void>;
  remember(stamps: Stamp[], facts: Facts): Promise<void>;
  examine(
    step: Extract<Step, { do: 'examine' }>
  ): Promise<Exclude<ReturnType<Facts['examined']['get']>, undefined>>;
}

/** What came of one update. */
export interface Followed {
  acts: Act[];
  /** The parts of it that were not used, and why. */
  passed: string[];
  sampleId: string | null;
  /** `turn`: it must not overtake an earlier message that is waiting. */
  waitsOn: Ask | 'turn' | null;
  /** It has a critical result that could not be raised. */
  critical: boolean;
  setAside: string | null;
}

export const NOTHING_DONE: Followed = {
  acts: [],
  passed: [],
  sampleId: null,
  waitsOn: null,
  critical: false,
  setAside: null,
};

/** Ahead of an order that is waiting, these could make or finish a sample without all its tests. */
const needsItsTurn = (act: Act) => act.do === 'register' || (act.do === 'publish' && !act.reason);

/** Takes step after step until the update is applied or has to wait. */
export async function follow(stage: Stage, isBehind = false): Promise<Followed> {
  const result: Followed = { ...NOTHING_DONE, acts: [], passed: [] };
  const examined: Facts['examined'] = new Map();
  const [taken, refusedOnce] = [new Set<string>(), new Set<string>()];

  async function attempt(act: Act, key: string, facts: Facts) {
    const holdsUpCriticals =
      act.do === 'raise' || (facts.samples.length === 0 && facts.update.critical.length > 0);
    if (isBehind && needsItsTurn(act)) {
      result.waitsOn ??= 'turn';
      result.critical ||= holdsUpCriticals;
      return;
    }
    try {
      await stage.perform(act, facts);
      result.acts.push(act);
    } catch (error) {
      if (!(error instanceof AppError) || error.retryable) throw error;
      if (!refusedOnce.has(key)) {
        // Someone may have got there first, so the step is planned once more.
        refusedOnce.add(key);
        taken.delete(key);
        return examined.clear();
      }
      const title = `A message about ${facts.label} was refused`;
      result.waitsOn ??= stuck(title, error.message, facts.samples[0]);
      result.critical ||= holdsUpCriticals;
    }
  }

  async function examine(step: Extract<Step, { do: 'examine' }>) {
    const found = await stage.examine(step).catch(error => {
      if (!(error instanceof AppError) || error.retryable) throw error;
      const { sample } = step;
      result.waitsOn ??= stuck(
        `The report of ${sample.code} cannot be used`,
        error.message,
        sample
      );
      return null;
    });
    examined.set(examinedKey(step.path, step.sample), found);
  }

  for (;;) {
    const seen = await stage.look();
    if ('key' in seen) return { ...result, waitsOn: seen, critical: true };
    const facts = { ...seen, examined };
    result.sampleId = facts.samples[0]?.id ?? null;
    const step = nextStep(facts, taken);
    if (!step) return result;
    if (step.do === 'set_aside') return { ...result, setAside: step.cause };
    if (step.do === 'ask') {
      const critical = result.critical || Boolean(step.critical);
      return { ...result, waitsOn: result.waitsOn ?? step.ask, critical };
    }
    if (step.do === 'examine') {
      await examine(step);
      continue;
    }
    const key = keyOfStep(step);
    taken.add(key);
    if (step.do === 'pass') result.passed.push(step.why);
    else if (step.do === 'remember') await stage.remember(step.stamps, facts);
    else await attempt(step, key, facts);
  }
}
