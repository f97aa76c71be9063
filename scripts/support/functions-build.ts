import type { BuildOptions } from 'esbuild';

import { dependencies } from '@/functions/package.json';

import { ROOT } from './processes';

/** One file with lib/ inside. Only what functions/package.json lists is installed at deploy. */
export const FUNCTIONS_BUILD = {
  absWorkingDir: ROOT,
  entryPoints: ['functions/index.ts'],
  outfile: 'functions/dist/index.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  logLevel: 'warning',
} satisfies BuildOptions;
