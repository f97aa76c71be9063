import { find } from 'linkifyjs';

export interface TextRun {
  text: string;
  href?: string;
}

const SAFE_LINK = /^(https?|mailto):/i;

/** A dot before a letter, or a scheme. Most messages have neither, and linkify is slow to start. */
const MAY_HOLD_A_LINK = /\.[^\s\d]|[a-z]:\S|localhost/i;

/** An international number, an Indian mobile, or a landline with its area code. */
const PHONE =
  /((?<![\w+-]|\d\.)(?:\+91(?:[ -]?\d){10}|\+\d(?:[ -]?\d){7,13}|0[1-9](?:[ -]?\d){9}|[6-9]\d{4}[ -]?\d{5})(?![\w-]|\.\d))/;

const withPhones = (text: string): TextRun[] =>
  text
    .split(PHONE)
    .map((part, index) =>
      index % 2 ? { text: part, href: `tel:${part.replace(/[ -]/g, '')}` } : { text: part }
    );

/** A message's text, cut into plain runs and those that open a page, a mail or the dialler. */
export function textRuns(text: string): TextRun[] {
  const runs: TextRun[] = [];
  let from = 0;
  const links = MAY_HOLD_A_LINK.test(text) ? find(text, { defaultProtocol: 'https' }) : [];
  for (const { start, end, href } of links) {
    if (!SAFE_LINK.test(href)) continue;
    runs.push(...withPhones(text.slice(from, start)), { text: text.slice(start, end), href });
    from = end;
  }
  return [...runs, ...withPhones(text.slice(from))].filter(run => run.text);
}
