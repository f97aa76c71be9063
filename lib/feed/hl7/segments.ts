import { latin1toString } from '@exodus/bytes/single-byte.js';
import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

import { formatCount } from '@/lib/money';

import { Unreadable } from '../reading/statement';
import { decodeText } from '../reading/text';

import { createUnescape, type Marks, marksOf, USUAL_MARKS } from './escapes';

const MAX_SEGMENTS = 100_000;
/** More than any segment or type of HL7 has. */
const MAX_PARTS = 60;
/** Enough for the largest PDF, with a repetition for each line. */
const MAX_REPETITIONS = 500_000;

/** The end of an MLLP frame or of a DOS file, and what fills a field of fixed width. */
const PADDING = ['\x1c', '\x1a', '\0'];
/** Taken for part of the line above, it would give its results to another order or patient. */
const DAMAGED_SEGMENT = /[\r\n][^\w\s+/].{0,15}?(PID|ORC|OBR|OBX|SPM)[^\w\s+/=]/;

interface Syntax {
  marks: Marks;
  unescape(text: string): string;
}

/** One line of a message. Fields and components count from 1, as in the standard. */
export class Segment {
  readonly name: string;
  private readonly fields: string[];
  private readonly syntax: Syntax;

  constructor(line: string, syntax: Syntax) {
    this.name = line.slice(0, 3);
    this.syntax = syntax;
    this.fields = line.split(syntax.marks.F, MAX_PARTS);
    // MSH-1 is the separator itself.
    if (this.name === 'MSH') this.fields.unshift('');
  }

  /** The components of each repetition, each as the text of its first subcomponent. */
  repetitions(field: number, most = MAX_REPETITIONS): string[][] {
    const { marks, unescape } = this.syntax;
    return (this.fields[field] ?? '').split(marks.R, most).map(repetition =>
      repetition.split(marks.S, MAX_PARTS).map(component => {
        // "Rao & Sons" was meant as text, by a system that does not escape.
        const [first = '', second = ''] = component.split(marks.T, 2);
        const text = (first.endsWith(' ') && second.startsWith(' ') ? component : first).trim();
        return text === '""' ? '' : unescape(text);
      })
    );
  }

  components(field: number): string[] {
    return this.repetitions(field, 1)[0] ?? [];
  }

  get(field: number, component = 1): string {
    return this.components(field)[component - 1] ?? '';
  }
}

/** Stands for a segment that a message lacks. */
export const NO_SEGMENT = new Segment('', { marks: USUAL_MARKS, unescape: text => text });

/** What follows a header's name: a field separator, and then another mark. */
export const AFTER_HEADER = '(?![+/=]{2})(?<mark>[!-/:-@[-^`{-~])(?!\\k<mark>)[!-/:-@[-^`{-~]';
/** A byte-order mark, blank lines, or the start of an MLLP frame that was saved with the message. */
const OPENING = new RegExp(`^[\\s\\xef\\xbb\\xbf]*((?:MSH|FHS|BHS)${AFTER_HEADER}.*)`);

/** The first segment, a character for each byte, or null if this is not HL7 v2. */
export const firstHeader = (bytes: Uint8Array): string | null =>
  OPENING.exec(latin1toString(bytes.subarray(0, 4096)))?.[1] ?? null;

/** For bytes that are not UTF-8. With nothing declared, they nearly always come from Windows. */
function encodingOf(declared: string): string {
  const part = /8859[/-]([2-9]|1[035])$/.exec(declared)?.[1];
  if (part) return `iso-8859-${part}`;
  if (/^(ISO IR(?!6|100)|GB|KS|CNS|BIG|JIS)/i.test(declared)) {
    throw new Unreadable('Its character set cannot be read. Send it as UTF-8.');
  }
  return `windows-${/125[0-8]$/.exec(declared)?.[0] ?? 1252}`;
}

/** Reads one message, whose first segment is `header`. */
export function readSegments(bytes: Uint8Array, header: string): Segment[] {
  const marks = marksOf(header);
  const declared = new Segment(header, { marks, unescape: text => text }).get(18);
  const decode = (some: Uint8Array) => decodeText(some, () => encodingOf(declared));
  const syntax = { marks, unescape: createUnescape(marks, decode) };

  // A line that opens no segment continues the one above, as wrapped base64 does.
  const between = new RegExp(
    `[\\r\\n][ \\t]{0,16}(?=[A-Z][A-Z\\d]{2}(?:${escapeRegExp(marks.F)}|[\\r\\n]|$))`
  );
  const text = PADDING.reduce((rest, mark) => rest.replaceAll(mark, ''), decode(bytes)).trim();
  const damaged = DAMAGED_SEGMENT.exec(text)?.[1];
  if (damaged) throw new Unreadable(`One of its ${damaged} segments has stray marks before it.`);
  const lines = text.split(between, MAX_SEGMENTS + 1);
  if (lines.length > MAX_SEGMENTS) {
    throw new Unreadable(`It has more than ${formatCount(MAX_SEGMENTS)} segments.`);
  }
  return lines.map(line => new Segment(line, syntax));
}
