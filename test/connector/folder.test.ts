import {
  appendFileSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  symlinkSync,
  truncateSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';

import { range } from 'es-toolkit/math/range';

import { hasPdfEnding } from '@/connector/folder/files';
import { scanning } from '@/connector/folder/scan';
import { checkSettings } from '@/connector/settings/settings';
import { openSpool } from '@/connector/spool';
import { MAX_MESSAGE_BYTES } from '@/lib/feed/protocol';
import { DAY, HOUR } from '@/lib/time';
import { eventually } from '@/test/support/app';
import {
  closeConnectors,
  HURRIED,
  newFeed,
  newFolder,
  openConnector,
} from '@/test/support/connector';
import { fillDisk } from '@/test/support/disk';

const pdf = words => `%PDF-1.7\n1 0 obj (${words}) endobj\nstartxref\n9\n%%EOF\n`;
const LAST_YEAR = new Date(Date.now() - 365 * DAY);

let home, taken, logs;
beforeEach(() => {
  [home, taken, logs] = [newFolder(), [], []];
  mkdirSync(at(''));
});
afterEach(() => (jest.restoreAllMocks(), closeConnectors()));

const at = name => join(home, 'pdfs', name);

function print(name, content, time) {
  mkdirSync(dirname(at(name)), { recursive: true });
  writeFileSync(at(name), content);
  if (time) utimesSync(at(name), time, time);
}

/** Starts watching, and gives a way to scan twice, which is what a new file needs. */
async function watch({ timings, ...values } = {}) {
  const given = { FEED_URL: 'https://lab.example', FEED_KEY: 'k', REPORTS_FOLDER: 'pdfs' };
  const { folders, dataFolder } = checkSettings({ ...given, ...values }, home);
  const log = line => logs.push(line);
  const real = await openSpool(dataFolder, log);
  const add = item => real.add(item).then(() => taken.push([item.fileName, String(item.bytes)]));
  const context = {
    log,
    timings: { ...HURRIED, ...timings },
    signal: new AbortController().signal,
  };
  const scan = scanning(folders[0], { dataFolder, spool: { ...real, add } }, context);
  await scan();
  return () => scan().then(scan, scan);
}

test('a PDF that is still being written is read only when whole', async () => {
  const scan = await watch();
  const whole = pdf('BX-5004');
  for (const piece of ['', whole.slice(0, 20), whole.slice(20, -4)]) {
    appendFileSync(at('a.pdf'), piece);
    await scan();
  }
  expect(taken).toEqual([]);
  appendFileSync(at('a.pdf'), whole.slice(-4));
  await scan();
  await scan();
  expect(taken).toEqual([['a.pdf', whole]]);
});

test('a PDF that looks whole still has to stay unchanged, as one about to be signed does not', async () => {
  const scan = await watch({ timings: { settle: Infinity } });
  print('a.pdf', pdf('unsigned'));
  await scan();
  expect(taken).toEqual([]);
});

test.each([
  ['padding after its end', `${pdf('a')}\r\n\0\0% printed by a lab system`, true],
  ['room kept for a copy under way', pdf('a').slice(0, 20).padEnd(4000, '\0'), false],
  ["only a web PDF's first ending", '%PDF-1.7\nstartxref\n0\n%%EOF\n', false],
  ['a signature half added', `${pdf('a')}7 0 obj <</Type/Sig`, false],
])('a PDF with %s', (_, text, isWhole) => expect(hasPdfEnding(Buffer.from(text))).toBe(isWhole));

test('a PDF that is never finished goes to the server in the end, for staff to hear of', async () => {
  const scan = await watch({ timings: { abandoned: 0 } });
  print('a.pdf', '%PDF-1');
  await scan();
  expect(taken).toEqual([['a.pdf', '%PDF-1']]);
});

test('a corrected PDF under the same name is noticed by its content, also across a restart', async () => {
  const printed = new Date();
  let scan = await watch();
  print('a.pdf', pdf('K 7.1'), printed);
  await scan();
  print('a.pdf', pdf('K 7.1'), LAST_YEAR);
  await scan();
  expect(taken).toHaveLength(1);

  // Of the same size and time. Only its time of change differs, once the disk's clock has ticked.
  await eventually(async () => {
    print('a.pdf', pdf('K 4.1'), LAST_YEAR);
    await scan();
    expect(taken).toHaveLength(2);
  });
  print('a.pdf', pdf('K 7.1'), printed);
  print('b.PDF', pdf('printed while it was stopped'), new Date(+printed + 5000));
  scan = await watch();
  await scan();
  await (
    await watch()
  )();
  expect(taken.map(([, text]) => text)).toEqual(
    ['K 7.1', 'K 4.1', 'K 7.1', 'printed while it was stopped'].map(pdf)
  );
});

test('thousands of PDFs that were there at the first start are not sent, and it says so', async () => {
  for (const n of range(2000)) writeFileSync(at(`old-${n}.pdf`), pdf(n));
  const scan = await watch();
  expect(logs).toContain('PDFs already in REPORTS_FOLDER, which are not sent: 2000.');
  print('new.pdf', pdf('new'));
  await scan();
  expect(taken).toEqual([['new.pdf', pdf('new')]]);

  print('old-999.pdf', pdf('corrected'));
  for (const _ of range(4)) await scan();
  expect(taken.slice(1)).toEqual([['old-999.pdf', pdf('corrected')]]);
  expect(readdirSync(at(''))).toHaveLength(2001);
});

test('an old PDF is not sent when a backup touches it, but is when copied in by hand', async () => {
  print('old.pdf', pdf('old'), LAST_YEAR);
  const scan = await watch();
  print('old.pdf', pdf('old'));
  print('old - Copy.pdf', pdf('old'), LAST_YEAR);
  await scan();
  expect(taken).toEqual([['old - Copy.pdf', pdf('old')]]);
});

describe('on a network share', () => {
  test('an archive that appears after the first start is not sent', async () => {
    const scan = await watch();
    for (const n of range(30)) print(`old-${n}.pdf`, pdf(n), LAST_YEAR);
    print('new.pdf', pdf('new'));
    await scan();
    expect(taken).toEqual([['new.pdf', pdf('new')]]);
    expect(logs).toContain('Old PDFs that came into REPORTS_FOLDER at once, and are not sent: 30.');
  });

  test('nothing is missed or sent again when it is away, or looks empty, for a time', async () => {
    let scan = await watch();
    print('a.pdf', pdf('a'));
    await scan();
    renameSync(at(''), join(home, 'away'));
    await expect(scan()).rejects.toMatchObject({ code: 'ENOENT' });
    mkdirSync(at(''));
    scan = await watch();
    writeFileSync(join(home, 'away/b.pdf'), pdf('b'));
    rmSync(at(''), { recursive: true });
    renameSync(join(home, 'away'), at(''));
    await scan();
    expect(taken.map(([name]) => name)).toEqual(['a.pdf', 'b.pdf']);
  });

  test('a file that cannot be opened holds up no other, and is not named', async () => {
    const scan = await watch();
    symlinkSync(at('Divya Iyer.pdf'), at('Divya Iyer.pdf'));
    print('b.pdf', pdf('b'));
    await expect(scan()).rejects.toThrow(/^for some files, ELOOP$/);
    expect(taken).toEqual([['b.pdf', pdf('b')]]);
  });
});

test('subfolders are read only if asked, never the preliminary one, and filing away sends nothing', async () => {
  mkdirSync(at('2027'));
  let scan = await watch();
  for (const name of ['2027/a.pdf', 'drafts/b.pdf', '~c.pdf', 'd.pdf.tmp']) print(name, pdf(name));
  await scan();
  expect(taken).toEqual([]);
  expect(logs).toContain('REPORTS_FOLDER has subfolders. Only SUBFOLDERS=yes reads them.');

  scan = await watch({ SUBFOLDERS: 'yes', PRELIMINARY_FOLDER: 'pdfs/drafts' });
  await scan();
  renameSync(at('2027'), at('archive'));
  await scan();
  expect(taken).toEqual([['a.pdf', pdf('2027/a.pdf')]]);
});

test('a PDF that a full disk kept out is taken once there is room', async () => {
  const scan = await watch();
  print('a.pdf', pdf('a'));
  const disk = await fillDisk();
  await expect(scan()).rejects.toThrow('the disk is full');
  disk.mockRestore();
  await scan();
  expect(taken).toEqual([['a.pdf', pdf('a')]]);
});

test('each folder reaches the server as its kind, and a PDF that is too large is counted', async () => {
  const feed = await newFeed();
  mkdirSync(at('early'));
  const folders = { REPORTS_FOLDER: at(''), PRELIMINARY_FOLDER: at('early') };
  const { log } = await openConnector(feed, folders);
  await eventually(() => expect(log().match(/Watching/g)).toHaveLength(2));
  print('early/दिव्या Iyer.pdf', pdf('so far'));
  await eventually(() => expect(feed.items).toHaveLength(1));
  print('Divya Iyer.pdf', pdf('final'));
  print('Iyer scan.pdf', '');
  truncateSync(at('Iyer scan.pdf'), MAX_MESSAGE_BYTES + 1);

  await eventually(() => {
    expect(feed.heartbeats.at(-1).refused).toBe(1);
    expect(feed.items).toMatchObject([
      { kind: 'preliminary-report', fileName: 'दिव्या Iyer.pdf' },
      { kind: 'report', fileName: 'Divya Iyer.pdf' },
    ]);
  });
  expect(log()).not.toContain('Iyer');
});

test.each([[[3]], [[3, 2]]])('PDFs from %j hours ago go with their ages', async hours => {
  const scan = await watch();
  for (const age of hours) print(`${age}.pdf`, pdf(age), new Date(Date.now() - age * HOUR));
  await scan();
  const feed = await newFeed();
  await openConnector(feed, { home });
  await eventually(() => expect(feed.items.map(it => Math.round(it.ageMs / HOUR))).toEqual(hours));
});

test('heartbeats say so for as long as a folder cannot be read', async () => {
  const feed = await newFeed();
  const { log } = await openConnector(feed, { REPORTS_FOLDER: at('share') });
  await eventually(() =>
    expect(feed.heartbeats.at(-1).failing).toEqual(['Reading REPORTS_FOLDER'])
  );
  expect(log()).toContain('the file or folder is not there');
  mkdirSync(at('share'));
  await eventually(() => expect(feed.heartbeats.at(-1).failing).toEqual([]));
});
