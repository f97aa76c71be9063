import type { FieldValue, LabUpdate, ReportState } from '../update';

/** No laboratory orders this much for one patient at once. */
export const MAX_STATEMENTS = 500;
/** In one batch or list. */
export const MAX_MESSAGES = 20_000;

/** What a message says about itself. */
export type Envelope = Pick<LabUpdate, 'kind' | 'controlId' | 'sentAt' | 'training'>;

export interface ReadingOptions {
  /** For times that have no offset. */
  timeZone: string;
  /** The field that holds the code on the tube, once that is known. */
  codeField?: string | null;
}

export interface Person {
  name: string | null;
  /** As sent. */
  birthDate?: string | null;
  details: LabUpdate['patient'];
}

/** What one order, report or tube says. Every reader gives these, and they are joined into updates. */
export interface Statement extends Partial<
  Pick<
    LabUpdate,
    | 'clientFields'
    | 'patient'
    | 'collectedAt'
    | 'receivedAt'
    | 'sample'
    | 'reason'
    | 'tests'
    | 'critical'
    | 'report'
  >
> {
  idFields: FieldValue[];
  /** Whatever tells its tubes from others in the same message. */
  tubes?: string[];
  /** Whatever else ties it to other statements. */
  links?: string[];
  /** It has a number that the laboratory gave. */
  accessioned?: boolean;
  /** Its reports as they were sent: base64, or whatever stood in its place. */
  documents?: string[];
}

/** A message that nothing can be made of. The text is for staff. */
export class Unreadable extends Error {}

export const isReportState = (state?: string | null): state is ReportState =>
  ['preliminary', 'final', 'corrected', 'retracted'].includes(state ?? '');

/** HL7's table has the first three, which FHIR shares. The others are common in older systems. */
export const isCriticalFlag = (flag?: string | null) =>
  /^(HH|LL|AA|C|[CP][HL]|(CRIT(ICAL)?|PANIC)( (HIGH|LOW))?)$/i.test(flag ?? '');

export const fieldValues = (field: string, ...values: (string | null | undefined)[]) =>
  values.flatMap(value => (value?.trim() ? [{ field, value: value.trim() }] : []));

/** The parts that are there, with spaces between. */
export const spaced = (...parts: (string | number | false | null | undefined)[]) =>
  parts.filter(part => part || part === 0).join(' ');
