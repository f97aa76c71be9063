import { chunk } from 'es-toolkit/array/chunk';
import type { Transaction } from 'firebase-admin/firestore';

import { db } from '@/functions/core/firestore';
import type { Work } from '@/functions/core/operation';
import { toRefusal } from '@/lib/contract';
import { AppError } from '@/lib/errors';
import { applyChange, registerSample, sampleAfter } from '@/lib/samples/change';
import { codeClash } from '@/lib/samples/code-clash';
import type { Registered, sampleCalls } from '@/lib/samples/contract';
import { replaceSample } from '@/lib/samples/follow-ups';
import type { Registration, Sample } from '@/lib/samples/sample';

import { sampleNotFound, SAMPLES_PER_COMMIT } from './change-samples';
import { readAccounts, readMenu } from './order';
import { lookUpCodes, readForRequest, readSamples, writeChange } from './records';

function answerForTakenCode(holder: Sample, entry: Registration, repeat: boolean): Registered {
  const clash = codeClash(holder, entry);
  if (clash) throw new AppError('conflict', clash, 'code');
  return { outcome: repeat ? 'registered' : 'already', sampleId: holder.id };
}

export const checkCodes: Work<typeof sampleCalls.checkCodes> = async ({ codes }, actor) => {
  const taken = await lookUpCodes(db, codes);
  const holders = await readSamples(db, [...taken.values()]);
  return codes.map(code => {
    const holder = holders.get(taken.get(code) ?? '');
    if (!holder) return null;
    return actor.reaches(holder.clientAccountId) ? { ...holder, timeline: [] } : 'taken';
  });
};

export const register: Work<typeof sampleCalls.register> = async (input, actor) => {
  const { requestId, samples: entries } = input;
  const [orderTests, checkAccount] = await Promise.all([
    readMenu(entries.flatMap(entry => entry.testCodes)),
    readAccounts(
      entries.map(entry => entry.clientAccountId),
      actor
    ),
  ]);

  async function registerGroup(tx: Transaction, group: Registration[]) {
    const taken = await lookUpCodes(
      tx,
      group.map(entry => entry.code)
    );
    const replacedIds = group.flatMap(entry => entry.replacesId ?? []);
    const ids = [...taken.values(), ...replacedIds];
    const { samples: known, handled, lab } = await readForRequest(tx, ids, requestId);
    const act = { id: requestId, actorId: actor.id, at: Date.now() };

    function registerOne(entry: Registration): Registered {
      if (entries.find(other => other.code === entry.code) !== entry) {
        throw new AppError('invalid', `${entry.code} is listed twice.`, 'code');
      }
      const holder = known.get(taken.get(entry.code) ?? '');
      if (holder && !actor.reaches(holder.clientAccountId)) {
        throw new AppError('conflict', `${entry.code} is already registered.`, 'code');
      }
      if (holder) return answerForTakenCode(holder, entry, handled.has(holder.id));

      checkAccount(entry.clientAccountId);
      const replaces = entry.replacesId ? known.get(entry.replacesId) : null;
      if (replaces === undefined || (replaces && !actor.reaches(replaces.clientAccountId))) {
        throw sampleNotFound();
      }
      const { id } = db.collection('samples').doc();
      const created = registerSample({ ...entry, id, replaces }, orderTests(entry.testCodes), act);
      if (replaces) {
        const steps = applyChange(replaces, replaceSample(replaces, created.sample), act, lab);
        known.set(replaces.id, sampleAfter(steps));
        steps.forEach(step => writeChange(tx, step));
      }
      writeChange(tx, created);
      return { outcome: 'registered', sampleId: id };
    }

    return group.map((entry): Registered => {
      try {
        return registerOne(entry);
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
        return { outcome: 'refused', refusal: toRefusal(error) };
      }
    });
  }

  const answers: Registered[] = [];
  for (const group of chunk(entries, SAMPLES_PER_COMMIT)) {
    answers.push(...(await actor.transact([], tx => registerGroup(tx, group))));
  }
  return answers;
};
