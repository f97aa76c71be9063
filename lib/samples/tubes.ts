import { uniq } from 'es-toolkit/array/uniq';

import { tubeOfTest } from '@/lib/menu/tube';

import type { OrderedTest } from './ordered-test';

type Specimen = Parameters<typeof tubeOfTest>[0];

/** Without a cap, the specimen tells tubes apart: urine and stool come in the same kind of pot. */
function tubeName(test: Specimen): string {
  const { cap, name } = tubeOfTest(test);
  return (cap ? name : test.sampleType || name) ?? '';
}

const isSame = (a: string, b: string) => a.toLowerCase() === b.toLowerCase();

/** Tests by the tube that they are run from. The name is empty where the menu does not say. */
export const byTube = (tests: OrderedTest[]) =>
  uniq(tests.map(tubeName)).map(name => ({
    name,
    tests: tests.filter(test => tubeName(test) === name),
  }));

const shareTube = (a: Specimen, b: Specimen) =>
  isSame(tubeName(a), tubeName(b)) ||
  (!(tubeOfTest(a).cap && tubeOfTest(b).cap) &&
    a.sampleType !== '' &&
    isSame(a.sampleType, b.sampleType));

/** Why a further test may not be possible on the tubes that came for these, or null. */
export function tubeWarning(wanted: Specimen, ordered: OrderedTest[]): string | null {
  const name = tubeName(wanted);
  if (!name) return 'The menu does not say which tube it needs';
  const sharing = ordered.filter(test => shareTube(test, wanted)).map(test => test.state);
  if (sharing.length === 0) return `Needs another tube: ${name}`;
  return sharing.includes('rejected') ? `A test from the same tube was rejected: ${name}` : null;
}
