import { isSameDay } from 'date-fns/isSameDay';
import { pickBy } from 'es-toolkit/object/pickBy';

import { codeClash } from '@/lib/samples/code-clash';
import type { CodeHolder } from '@/lib/samples/contract';
import { isCancelled, isDropped } from '@/lib/samples/ordered-test';
import { patientInWords, patientOf } from '@/lib/samples/patient-details';
import type { Sample, SampleDetails } from '@/lib/samples/sample';
import { type Work } from '@/lib/slices';
import { inRowOrder, type Problem } from '@/lib/tables';
import { formatClock, formatDate } from '@/lib/time';

import type { ManifestSample } from './read-entry';
import type { Manifest } from './read-manifest';

/** A row whose sample is registered already. */
export interface KnownSample {
  row: number;
  sample: Sample;
  /** The sample's details once the row is applied. */
  details: SampleDetails;
  /** What applying the row would change, in words. */
  changes: string[];
  /** Where the row differs in a way that a manifest never changes. */
  kept: string[];
}

export interface ManifestPlan {
  fresh: ManifestSample[];
  same: KnownSample[];
  /** These have changes to offer. */
  changed: KnownSample[];
  /** These differ only in what is kept. */
  kept: KnownSample[];
  /** The file's own, and the rows that clash with what is registered. */
  problems: Problem[];
}

const namesOf = (tests: { name: string }[]) => tests.map(({ name }) => name).join(', ');
const isSame = (one: unknown, other: unknown) =>
  String(one).toLowerCase() === String(other).toLowerCase();

/** A row adds and corrects. What it leaves out, whether a cell or a test, stays as it is. */
function compare(
  { row, registration, tests, states }: ManifestSample,
  sample: Sample
): KnownSample {
  const stored = patientOf(sample);
  const given = patientOf({
    ...registration,
    patientName: sample.patientName,
    urgent: states.urgent ? registration.urgent : sample.urgent,
  });
  const patient = {
    ...stored,
    ...pickBy(given, (value, field) => value !== null && !isSame(value, stored[field])),
  };
  const added = tests.filter(({ code }) => !sample.testCodes.includes(code));
  const isListed = ({ code }: { code: string }) => registration.testCodes.includes(code);
  const missing = sample.tests.filter(test => !isListed(test) && !isDropped(test));

  const before = patientInWords(stored);
  const changes = Object.entries(patientInWords(patient))
    .filter(([label, to]) => to !== before[label])
    .map(([label, to]) => `${label}: ${to}${before[label] ? ` (was ${before[label]})` : ''}`);
  if (added.length > 0) changes.unshift(`Adds ${namesOf(added)}`);

  const kept = missing.length > 0 ? [`Not in the file, and kept: ${namesOf(missing)}`] : [];
  for (const { name, state } of sample.tests.filter(isListed).filter(isDropped)) {
    kept.push(`In the file, but stays ${state}: ${name}`);
  }
  const [own, written] = [sample, registration].map(it => formatClock(it.collectedAt));
  if (states.clock && own !== written)
    kept.push(`Stays collected at ${own}; the file says ${written}`);

  const testCodes = [...sample.testCodes, ...added.map(({ code }) => code)];
  return { row, sample, details: { ...patient, testCodes }, changes, kept };
}

function clashWith({ registration, states }: ManifestSample, { sample, changes }: KnownSample) {
  const { code, collectedAt, status } = sample;
  const taken = codeClash(sample, registration);
  if (taken) return taken;
  if (states.day && !isSameDay(collectedAt, registration.collectedAt)) {
    return `${code} is this patient’s sample of ${formatDate(collectedAt, registration.collectedAt)}. A new tube needs a new code.`;
  }
  if (status === 'rejected') {
    return `${code} was ${isCancelled(sample) ? 'cancelled' : status}. A new tube needs a new code.`;
  }
  return status === 'report_ready' && changes.length > 0
    ? `${code} is already reported, so this is not applied: ${changes.join('; ')}. Open the sample to add a test or to correct it.`
    : null;
}

/** What a manifest would do, given what the server holds under its codes. */
export function* planManifest(
  manifest: Manifest,
  holders: Map<string, CodeHolder>
): Work<ManifestPlan> {
  const plan: ManifestPlan = { fresh: [], same: [], changed: [], kept: [], problems: [] };
  for (const [at, read] of manifest.samples.entries()) {
    yield at / manifest.samples.length;
    const { row, registration } = read;
    const holder = holders.get(registration.code);
    if (!holder) plan.fresh.push(read);
    else if (holder === 'taken') {
      plan.problems.push({ row, message: `${registration.code} is already registered.` });
    } else {
      const known = compare(read, holder);
      const message = clashWith(read, known);
      if (message) plan.problems.push({ row, message });
      else if (known.changes.length > 0) plan.changed.push(known);
      else plan[known.kept.length > 0 ? 'kept' : 'same'].push(known);
    }
  }
  return { ...plan, problems: inRowOrder([...manifest.problems, ...plan.problems]) };
}
