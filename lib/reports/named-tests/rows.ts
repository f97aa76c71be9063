/** A name with a value after it. */
interface Result {
  name: string;
  /** Not a limit, such as "> 6.5", which may as well be part of an explanation. */
  exact: boolean;
  /** The value shares the name's cell, so it may be the end of the name, as in "CA 125". */
  inline: boolean;
}

/** One line of a report, read before any test is known. */
export interface Row {
  text: string;
  results: Result[];
  /** The ways to read it as a heading, the fullest first. */
  headings: string[];
  /** It gives a result in words, as a culture or a biopsy does. */
  finding: boolean;
  /** It says that some result is not there. */
  pending: boolean;
  /** It opens a list of tests that were ordered or advised, a note, or earlier results. */
  aside: 'list' | 'note' | 'past' | null;
  /** What the lines after it were measured in. Empty for a department that works on blood. */
  specimen: string | null;
}

export const FINAL_TO_FOLLOW =
  /\b(?:final (?:report|result)s?|sensitivity|susceptibility|identification)(?: \w+){0,2} (?:follows?|awaited|pending)\b/i;
const PENDING =
  /\b(?:pending|awaited|awaiting|(?:to|will|shall) follow|in (?:process|progress)|under process|processing|not (?:done|performed|processed|received)|cancelled|rejected|outsourced|(?:reported|issued|sent) (?:later|separately))\b/i;
const ASIDES = {
  list: /^(?:(?:tests?|investigations?|examinations?|services?)(?:\(s\))? )?(?:order|request|advi[cs]|book|requir|suggest|recommend|further|follow[- ]?up|also available)|^(?:pending|awaited) (?:test|investigation|report|result)s|^(?:test|investigation|report|result)s (?:pending|awaited|to follow)/i,
  past: /^(?:previous|prior|earlier|last|past|historical)\b/i,
  note: /^(?:notes?|comments?|remarks?|interpretation|reference|criteria)\b/i,
};
/** What the doctor wrote on the requisition. */
const HISTORY =
  /^(?:clinical (?:history|notes?|details|diagnosis|information|data)|provisional diagnosis|indication)\b/i;
const FINDING =
  /\b(?:growth|grown|isolated|impression|diagnosis|microscopy|gross|(?:sections?|smears?) (?:\w+ )?(?:shows?|reveals?)|negative for)\b/i;

const NUMBER = /^[HL*]? ?\d[\d.,]*(?::\d+)?(?:$|[ %*/]|[a-zµμ]+\/)/i;
const RANGE_OR_TIME =
  /^[\d.,:]+ ?%? ?(?:(?:[-–/]|to) ?\d|[-/]?(?:[ap]m|h|hrs?|hours?|days?|weeks?|months?|years?|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\b)|^\d+\.\d+\.\d/i;
const PROSE = /(?:\b[a-z]{2,} ){3}/;
const LIMIT = /^[<>≤≥]=? ?\d/;
const WORD =
  /^(?:["'“]?(?:A|B|AB|O)["'”]? (?:Rh\S* )?)?(?:positive|negative|(?:non[- ]?)?reactive(?! protein)|(?:not )?(?:detected|seen)|nil|absent|present|(?:ab)?normal(?! range| value)|trace|sterile|no growth)\b/i;
/** Labels of the numbers that are no results. */
const PAPERWORK =
  /^(?:page|age|date|sample|specimen|collect|receiv|report|print|regist|reg\b|phone|mobile|tel\b|lab\b|bill|uhid|mrn|barcode|ward|bed|dr\b)|\b(?:no|id|number|for)\.?$/i;

const TEST_LABEL = /^(?:name of (?:the )?)?(?:test|investigation|examination)(?: name| done)?$/i;
const SPECIMEN_LABEL = /^(?:nature of |type of )?(?:specimen|sample)(?: type)?$/i;
const SPECIMEN = /\b(?:urine|stool|csf|sputum|semen|pus|throat swab|vaginal swab|fluid)\b/i;
export const BLOOD = /\b(?:serum|plasma|blood)\b/i;
const DEPARTMENT = /chemistry|ha?ematology|serology|immunology|endocrinology/i;

/** No name or result is in a longer cell or row, and patterns are slow on endless text. */
const [LONGEST_CELL, MOST_CELLS, LONGEST_NAME] = [300, 12, 90];

const isExact = (value: string) =>
  WORD.test(value) || (NUMBER.test(value) && !RANGE_OR_TIME.test(value) && !PROSE.test(value));
const isValue = (value: string) => isExact(value) || (LIMIT.test(value) && !PROSE.test(value));

function cellsOf(line: string[]): string[] {
  const cells = line
    .slice(0, MOST_CELLS)
    .flatMap(cell => cell.slice(0, LONGEST_CELL).split(/(?<!\d):|:(?!\d)|\.{3,}|_{3,}|\|| = /))
    .map(cell => cell.replace(/\s+/g, ' ').trim())
    .map((cell, at) => (at === 0 ? cell.replace(/^(?:\d\d?[.)]?$|\d\d?[.)] |[-•*] )/, '') : cell))
    .filter(Boolean);
  return cells.slice(TEST_LABEL.test(cells[0] ?? '') ? 1 : 0, MOST_CELLS);
}

function resultsIn(cells: string[]): Result[] {
  return cells
    .flatMap((cell, at) => {
      const [next = '', ...later] = cells.slice(at + 1);
      // A method or a specimen can stand between the first column and its value.
      const exact = isExact(next) || (at === 0 && later.some(isExact));
      const inline = [...cell.slice(0, LONGEST_NAME).matchAll(/ /g)]
        .map(({ index }) => [cell.slice(0, index), cell.slice(index + 1)] as const)
        .filter(([, value]) => isValue(value))
        .map(([name, value]) => ({ name, exact: isExact(value), inline: true }));
      return exact || isValue(next) ? [{ name: cell, exact, inline: false }] : inline;
    })
    .filter(({ name }) => name.length <= LONGEST_NAME && /[a-z]/i.test(name))
    .filter(({ name }) => !PAPERWORK.test(name));
}

function specimenIn(cells: string[]): string | null {
  const labelled = cells.find((_, at) => SPECIMEN_LABEL.test(cells[at - 1] ?? ''));
  const title = cells.length === 1 && /^\D{1,50}$/.exec(cells.join())?.[0];
  const words = labelled ?? (title || '');
  const named = BLOOD.exec(words) ?? SPECIMEN.exec(words);
  return named?.[0].toLowerCase() ?? (DEPARTMENT.test(words) ? '' : null);
}

function readRow(cells: string[]): Row {
  const [first = '', second = ''] = cells;
  const text = cells.join('  ');
  const standsAlone = cells.length <= 2 || /^(?:method|specimen|sample)/i.test(second);
  const results = resultsIn(cells);
  const headings = standsAlone && second ? [text, first] : [text];
  return {
    text,
    results,
    headings: results.every(it => it.inline) ? headings : [],
    finding: FINDING.test(text),
    pending: PENDING.test(text) && !FINAL_TO_FOLLOW.test(text),
    aside: (['list', 'past', 'note'] as const).find(kind => ASIDES[kind].test(first)) ?? null,
    specimen: specimenIn(cells),
  };
}

/** A page's lines, each given as its cells. */
export function readRows(lines: string[][]): Row[] {
  const rows = lines
    .map(cellsOf)
    .filter(([first = '']) => !HISTORY.test(first))
    .map(readRow);
  return rows.map((row, at) => {
    if (row.specimen || !row.headings.some(it => /culture/i.test(it))) return row;
    // A culture's heading often leaves its specimen to a line of its own.
    const near = [...rows.slice(at + 1, at + 4), ...rows.slice(0, at).reverse()];
    const specimen = near.find(it => it.specimen !== null)?.specimen ?? '';
    return { ...row, headings: row.headings.flatMap(it => [it, `${it} ${specimen}`]) };
  });
}
