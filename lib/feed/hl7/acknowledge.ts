import { latin1fromString } from '@exodus/bytes/single-byte.js';

import { shortened, withoutUtf16 } from '../reading/text';
import { splitMessages } from '../split-messages';

import { escapeText, marksOf } from './escapes';
import { firstHeader } from './segments';
import { hl7Time, writeSegment } from './write';

const LETTERS = { accepted: 'A', error: 'E', rejected: 'R' };
/** The length of MSA-3. */
const MAX_TEXT = 80;

type Code = keyof typeof LETTERS;

interface Reply {
  /** The acknowledgement's own control id. */
  id: string;
  at: number;
  text?: string;
}

/** The sender's fields go back byte for byte, with its own separators. Ours are ASCII, which fits any. */
function answering(header: string, at: number) {
  const marks = marksOf(header);
  const sent = ['', ...header.split(marks.F)].map(field => field.replace(/[^ -\xff]/g, ''));
  return {
    marks,
    sent,
    swapped: { 2: sent[2], 3: sent[5], 4: sent[6], 5: sent[3], 6: sent[4], 7: hl7Time(at, 'UTC') },
    own: (text: string) => escapeText(text.replace(/[“”‘’]/g, "'").replace(/[^ -~]/g, '?'), marks),
  };
}

function acknowledgeOne(header: string, code: Code, { id, at, text = '' }: Reply): string {
  const { marks, sent, swapped, own } = answering(header, at);
  const [, event, structure] = (sent[9] ?? '').split(marks.S);
  // A sender that asks for an accept acknowledgement, in MSH-15, waits for CA and not for AA.
  const mode = ['AL', 'SU', 'ER'].includes(sent[15] ?? '') ? 'C' : 'A';
  const msh = {
    ...swapped,
    9: ['ACK', event, event && structure && 'ACK'].filter(Boolean).join(marks.S),
    10: own(id),
    11: sent[11] || 'P',
    12: sent[12] || '2.5.1',
    18: sent[18],
  };
  const msa = { 1: mode + LETTERS[code], 2: sent[10], 3: own(shortened(text, MAX_TEXT)) };
  return writeSegment('MSH', msh, marks.F) + writeSegment('MSA', msa, marks.F);
}

/** The HL7 answer to any bytes at all. A batch is answered by a batch, with an ACK for each message. */
export function acknowledge(bytes: Uint8Array, code: Code, reply: Reply): Uint8Array {
  const opening = firstHeader(withoutUtf16(bytes)) ?? 'MSH|^~\\&';
  const headers = splitMessages(bytes)
    .map(message => firstHeader(message) ?? '')
    .filter(header => header.startsWith('MSH'));
  if (opening.startsWith('MSH') && headers.length < 2) {
    return latin1fromString(acknowledgeOne(opening, code, reply));
  }

  const { marks, sent, swapped, own } = answering(opening, reply.at);
  const fields = { ...swapped, 11: own(reply.id), 12: opening.startsWith('MSH') ? '' : sent[11] };
  const wrap = (head: string, tail: string, parts: string[]) =>
    writeSegment(head, fields, marks.F) +
    parts.join('') +
    writeSegment(tail, { 1: parts.length }, marks.F);
  const batch = wrap(
    'BHS',
    'BTS',
    headers.map((header, n) =>
      acknowledgeOne(header, code, { ...reply, id: `${reply.id}-${n + 1}` })
    )
  );
  return latin1fromString(opening.startsWith('FHS') ? wrap('FHS', 'FTS', [batch]) : batch);
}
