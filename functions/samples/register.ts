import { chunk } from 'es-toolkit/array/chunk';
import type { Transaction } from 'firebase-admin/firestore';

import { db } from '@/functions/core/firestore';
import type { Handler } from '@/functions/core/serve';
import { toRefusal } from '@/lib/contract';
import { AppError } from '@/lib/errors';
import { applyChange, registerSample } from '@/lib/samples/change';
import type { Registered, sampleCalls } from '@/lib/samples/contract';
import { replaceSample } from '@/lib/samples/follow-ups';
import type { Registration, Sample } from '@/lib/samples/sample';
import { searchWords } from '@/lib/text';

import { hasHandled, sampleNotFound, SAMPLES_PER_COMMIT } from './change-samples';
import { readAccounts, readMenu } from './order';
import { lookUpCodes, readSamples, writeChange } from './records';

function answerForTakenCode(holder: Sample, entry: Registration, requestId: string): Registered {
  const identity = (it: Sample | Registration) =>
    [it.clientAccountId, ...searchWords(it.patientName)].join();
  if (identity(holder) !== identity(entry)) {
    const message = `${holder.code} is already registered for ${holder.patientName}.`;
    throw new AppError('conflict', message, 'code');
  }
  return { outcome: hasHandled(holder, requestId) ? 'registered' : 'already', sampleId: holder.id };
}

export const register: Handler<typeof sampleCalls.register> = async (input, caller) => {
  const { requestId, samples: entries } = input;
  const [orderTests, checkAccount] = await Promise.all([
    readMenu(entries.flatMap(entry => entry.testCodes)),
    readAccounts(entries.map(entry => entry.clientAccountId)),
  ]);

  async function registerGroup(tx: Transaction, group: Registration[]) {
    const taken = await lookUpCodes(
      tx,
      group.map(entry => entry.code)
    );
    const replacedIds = group.flatMap(entry => entry.replacesId ?? []);
    const known = await readSamples(tx, [...taken.values(), ...replacedIds]);
    const act = { id: requestId, actorId: caller.id, at: Date.now() };

    function registerOne(entry: Registration): Registered {
      if (entries.find(other => other.code === entry.code) !== entry) {
        throw new AppError('invalid', `${entry.code} is listed twice.`, 'code');
      }
      const holder = known.get(taken.get(entry.code) ?? '');
      if (holder) return answerForTakenCode(holder, entry, requestId);

      checkAccount(entry.clientAccountId);
      const replaces = entry.replacesId ? known.get(entry.replacesId) : null;
      if (replaces === undefined) throw sampleNotFound();
      const { id } = db.collection('samples').doc();
      const created = registerSample({ ...entry, id, replaces }, orderTests(entry.testCodes), act);
      if (replaces) {
        const replaced = applyChange(replaces, replaceSample(replaces, created.sample), act);
        known.set(replaces.id, replaced.sample);
        writeChange(tx, replaced);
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
    answers.push(...(await db.runTransaction(tx => registerGroup(tx, group))));
  }
  return answers;
};
