import { uniq } from 'es-toolkit/array/uniq';
import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';

import { reportOperations } from '@/functions/reports/operations';
import { codeRef } from '@/functions/samples/records';
import { AppError } from '@/lib/errors';
import type { FeedMessage } from '@/lib/feed/message';
import { sampleKey, stuck, whichSample } from '@/lib/feed/plan/asks';
import { replyTo, type Pdf } from '@/lib/feed/plan/facts';
import { NOTHING_DONE, type Followed } from '@/lib/feed/plan/follow';
import { findLabel, idsOf, ownCodes, possibleLabels } from '@/lib/feed/plan/label';
import { notPublished } from '@/lib/feed/plan/publishing';
import type { Ask } from '@/lib/feed/question';
import type { Source } from '@/lib/feed/source';
import type { FieldValue as SentId, LabUpdate } from '@/lib/feed/update';

import { reopenPdf } from './files';
import type { Part } from './job';
import { FEED_ACTOR, idFrom, links, REMEMBERED_FOR } from './records';
import type { Run } from './run';

/** `exact`: the label is one sample's own code, whoever else has it on a tube. */
export interface Tube {
  label: string;
  exact: boolean;
}

/** An update's tube, or how the update ends without one. Related messages share one of `keys`. */
export type Place = { keys: string[] } & (Tube | { ending: Followed });

const linkId = (source: Source, { field, value }: SentId) => idFrom(source.id, field, value);

/** The keys of an update, as far as they are known before anything is read. */
export function keysOf(source: Source, update: LabUpdate): string[] {
  const own = ownCodes(update, source);
  if (own.length > 0) return own;
  return [...idsOf(update).map(id => linkId(source, id)), ...possibleLabels(update, source)];
}

const ends = (ending: Partial<Followed>, keys: string[] = []): Place => ({
  keys,
  ending: { ...NOTHING_DONE, ...ending },
});

/** The sample that staff chose in answer to this question, or else the wait for them. */
function unlessAnswered(message: FeedMessage, ask: Ask, keys: string[]): Place {
  const label = replyTo(message, ask.key, 'sample')?.code;
  return label
    ? { label, exact: true, keys: [label] }
    : ends({ waitsOn: ask, critical: true }, keys);
}

/** Finds a bare PDF's sample as Publish many does, from its file name and its text. */
async function placeOfPdf(message: FeedMessage, { path }: Pdf): Promise<Place> {
  if (!(await reopenPdf(path))) return ends({ passed: [notPublished('it is out already')] });
  const fileName = message.fileName ?? '';
  const file = fileName ? `“${fileName}”` : 'this PDF';
  try {
    const found = await reportOperations.match.run(FEED_ACTOR, { path, fileName });
    const samples = found.candidates.map(it => it.sample);
    const [first] = samples;
    const codes = samples.map(it => it.code);
    const isPlain = uniq(samples.map(it => it.followsId ?? it.id)).length === 1;
    if (first && isPlain && !replyTo(message, path, 'sample')) {
      const awaited = found.candidates.every(it => it.doubt) ? found.unknownCodes : [];
      return { label: first.code, exact: true, keys: [first.tubeLabel ?? first.code, ...awaited] };
    }
    const why = first
      ? `It names ${codes.join(' and ')}.`
      : 'No registered sample’s code is in its name or text. It goes on by itself once its sample is there.';
    const ask = { ...whichSample(`${file} for`, why, codes), key: path, pdfPath: path };
    return unlessAnswered(message, ask, [...codes, ...found.unknownCodes]);
  } catch (error) {
    if (!(error instanceof AppError) || error.retryable) throw error;
    // A second request for the same file has published it meanwhile.
    if (error.kind === 'conflict') return ends({});
    return ends({ waitsOn: stuck(`Vialine cannot use ${file}`, error.message), critical: true });
  }
}

/** Finds the tube of each update, and learns from it which ids go with that tube. */
export function createLocator({ source, reads }: Run) {
  const learnt = new Map<string, string[]>();

  async function prepareByIds(message: FeedMessage, update: LabUpdate) {
    const [ids, codes] = [
      idsOf(update).map(id => linkId(source, id)),
      possibleLabels(update, source),
    ];
    const [stored, entries] = await Promise.all([
      Promise.all(ids.map(id => reads.document(links.doc(id)))),
      Promise.all(codes.map(code => reads.document(codeRef(code), code))),
    ]);
    const labelsAt = (id: string): string[] =>
      learnt.get(id) ?? stored[ids.indexOf(id)]?.get('labels') ?? [];

    return (): Place => {
      const found = findLabel(update, source, {
        isRegistered: code => Boolean(entries[codes.indexOf(code)]?.exists),
        labelsOf: id => labelsAt(linkId(source, id)),
      });
      if (typeof found !== 'string') {
        // Messages with no id at all have nothing in common, so they cannot share an answer.
        const isAlone = found.kind === 'sample' && ids.length === 0;
        const ask = isAlone
          ? { ...found, key: message.id, title: 'Which sample is this for?' }
          : found;
        return unlessAnswered(message, ask, found.kind === 'fields' ? [] : keysOf(source, update));
      }
      // Two tubes are enough to show that an id is shared. A code by itself needs no link.
      const isNew = (id: string) => labelsAt(id).length < 2 && !labelsAt(id).includes(found);
      const fresh = ids.length > 1 && !message.trial ? uniq(ids).filter(isNew) : [];
      for (const id of fresh) learnt.set(id, [...labelsAt(id), found]);
      const chosen = replyTo(message, sampleKey(found), 'sample')?.code;
      return { label: chosen ?? found, exact: Boolean(chosen), keys: [chosen ?? found, ...fresh] };
    };
  }

  return {
    /** Does the reading, and gives a function that must be called in the order of arrival. */
    async prepare(message: FeedMessage, { update, pdfs: [pdf] }: Part): Promise<() => Place> {
      const training = update.training && !source.takesTraining;
      const setAside =
        update.setAside ?? (training ? 'It is a training or debugging message.' : null);
      if (setAside) return () => ends({ setAside });
      if (!pdf || update.ids.length > 0) return prepareByIds(message, update);
      const place = await placeOfPdf(message, pdf);
      return () => place;
    },

    saveLinks(batch: WriteBatch) {
      const expiresAt = new Date(Date.now() + REMEMBERED_FOR);
      for (const [id, labels] of learnt) {
        const link = { labels: FieldValue.arrayUnion(...labels), expiresAt };
        batch.set(links.doc(id), link, { merge: true });
      }
      return learnt.size;
    },
  };
}

export type Locator = ReturnType<typeof createLocator>;
