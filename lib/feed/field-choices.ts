import { uniq } from 'es-toolkit/array/uniq';

import { append } from '@/lib/multimap';

import type { FeedMessage } from './message';

const MEANINGS = {
  'The client’s order number': 'OBR-2 ORC-2 TXA-14',
  'The laboratory’s order number': 'OBR-3 ORC-3 TXA-15',
  'Requisition number': 'ORC-4',
  'Specimen number': 'SPM-2 SPM-2.2 SPM-31',
  'Accession number': 'SPM-30 SAC-1 SAC-2',
  'Container number': 'SAC-3 SAC-4',
  'Ordering facility': 'ORC-21 ORC-21.3 ORC-21.10',
  'Where it was entered': 'ORC-17 ORC-13 ORC-13.4',
  'Who numbered the order': 'ORC-2.2',
  'Doctor’s number': 'ORC-12 OBR-16',
  'Where the patient is': 'PV1-3 PV1-3.4 PV1-39',
  'Who numbered the patient': 'PID-3.4',
  'Sending facility': 'MSH-4',
  'Receiving facility': 'MSH-6',
};

const EXAMPLES = 2;

export const meaningOf = (field: string) =>
  Object.entries(MEANINGS).find(([, fields]) => fields.split(' ').includes(field))?.[0];

/** Plain JSON and bare PDFs leave nothing to choose. */
export const hasFields = ({ kind, idFields }: FeedMessage) =>
  /^(HL7|FHIR)/.test(kind) && idFields.length > 0;

/** Each field that these messages fill, with its first values. The one in use is always offered. */
export function fieldChoices(
  messages: FeedMessage[],
  which: 'idFields' | 'clientFields',
  inUse: string | null
) {
  const values = new Map<string, string[]>();
  for (const { field, value } of messages.filter(hasFields).flatMap(it => it[which])) {
    append(values, field, value);
  }
  if (inUse && !values.has(inUse)) values.set(inUse, []);
  return [...values].map(([field, all]) => ({
    field,
    examples: uniq(all).slice(0, EXAMPLES),
    meaning: meaningOf(field),
  }));
}
