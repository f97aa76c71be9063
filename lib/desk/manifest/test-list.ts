import { memoize } from 'es-toolkit/function/memoize';

import type { Resolution } from '@/lib/menu/search';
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
export function createTestListReader(resolve: ResolveTest): (cell: string) => ListedTest[] {
  const lookUp = memoize((typed: string): ListedTest => ({ ...resolve(typed), typed }));

  /** "CBC + ESR" is two tests, but "HIV 1 & 2" and "Urine C/S" are not. */
  function readJoined(typed: string): ListedTest[] {
    const whole = lookUp(typed);
    if (whole.sure) return [whole];
    const sides = typed.split(/[+&/]| and /i).map(oneLine);
    const separate = sides.every(side => side && !QUALIFIER.test(side) && lookUp(side).sure);
    return separate ? sides.map(lookUp) : [whole];
  }

  /** Names hold commas too, so the longest run of parts that names one test wins. */
  function readCommaList(text: string): ListedTest[] {
    if (lookUp(text).sure) return [lookUp(text)];
    const parts = commaParts(text);
    const listed: ListedTest[] = [];
    while (parts.length > 0) {
      let run = Math.min(parts.length, LONGEST_NAME);
      while (run > 1 && !lookUp(parts.slice(0, run).join(', ')).sure) run -= 1;
      listed.push(...readJoined(parts.splice(0, run).join(', ')));
    }
    return listed;
  }

  return cell =>
    cell
      .split(/[;|\n]/)
      .map(oneLine)
      .filter(text => /[^-–—. ]/.test(text))
      .flatMap(readCommaList);
}
