import { z } from 'zod';

import { parseJson } from '@/lib/json';
import { joinRows } from '@/services/storage/layout';

import type { PhoneStep } from './step';

export const TO_FORMAT_3: PhoneStep = {
  to: 3,
  fetchedAgain: ['cache/'],

  read(name, rows) {
    const text = joinRows(rows);
    // An empty text was a removed entry. A damaged one stays damaged, so that its user is told.
    return text === '' ? [] : [[name, parseJson(z.unknown(), text) ?? 'damaged']];
  },

  changes: {},
};
