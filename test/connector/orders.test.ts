import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { createServer as createTlsServer } from 'node:tls';

import { frameReader } from '@/connector/mllp/frames';
import { folderOutlet } from '@/connector/orders/outlets';
import { LOOPBACK } from '@/dev/addresses';
import { eventually } from '@/test/support/app';
import { newCertificate, testWithOpenssl } from '@/test/support/certificate';
import {
  closeConnectors,
  closeLater,
  framed,
  hl7,
  newFeed,
  newFolder,
  openConnector,
} from '@/test/support/connector';
import { fillDisk } from '@/test/support/disk';

const order = id => ({ id, hl7: hl7(id), json: { id, patient: 'Divya Iyer' } });

let feed;
beforeEach(async () => {
  feed = await newFeed();
  feed.orders = ['A1', 'B2', 'C3'].map(order);
});
afterEach(() => (jest.restoreAllMocks(), closeConnectors()));

const allTaken = () => eventually(() => expect(feed.orders).toEqual([]));
const filesIn = folder =>
  readdirSync(folder)
    .filter(name => !name.startsWith('.'))
    .sort();
const deafToTaken = (_, path) => path === 'orders/taken' && { status: 503 };

/** A lab system that takes orders, and answers each with the MSA fields that `answer` gives. */
async function labSystem(answer = id => `AA|${id}`, tls) {
  const received = [];
  function serve(socket) {
    const frames = frameReader(10_000);
    socket.on('error', () => {});
    socket.on('data', chunk => {
      for (const { bytes } of frames.read(chunk)) {
        const id = String(bytes).split('|')[9];
        received.push(id);
        socket.write(framed(`MSH|^~\\&|LIS||||||ACK|1|P|2.5.1\rMSA|${answer(id)}\r`));
      }
    });
  }
  const server = tls ? createTlsServer(tls, serve) : createServer(serve);
  await once(server.listen(0, LOOPBACK), 'listening');
  closeLater(() => void server.close());
  return { received, ORDERS_URL: `mllp${tls ? 's' : ''}://${LOOPBACK}:${server.address().port}` };
}

describe('as files', () => {
  test.each([
    ['hl7', text => text],
    ['json', JSON.parse],
  ])('each order is one %s file, within the folder', async (format, read) => {
    const folder = newFolder();
    feed.orders = ['A1', '../B:2'].map(order);
    await openConnector(feed, { ORDERS_FOLDER: folder, ORDERS_FORMAT: format });
    await allTaken();
    expect(filesIn(folder)).toEqual([`%2E%2E%2FB%3A2.${format}`, `A1.${format}`]);
    expect(read(readFileSync(join(folder, `A1.${format}`), 'utf8'))).toEqual(order('A1')[format]);
  });

  test('one that the lab system has consumed is not written again after a restart', async () => {
    const settings = { home: newFolder(), ORDERS_FOLDER: newFolder(), ORDERS_FORMAT: 'hl7' };
    feed.spoil = deafToTaken;
    const first = await openConnector(feed, settings);
    await eventually(() => expect(filesIn(settings.ORDERS_FOLDER)).toHaveLength(3));
    await first.stop();
    for (const name of filesIn(settings.ORDERS_FOLDER)) rmSync(join(settings.ORDERS_FOLDER, name));

    const second = await openConnector(feed, settings);
    await eventually(() => expect(second.log()).toContain('HTTP 503'));
    feed.spoil = () => null;
    await allTaken();
    expect(filesIn(settings.ORDERS_FOLDER)).toEqual([]);
    await eventually(() => expect(readdirSync(join(second.data, 'orders'))).toEqual([]));
  });

  test('none is lost to a kill before or after it was noted', async () => {
    const [folder, data] = [newFolder(), newFolder()];
    for (const id of ['A1', 'B2']) await folderOutlet({ folder, format: 'hl7' }).offer(order(id));
    mkdirSync(join(data, 'orders'));
    writeFileSync(join(data, 'orders/A1'), '');
    expect(filesIn(folder)).toEqual([]);
    await openConnector(feed, { DATA_FOLDER: data, ORDERS_FOLDER: folder, ORDERS_FORMAT: 'hl7' });
    await allTaken();
    expect(filesIn(folder)).toEqual(['A1.hl7', 'B2.hl7', 'C3.hl7']);
  });

  test('they wait on the server while the folder is away', async () => {
    const folder = join(newFolder(), 'share');
    const { log } = await openConnector(feed, { ORDERS_FOLDER: folder, ORDERS_FORMAT: 'json' });
    await eventually(() => expect(log()).toContain('the file or folder is not there'));
    expect(feed.orders).toHaveLength(3);
    mkdirSync(folder);
    await allTaken();
    expect(filesIn(folder)).toHaveLength(3);
  });
});

describe('over MLLP', () => {
  test('each goes once and in order, though the server hears of it only after a restart', async () => {
    const { received, ORDERS_URL } = await labSystem();
    feed.spoil = deafToTaken;
    const first = await openConnector(feed, { ORDERS_URL });
    await eventually(() => expect(first.log()).toContain('HTTP 503'));
    await first.stop();
    const second = await openConnector(feed, { ORDERS_URL, home: first.home });
    await eventually(() => expect(second.log()).toContain('HTTP 503'));
    feed.spoil = () => null;
    await allTaken();
    expect(received).toEqual(['A1', 'B2', 'C3']);
  });

  test('a full disk does not repeat one', async () => {
    const { received, ORDERS_URL } = await labSystem();
    const disk = await fillDisk();
    await openConnector(feed, { ORDERS_URL });
    await eventually(() => expect(disk.mock.calls.length).toBeGreaterThan(2));
    disk.mockRestore();
    await allTaken();
    expect(received).toEqual(['A1', 'B2', 'C3']);
  });

  test('one that is refused is kept aside and counted, and the reason is not logged', async () => {
    const lab = await labSystem(id => (id === 'A1' ? 'AE|A1|No patient Divya Iyer' : `CA|${id}`));
    const { data, log } = await openConnector(feed, { ORDERS_URL: lab.ORDERS_URL });
    await allTaken();
    await eventually(() => expect(feed.heartbeats.at(-1).refused).toBe(1));
    expect(lab.received).toEqual(['A1', 'B2', 'C3']);
    expect(readFileSync(join(data, 'refused/order-A1.hl7'), 'utf8')).toBe(hl7('A1'));
    expect(log()).not.toContain('Iyer');
  });

  test('one that is put off is offered again, and holds up no other', async () => {
    let isBusy = true;
    const { ORDERS_URL } = await labSystem(id => `${isBusy && id === 'A1' ? 'AR' : 'AA'}|${id}`);
    await openConnector(feed, { ORDERS_URL });
    await eventually(() => expect(feed.orders).toEqual([order('A1')]));
    isBusy = false;
    await allTaken();
  });

  test("another message's acknowledgement does not count", async () => {
    const { ORDERS_URL } = await labSystem(() => 'AA|Z9');
    const { log } = await openConnector(feed, { ORDERS_URL });
    await eventually(() => expect(log()).toContain('does not acknowledge the order'));
    expect(feed.orders).toHaveLength(3);
  });

  testWithOpenssl(
    'with TLS, they go only to a lab system whose certificate is trusted',
    async () => {
      const { cert, key } = newCertificate();
      const tls = { cert: readFileSync(cert), key: readFileSync(key) };
      const { received, ORDERS_URL } = await labSystem(undefined, tls);
      const doubting = await openConnector(feed, { ORDERS_URL });
      await eventually(() => expect(doubting.log()).toContain('SELF_SIGNED'));
      await doubting.stop();
      expect(received).toEqual([]);
      await openConnector(feed, { ORDERS_URL, ORDERS_TLS_CA: cert });
      await allTaken();
      expect(received).toEqual(['A1', 'B2', 'C3']);
    }
  );
});
