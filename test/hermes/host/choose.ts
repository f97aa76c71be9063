import { readdirSync, readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join } from 'node:path';

import { build } from 'esbuild';

import { ROOT } from '@/scripts/support/processes';

/** Only the server and the connector run this code. */
const SERVER_ONLY = /^(?:functions\/|connector\/|lib\/feed\/(?:read-lab-messages|write-order))/;
/** These build files of tens of megabytes, which would take Hermes a minute. */
const TOO_LARGE = 'test/lib/tables/limits.test.ts';

function whyNot(path: string, imports: string[]): string | undefined {
  if (path === TOO_LARGE) return 'are too large';
  if (SERVER_ONLY.test(path)) return 'check server code';
  if (imports.some(name => /^@?firebase/.test(name))) return 'need Firebase';
  if (imports.some(name => isBuiltin(name) || name.endsWith('/node'))) return 'need Node';
  const replaces = /\bjest\.(?:mock|resetModules)\(/;
  if (path.startsWith('test/') && replaces.test(readFileSync(join(ROOT, path), 'utf8'))) {
    return 'replace modules';
  }
}

/** Every file of checks in test/lib, with why it is not for Hermes if it is not. */
export async function findChecks(): Promise<{ file: string; leftOut?: string }[]> {
  const files = readdirSync(join(ROOT, 'test/lib'), { recursive: true })
    .filter(name => name.endsWith('.test.ts'))
    .map(name => `test/lib/${name.replaceAll('\\', '/')}`)
    .sort();
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: files,
    bundle: true,
    packages: 'external',
    platform: 'node',
    metafile: true,
    write: false,
    outdir: '.work/hermes',
    logLevel: 'error',
  });

  return files.map(file => {
    const reached = new Set([file]);
    for (const path of reached) {
      const { imports } = metafile.inputs[path];
      const leftOut = whyNot(
        path,
        imports.filter(it => it.external).map(it => it.path)
      );
      if (leftOut) return { file, leftOut };
      for (const it of imports) if (!it.external) reached.add(it.path);
    }
    return { file };
  });
}
