import { db } from '@/functions/core/firestore';
import { testRef } from '@/functions/menu/write-tests';
import { readTests } from '@/lib/reports/named-tests/read-tests';
import type { PageReading } from '@/lib/reports/patient-check/read-pages';
import { sharesTube, type Reading } from '@/lib/reports/reading';
import type { Sample } from '@/lib/samples/sample';

/** What a report says of this sample's tests. The menu is read only if its aliases could matter. */
export async function readingFor(pages: PageReading[], sample: Sample): Promise<Reading> {
  const lines = pages.map(page => page.lines);
  const tests = sample.tests.length > 1 || sharesTube(sample) ? sample.tests : [];
  const reading = readTests(lines, tests);
  if (reading.testCodes.length === tests.length) return reading;

  const menu = await db.getAll(...tests.map(test => testRef(test.code)));
  const known = tests.map((test, at) => ({ ...test, aliases: menu[at]?.get('aliases') ?? [] }));
  return known.some(test => test.aliases.length > 0) ? readTests(lines, known) : reading;
}
