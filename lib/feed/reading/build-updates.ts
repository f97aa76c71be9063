import { maxBy } from 'es-toolkit/array/maxBy';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { pickBy } from 'es-toolkit/object/pickBy';

import { MAX_REASON } from '@/lib/fields';
import { append } from '@/lib/multimap';

import type { FieldValue, LabUpdate, UpdatedTest } from '../update';

import { bySample } from './by-sample';
import { readPdfs } from './pdf';
import type { Envelope, Person, ReadingOptions, Statement } from './statement';
import { shortened } from './text';
import { ageFromBirthDate } from './times';

const MAX_CRITICAL_VALUE = 120;
const MAX_NAME = 200;

export const setAside = (cause: string, envelope: Partial<Envelope> = {}): LabUpdate => ({
  kind: 'Unknown format',
  controlId: null,
  sentAt: null,
  training: false,
  ...envelope,
  setAside: cause,
  ids: [],
  idFields: [],
  clientFields: [],
  patientName: null,
  patient: {},
  collectedAt: null,
  receivedAt: null,
  sample: null,
  reason: null,
  tests: [],
  critical: [],
  pdfs: [],
  pdfProblems: [],
});

/**
 * A test may come more than once, as with a panel for each isolate, or when it is cancelled and
 * ordered again. The last of these states speaks for it: it is open while any part of it is.
 */
const PRECEDENCE: UpdatedTest['state'][] = [
  'cancelled',
  'rejected',
  'ordered',
  'final',
  'in_progress',
  'preliminary',
  'retracted',
  'corrected',
];

function eachOnce(tests: UpdatedTest[]): UpdatedTest[] {
  const byCode = new Map<string, UpdatedTest[]>();
  for (const test of tests) append(byCode, test.code, test);
  return [...byCode.values()].map(same => {
    const test = maxBy(same, it => PRECEDENCE.indexOf(it.state))!;
    return {
      ...test,
      name: shortened(test.name ?? '', MAX_NAME) || null,
      otherCodes: uniq(test.otherCodes).filter(code => code && code !== test.code),
      reason: shortened(test.reason ?? '', MAX_REASON) || null,
      content: same.flatMap(it => it.content || []).join('\n'),
      at: maxBy(same, it => it.at ?? 0)!.at,
    };
  });
}

function earliest(times: (number | null | undefined)[]) {
  const known = times.filter(time => typeof time === 'number');
  return known.length > 0 ? Math.min(...known) : null;
}

const distinct = (fields: FieldValue[]) => uniqBy(fields, it => `${it.field} ${it.value}`);
const among = (states: unknown[], ...wanted: string[]) => wanted.some(it => states.includes(it));

/** One rejected tube or cancelled order among others is not the whole sample. */
function stateOfSample(statements: Statement[], states: unknown[]): LabUpdate['sample'] {
  const said = statements.map(it => it.sample);
  const outright =
    (['rejected', 'cancelled'] as const).find(state => said.every(it => it === state)) ??
    (['held', 'released', 'received'] as const).find(state => said.includes(state));
  if (outright) return outright;
  const isWorkedOn = among(states, 'in_progress', 'preliminary', 'final', 'corrected');
  if (isWorkedOn || statements.some(it => it.receivedAt)) return 'received';
  return said.includes('collected') || statements.some(it => it.collectedAt) ? 'collected' : null;
}

function reportsOf(statements: Statement[], states: unknown[]) {
  const read = readPdfs(statements.flatMap(it => it.documents ?? []));
  if (among(states, 'preliminary', 'final', 'corrected')) return read;
  // A retraction often repeats the report that it takes back, and a rejection comes with a notice.
  const isExpected = read.pdfs.length === 0 || among(states, 'retracted', 'rejected', 'cancelled');
  const unverified = 'It has a PDF, but no result that is marked as preliminary or final.';
  return { pdfs: [], pdfProblems: isExpected ? [] : [unverified] };
}

/** Joins what a message says about one patient into an update for each sample. */
export const buildUpdates = (
  envelope: Envelope,
  person: Person,
  all: Statement[],
  { timeZone, codeField }: ReadingOptions
): LabUpdate[] =>
  bySample(all, codeField).map(statements => {
    const idFields = distinct(statements.flatMap(it => it.idFields));
    const tests = eachOnce(statements.flatMap(it => it.tests ?? []));
    const report = statements.find(it => it.report)?.report;
    const states = [report, ...tests.map(test => test.state)];
    const collectedAt = earliest(statements.map(it => it.collectedAt));
    const receivedAt = earliest(statements.map(it => it.receivedAt));
    const seenAt = collectedAt ?? receivedAt ?? envelope.sentAt ?? earliest(tests.map(it => it.at));
    const details: LabUpdate['patient'][] = [
      ...statements.map(it => it.patient ?? {}).reverse(),
      { patientAge: seenAt ? ageFromBirthDate(person.birthDate, seenAt, timeZone) : null },
      person.details,
    ];
    const critical = statements
      .flatMap(it => it.critical ?? [])
      .map(it => ({ ...it, value: shortened(it.value, MAX_CRITICAL_VALUE) || 'Critical' }));

    return {
      ...envelope,
      setAside: null,
      ids: uniq(idFields.map(it => it.value)),
      idFields,
      clientFields: distinct(statements.flatMap(it => it.clientFields ?? [])),
      patientName: shortened(person.name ?? '', MAX_NAME) || null,
      patient: Object.assign({}, ...details.map(it => pickBy(it, Boolean))),
      collectedAt,
      receivedAt,
      sample: stateOfSample(statements, states),
      reason: shortened(statements.find(it => it.reason)?.reason ?? '', MAX_REASON) || null,
      tests,
      critical: uniqBy(critical, it => `${it.testCode} ${it.value}`),
      ...reportsOf(statements, states),
      ...(report && tests.length === 0 && { report }),
    };
  });
