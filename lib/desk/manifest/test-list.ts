import type { Resolution } from '@/lib/menu/search';
import { type Work } from '@/lib/slices';
import { oneLine } from '@/lib/tables';

type ResolveTest = (typed: string) => Resolution;
/** `note` says why a wording is in doubt, where the menu alone would not doubt it. */
export type ListedTest = Resolution & { typed: string; note?: string };

/** The most comma-separated parts that are tried as one name. */
const LONGEST_NAME = 4;
/** After a comma, these narrow the test before them: "Calcium, urine" is not a serum calcium. */
export const QUALIFIER =
  /^(?:serum|plasma|blood|(?:spot |24 ?h\w* )?urine|stool|csf|fluid|fasting|f|pp|post.?prandial|random|total|free|direct|ioni[sz]ed|ig[agm]|quantitative|qualitative)$/i;

function commaParts(text: string): string[] {
  const parts: string[] = [];
  for (const part of text.split(',').map(oneLine).filter(Boolean)) {
    parts.push(QUALIFIER.test(part) && parts.length > 0 ? `${parts.pop()}, ${part}` : part);
  }
  return parts;
}

/** Returns a reader of cells that list tests. It looks each wording up only once. */
export function createTestListReader(resolve: ResolveTest) {
  const lookedUp = new Map<string, ListedTest>();
  /** One cell can take dozens of searches, so there is a pause after each. */
  function* lookUp(typed: string): Work<ListedTest> {
    const known = lookedUp.get(typed);
    if (known) return known;
    const found = { ...resolve(typed), typed };
    lookedUp.set(typed, found);
    yield;
    return found;
  }

  /** "CBC + ESR" is two tests, but "HIV 1 & 2" and "Urine C/S" are not. */
  function* readJoined(typed: string): Work<ListedTest[]> {
    const whole = yield* lookUp(typed);
    if (whole.sure) return [whole];
    const sides: ListedTest[] = [];
    for (const side of typed.split(/[+&/]| and /i).map(oneLine)) {
      const found = side && !QUALIFIER.test(side) ? yield* lookUp(side) : undefined;
      if (!found?.sure) return [whole];
      sides.push(found);
    }
    return sides;
  }

  /** Names hold commas too, so the longest run of parts that names one test wins. */
  function* readCommaList(text: string): Work<ListedTest[]> {
    const whole = yield* lookUp(text);
    if (whole.sure) return [whole];
    const parts = commaParts(text);
    const listed: ListedTest[] = [];
    while (parts.length > 0) {
      let run = Math.min(parts.length, LONGEST_NAME);
      while (run > 1 && !(yield* lookUp(parts.slice(0, run).join(', '))).sure) run -= 1;
      listed.push(...(yield* readJoined(parts.splice(0, run).join(', '))));
    }
    return listed;
  }

  return function* readList(cell: string): Work<ListedTest[]> {
    const listed: ListedTest[] = [];
    for (const text of cell.split(/[;|\n]/).map(oneLine)) {
      if (/[^-–—. ]/.test(text)) listed.push(...(yield* readCommaList(text)));
    }
    return listed;
  };
}
