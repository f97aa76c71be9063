import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { connect } from 'node:tls';
import { promisify } from 'node:util';

import { LOOPBACK } from '@/dev/addresses';
import { MAX_MESSAGE_BYTES } from '@/lib/feed/protocol';
import { eventually } from '@/test/support/app';
import { newCertificate, testWith, testWithOpenssl } from '@/test/support/certificate';
import {
  closeConnectors,
  framed,
  hl7,
  labConnection,
  newFeed,
  newFolder,
  openConnector,
} from '@/test/support/connector';
import { fillDisk, spyOnDisk } from '@/test/support/disk';

let feed;
beforeEach(async () => void (feed = await newFeed()));
afterEach(() => (jest.restoreAllMocks(), closeConnectors()));

async function connected(values) {
  const connector = await openConnector(feed, values);
  return { connector, lab: labConnection(connector.port) };
}

const arrives = (...messages) => eventually(() => expect(feed.texts()).toEqual(messages));

test('two frames in one read, and one frame over many, are each acknowledged once', async () => {
  const { lab } = await connected();
  await lab.send(hl7(1), hl7(2));
  for (const byte of framed(hl7(3, 'NTE|1||Zoë'))) {
    await new Promise(written => lab.socket.write(Buffer.of(byte), () => setTimeout(written)));
  }
  lab.socket.end();
  expect(await lab.answers()).toEqual(['AA 1', 'AA 2', 'AA 3']);
  await arrives(hl7(1), hl7(2), hl7(3, 'NTE|1||Zoë'));
});

test('a message of 25 MB is acknowledged once and arrives whole, in its turn', async () => {
  const { lab } = await connected();
  const large = hl7(2, `OBX|1|ED|PDF||^AP^PDF^Base64^${'QUJD'.repeat(6_250_000)}`);
  lab.socket.end(Buffer.concat([hl7(1), large, hl7(3)].map(framed)));
  expect(await lab.answers()).toEqual(['AA 1', 'AA 2', 'AA 3']);
  await eventually(() => expect(feed.items.length).toBe(3));
  expect(feed.texts()[1] === large).toBe(true);
});

test('bytes in any character set, and a batch, go on as they came', async () => {
  const { lab } = await connected();
  const latin = Buffer.from(hl7(1, 'NTE|1||Müller\x0bsecond line'), 'latin1');
  const batch = Buffer.from(`BHS|^~\\&|LIS\r${hl7(2)}${hl7(3)}BTS|2\r`);
  expect(await lab.send(latin, batch)).toEqual(['AA 1', 'AA 2, AA 3']);
  await eventually(() => expect(feed.items.map(({ bytes }) => bytes)).toEqual([latin, batch]));
});

test('a message is acknowledged only once it is on the disk itself', async () => {
  const { connector, lab } = await connected();
  let reachDisk;
  (await spyOnDisk()).mockImplementationOnce(() => new Promise(resolve => (reachDisk = resolve)));
  const sending = lab.send(hl7(1));
  await eventually(() => expect(reachDisk).toBeDefined());
  // An answer that was already written would have come before this later one.
  await labConnection(connector.port).send('not HL7');
  expect(await lab.answers(0)).toEqual([]);
  reachDisk();
  expect(await sending).toEqual(['AA 1']);
});

test('on a full disk nothing is acknowledged, and the queue still drains', async () => {
  const { connector, lab } = await connected();
  feed.spoil = () => ({ status: 503 });
  await lab.send(hl7(1));
  const disk = await fillDisk();
  expect(await lab.send(hl7(2), hl7(3))).toEqual([]);
  await eventually(() => expect(connector.log()).toContain('the disk is full'));
  feed.spoil = () => null;
  await eventually(() => expect(readdirSync(join(connector.data, 'queue'))).toEqual([]));

  disk.mockRestore();
  expect(await labConnection(connector.port).send(hl7(2), hl7(3))).toEqual(['AA 2', 'AA 3']);
  await arrives(hl7(1), hl7(2), hl7(3));
  expect(connector.log()).not.toMatch(/Divya|Iyer/);
});

test('a message that is too large is rejected before it has ended, and the next is taken', async () => {
  const { lab } = await connected();
  lab.socket.write(`\x0b${hl7(1)}`);
  lab.socket.write(Buffer.alloc(MAX_MESSAGE_BYTES, 'A'));
  expect(await lab.answers(1)).toEqual(['AR 1']);
  lab.socket.write('the rest of it\x1c\r');
  expect(await lab.send(hl7(2))).toEqual(['AA 2']);
  await arrives(hl7(2));
});

test('a frame that is not one HL7 message is rejected, and never logged', async () => {
  const { connector, lab } = await connected();
  const answers = await lab.send(
    '',
    'Divya Iyer',
    `${hl7(1)}OBX|1|\x0b${hl7(2)}`,
    `\ufeff${hl7(3)}`
  );
  expect(answers).toEqual(['AR', 'AR', expect.stringMatching(/^AR 1/), 'AA 3']);
  await arrives(`\ufeff${hl7(3)}`);
  expect(connector.log()).not.toMatch(/Divya|Iyer|UH4471/);
});

test('what is not MLLP is cut off at its first byte, even with a frame inside', async () => {
  const { connector, lab } = await connected();
  lab.socket.write(`POST / HTTP/1.1\r\n\r\n${framed(hl7(1))}`);
  expect(await lab.answers()).toEqual([]);
  await labConnection(connector.port).send(hl7(2));
  await arrives(hl7(2));
  expect(connector.log()).toContain('is not MLLP');
});

test('a sender that stops half way is cut off, while an idle one stays', async () => {
  const { connector, lab: idle } = await connected({ timings: { silence: 30 } });
  await idle.send(hl7(1));
  const stalled = labConnection(connector.port);
  stalled.socket.write(`\x0b${hl7(2)}`);
  await stalled.closed;
  expect(await idle.send(hl7(3))).toEqual(['AA 3']);
  await arrives(hl7(1), hl7(3));
});

test('it listens on loopback, and says so if its port is taken', async () => {
  const { port, log } = await openConnector(feed);
  expect(log()).toContain(`Listening for HL7 on 127.0.0.1, port ${port}.`);
  await expect(openConnector(feed, { MLLP_PORT: String(port) })).rejects.toThrow(
    'another program uses the port'
  );
});

test('a sender that is not listed is turned away', async () => {
  const { connector, lab } = await connected({ MLLP_SENDERS: '127.0.0.2' });
  expect(await lab.send(hl7(1))).toEqual([]);
  expect(connector.log()).toContain('127.0.0.1 was turned away');
});

testWithOpenssl('with a certificate it takes TLS and nothing else', async () => {
  const { cert, key } = newCertificate();
  const settings = { MLLP_TLS_CERT: cert, MLLP_TLS_KEY: key, MLLP_SENDERS: LOOPBACK };
  const { connector, lab: plain } = await connected(settings);
  expect(await plain.send(hl7(1))).toEqual([]);
  const secure = connect({ host: LOOPBACK, port: connector.port, ca: readFileSync(cert) });
  expect(await labConnection(connector.port, secure).send(hl7(2))).toEqual(['AA 2']);
  await arrives(hl7(2));
});

testWith('mllp_send', '--version')("Debian's mllp_send drives it", async () => {
  const { port } = await openConnector(feed);
  const messages = [1, 2, 3].map(id => hl7(id, `NTE|1||${'long '.repeat(id * 2000)}note`));
  const file = join(newFolder(), 'messages.mllp');
  writeFileSync(file, Buffer.concat(messages.map(framed)));
  const options = ['--port', String(port), '--file', file, LOOPBACK];
  const { stdout } = await promisify(execFile)('mllp_send', options);
  expect(stdout.match(/MSA\|\w+\|\d/g)).toEqual(['MSA|AA|1', 'MSA|AA|2', 'MSA|AA|3']);
  await arrives(...messages);
});
