import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';

export const ROOT = join(__dirname, '../..');

/** Something about this computer that the developer must fix. It is printed as one line. */
export class SetupError extends Error {}

const running = new Set<ChildProcess>();

export const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** With this much room for young objects, a compiler spends far less time collecting them. */
export const ROOMY_NODE = {
  NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`,
};

/** Starts a program that is stopped when this script ends. */
export function launch(
  command: string,
  args: string[],
  options: Omit<SpawnOptions, 'env'> & { env?: Record<string, string> } = {}
) {
  const PATH = [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter);
  const env = { ...process.env, PATH, ...options.env };
  // In a group of its own, so that Ctrl-C reaches it once, from here, and it can stop in order.
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
    ...options,
    env,
  });
  running.add(child);
  child.once('close', () => running.delete(child));
  return child;
}

export async function run(...program: Parameters<typeof launch>) {
  const [code] = await once(launch(...program), 'exit');
  if (code !== 0) throw new SetupError(`${program[0]} failed.`);
}

async function stopAll() {
  await Promise.all(
    [...running].map(async child => {
      const force = setTimeout(() => child.pid && process.kill(-child.pid, 'SIGKILL'), 15_000);
      child.kill('SIGINT');
      await once(child, 'close');
      clearTimeout(force);
    })
  );
}

/** Runs a script, and stops what it started however it ends. */
export function main(script: () => Promise<unknown>) {
  let ending: Promise<void> | undefined;
  const end = (code: number) => (ending ??= stopAll().then(() => process.exit(code)));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => end(130));
  const fail = (error: unknown) => {
    if (!ending) console.error(error instanceof SetupError ? error.message : error);
    return end(1);
  };
  process.on('uncaughtException', fail);
  script().then(() => end(0), fail);
}

export const untilInterrupted = () => new Promise<never>(() => setInterval(() => {}, 60_000));
