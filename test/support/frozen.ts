import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { newHandset } from './handset';

const FIXTURES = join(__dirname, '../fixtures');

export const fixtureFolder = format => join(FIXTURES, `format-${format}`);

/** Every format whose release left a laboratory and a phone in test/fixtures. */
export const FROZEN_FORMATS = readdirSync(FIXTURES)
  .filter(name => name.startsWith('format-'))
  .map(name => Number(name.slice('format-'.length)));

/** The `server` or `phone` half of a fixture. */
export const readFrozen = (format, half) =>
  JSON.parse(readFileSync(join(fixtureFolder(format), `${half}.json`), 'utf8'));

/** A client's phone as that format's release left it, still signed in. It needs no emulator. */
export function frozenPhone(format) {
  const { entries, files } = readFrozen(format, 'phone');
  const handset = newHandset();
  for (const [key, text] of Object.entries(entries)) handset.storage.entries.set(key, text);
  for (const [path, base64] of Object.entries(files)) {
    handset.device.files.contents.set(path, new Uint8Array(Buffer.from(base64, 'base64')));
  }
  return { handset, user: readFrozen(format, 'server').people.client };
}
