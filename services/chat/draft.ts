import { pick } from 'es-toolkit/object/pick';

import { NO_SAMPLE, type Message, type SampleMention } from '@/lib/chat/message';
import { savedWork } from '@/services/outbox/saved-work';
import type { Session } from '@/services/session/session';

import type { PreparedFile } from './attachments';
import { draftSchema, sendMessage, type Draft } from './send';
import { messagesOf } from './stores';

/** How things stood when Send was pressed, for a message that has had to wait since. */
interface AtPress {
  written?: Partial<Draft>;
  seenUpTo?: number;
}

/** What the user has written in a thread and not yet sent. It survives a restart. */
export const draftOf = (session: Session, accountId: string) =>
  session.own(`draft/${accountId}`, () => {
    const kept = savedWork(session, {
      entry: `kept/draft/${accountId}`,
      schema: draftSchema,
      initial: { text: '', replyToId: null, ...NO_SAMPLE },
      whenLost: 'A message that you had begun in chat could not be opened. Write it again.',
    });
    const current = () => kept.get().value;
    const change = (fields: Partial<Draft>) => kept.set({ ...current(), ...fields });
    return {
      get: kept.get,
      subscribe: kept.subscribe,
      change,

      /** Adds what another screen suggests to whatever is already written. */
      prefill(words = '', sample?: SampleMention) {
        const { text, sampleId } = current();
        return change({
          text: text.includes(words) ? text : `${text}\n${words}`.trimStart(),
          ...sample,
          ...(sample && sample.sampleId !== sampleId && { replyToId: null }),
        });
      },

      /** A reply is about the quoted message's sample, unless the user has attached another. */
      replyTo(message: Message | null) {
        const { sampleId, replyToId } = current();
        const quoted = messagesOf(session, accountId).rows.get(replyToId ?? '');
        const isOwnChoice = sampleId !== null && sampleId !== quoted?.sampleId;
        const about = message?.sampleId ? pick(message, ['sampleId', 'sampleCode']) : NO_SAMPLE;
        return change({ replyToId: message?.id ?? null, ...(!isOwnChoice && about) });
      },

      /**
       * Empties the draft only once its message is safe, and keeps what was typed meanwhile. While
       * `moreFiles` follow, the sample stays, so that each of them carries it.
       */
      async send(file?: PreparedFile, moreFiles = false, { written, seenUpTo }: AtPress = {}) {
        const sent = { ...current(), ...written };
        await sendMessage(session, accountId, sent, file, seenUpTo);
        const { text, replyToId, sampleId } = current();
        change({
          text: text.replace(sent.text, ''),
          ...(replyToId === sent.replyToId && { replyToId: null }),
          ...(sampleId === sent.sampleId && !moreFiles && NO_SAMPLE),
        }).catch(() => {});
      },
    };
  });
