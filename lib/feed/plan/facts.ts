import type { Booking } from '@/lib/bookings/booking';
import type { FeedMessage } from '@/lib/feed/message';
import type { Ask, Reply } from '@/lib/feed/question';
import type { SourceSettings } from '@/lib/feed/source';
import type { LabUpdate } from '@/lib/feed/update';
import { MAX_REASON } from '@/lib/fields';
import type { LabTest } from '@/lib/menu/lab-test';
import type { Candidate } from '@/lib/reports/batch';
import type { Choice } from '@/lib/reports/choice';
import { isDropped, type MenuFacts } from '@/lib/samples/ordered-test';
import type { Registration, Sample } from '@/lib/samples/sample';

import type { Stamp } from './stamps';

export interface Pdf {
  /** In the media store. It holds its message's id and the `hash` of its bytes. */
  path: string;
  hash: string;
}

/** An account's id, or why there is none. */
export type Client = { id: string } | 'unnamed' | 'unknown' | 'ignored';

/** All that the planner knows about one update. */
export interface Facts {
  update: LabUpdate;
  pdfs: Pdf[];
  message: Pick<FeedMessage, 'id' | 'item' | 'order' | 'originAt' | 'receivedAt' | 'replies'>;
  source: SourceSettings;
  /** The code on its tube. */
  label: string;
  /** The sample that the tube came as, and then its follow-ons. Empty if there is none yet. */
  samples: Sample[];
  booking: Booking | null;
  client: Client;
  /** The menu's test for each code as sent, or null if it is left out. An unknown code is absent. */
  menu: Map<string, LabTest | null>;
  heard: Stamp[];
  /** What `examine` steps found, by `examinedKey`. Null if that PDF has been published there. */
  examined: Map<string, Omit<Candidate, 'sample'> | null>;
}

export const examinedKey = (path: string, sample: Sample) => `${path} ${sample.id}`;

type OnSample = { sample: Sample } & (
  | { do: 'receive' | 'release' }
  | { do: 'hold'; reason: string }
  | { do: 'add'; tests: MenuFacts[] }
  | { do: 'reject' | 'cancel'; testCodes: string[]; reason: string }
  | { do: 'note_results'; testCodes: string[]; stand: boolean }
  | { do: 'raise'; testCode: string; value: string }
  | { do: 'retract'; criticalId: string; reason: string }
  | { do: 'withdraw'; version: number; reason: string }
  | {
      do: 'publish';
      path: string;
      choice: Choice;
      reason: string | null;
      vouchedFor: string | null;
    }
);

/** One of the Desk's operations. */
export type Act =
  | OnSample
  | { do: 'register'; entry: Registration; remarks: string[] }
  | { do: 'accept'; booking: Booking };

export type Step =
  | Act
  | { do: 'remember'; stamps: Stamp[] }
  /** Checks a PDF against a sample. `path` is a copy if another sample has the original. */
  | { do: 'examine'; sample: Sample; path: string; original: string }
  /** Says why a part of the message is not used. */
  | { do: 'pass'; why: string }
  | { do: 'set_aside'; cause: string }
  /** `critical`: a critical result cannot be raised until this is answered. */
  | { do: 'ask'; ask: Ask; critical?: boolean };

export type Steps = Generator<Step, void>;

/** What staff last replied to this question, if the reply was of this kind. */
export const replyTo = <Kind extends Reply['kind']>(
  { replies }: Pick<FeedMessage, 'replies'>,
  key: string,
  kind: Kind
) =>
  replies
    .flatMap(it => (it.key === key ? it.reply : []))
    .filter((reply): reply is Extract<Reply, { kind: Kind }> => reply.kind === kind)
    .at(-1);

/** Where on the tube a test is. One that was cancelled may be running again on a follow-on. */
export function findTest({ samples }: Pick<Facts, 'samples'>, code: string) {
  const places = samples.flatMap(sample =>
    sample.tests.filter(test => test.code === code).map(test => ({ sample, test }))
  );
  return places.find(it => !isDropped(it.test)) ?? places.at(-1);
}

export const reasonOr = (given: string | null | undefined, otherwise: string) =>
  given?.trim().slice(0, MAX_REASON) || otherwise;

export const stampFor = (
  { message: { id, item, order, originAt }, pdfs }: Facts,
  about: Pick<Stamp, 'testCode' | 'state' | 'amends' | 'time' | 'digest'>
): Stamp => ({
  ...about,
  ...{ order, messageId: id, hasPdf: pdfs.length > 0 },
  ...(originAt !== null &&
    (item === 'message' ? { reachedAt: originAt } : { writtenAt: originAt })),
});
