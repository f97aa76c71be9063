import { partition } from 'es-toolkit/array/partition';

import { DAY } from '@/lib/time';

import { wordSound } from './name-sound';
import { ageInDays } from './patient';
import type { Sample } from './sample';
import { similarName, wholeName } from './search-by-name';
import type { Findable } from './search-probe';
import { compact, isInitial, withoutTitles, wordsOf } from './search-words';

/** People round their age, and a requisition may repeat last year's. */
const AGE_SLACK = 2 * 366 * DAY;

function nameOf({ patientName }: Findable) {
  // "B/O Sunita" and "Baby Sunita" are not Sunita, though they share her mobile and her file.
  const marked = patientName.replace(/\b([bcdsw])\/o\b|\b(b)aby(?: of)?\b/gi, '$1$2o');
  const [initials, words] = partition(withoutTitles(wordsOf(marked)), isInitial);
  return { initials: initials.sort().join(''), words };
}

/** "NA" and "0" stand in a manifest for no number at all. */
const fileNumber = ({ hospitalNumber }: Findable) =>
  /[1-9]/.test(compact(hospitalNumber)) ? compact(hospitalNumber) : '';

const IDENTIFIERS = [
  { label: 'hospital number', of: fileNumber },
  { label: 'mobile', of: (sample: Findable) => sample.patientMobile },
];

/** The name with each identifier, so that a number that a whole centre uses brings no strangers. */
export function patientKeys(sample: Findable): string[] {
  // The name's letters alone, since its words may come in any order, joined or split.
  const letters = [...new Set(nameOf(sample).words.map(wordSound).join(''))].sort().join('');
  return IDENTIFIERS.flatMap(({ of }) => (letters && of(sample) ? `${letters}:${of(sample)}` : []));
}

type Visit = Findable &
  Pick<Sample, 'clientAccountId' | 'patientAge' | 'patientSex' | 'collectedAt'>;

function bornAt({ patientAge, collectedAt }: Visit): number | null {
  const age = ageInDays(patientAge);
  return age === null ? null : collectedAt - age * DAY;
}

const differ = (a: string | null, b: string | null) => Boolean(a && b && a !== b);

function contradict(a: Visit, b: Visit): boolean {
  const [bornA, bornB] = [bornAt(a), bornAt(b)];
  return (
    a.clientAccountId !== b.clientAccountId ||
    differ(a.patientSex, b.patientSex) ||
    differ(nameOf(a).initials, nameOf(b).initials) ||
    (bornA !== null && bornB !== null && Math.abs(bornA - bornB) > AGE_SLACK)
  );
}

/**
 * Why two samples seem to be one patient's, or null. A family shares a mobile and a hospital number
 * can be mistyped, so the whole name must agree too, and nothing else may disagree.
 */
export function samePatient(a: Visit, b: Visit): string | null {
  const shared = IDENTIFIERS.filter(({ of }) => of(a) && of(a) === of(b)).map(it => it.label);
  if (shared.length === 0 || contradict(a, b)) return null;
  if (!patientKeys(a).some(key => patientKeys(b).includes(key))) return null;

  const within = (probe: typeof wholeName, one: Visit, other: Visit) =>
    probe(nameOf(one).words).fits({ ...other, patientName: nameOf(other).words.join(' ') });
  const agree = (probe: typeof wholeName) => within(probe, a, b) && within(probe, b, a);
  const numbers = shared.join(' and ');
  if (agree(wholeName)) return `Same name${shared.length > 1 ? ',' : ' and'} ${numbers}`;
  return agree(similarName) ? `Similar name, same ${numbers}` : null;
}
