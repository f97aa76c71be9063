import type { Query } from 'firebase-admin/firestore';

import type { Actor } from '@/functions/core/actor';
import { db, serverTime, toStored } from '@/functions/core/firestore';
import { sha256Of } from '@/functions/media/files';
import { normalizeCode } from '@/lib/codes';
import { feedMessageSchema, type FeedMessage } from '@/lib/feed/message';
import { clip } from '@/lib/feed/plan/asks';
import type { Remembered } from '@/lib/feed/question';
import { systemId } from '@/lib/people/profile';
import { readKnown } from '@/lib/stored';
import { DAY } from '@/lib/time';

export const sources = db.collection('feedSources');
export const messages = db.collection('feedMessages');
export const questions = db.collection('feedQuestions');
export const answers = db.collection('feedAnswers');
// Functions alone read the rest.
/** The hash of each source's key. */
export const keys = db.collection('feedKeys');
/** The bytes of each small message. */
export const bodies = db.collection('feedBodies');
/** The tubes that an order's or a specimen's id has come with. */
export const links = db.collection('feedLinks');
/** The stamps of each tube. */
export const tubes = db.collection('feedTubes');
/** How far each source has looked through samples and bookings. */
export const cursors = db.collection('feedCursors');
export const orders = db.collection('feedOrders');

/** How long a finished message or a closed question is kept. */
export const KEPT_FOR = 30 * DAY;
/** Links and stamps name nobody, and must outlast the slowest culture. */
export const REMEMBERED_FOR = 120 * DAY;

export const FEED_KEY = 'feed';

/** Every source acts as this one actor, so a key can do nothing else. */
export const FEED_ACTOR: Actor = {
  id: systemId(FEED_KEY),
  accounts: 'all',
  rights: [
    'registerSamples',
    'moveSamples',
    'changeOrders',
    'publishReports',
    'withdrawReports',
    'raiseCriticals',
  ],
};

/** A document id that is the same for the same parts. */
export const idFrom = (...parts: (string | number | boolean)[]) =>
  sha256Of(Buffer.from(JSON.stringify(parts))).slice(0, 32);

export const answerRef = (sourceId: string, kind: Remembered['kind'], sentCode: string) =>
  answers.doc(idFrom(sourceId, kind, normalizeCode(clip(sentCode))));

export const readMessages = async (query: Query) =>
  readKnown(feedMessageSchema, (await query.get()).docs);

/** These fields of a message, as an update to its document. */
export const messageFields = (fields: Partial<FeedMessage>) => ({
  ...toStored({ ...fields, id: '' }),
  updatedAt: serverTime(),
});

export const isUnfinished = ({ state }: Pick<FeedMessage, 'state'>) =>
  state === 'pending' || state === 'waiting';

export const finishedAs = (state: FeedMessage['state'], cause: string | null) => ({
  ...{ state, cause, questionId: null, critical: false, criticals: [], waitKeys: [] },
  ...{ dueAt: null, expiresAt: Date.now() + KEPT_FOR },
});
