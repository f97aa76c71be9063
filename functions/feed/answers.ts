import { chunk } from 'es-toolkit/array/chunk';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import type { Query, Transaction } from 'firebase-admin/firestore';

import { audit } from '@/functions/core/audit';
import { db, serverTime, toStored } from '@/functions/core/firestore';
import { accounts, existing } from '@/functions/core/records';
import type { Handler } from '@/functions/core/serve';
import { testRef } from '@/functions/menu/write-tests';
import { lookUpCodes, readSamples } from '@/functions/samples/records';
import { AppError } from '@/lib/errors';
import type { feedCalls } from '@/lib/feed/contract';
import { messagesAsking } from '@/lib/feed/describe';
import { feedMessageSchema, type FeedMessage } from '@/lib/feed/message';
import { replyTo } from '@/lib/feed/plan/facts';
import {
  feedQuestionSchema,
  rememberedSchema,
  REPLIES,
  type FeedQuestion,
  type Remembered,
  type Reply,
} from '@/lib/feed/question';
import { planOf } from '@/lib/reports/choice';
import { readKnown } from '@/lib/stored';

import { drain } from './catch-up';
import { recountQuestion, waitingOn } from './questions';
import { answerRef, answers, finishedAs, messageFields, messages, questions } from './records';
import { runFor, type Run } from './run';

const PER_COMMIT = 200;

const doesNotFit = () => new AppError('invalid', 'This reply does not fit the question.');

const released = (message: FeedMessage): Partial<FeedMessage> => ({
  ...{ state: 'pending', questionId: null, cause: null, tries: 0 },
  dueAt: message.receivedAt,
});

/** Frees these waiting messages from their questions, and takes them up in their order of arrival. */
export async function release(run: Run, waiting: Query, change = released) {
  const { docs } = await waiting.select('questionId').get();
  for (const group of chunk(docs, PER_COMMIT)) {
    await db.runTransaction(async tx => {
      const found = readKnown(feedMessageSchema, await tx.getAll(...group.map(it => it.ref)));
      for (const message of found.filter(it => it.state === 'waiting')) {
        tx.update(messages.doc(message.id), messageFields(change(message)));
      }
    });
  }
  for (const id of uniq(compact(docs.map(it => it.get('questionId'))))) {
    await recountQuestion(run.source.id, id);
  }
  await drain(run);
}

type Subject = Pick<Remembered, 'sourceId' | 'kind' | 'sentCode' | 'sentName'>;

async function targetOf(tx: Transaction, { kind }: Subject, reply: Reply) {
  if (reply.kind === 'ignore') return { target: null, targetName: null };
  if (reply.kind !== kind) throw doesNotFit();
  const [target, ref, refusal] =
    reply.kind === 'test'
      ? [reply.testCode, testRef(reply.testCode), `${reply.testCode} is not on the test menu.`]
      : [reply.clientAccountId, accounts.doc(reply.clientAccountId), 'Choose an active account.'];
  const record = await tx.get(ref);
  if (record.get('active') !== true) throw new AppError('invalid', refusal);
  return { target, targetName: record.get('name') as string };
}

async function remember(tx: Transaction, subject: Subject, reply: Reply, actorId: string) {
  const { sourceId, kind, sentCode, sentName } = subject;
  const ref = answerRef(sourceId, kind, sentCode);
  const [meant, stored] = [await targetOf(tx, subject, reply), await tx.get(ref)];
  if (stored.exists && stored.get('target') === meant.target) return;
  const answer = { id: ref.id, sourceId, kind, sentCode, sentName, ...meant, answeredBy: actorId };
  tx.set(ref, { ...toStored(answer), updatedAt: serverTime() });
  const what = `the lab system’s ${kind} “${sentCode}”`;
  const summary = meant.target ? `Matched ${what} to ${meant.targetName}` : `Left out ${what}`;
  audit(tx, { actorId, subject: 'feed', targetId: sourceId, summary });
}

/** Refuses now what would otherwise come back as another question. */
async function checkReply(tx: Transaction, { sampleId }: FeedQuestion, reply: Reply) {
  if (reply.kind === 'sample' && !(await lookUpCodes(tx, [reply.code])).has(reply.code)) {
    throw new AppError('invalid', `${reply.code} is not registered.`, 'code');
  }
  if (reply.kind !== 'publish' || !sampleId) return;
  for (const sample of (await readSamples(tx, [sampleId])).values()) {
    const choice = { ...reply, corrects: null, unchanged: !reply.reason, overlap: null };
    const { missing, tests } = planOf(sample, {
      ...choice,
      overlap: planOf(sample, choice).overlap,
    });
    if (missing) throw new AppError('invalid', missing, 'testCodes');
    if (tests.length < uniq(reply.testCodes).length) throw new AppError('conflict');
  }
}

/** The replies by which someone takes a decision about a patient. The log says who did. */
const DECISIONS: Partial<Record<Reply['kind'], string>> = {
  sample: 'Chose the sample for',
  same_patient: 'Confirmed the patient of',
  publish: 'Published the PDF of',
  still_stands: 'Let a critical result stand after',
  set_aside: 'Set aside',
};

export const answer: Handler<typeof feedCalls.answer> = async (input, { id: actorId }) => {
  const { requestId, questionId, reply } = input;
  const ref = questions.doc(questionId);
  const run = await runFor(existing(feedQuestionSchema, await ref.get()).sourceId);
  if (run.source.trial && reply.kind !== 'set_aside') {
    throw new AppError('conflict', `${run.source.name} is on trial. Make it live to answer this.`);
  }

  const { key, sourceId } = await db.runTransaction(async tx => {
    const question = existing(feedQuestionSchema, await tx.get(ref));
    const { kind, sent, sourceId: targetId } = question;
    if (![...REPLIES[kind], 'retry', 'set_aside'].includes(reply.kind)) throw doesNotFit();
    if (question.requestId === requestId) return question;
    if (!question.open) throw new AppError('conflict', 'This question has been settled already.');
    await checkReply(tx, question, reply);
    if (sent && (kind === 'test' || kind === 'client') && REPLIES[kind].includes(reply.kind)) {
      const subject = { sourceId: targetId, kind, sentCode: sent.code, sentName: sent.name };
      await remember(tx, subject, reply, actorId);
    }
    const decision = DECISIONS[reply.kind];
    const summary = `${decision} ${messagesAsking(question)} from ${run.source.name}`;
    if (decision) audit(tx, { actorId, subject: 'feed', targetId, summary });
    tx.update(ref, { requestId });
    return question;
  });

  await release(run, waitingOn(questionId), message => {
    const isKept =
      DECISIONS[reply.kind] || (reply.kind === 'retry' && !replyTo(message, key, 'retry'));
    if (message.waitsFor === 'turn' || !isKept) return released(message);
    return reply.kind === 'set_aside'
      ? finishedAs('set_aside', `Set aside by staff. ${message.cause}`)
      : { ...released(message), replies: [...message.replies, { key, reply }] };
  });
  // A request that died may have left it open with nothing waiting.
  await recountQuestion(sourceId, questionId);
};

export const changeAnswer: Handler<typeof feedCalls.changeAnswer> = ({ answerId, reply }, caller) =>
  db.runTransaction(async tx => {
    const subject = existing(rememberedSchema, await tx.get(answers.doc(answerId)));
    await remember(tx, subject, reply, caller.id);
  });
