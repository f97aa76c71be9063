import declared from '@/firestore.indexes.json';
import { describeIndex, indexesUsed, missingIndexes } from '@/scripts/support/indexes';

test('every query that the tests made has its composite index', async () => {
  const used = await indexesUsed();
  expect(used.length).toBeGreaterThan(0);
  expect(missingIndexes(used, declared.indexes).map(describeIndex)).toEqual([]);
});

test('no query needs a single-field index that is missing or turned off', async () => {
  const exempt = declared.fieldOverrides
    .filter(it => it.indexes.length === 0)
    .map(it => `${it.collectionGroup}.${it.fieldPath}`);
  const unserved = (await indexesUsed()).filter(
    ({ collectionGroup, queryScope, fields }) =>
      fields.length === 1 &&
      (queryScope !== 'COLLECTION' || exempt.includes(`${collectionGroup}.${fields[0].fieldPath}`))
  );
  expect(unserved.map(describeIndex)).toEqual([]);
});
