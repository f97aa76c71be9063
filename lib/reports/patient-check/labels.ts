const NUMBER = String.raw`(?: ?(?:id|no|num|number|code|ref)\b\.?| ?#){1,2}`;
const OWN = `(?:['’]?s)?`;
const RELATIVE = 'father|mother|husband|wife|spouse|partner|parent|guardian|relative|donor';
const DOCTOR = 'doctor|consultant|physician|clinician|surgeon|practitioner|provider|referrer';
const PATIENT = String.raw`patient|pt\.?|pat\.?|beneficiary|employee|candidate|examinee|child`;
const EARLIER = String.raw`previous|prev\.?|prior|earlier|last|old|original|linked|related|rejected`;

/** What a label says that its value is. Where two start at one place, the earlier here wins. */
const PATTERNS = {
  /** Stands under or after a signatory's name. */
  role: String.raw`(?:(?:consultant|chief|senior|sr\.?|lab|laboratory|medical|quality|authori[sz]ed) )*(?:\p{L}+ologist|biochemist|technician|phlebotomist|signatory|signature|director|manager|officer|scientist|in-?charge)|m\.?b\.?b\.?s|[bd]\.?m\.?l\.?t|dnb|dcp|ph\.?d|[bm]\.?sc`,
  person: String.raw`(?:ref(?:d|erred|erring|erral)?\.? ?(?:by|dr\.?)|\p{L}+(?:ed|wn|en) by|(?:copy|bill|billed) to|(?:(?:ref\.?|\p{L}+ing|name of(?: the)?) ?)?(?:${DOCTOR}|${RELATIVE})|next of kin|attendant|contact person|emergency contact)${OWN}(?: name)?`,
  other: String.raw`(?:${EARLIER}) (?:sample|specimen|accession|report|lab|barcode|visit|result)s?(?:${NUMBER})?|repeat of|replaces|compared? (?:with|to)|(?:bill|invoice|receipt|uhid|mrn|pid|abha|aadhaa?r|passport|phone|mobile|mob|tel|pin)(?:${NUMBER})?|(?:${PATIENT}|mr|cr|ipd?|opd?|hospital|bed|room|client|centre|test|lot|batch|contact|policy|member)${NUMBER}`,
  sample: String.raw`(?:sample|specimen|lab|laboratory|vial|tube|acc)\.?${NUMBER}|(?:accession|bar ?code|sid|sin)(?:${NUMBER})?`,
  /** A number that some laboratories use as the sample's code, and others do not. */
  reference: String.raw`(?:order|report|visit|case|request|requisition|req|registration|regn?|reference|ref|histopathology|biopsy|slide)\.?${NUMBER}|sample|specimen|code|id|no\.?|number|ref\.?`,
  givenName: '(?:patient )?(?:(?:first|given) names?|forenames?)',
  surname: '(?:patient )?(?:(?:last|family) name|surname)',
  name: String.raw`(?:(?:${PATIENT})${OWN} ?(?:full )?name|name of (?:the )?patient|patient(?: details| information| info| demographics)?|pt\.?(?= ?:)|(?:prepared|report) for|issued to|(?:full )?name)(?: ?[/,&] ?(?:age|sex|gender|id|uhid))*`,
  age: String.raw`age ?(?:[/,&-]|and)? ?(?:sex|gender)|(?:sex|gender) ?(?:[/,&-]|and) ?age|(?:dob ?/ ?)?age(?: ?\((?:years|yrs?|y)\)| in years| ?/ ?dob)?`,
  sex: 'sex|gender',
  born: String.raw`(?:d\.?o\.?b\.?|date of birth|birth ?date|born)(?: ?/ ?(?:sex|gender))?`,
};

export type LabelKind = keyof typeof PATTERNS | 'unknown';

export interface Label {
  kind: LabelKind;
  text: string;
  colon: boolean;
  start: number;
  end: number;
}

const KINDS = Object.keys(PATTERNS) as (keyof typeof PATTERNS)[];
const KNOWN = new RegExp(
  String.raw`(?<![\p{L}\d])(?:${KINDS.map(kind => `(${PATTERNS[kind]})`).join('|')})(?:(?<![\p{L}])|(?![\p{L}\d]))( ?[:=]-?| ?[-–](?= |$)| ?\.{2,}:?)? ?`,
  'giu'
);
const UNKNOWN = /(?:^(?:[\p{L}.'’/()&#-]+ ){0,3}|(?<= ))[\p{L}.'’/()&#-]{1,30} ?:-? ?/gu;

const CODE_FOLLOWS = /^(?:[A-Z]{1,5} )?[A-Za-z/._#-]*\d/;
/** With no colon, a word is a label only if it ends its cell or this follows it. */
const VALUE_FOLLOWS: Partial<Record<LabelKind, RegExp>> = {
  role: /^/,
  person: /^\p{Lu}/u,
  name: /^\p{Lu}/u,
  other: CODE_FOLLOWS,
  sample: CODE_FOLLOWS,
  reference: CODE_FOLLOWS,
  age: /^-?\d/,
  born: /^\d/,
  sex: /^-?(?:m|f|male|female)\b/i,
};

const NOT_THE_PATIENTS = new RegExp(
  `\\b(?:gestational|gest\\.?|maternal|fo?etal|bone|metabolic|${RELATIVE})${OWN} $`,
  'i'
);

/** "Test name" and "Gestational age" are not the patient's name and age. */
function isQualified(kind: LabelKind, text: string, before: string): boolean {
  if (kind === 'age' || kind === 'sex' || kind === 'born') return NOT_THE_PATIENTS.test(before);
  return /^name$/i.test(text) && /[\p{L}.] $/u.test(before) && !/(?:male|report) $/i.test(before);
}

/** `matchAll` would copy the pattern for every cell, and often compile the copy afresh. */
function knownMatches(cell: string): RegExpExecArray[] {
  const matches = [];
  KNOWN.lastIndex = 0;
  for (let match; (match = KNOWN.exec(cell));) matches.push(match);
  return matches;
}

function knownLabels(cell: string): Label[] {
  return knownMatches(cell).flatMap((match): Label[] => {
    const at = KINDS.findIndex((_, index) => match[index + 1]);
    const [kind, text] = [KINDS[at]!, match[at + 1]!];
    const [start, end] = [match.index, match.index + match[0].length];
    const [before, after] = [cell.slice(0, start), cell.slice(end)];
    const colon = Boolean(match[KINDS.length + 1]);
    if (isQualified(kind, text, before)) return [];
    if (!colon) {
      // The letters of a code such as "SID-1042" are no label.
      const startsCode = /^\p{L}+$/u.test(match[0]) && /^[-/._]\w/.test(after) && kind !== 'age';
      // Nor is the first word of "Patient source:" or "Patient identity is presumed".
      const runsOn = start > 0 || /^\S+(?: ?:| (?!of )[a-z])/.test(after);
      const inSentence = kind === 'name' && runsOn && !/name/i.test(text);
      if (startsCode || inSentence || (after && !VALUE_FOLLOWS[kind]?.test(after))) return [];
      // A surname can be a label's word: Mr Sam Doctor.
      if (!after && kind !== 'role' && !text.includes(' ') && /\p{L} $/u.test(before)) return [];
    }
    return [{ kind, text, colon, start, end }];
  });
}

/** The labels in a cell, from the left. Any words before a colon are a label of some kind. */
export function labelsIn(cell: string): Label[] {
  const known = knownLabels(cell);
  if (!cell.includes(':')) return known;
  const masked = known.reduce(
    (text, { start, end }) => text.slice(0, start) + '_'.repeat(end - start) + text.slice(end),
    cell
  );
  const unknown = [...masked.matchAll(UNKNOWN)].map(({ 0: text, index: start }): Label => ({
    kind: 'unknown',
    text,
    colon: true,
    start,
    end: start + text.length,
  }));
  return [...known, ...unknown].sort((a, b) => a.start - b.start);
}
