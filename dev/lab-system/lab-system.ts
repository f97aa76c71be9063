import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { TIMINGS } from '@/connector/context';
import { sendMllp } from '@/connector/mllp/send';
import { checkSettings } from '@/connector/settings/settings';
import { startConnector } from '@/connector/start';
import { LOOPBACK } from '@/dev/addresses';
import { addSource } from '@/dev/lab/feed';

import { FIELDS, labMessage, pretendSample, printedReport } from './messages';

async function connect(folder: string) {
  const { url, key } = await addSource({ name: 'Pretend lab system', ...FIELDS });
  const settings = checkSettings(
    { FEED_URL: url, FEED_KEY: key, MLLP_PORT: '0', REPORTS_FOLDER: '.', DATA_FOLDER: '.data' },
    folder
  );
  // A PDF that is printed before the connector's first look would count as an old one.
  let onWatching = () => {};
  const watching = new Promise<void>(resolve => (onWatching = resolve));
  const connector = await startConnector(settings, line => /^Watching/.test(line) && onWatching());
  await watching;
  return connector;
}

/** A pretend laboratory system. It reaches Vialine as a real one does, through a connector. */
export async function startLabSystem(client: string) {
  const folder = await mkdtemp(join(tmpdir(), 'vialine-lab-system-'));
  const { port = 0, stop } = await connect(folder);
  const send = (message: string) => sendMllp({ host: LOOPBACK, port }, message, TIMINGS.silence);
  let count = 0;

  /** Takes a new sample to its report a step at a time, and says what each step was. */
  async function* workSample() {
    const sample = pretendSample(++count, client);
    await send(labMessage('ordered', sample));
    yield `Sent an HL7 order for ${sample.patientName}, ${sample.code}.`;

    const receivedAt = Date.now();
    await send(labMessage('received', sample, { receivedAt }));
    yield 'Sent word that the tube has arrived.';

    const bloodCount = { ...sample, tests: sample.tests.slice(0, 1) };
    await send(
      labMessage('final', bloodCount, { receivedAt, pdf: await printedReport(bloodCount) })
    );
    yield 'Sent the blood count, with its PDF.';

    const lipids = { ...sample, tests: sample.tests.slice(1) };
    await writeFile(join(folder, `${sample.code}.pdf`), await printedReport(lipids));
    yield 'Printed the lipid profile into the reports folder.';
  }

  return { workSample, stop: () => stop().then(() => rm(folder, { recursive: true })) };
}
