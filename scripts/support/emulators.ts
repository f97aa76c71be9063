import { randomBytes } from 'node:crypto';
import { createWriteStream, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

import { context } from 'esbuild';
import pLimit from 'p-limit';

import { LOOPBACK, PROJECT_ID, REGION, type LocalPorts } from '@/dev/addresses';

import { emulatedFunctions } from './emulated-functions';
import { emulatorEnv, pointAtEmulators } from './emulator-env';
import { FUNCTIONS_BUILD } from './functions-build';
import { forgetIndexUsage } from './indexes';
import { checkJava, checkPortFree } from './machine';
import { launch, ROOT, SetupError } from './processes';

interface Options {
  /** Where phones reach Auth, Firestore and Functions. */
  host?: string;
  /** Rebuilds the functions when their source changes. */
  watch?: boolean;
  functionsEntry?: string;
}

/** In a short run, Java's optimising compiler and parallel collector cost more than they save. */
const FRUGAL_JAVA = {
  JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
};

function writeVariables(file: string, variables: Record<string, string>) {
  const lines = Object.entries(variables).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(join(ROOT, 'functions', file), lines.join(''));
}

function writeSettings(ports: LocalPorts, host: string): string {
  const secret = () => randomBytes(32).toString('hex');
  const ICE_SERVER_URLS = process.env.ICE_SERVER_URLS ?? '';
  const TURN_SECRET = process.env.TURN_SECRET ?? secret();
  writeVariables('.env.local', { REGION, ICE_SERVER_URLS });
  // The emulator asks Google for any secret that is missing here.
  writeVariables('.secret.local', { MEDIA_SIGNING_KEY: secret(), TURN_SECRET });

  const internal = (port: number) => ({ host: LOOPBACK, port });
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', ignore: ['node_modules', '*.ts', '*.log'] },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
      functions: { host, port: ports.functions },
      hub: internal(ports.hub),
      logging: internal(ports.logging),
      eventarc: internal(ports.eventarc),
      tasks: internal(ports.tasks),
      ui: { enabled: false },
    },
  };
  // Firebase takes the folder of its config as the project's.
  const file = join(ROOT, `firebase.emulators-${ports.app}.json`);
  writeFileSync(file, JSON.stringify(config));
  return file;
}

/** A firebase on PATH comes first: it may hold the emulator, which the project's copy downloads. */
function pathPreferringSystem(): string {
  const system = (process.env.PATH ?? '')
    .split(delimiter)
    .filter(it => !it.includes('node_modules'));
  return [...system, join(ROOT, 'node_modules/.bin')].join(delimiter);
}

export async function startEmulators(ports: LocalPorts, options: Options = {}) {
  const { host = LOOPBACK, watch, functionsEntry = 'functions/index.ts' } = options;
  checkJava();
  for (const port of Object.values(ports)) await checkPortFree(host, port);
  pointAtEmulators(ports, host);
  forgetIndexUsage();

  const builder = await context({ ...FUNCTIONS_BUILD, entryPoints: [functionsEntry] });
  await builder.rebuild();
  await (watch ? builder.watch() : builder.dispose());

  console.log('Starting the Firebase emulators…');
  const config = writeSettings(ports, host);
  const logFile = `.work/emulators-${ports.app}.log`;
  // Firebase finds a running suite through a temporary file, so each suite gets its own folder.
  const TMPDIR = join(tmpdir(), `vialine-${ports.app}`);
  for (const folder of [TMPDIR, join(ROOT, '.work')]) mkdirSync(folder, { recursive: true });
  const log = createWriteStream(join(ROOT, logFile));
  const suite = launch(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      '--config',
      config,
    ],
    {
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...emulatorEnv(ports, host),
        PATH: pathPreferringSystem(),
        TMPDIR,
        NO_UPDATE_NOTIFIER: '1',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        // Benchmarks, which bring their own functions, get Java at its full speed.
        ...(!options.functionsEntry && FRUGAL_JAVA),
      },
    }
  );
  suite.stdout?.pipe(log, { end: false });
  suite.stderr?.pipe(log, { end: false });

  await new Promise<void>((resolve, reject) => {
    const fail = () => reject(new SetupError(`The emulators did not start. See ${logFile}.`));
    suite.stdout?.on('data', (output: Buffer) => {
      if (output.includes('Failed to load function')) fail();
      if (output.includes('All emulators ready')) resolve();
    });
    suite.once('exit', () => {
      rmSync(config, { force: true });
      fail();
    });
  });
}

/** Uses the suite that `npm run emulators` keeps running, or starts one. */
export async function ensureEmulators(ports: LocalPorts, options?: Options) {
  const hub = await fetch(`http://${LOOPBACK}:${ports.hub}/emulators`).catch(() => null);
  if (hub?.ok) pointAtEmulators(ports);
  else await startEmulators(ports, options);
}

/** Each function is a process that takes seconds to start, so each is called once ahead of time. */
export async function warmFunctions(ports: LocalPorts, host = LOOPBACK) {
  const base = `http://${host}:${ports.functions}`;
  const request = {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: '{"data":{}}',
  };
  // All at once, a slow computer misses the emulator's limit on starting, and never answers.
  const limit = pLimit(3);
  await Promise.all(
    (await emulatedFunctions(ports, host))
      .filter(it => it.httpsTrigger)
      .map(it => limit(() => fetch(`${base}/${PROJECT_ID}/${REGION}/${it.name}`, request)))
  );
}
