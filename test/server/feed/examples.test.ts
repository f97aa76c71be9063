import { exec } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { addSource } from '@/dev/lab/feed';
import { db } from '@/functions/core/firestore';
import { freshLab } from '@/test/support/lab';
import { reportText, textPdf } from '@/test/support/pdfs';

const CODE = 'LV-240901';

test('the curl examples in the docs take a sample from its order to its report', async () => {
  await freshLab();
  const { url, key } = await addSource();
  const page = await readFile(join(__dirname, '../../../docs/reference/feed-formats.md'), 'utf8');
  const cwd = await mkdtemp(join(tmpdir(), 'vialine-examples-'));
  const env = { PATH: process.env.PATH, FEED_URL: url, FEED_KEY: key };
  const seen = [];
  try {
    await writeFile(join(cwd, 'report.pdf'), await textPdf(reportText(CODE)));
    for (const [, command] of page.matchAll(/```sh\n([^]*?)```/g)) {
      await promisify(exec)(command, { cwd, env });
      const { docs } = await db.collection('samples').where('code', '==', CODE).get();
      const { status, tests, criticals } = docs[0].data();
      seen.push([status, tests.map(it => it.state).join(' '), criticals.length]);
    }
  } finally {
    await rm(cwd, { recursive: true });
  }
  expect(seen).toEqual([
    ['collected', 'pending pending pending', 0],
    ['received', 'pending pending rejected', 1],
    ['report_ready', 'ready ready rejected', 1],
  ]);
});
