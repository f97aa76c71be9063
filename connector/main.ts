import { resolve } from 'node:path';

import { causeOf, Problem } from './problem';
import { readSettings } from './settings/settings';
import { startConnector } from './start';

/** All that matters is on disk already, so a share that hangs need not hold up a stop. */
const STOP_MS = 5000;

const log = (line: string) => console.log(`${new Date().toISOString()} ${line}`);

function fail(error: unknown) {
  // Where it happened, without the message, which could quote a patient's details.
  const places = String(Object(error).stack).match(/^ +at .+/gm) ?? [];
  const crash = [`The connector failed: ${causeOf(error)}.`, ...places].join('\n');
  console.error(error instanceof Problem ? error.message : crash);
  process.exit(1);
}

async function main([file = 'connector.env']: string[]) {
  const connector = await startConnector(await readSettings(resolve(file), process.env), log);
  await new Promise(stop => ['SIGINT', 'SIGTERM'].forEach(signal => process.on(signal, stop)));
  setTimeout(() => process.exit(0), STOP_MS);
  await connector.stop();
  log('Stopped.');
  process.exit(0);
}

// A log on a full disk must not stop the connector from sending what it holds.
process.stdout.on('error', () => {});
process.on('uncaughtException', fail);
main(process.argv.slice(2)).catch(fail);
