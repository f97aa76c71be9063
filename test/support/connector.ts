import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { once as onlyOnce } from 'es-toolkit/function/once';

import { TIMINGS } from '@/connector/context';
import { frame, frameReader } from '@/connector/mllp/frames';
import { checkSettings } from '@/connector/settings/settings';
import { startConnector } from '@/connector/start';
import { LOOPBACK } from '@/dev/addresses';
import { ROOT } from '@/scripts/support/processes';

import { openFeedStandIn } from './feed-stand-in';

export const HURRIED = {
  ...TIMINGS,
  ...{ heartbeat: 50, orders: 20, scan: 20, settle: 0, lasting: 0 },
  backoff: () => 10,
};

const closers = [];
export const closeLater = close => void closers.push(close);

export async function closeConnectors() {
  while (closers.length > 0) await closers.pop()();
}

export function newFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'vialine-connector-'));
  closeLater(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function newFeed() {
  const feed = await openFeedStandIn();
  closeLater(feed.close);
  return feed;
}

const valuesFor = ({ url, key }, values) => ({
  ...{ FEED_URL: url, FEED_KEY: key, MLLP_PORT: '0' },
  ...values,
});

/** A connector within this process. Pass an earlier one's `home` to restart it. */
export async function openConnector(feed, { home = newFolder(), timings, ...values } = {}) {
  const logs = [];
  const settings = checkSettings(valuesFor(feed, values), home);
  const started = await startConnector(settings, line => logs.push(line), {
    ...HURRIED,
    ...timings,
  });
  const stop = onlyOnce(started.stop);
  closeLater(stop);
  return { port: started.port, stop, home, data: settings.dataFolder, log: () => logs.join('\n') };
}

export function settingsFile(feed, values = {}) {
  const file = join(newFolder(), 'connector.env');
  const lines = Object.entries(valuesFor(feed, values)).map(pair => pair.join('='));
  writeFileSync(file, lines.join('\r\n'));
  return file;
}

/** A connector as a process of its own. Resolves once it listens, or has ended. */
export async function spawnConnector(file, program = ['--import', 'tsx', 'connector/main.ts']) {
  const child = spawn(process.execPath, [...program, file], { cwd: ROOT });
  const ended = once(child, 'close').then(([code]) => code);
  const kill = (signal = 'SIGKILL') => (child.kill(signal), ended);
  closeLater(() => kill());
  let output = '';
  const port = await new Promise(resolve => {
    const hear = text => {
      const listening = /Listening .+ port (\d+)/.exec((output += text));
      if (listening) resolve(Number(listening[1]));
    };
    child.stdout.on('data', hear);
    child.stderr.on('data', hear);
    ended.then(() => resolve(null));
  });
  return { port, ended, kill, log: () => output };
}

export const hl7 = (id, more = '') =>
  `MSH|^~\\&|LIS|LAB|||20270109101500||ORU^R01|${id}|P|2.5.1\rPID|1||UH4471||Iyer^Divya\r${more}`;

export const framed = message => frame(Buffer.from(message));

/** A lab system's connection. Each acknowledgement is given as its code and id, such as "AA 17". */
export function labConnection(port, socket = connect({ port, host: LOOPBACK, noDelay: true })) {
  const frames = frameReader(100_000);
  const acknowledgements = [];
  const waiting = [];
  const wake = () => waiting.splice(0).forEach(resolve => resolve());
  socket.on('error', () => {});
  socket.on('data', chunk => {
    for (const { bytes } of frames.read(chunk).filter(({ is }) => is === 'message')) {
      const answers = [...bytes.toString().matchAll(/MSA\|(\w+)\|?([^|\r]*)/g)];
      acknowledgements.push(answers.map(([, code, id]) => `${code} ${id}`.trim()).join(', '));
    }
    wake();
  });
  const closed = new Promise(resolve => socket.on('close', resolve)).then(wake);
  closeLater(() => socket.destroy());

  /** Waits until there are this many, or the connection has closed. */
  async function answers(count = Infinity) {
    while (acknowledgements.length < count && !socket.destroyed) {
      await new Promise(resolve => waiting.push(resolve));
    }
    return [...acknowledgements];
  }

  async function send(...messages) {
    const before = acknowledgements.length;
    socket.write(Buffer.concat(messages.map(framed)));
    return (await answers(before + messages.length)).slice(before);
  }

  return { socket, closed, answers, send };
}
