import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { delay } from 'es-toolkit/promise/delay';

import { DEV_PORT, LOOPBACK } from '@/dev/addresses';
import { LOGINS, PASSWORD } from '@/dev/logins';

import { localPorts } from './support/emulator-env';
import { startEmulators, warmFunctions } from './support/emulators';
import { servePrinting } from './support/print-server';
import { EXPO_ENV, main, ROOT, run } from './support/processes';
import { copyPdfViewer } from './support/web-app';

const { values, positionals } = parseArgs({
  options: { phone: { type: 'boolean' } },
  allowPositionals: true,
});
const host = (values.phone && positionals[0]) || LOOPBACK;
const ports = localPorts(DEV_PORT);
const address = `http://${host}:${ports.app}`;

async function seed() {
  // Loaded only now, since the Admin SDK reads the emulators' addresses as it starts.
  const { seedDemoLab } = await import('@/dev/demo/seed');
  const reports = await seedDemoLab({ withMonths: true });
  mkdirSync(join(ROOT, 'dev/public/demo'), { recursive: true });
  for (const [name, pdf] of Object.entries(reports))
    writeFileSync(join(ROOT, 'dev/public/demo', name), pdf);
}

function serveApp() {
  const [project, target] = values.phone ? ['dev/phone', '--dev-client'] : ['dev', '--web'];
  const reach = host === LOOPBACK ? '--localhost' : '--lan';
  return run('expo', ['start', target, reach, '--port', String(ports.app)], {
    // From any other folder, NativeWind leaves the styles out of a phone's bundle.
    cwd: join(ROOT, project),
    env: {
      ...EXPO_ENV,
      BROWSER: 'none',
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    stdio: ['ignore', values.phone ? 'inherit' : 'ignore', 'inherit'],
  });
}

/** Metro bundles on the first request, which this makes so that the developer's is quick. */
async function firstBundle(): Promise<void> {
  const page = await fetch(values.phone ? `${address}/status` : address).catch(() => null);
  if (!page) return delay(500).then(firstBundle);
  const bundle = /src="([^"]+\.bundle[^"]*)"/.exec(await page.text())?.[1];
  if (bundle) await (await fetch(address + bundle)).arrayBuffer();
}

function phoneSteps() {
  const step = `In a debug build's Dev Menu, set the bundler to ${host}:${ports.app}`;
  if (host !== LOOPBACK) return step;
  const forwards = [ports.app, ports.auth, ports.firestore, ports.functions].map(
    port => `  adb reverse tcp:${port} tcp:${port}`
  );
  return [step, '', 'For Android, first run:', ...forwards].join('\n');
}

main(async () => {
  await startEmulators(ports, { host, watch: true });
  copyPdfViewer();
  await servePrinting(ports, {
    'POST /lab-system': async response =>
      (await import('@/dev/lab-system/button')).workPretendSample(response),
  });
  console.log('Seeding the demo lab and bundling the app…');
  const serving = serveApp();
  await Promise.race([serving, Promise.all([seed(), warmFunctions(ports, host), firstBundle()])]);

  const page = values.phone ? phoneSteps() : `Open ${address}/phones.html`;
  const logins = Object.values(LOGINS).map(email => `  ${email}`);
  console.log(
    ['', `Vialine is running. ${page}`, '', `Test logins (password ${PASSWORD}):`, ...logins].join(
      '\n'
    )
  );
  console.log('\nCtrl-C stops everything.');
  await serving;
});
