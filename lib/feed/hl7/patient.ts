import { parseMobile, parseSex } from '@/lib/samples/patient';

import { type Person, spaced } from '../reading/statement';

import type { Segment } from './segments';

const SOME = 20;

/** A title is dropped, but not "Baby of": without it the name would be the mother's. */
function nameIn(pid: Segment): string {
  const names = pid.repetitions(5, SOME);
  const [family, given, middle, suffix = '', prefix = ''] =
    names.find(name => name[6] === 'L') ?? names[0] ?? [];
  const tellsApart = (words: string) => /baby|b\/o|twin|newborn|infant/i.test(words) && words;
  return spaced(tellsApart(prefix), given, middle, family, tellsApart(suffix));
}

/** A number that is marked as a mobile comes first, and a fax or a pager never counts. */
function mobileIn(pid: Segment) {
  const phones = pid.repetitions(13, SOME);
  return ['CP', '', 'PH']
    .flatMap(kind => phones.filter(phone => (phone[2] ?? '') === kind))
    .map(([whole, , , , country, area = '', local = '', , , , , unformatted]) =>
      local ? `${country ? `+${country}` : ''}${area}${local}` : whole || unformatted || ''
    )
    .map(number => parseMobile(number.slice(0, 40)))
    .find(Boolean);
}

export function doctorIn(segment: Segment, field: number): string {
  const [, family, given, middle, , prefix] = segment.components(field);
  return family || given ? spaced(prefix, given, middle, family) : '';
}

export function personOf(pid: Segment, pv1: Segment): Person {
  const numbers = pid.repetitions(3, SOME);
  return {
    name: nameIn(pid),
    birthDate: pid.get(7),
    details: {
      patientSex: parseSex(pid.get(8)),
      patientMobile: mobileIn(pid),
      // Any other number could be the laboratory's own, or a national one.
      hospitalNumber: numbers.find(number => /^MRN?$/.test(number[4] ?? ''))?.[0],
      ward: pv1.get(3),
    },
  };
}
