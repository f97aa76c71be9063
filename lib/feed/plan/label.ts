import { uniq } from 'es-toolkit/array/uniq';

import type { Ask } from '@/lib/feed/question';
import type { SourceSettings } from '@/lib/feed/source';
import type { FieldValue, LabUpdate } from '@/lib/feed/update';
import { sampleCodeSchema } from '@/lib/samples/sample';

import { clip, WHICH_FIELD, whichSample } from './asks';
import { voids } from './stamps';

const MOST_IDS = 200;

/** Vialine's own format has one place for each, whatever is chosen for a source's other messages. */
const fieldsFor = (update: LabUpdate, source: SourceSettings) =>
  update.kind === 'JSON' ? { codeField: 'code', clientField: 'client' } : source;

const valuesIn = (fields: FieldValue[], chosen: string | null) =>
  fields.filter(it => it.field === chosen).map(it => it.value);

const asCodes = (values: string[]) =>
  uniq(values.flatMap(value => sampleCodeSchema.safeParse(clip(value)).data ?? []));

export const idsOf = (update: LabUpdate) => update.idFields.slice(0, MOST_IDS);

/** What it has in the field for the tube's code. An order on several tubes has several. */
export const ownCodes = (update: LabUpdate, source: SourceSettings) =>
  asCodes(valuesIn(idsOf(update), fieldsFor(update, source).codeField));

/** The codes for which `findLabel` must know whether they are registered. */
export function possibleLabels(update: LabUpdate, source: SourceSettings) {
  const own = ownCodes(update, source);
  return own.length > 0 ? own : asCodes(idsOf(update).map(it => it.value));
}

export const clientNamed = (update: LabUpdate, source: SourceSettings): string | undefined =>
  valuesIn(update.clientFields, fieldsFor(update, source).clientField)[0];

interface Known {
  isRegistered(code: string): boolean;
  /** The tubes that this id has come with in earlier messages. */
  labelsOf(id: FieldValue): string[];
}

/** The code of the tube that an update is about, or what staff must be asked. */
export function findLabel(update: LabUpdate, source: SourceSettings, known: Known): string | Ask {
  const { codeField } = fieldsFor(update, source);
  if (codeField === null) return WHICH_FIELD;
  const { report } = update;
  const ids = idsOf(update);
  const own = ownCodes(update, source);
  // An id that several tubes share, as a requisition's number can be, says nothing.
  const linkedBy = (some: FieldValue[]) =>
    uniq(some.map(known.labelsOf).flatMap(labels => (labels.length === 1 ? labels : [])));
  const registered = possibleLabels(update, source).filter(known.isRegistered);
  const about = clip((own.length > 0 ? own : uniq(update.ids)).join(', '));
  const oneOf = ([label, ...others]: string[]) =>
    others.length === 0 || !label
      ? label
      : whichSample(about, 'Its ids belong to more than one sample.', [label, ...others]);

  const [first] = own;
  if (first) {
    const sure = oneOf(registered) ?? oneOf(linkedBy(ids.filter(it => it.field === codeField)));
    if (sure) return sure;
    // Registered anew, it would leave the result that it takes back in use.
    const meant = [...update.tests, ...(report ? [{ state: report }] : [])].some(voids)
      ? linkedBy(ids)
      : [];
    const why = `It takes back a result, and shares an id with ${meant.join(' and ')}.`;
    return meant.length > 0 ? whichSample(about, why, meant) : first;
  }

  // An order's number can equal another tube's code by chance. A name would show that.
  const isSafe = update.patientName !== null || (update.tests.length === 0 && !report);
  return (
    oneOf(linkedBy(ids)) ??
    oneOf(isSafe ? registered : []) ??
    whichSample(
      about,
      `The message has no tube’s code in ${codeField}. It goes on by itself once another message gives one of its ids with a code.`,
      registered
    )
  );
}
