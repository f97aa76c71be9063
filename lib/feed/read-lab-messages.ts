import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';

import { DEFAULT_LAB_SETTINGS } from '@/lib/laboratory/settings';
import { signatureOf } from '@/lib/media/content-type';
import { formatCount } from '@/lib/money';

import { readFhir } from './fhir/read-fhir';
import { readHl7 } from './hl7/read-hl7';
import { firstHeader } from './hl7/segments';
import { readJson } from './json/read-json';
import { MAX_MESSAGE_BYTES } from './protocol';
import { setAside } from './reading/build-updates';
import { MAX_MESSAGES, type ReadingOptions, Unreadable } from './reading/statement';
import { decodeText, withoutUtf16 } from './reading/text';
import { splitMessages } from './split-messages';
import type { LabUpdate } from './update';

function orSetAside(read: () => LabUpdate[], kind?: string): LabUpdate[] {
  try {
    return read();
  } catch (error) {
    if (error instanceof Unreadable) return [setAside(error.message, kind ? { kind } : {})];
    throw error;
  }
}

/** The objects of a JSON text, which holds one or a list. */
function jsonItems(bytes: Uint8Array): unknown[] {
  const text = decodeText(bytes).trim();
  if (!text) throw new Unreadable('It is empty.');
  if (text.startsWith('<'))
    throw new Unreadable('It is XML. Send HL7 v2 as text, or FHIR as JSON.');
  if (!/^[{[]/.test(text)) {
    throw new Unreadable(
      signatureOf(bytes) === 'pdf'
        ? 'It is a PDF. Send it as a report, not as a message.'
        : 'It is not HL7 v2, FHIR or JSON.'
    );
  }
  let items: unknown[];
  try {
    items = [JSON.parse(text)].flat();
  } catch (error) {
    // The engine's own words may quote the message.
    const position = /at position (\d+)/.exec(String(error))?.[1];
    const where = position ? `, at character ${formatCount(Number(position) + 1)}` : '';
    throw new Unreadable(`Its JSON is damaged or cut off${where}.`);
  }
  if (items.length === 0) throw new Unreadable('It is an empty list.');
  if (items.length > MAX_MESSAGES) {
    throw new Unreadable(`It lists more than ${formatCount(MAX_MESSAGES)} updates.`);
  }
  return items;
}

function readMessage(bytes: Uint8Array, options: ReadingOptions): LabUpdate[] {
  const header = firstHeader(bytes);
  if (header) return orSetAside(() => readHl7(bytes, header, options), 'HL7');
  return orSetAside(() =>
    jsonItems(bytes).flatMap(item =>
      isPlainObject(item) && 'resourceType' in item
        ? orSetAside(() => readFhir(item, options), 'FHIR')
        : readJson(item, options.timeZone)
    )
  );
}

/**
 * Reads HL7 v2, FHIR R4 or Vialine's own JSON, single or in a batch, into an update for each sample.
 * There is always at least one: what cannot be used comes back set aside, with its cause.
 * Nothing is ever fetched.
 */
export async function readLabMessages(
  bytes: Uint8Array,
  { timeZone = DEFAULT_LAB_SETTINGS.timeZone, codeField }: Partial<ReadingOptions> = {}
): Promise<LabUpdate[]> {
  if (bytes.length > MAX_MESSAGE_BYTES) {
    return [setAside(`It is larger than ${MAX_MESSAGE_BYTES / 1e6} MB.`)];
  }
  return splitMessages(withoutUtf16(bytes)).flatMap(message =>
    readMessage(message, { timeZone, codeField })
  );
}
