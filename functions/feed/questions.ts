import { uniq } from 'es-toolkit/array/uniq';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { db, serverTime, toStored } from '@/functions/core/firestore';
import { askSchema, feedQuestionSchema, type Ask, type FeedQuestion } from '@/lib/feed/question';
import { readStored } from '@/lib/stored';

import { KEPT_FOR, messages, questions, readMessages } from './records';

const MOST_CRITICALS = 5;

export const waitingOn = (questionId: string) => messages.where('questionId', '==', questionId);

/** Brings a question into line with the messages that wait on it. `ask` has its latest words. */
export const recountQuestion = (sourceId: string, id: string, ask?: Ask) =>
  db.runTransaction(async tx => {
    // Those who recount take turns at the question, so the last one has seen every message.
    const record = await tx.get(questions.doc(id));
    const before = record.exists ? readStored(feedQuestionSchema, record) : null;
    const words = ask ?? before;
    if (!words) return;
    const [counted, urgent] = await Promise.all([
      waitingOn(id).count().get(),
      readMessages(waitingOn(id).where('critical', '==', true).limit(MOST_CRITICALS)),
    ]);
    const waiting = counted.data().count;
    const [now, open] = [Date.now(), waiting > 0];
    if (!open && !before?.open) return;
    const question: FeedQuestion = {
      ...askSchema.parse(words),
      ...{ id, sourceId, open, waiting, critical: open && urgent.length > 0 },
      criticals: uniq(urgent.flatMap(it => it.criticals)).slice(0, MOST_CRITICALS),
      requestId: before?.requestId ?? null,
      askedAt: before?.open ? before.askedAt : now,
      expiresAt: open ? null : now + KEPT_FOR,
      updatedAt: before?.updatedAt ?? now,
    };
    if (isEqual(question, before)) return;
    tx.set(record.ref, { ...toStored(question), updatedAt: serverTime() });
  });
