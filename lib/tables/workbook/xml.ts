import { Parser } from 'saxen';

import type { Work } from '@/lib/slices';

import { textPieces } from '../pieces';
import { damagedWorkbook } from '../refusals';

import type { Part } from './archive';

export type Attributes = Record<string, string | undefined>;

/** Names come without their namespace's prefix. */
export interface XmlReader {
  open(name: string, attributes: () => Attributes): void;
  close?(name: string): void;
  text?(text: string): void;
}

/** A cell holds 32,767 characters, even if each is escaped. The parser keeps such a run whole. */
const LONGEST_RUN = 400_000;

const localName = (name: string) => (name.includes(':') ? name.slice(name.indexOf(':') + 1) : name);

export function* readXml(part: Part, { open, close, text }: XmlReader): Work<void> {
  let run = 0;
  const parser = new Parser().on('openTag', (name, attributes, decode) => {
    run = 0;
    open(localName(name), () => {
      const decoded: Attributes = {};
      const written = attributes();
      for (const key in written) decoded[localName(key)] = decode(written[key] ?? '');
      return decoded;
    });
  });
  if (close) parser.on('closeTag', name => close(localName(name)));
  if (text) parser.on('text', (written, decode) => text(decode(written))).on('cdata', text);

  let lastTag = '';
  for (const piece of textPieces(part)) {
    if ((run += piece.text.length) > LONGEST_RUN) throw damagedWorkbook();
    // The parser would take a ">" in an attribute that is cut off for the end of its tag.
    const cut = piece.text.lastIndexOf('<');
    if (cut < 0) lastTag += piece.text;
    else {
      parser.write(lastTag + piece.text.slice(0, cut));
      lastTag = piece.text.slice(cut);
    }
    yield piece.fraction;
  }
  parser.write(lastTag).end();
}

export const isOn = (value?: string) => value === '1' || value === 'true';

/** A `strike` element puts a line through its text unless it says otherwise. */
export const strikes = ({ val = '1' }: Attributes) => isOn(val);

/** A workbook writes a character that XML forbids as `_x000D_`. */
export const unescaped = (text: string) =>
  text.includes('_x')
    ? text.replace(/_x([\da-fA-F]{4})_/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)))
    : text;
