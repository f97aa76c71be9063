import { groupBy } from 'es-toolkit/array/groupBy';
import { uniq } from 'es-toolkit/array/uniq';

import { SEX_LABELS } from '@/lib/samples/patient';

import { ageIfBornIn, agesAgree, ageSpan } from './ages';
import { checkCodes, type CodeOwners, type PageCodes } from './check-codes';
import { pagesInWords, type Compared, type Comparison, type Doubt } from './doubt';
import type { Identified } from './identity';
import { sameName, sexOfTitle } from './names';
import type { PageReading } from './read-pages';

export interface Evidence {
  pages: PageReading[];
  /** Null if the report holds too many possible codes to look up. */
  owners: CodeOwners | null;
  /** The very same file was this sample's report before, and was withdrawn or is being replaced. */
  publishedBefore?: boolean;
  /** The very same file was taken back from some sample, which a restore may have lost. */
  wrongBeforeRestore?: boolean;
}

function compareName(page: PageReading, { patientName }: Identified): Compared {
  const fits = (name: string) => sameName(name, patientName);
  const stranger = page.names.find(readings => !readings.some(fits))?.[0];
  const own = [...page.names.flat(), ...page.possibleNames].find(fits);
  const printed = stranger ?? own ?? page.likelyNames[0] ?? null;
  return {
    label: 'Name',
    registered: patientName,
    printed,
    differs: printed !== null && printed !== own,
  };
}

function compareAgeAndSex(page: PageReading, sample: Identified, name: string | null): Compared[] {
  const { patientAge, patientSex, collectedAt } = sample;
  const registered = ageSpan(patientAge ?? '');
  const inMonths =
    page.monthsOrMale && registered && agesAgree(registered, ageSpan(`${page.age} m`)!);
  const age = inMonths ? `${page.age} months` : page.age;
  const span = age
    ? ageSpan(age)
    : page.birthYear
      ? ageIfBornIn(page.birthYear, collectedAt)
      : null;
  const sex = inMonths
    ? page.labelledSex
    : (page.sex ?? (patientSex === 'O' ? null : sexOfTitle(name ?? '')));
  return [
    {
      label: 'Age',
      registered: patientAge,
      printed: age ?? (page.birthYear ? `Born in ${page.birthYear}` : null),
      differs: Boolean(span && registered && !agesAgree(span, registered)),
    },
    {
      label: 'Sex',
      registered: patientSex && SEX_LABELS[patientSex],
      printed: sex && SEX_LABELS[sex],
      differs: Boolean(sex && patientSex && sex !== patientSex),
    },
  ];
}

const listed = (codes: string[]) =>
  codes.slice(0, 3).join(', ') + (codes.length > 3 ? ' and more' : '');

function comparePage(
  page: PageReading,
  { own, others }: PageCodes,
  sample: Identified
): Compared[] {
  const name = compareName(page, sample);
  const other = own === sample.tubeLabel ? 'its tube’s label' : 'its earlier code';
  const ours = own ? [own === sample.code ? own : `${own} (${other})`] : [];
  const printed = listed([...ours, ...others]) || null;
  // On a page that names nobody, an age or a sex by itself is part of some explanation.
  const about =
    name.printed || printed || (page.age && page.sex)
      ? page
      : { ...page, age: null, sex: null, birthYear: null, monthsOrMale: false };
  const patients = [about, ...page.furtherAges].map(it =>
    compareAgeAndSex({ ...about, ...it }, sample, name.printed)
  );
  return [
    name,
    ...(patients.find(details => details.some(it => it.differs)) ?? patients[0]!),
    { label: 'Code', registered: sample.code, printed, differs: others.length > 0 },
  ];
}

function aboutCodes(code: string, codes: PageCodes[]): string | false {
  const others = listed(uniq(codes.flatMap(page => page.others)));
  if (codes.some(page => page.own)) return others !== '' && `This PDF also mentions ${others}.`;
  return others
    ? `This PDF mentions ${others}, not ${code}.`
    : `This PDF does not mention ${code}.`;
}

function aboutPatient(name: string, comparisons: Comparison[]): string | false {
  const details = comparisons.flatMap(({ pages, details }) =>
    details.map(it => ({ ...it, pages }))
  );
  const wrong = ['Name', 'Sex', 'Age'].flatMap(label =>
    details.filter(it => it.differs && it.label === label)
  )[0];
  if (wrong) {
    const { label, pages, printed, registered } = wrong;
    return `The ${label.toLowerCase()} on ${pagesInWords(pages)} is ${printed}, not ${registered}.`;
  }
  return (
    !details.some(it => it.label === 'Name' && it.printed) &&
    `${name} was not found in it as the patient.`
  );
}

/**
 * The one rule for whose report a PDF is. It must give the sample's code and the patient's name, and
 * no page may give another code, name, age or sex. Null means that it is this sample's.
 */
export function checkReport(
  { pages, owners, publishedBefore, wrongBeforeRestore }: Evidence,
  sample: Identified
): Doubt | null {
  const codes = checkCodes(pages, sample, owners ?? new Map());
  const compared = pages
    .map((page, index) => ({ page: index + 1, details: comparePage(page, codes[index]!, sample) }))
    .filter(({ details }) => details.some(it => it.printed));
  const comparisons = Object.values(groupBy(compared, it => JSON.stringify(it.details))).map(
    alike => ({
      pages: alike.map(it => it.page),
      details: alike[0]!.details,
    })
  );
  const pictures = pages.flatMap((page, index) => (page.picture ? index + 1 : []));
  const reasons = [
    publishedBefore
      ? 'This is the very file that was published for this sample before.'
      : wrongBeforeRestore &&
        'This very file was withdrawn or corrected before a backup was restored.',
    ...(pictures.length === pages.length
      ? ['This PDF has no text to check. It may be a scan.']
      : [
          aboutCodes(sample.code, codes),
          aboutPatient(sample.patientName, comparisons),
          pictures.length > 0 && `There is no text to check on ${pagesInWords(pictures)}.`,
          !owners && 'It holds too many numbers to check them all for other samples.',
        ]),
  ].filter(Boolean);
  if (reasons.length === 0) return null;

  const differing = comparisons.filter(it => it.details.some(detail => detail.differs));
  const first = comparisons[0] ?? { pages: [], details: comparePage(pages[0]!, codes[0]!, sample) };
  return { message: reasons.join(' '), comparisons: differing.length > 0 ? differing : [first] };
}
