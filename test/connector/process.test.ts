import { spawnSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { uniq } from 'es-toolkit/array/uniq';
import { range } from 'es-toolkit/math/range';

import { ROOT } from '@/scripts/support/processes';
import { eventually } from '@/test/support/app';
import {
  closeConnectors,
  hl7,
  labConnection,
  newFeed,
  newFolder,
  settingsFile,
  spawnConnector,
} from '@/test/support/connector';

const npmRun = (...args) =>
  spawnSync('npm', ['run', '--silent', '--no-update-notifier', ...args], {
    cwd: ROOT,
    encoding: 'utf8',
  });

afterEach(closeConnectors);

test('npm run connector says what is wrong with its settings, and ends', async () => {
  const file = settingsFile(await newFeed(), { MLLP_PORT: 'any' });
  const { status, stderr } = npmRun('connector', '--', file);
  expect(stderr).toContain('The settings need mending:\n- MLLP_PORT must be a port, such as 2575.');
  expect(status).toBe(1);
});

test('a second connector on the same data is refused, and the first stops cleanly', async () => {
  const file = settingsFile(await newFeed());
  const first = await spawnConnector(file);
  const second = await spawnConnector(file);
  expect(second.log()).toMatch(/Another connector \(process \d+\) is using/);
  expect(await second.ended).toBe(1);
  expect(await labConnection(first.port).send(hl7(1))).toEqual(['AA 1']);
  expect(await first.kill('SIGTERM')).toBe(0);
});

test('built as one file and killed outright, it loses nothing that it acknowledged', async () => {
  expect(npmRun('build:connector').status).toBe(0);
  const program = join(newFolder(), 'connector.cjs');
  copyFileSync(join(ROOT, 'connector/dist/connector.cjs'), program);
  const feed = await newFeed();
  const file = settingsFile(feed);
  const messages = range(90).map(id => hl7(id));

  // Like a lab system, this goes on from the first message that was not acknowledged.
  let acknowledged = 0;
  for (const [round, isServerUp] of [false, true, false].entries()) {
    feed.spoil = () => !isServerUp && { status: 503 };
    const { port, kill } = await spawnConnector(file, [program]);
    const lab = labConnection(port);
    const sending = lab.send(...messages.slice(acknowledged, 30 * (round + 1)));
    await lab.answers(10);
    await kill();
    acknowledged += (await sending).length;
  }
  expect(acknowledged).toBeGreaterThanOrEqual(30);

  feed.spoil = () => null;
  const { port } = await spawnConnector(file, [program]);
  await labConnection(port).send(...messages.slice(acknowledged));
  await eventually(() => expect(uniq(feed.texts())).toEqual(messages));
});
