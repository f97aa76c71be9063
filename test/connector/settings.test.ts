import { readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { parseEnvFile } from '@/connector/settings/env-file';
import { valuesSchema } from '@/connector/settings/schema';
import { checkSettings, readSettings } from '@/connector/settings/settings';
import { ROOT } from '@/scripts/support/processes';
import { closeConnectors, newFolder } from '@/test/support/connector';

const NAMES = Object.keys(valuesSchema.shape);
const HOME = resolve('/lab');
const LEAST = { FEED_URL: 'https://lab.example/feed/', FEED_KEY: 'secret-key', MLLP_PORT: '2575' };
const TLS = { MLLP_TLS_CERT: 'cert.pem', MLLP_TLS_KEY: 'key.pem' };

// Checking opens no socket, so none of these addresses is ever reached.
const check = values => checkSettings({ ...LEAST, ...values }, HOME);
const parse = (text, encoding) => parseEnvFile(Buffer.from(text, encoding), NAMES);

afterEach(closeConnectors);

test('it listens on loopback unless given an address, and keeps its data beside the settings', () => {
  expect(check({})).toEqual({
    feed: { url: 'https://lab.example/feed', key: 'secret-key' },
    dataFolder: join(HOME, 'connector-data'),
    mllp: { host: '127.0.0.1', port: 2575, tls: null, senders: [] },
    folders: [],
    orders: null,
  });
  expect(check({ MLLP_PORT: '', REPORTS_FOLDER: 'pdfs' }).mllp).toBeNull();
});

describe('only TLS is spoken to anything but loopback', () => {
  test.each(['127.0.0.1', '127.8.0.1', 'localhost', 'LOCALHOST', '[::1]'])(
    '%s needs none',
    host => {
      const { orders } = check({
        FEED_URL: `http://${host}:1/feed`,
        ORDERS_URL: `mllp://${host}:2`,
      });
      expect(orders).toMatchObject({ port: 2, tls: undefined });
    }
  );

  test.each([
    'lab.example',
    '192.0.2.7',
    '0.0.0.0',
    '[2001:db8::1]',
    '127.0.0.1.lab.example',
    'localhost.lab.example',
  ])('%s needs it', host => {
    expect(() => check({ FEED_URL: `http://${host}/feed` })).toThrow('must start with https://');
    expect(() => check({ ORDERS_URL: `mllp://${host}:2` })).toThrow('must start with mllps://');
    expect(check({ ORDERS_URL: `mllps://${host}:2` }).orders.tls).toEqual({});
  });

  test.each(['0.0.0.0', '::', '192.0.2.7'])('listening on %s needs it, and senders', address => {
    const open = { MLLP_ADDRESS: address, MLLP_SENDERS: '192.0.2.8, 192.0.2.9' };
    expect(() => check(open)).toThrow('needs MLLP_TLS_CERT and MLLP_TLS_KEY');
    expect(() => check({ ...TLS, MLLP_ADDRESS: address })).toThrow('needs MLLP_SENDERS');
    expect(check({ ...open, ...TLS }).mllp).toEqual({
      host: address,
      port: 2575,
      tls: { cert: join(HOME, 'cert.pem'), key: join(HOME, 'key.pem') },
      senders: ['192.0.2.8', '192.0.2.9'],
    });
  });
});

test.each([
  [{ FEED_URL: '', FEED_KEY: '' }, '- FEED_URL is missing.\n- FEED_KEY is missing.'],
  [{ FEED_URL: 'secret-key' }, 'FEED_URL must be an address such as https://'],
  [{ FEED_URL: 'http://localhost@lab.example/feed' }, 'FEED_URL must be an address'],
  [{ FEED_KEY: 'Bearer secret-key' }, 'FEED_KEY must be the key as Vialine showed it'],
  [{ MLLP_PORT: '' }, 'There is nothing to do'],
  [{ MLLP_PORT: '70000' }, 'MLLP_PORT must be a port'],
  [{ MLLP_ADDRESS: 'lab-pc' }, "MLLP_ADDRESS must be one of this computer's IP addresses"],
  [{ MLLP_SENDERS: 'everyone' }, 'MLLP_SENDERS must be IP addresses'],
  [{ MLLP_TLS_KEY: 'key.pem' }, 'MLLP_TLS_KEY needs MLLP_TLS_CERT'],
  [{ SUBFOLDERS: 'some' }, 'SUBFOLDERS must be yes or no'],
  [{ REPORTS_FOLDER: 'pdfs', PRELIMINARY_FOLDER: './PDFs/' }, 'must be different folders'],
  [{ ORDERS_URL: 'mllp://localhost' }, 'ORDERS_URL must end with a port'],
  [{ ORDERS_FOLDER: 'in' }, 'ORDERS_FOLDER needs ORDERS_FORMAT'],
  [{ ORDERS_FOLDER: 'in', ORDERS_FORMAT: 'xml' }, 'ORDERS_FORMAT must be hl7 or json'],
  [{ ORDERS_FOLDER: 'in', ORDERS_FORMAT: 'HL7', ORDERS_URL: 'mllp://localhost:2' }, 'not both'],
  [{ ORDERS_URL: 'mllp://localhost:2', ORDERS_TLS_CA: 'ca.pem' }, 'starts with mllps://'],
  [{ NODE_TLS_REJECT_UNAUTHORIZED: '0' }, 'lets anyone pose as the server'],
])('%j is refused in plain words, without the key', (values, words) => {
  expect(() => check(values)).toThrow(words);
  expect(() => check(values)).not.toThrow('secret-key');
});

describe('the settings file', () => {
  test.each(['utf8', 'utf16le'])('is read as Windows writes it, in %s', encoding => {
    const lines = [
      '\ufeffREPORTS_FOLDER="C:\\new reports"',
      '# A comment',
      'PRELIMINARY_FOLDER = \\\\nas\\lab #2\\résultats ',
      'DATA_FOLDER=',
      'FEED_KEY=a=b',
    ];
    expect(parse(lines.join('\r\n'), encoding)).toEqual({
      REPORTS_FOLDER: 'C:\\new reports',
      PRELIMINARY_FOLDER: '\\\\nas\\lab #2\\résultats',
      FEED_KEY: 'a=b',
    });
  });

  test.each([
    ['REPORT_FOLDER=x', 'Line 1 of the settings has REPORT_FOLDER, which is not a setting.'],
    ['FEED_KEY=\nsecret-key', 'Line 2 of the settings is not NAME=value.'],
    ['MLLP_PORT=1\nMLLP_PORT=2', 'Line 2 of the settings sets MLLP_PORT a second time.'],
  ])('passes over no line: %j', (text, words) => expect(() => parse(text)).toThrow(words));

  test('comes before the environment, and is asked for when missing', async () => {
    const file = join(newFolder(), 'connector.env');
    await expect(readSettings(file, {})).rejects.toThrow('Copy connector/example.env there');
    writeFileSync(file, 'MLLP_PORT=2600');
    expect((await readSettings(file, LEAST)).mllp.port).toBe(2600);
  });

  test.each(['connector/example.env', 'docs/reference/connecting.md'])(
    '%s has every setting',
    file => {
      const text = readFileSync(join(ROOT, file), 'utf8');
      expect(NAMES.filter(name => !text.includes(name))).toEqual([]);
    }
  );
});
