import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { EXPO_ENV, ROOMY_NODE, ROOT } from '@/scripts/support/processes';

import { RELEASE_SETTINGS } from './release-settings';

/** Exports the app as a release build would, and describes each platform's bundle. */
export async function exportApp(platforms, { settings = {} } = {}) {
  const out = join(ROOT, '.work/export');
  const args = [
    'export',
    ...platforms.flatMap(it => ['--platform', it]),
    '--source-maps',
    '--output-dir',
    out,
  ];
  await promisify(execFile)(join(ROOT, 'node_modules/.bin/expo'), args, {
    cwd: ROOT,
    env: {
      ...process.env,
      ...EXPO_ENV,
      ...ROOMY_NODE,
      ...RELEASE_SETTINGS,
      ...settings,
      NODE_ENV: 'production',
      JEST_WORKER_ID: undefined,
      EXPO_NO_DOTENV: '1',
    },
  });
  const read = file => readFileSync(join(out, file));
  const { fileMetadata } = JSON.parse(read('metadata.json'));
  return platforms.map(platform => {
    const { bundle } = fileMetadata[platform];
    return {
      bytecode: read(bundle),
      sources: JSON.parse(read(`${bundle}.map`)).sources,
    };
  });
}
