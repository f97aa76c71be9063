import { delay } from 'es-toolkit/promise/delay';

import { unlessAborted } from '@/lib/promises';
import { HOUR } from '@/lib/time';
import { LONGEST_SILENCE, STALLED } from '@/services/media/download-file';
import { downloadsOf } from '@/services/media/downloads';
import { bareSession } from '@/test/support/bare-session';
import { newHandset } from '@/test/support/handset';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

const REPORT = 'report/lab/agent/0123456789abcdef';
const SLOW = LONGEST_SILENCE - 1000;

let downloads, files, getUrl;
beforeEach(() => {
  const handset = newHandset();
  files = handset.device.files;
  getUrl = jest.fn(async () => 'https://lab.example/media');
  downloads = downloadsOf(bareSession({ ...handset, media: () => ({ getUrl }) }, { id: 'priya' }));
  serve('whole', 0);
});

/** A server that sends each byte after this wait. */
const serve = (text, wait) =>
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (_, { signal }) => {
    const bytes = [...Buffer.from(text)];
    async function pull(stream) {
      if (bytes.length === 0) return stream.close();
      if (wait) await unlessAborted(signal, delay(wait));
      stream.enqueue(new Uint8Array([bytes.shift()]));
    }
    return new Response(new ReadableStream({ pull }));
  });

/** What the user has, this long after opening the report. */
async function openFor(time) {
  let shown = 'a skeleton';
  downloads
    .open(REPORT)
    .then(files.read)
    .then(
      bytes => (shown = Buffer.from(bytes).toString()),
      error => (shown = error)
    );
  await jest.advanceTimersByTimeAsync(time);
  return shown;
}

test('a slow download that keeps moving is left to finish', async () => {
  getUrl.mockImplementation(() => delay(SLOW).then(() => 'https://lab.example/media'));
  serve('a whole report on 2G', SLOW);
  expect(await openFor(HOUR)).toBe('a whole report on 2G');
});

const hangLink = () => getUrl.mockImplementationOnce(() => delay(HOUR).then(() => 'late'));

test.each([
  ['the link', hangLink],
  ['a prepared link', () => hangLink() && void downloads.prepare(REPORT)],
  ['the bytes', () => serve('x', HOUR)],
])('a stall in %s ends in an error, and the next try starts afresh', async (_, stall) => {
  stall();
  await jest.advanceTimersByTimeAsync(0);
  expect(await openFor(LONGEST_SILENCE + 1)).toBe(STALLED);
  serve('whole', 0);
  expect(await openFor(1000)).toBe('whole');

  serve('late', 0);
  await jest.advanceTimersByTimeAsync(2 * HOUR);
  expect(await openFor(1000)).toBe('whole');
});

test('a recalled file is dropped at once, though its download hangs, and never arrives', async () => {
  serve('x', SLOW);
  expect(await openFor(1000)).toBe('a skeleton');
  await downloads.drop(REPORT);
  await jest.advanceTimersByTimeAsync(HOUR);
  expect([files.contents.size, await downloads.paths()]).toEqual([0, []]);
});

test('a list that cannot be read for now costs no file', async () => {
  const handset = newHandset();
  const restart = () => downloadsOf(bareSession(handset, { id: 'priya' }));
  await restart().keep(REPORT, new Uint8Array(1));
  jest.spyOn(handset.storage, 'multiGet').mockRejectedValueOnce(new Error('busy'));
  const { paths } = restart();
  await expect(paths()).rejects.toThrow('busy');
  expect(await paths()).toEqual([REPORT]);
});
