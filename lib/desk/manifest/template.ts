import { omit } from 'es-toolkit/object/omit';

import { writeTable } from '@/lib/tables';

import { MANIFEST_LAYOUT } from './layout';

/** A CSV file for clients to fill in. It has no example row, which would get registered. */
export const manifestTemplate = (): Uint8Array =>
  writeTable(omit(MANIFEST_LAYOUT, ['birthDate', 'client']), []);
