/* global report, runAgain, clearAllTimers */

import fc from 'fast-check';

import '@/test/support/seeded-properties';

import { runTests } from './jest';

/** Hermes has no compiler to machine code, so a property gets fewer cases unless it asks for a number. */
const CASES = 20;

/** Runs the next of `[name, load]` files, and then the bundle again, so that no two share a module. */
export async function runFiles(files) {
  globalThis.filesRun ??= 0;
  if (globalThis.filesRun === files.length) return;
  const [file, load] = files[globalThis.filesRun++];
  fc.configureGlobal({ ...fc.readConfigureGlobal(), numRuns: CASES });
  const started = performance.now();
  const result = await runTests(load).catch(error => ({ passed: 0, failures: [error.stack] }));
  report({ file, ...result, seconds: Math.round((performance.now() - started) / 100) / 10 });
  clearAllTimers();
  setTimeout(runAgain);
}
