import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getDefaultConfig } from 'expo/metro-config';
import Metro from 'metro';

import { TRANSFORM_OPTIONS } from '@/scripts/metro';
import { ROOT } from '@/scripts/support/processes';

import { offsetsOfZonesIn } from './zones';

const OUT = join(ROOT, '.work/hermes');

/** Jest's packages load these to show source code and colours, and manage without them. */
const NOT_NEEDED =
  /^(?:graceful-fs|path|url|module|timers|timers\/promises|@babel\/code-frame|micromatch|picomatch|ci-info|\.\/(?:requireOrImportModule|createProcessObject|installCommonGlobals|isInteractive))$/;
const JEST = /node_modules[\\/](?:@jest|jest-|expect|stack-utils|@sinonjs)/;

function metroConfig() {
  const config = getDefaultConfig(ROOT);
  config.reporter = { update() {} };
  config.maxWorkers = 2;
  config.transformer.getTransformOptions = async () => TRANSFORM_OPTIONS;
  config.transformer.babelTransformerPath = join(__dirname, 'transformer.js');
  config.resolver.resolveRequest = (context, name, platform) => {
    const forJest = JEST.test(context.originModulePath);
    if (forJest && NOT_NEEDED.test(name)) return { type: 'empty' };
    const wanted = forJest && name === 'util' ? '@/test/hermes/inside/util' : name;
    return context.resolveRequest(context, wanted.replace(/^@\//, `${ROOT}/`), platform);
  };
  return config;
}

/**
 * Bundles a script for Android with the app's Metro and Babel settings, and returns the bundle's
 * path. The script can call `runAgain()` to start afresh, with every module loaded anew.
 */
export async function bundleForHermes(name: string, script: string, globals = {}) {
  process.env.NODE_ENV = 'production';
  const [entry, bundle] = [join(OUT, `${name}.js`), join(OUT, `${name}.bundle`)];
  mkdirSync(OUT, { recursive: true });
  writeFileSync(entry, `require('@/test/hermes/inside/phone');\n${script}`);
  const { code } = await Metro.runBuild(metroConfig(), {
    entry,
    platform: 'android',
    dev: false,
    minify: false,
    customTransformOptions: { engine: 'hermes' },
    unstable_transformProfile: 'hermes-stable',
  });
  const given = JSON.stringify({ ...globals, ZONES: offsetsOfZonesIn(code) });
  writeFileSync(
    bundle,
    `Object.assign(globalThis, ${given}); function runAgain() {${code}\n}\nrunAgain();`
  );
  return bundle;
}
