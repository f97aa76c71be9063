import { compact } from 'es-toolkit/array/compact';
import { partition } from 'es-toolkit/array/partition';
import { uniq } from 'es-toolkit/array/uniq';
import { FieldValue } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { db, serverTime, type Writer } from '@/functions/core/firestore';
import { feedMessageSchema, type FeedMessage } from '@/lib/feed/message';
import { dateAt } from '@/lib/laboratory/time-zone';
import { readKnown } from '@/lib/stored';

import type { Locator } from './locate';
import type { Outcome } from './outcome';
import { recountQuestion } from './questions';
import { isUnfinished, messageFields, messages, sources } from './records';
import type { Run } from './run';

type Ended = Outcome & { before: FeedMessage };

/** Staff's replies are left alone, since one can have come meanwhile. */
const write = (writer: Writer, { id, replies: _, ...fields }: FeedMessage) =>
  writer.update(messages.doc(id), messageFields(fields));

/** Counts today's messages that did not go through by themselves. */
function count(writer: Writer, { source, lab }: Run, firstEndings: FeedMessage[]) {
  const today = dateAt(Date.now(), lab.timeZone);
  const ending = (state: FeedMessage['state']) =>
    firstEndings.filter(it => it.state === state && dateAt(it.receivedAt, lab.timeZone) === today);
  const [asked, setAside] = [ending('waiting').length, ending('set_aside').length];
  if (asked + setAside === 0) return;
  writer.update(sources.doc(source.id), {
    [`days.${today}.asked`]: FieldValue.increment(asked),
    [`days.${today}.setAside`]: FieldValue.increment(setAside),
    updatedAt: serverTime(),
  });
}

/** These must not undo what another request, or an answer, has made of the message since. */
const writeUnlessOvertaken = (run: Run, ended: Ended[]) =>
  db.runTransaction(async tx => {
    const found = await tx.getAll(...ended.map(it => messages.doc(it.message.id)));
    const firstEndings: FeedMessage[] = [];
    for (const stored of readKnown(feedMessageSchema, found)) {
      const { message } = ended.find(it => it.message.id === stored.id)!;
      const isOpen = isUnfinished(stored);
      if (!(isOpen || stored.trial) || stored.replies.length > message.replies.length) continue;
      write(tx, message);
      if (isOpen && stored.waitsFor === null) firstEndings.push(message);
    }
    count(tx, run, firstEndings);
  });

/** Records what came of these messages, and opens, recounts or closes their questions. */
export async function settle(run: Run, ended: Ended[], locator?: Locator) {
  const [applied, others] = partition(ended, it => it.message.state === 'applied');
  const batch = db.batch();
  for (const { message } of applied) write(batch, message);
  if (applied.length + (locator?.saveLinks(batch) ?? 0) > 0) await batch.commit();
  if (others.length > 0) await writeUnlessOvertaken(run, others);

  const ids = compact(ended.flatMap(it => [it.before.questionId, it.message.questionId]));
  const askOf = (id: string) => ended.find(it => it.ask && it.message.questionId === id)?.ask;
  const few = pLimit(8);
  await Promise.all(uniq(ids).map(id => few(recountQuestion, run.source.id, id, askOf(id))));
}
