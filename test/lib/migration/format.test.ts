import { readFileSync } from 'node:fs';

import { range } from 'es-toolkit/math/range';
import { Timestamp } from 'firebase/firestore';

import { STEPS } from '@/functions/migration/steps';
import { quoteTimes } from '@/functions/migration/to-format-2/quote-times';
import { FORMAT, formatGap } from '@/lib/format';
import { FROZEN_FORMATS } from '@/test/support/frozen';

test.each([
  [FORMAT, null, null],
  [FORMAT - 1, null, 'server_behind'],
  [FORMAT - 1, FORMAT, 'migrating'],
  [FORMAT, FORMAT + 1, 'app_behind'],
  [FORMAT - 1, FORMAT + 1, 'app_behind'],
  [FORMAT + 1, null, 'app_behind'],
])('a laboratory at %s, migrating to %s: %s', (format, migratingTo, gap) => {
  expect(formatGap({ format, migratingTo })).toBe(gap);
});

test('every earlier format has a fixture, and a step that leaves it', () => {
  expect(STEPS.map(step => step.format - 1)).toEqual(range(1, FORMAT));
  expect(FROZEN_FORMATS).toEqual(expect.arrayContaining(range(1, FORMAT)));
});

test('every rule that allows a create or an update checks the format', () => {
  const rules = readFileSync('firestore.rules', 'utf8');
  const writes = rules.match(/allow [^:]*(create|update|write)[^;]*;/g);
  expect(writes.filter(rule => !/inFormat\(|writesAs\(/.test(rule))).toEqual([]);
  expect(rules).toContain(`function format() { return ${FORMAT}; }`);
});

test('the upgrade marks the quotes that 1.1.0 had edited', () => {
  const [createdAt, later] = [1, 2].map(Timestamp.fromMillis);
  expect(quoteTimes.update({ createdAt, updatedAt: later }).revisedAt).toBe(later);
  expect(quoteTimes.update({ createdAt })).toStrictEqual({ updatedAt: createdAt });
});
