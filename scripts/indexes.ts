import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { TEST_PORT } from '@/dev/addresses';
import declared from '@/firestore.indexes.json';

import { localPorts, pointAtEmulators } from './support/emulator-env';
import { describeIndex, indexesUsed, missingIndexes } from './support/indexes';
import { main, ROOT, run } from './support/processes';

// Adds the indexes for the queries that tests have made on the running `npm run emulators`.
main(async () => {
  pointAtEmulators(localPorts(TEST_PORT));
  const indexes = [...declared.indexes, ...missingIndexes(await indexesUsed(), declared.indexes)];
  indexes.sort((a, b) => describeIndex(a).localeCompare(describeIndex(b)));
  writeFileSync(join(ROOT, 'firestore.indexes.json'), JSON.stringify({ ...declared, indexes }));
  await run('prettier', ['--write', 'firestore.indexes.json']);
});
