import { z } from 'zod';

import { action, defineCalls } from '@/lib/contract';
import { id } from '@/lib/fields';

import { replySchema } from './question';
import { sourceSettingsSchema } from './source';

const aboutSource = z.object({ sourceId: id });

/** What staff ask of the feed. Its address is the media function's, with `feed` as the last word. */
export const feedCalls = defineCalls('feed', {
  /**
   * Makes the source, if the id is new, or changes it. A change of fields takes up its waiting
   * messages again, and in a trial its latest twenty.
   */
  saveSource: action(
    'connectSystems',
    aboutSource.extend({ settings: sourceSettingsSchema })
  ).returns(),

  /** The only time that a key is shown. Any earlier one stops at once. */
  issueKey: action('connectSystems', aboutSource).returns<{ key: string }>(),
  revokeKey: action('connectSystems', aboutSource).returns(),

  /** Releases the messages that wait on it, in order. They may then raise another question. */
  answer: action(
    'answerFeed',
    z.object({ requestId: id, questionId: id, reply: replySchema })
  ).returns(),

  /** Takes a `test`, `client` or `ignore` reply. It holds for later messages only. */
  changeAnswer: action('answerFeed', z.object({ answerId: id, reply: replySchema })).returns(),

  /** Takes up whatever can now go on. A heartbeat does so too, so call it as the screen opens. */
  catchUp: action('answerFeed', aboutSource).returns(),
});
