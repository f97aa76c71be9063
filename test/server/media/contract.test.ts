import { localMediaStore } from '@/dev/local/media-store';
import { sha256Of } from '@/functions/media/files';
import { MIME } from '@/lib/media/file-types';
import { newMediaPath } from '@/services/media/uploads';
import { mediaOf } from '@/services/session/session';
import { closeApps, openApp } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { fetchLink, KB, kindOf, MB, pdfOfSize } from '@/test/support/media';

let lab, app;
beforeAll(async () => {
  lab = await freshLab();
  app = await openApp(lab.client);
});
afterAll(closeApps);

const STORES = {
  shipped: () => ({
    ...mediaOf(app.session),
    read: async url => new Uint8Array(await (await fetchLink(url)).arrayBuffer()),
  }),
  local: ({ files } = app.handset.device) => ({ ...localMediaStore(files), read: files.read }),
};

describe.each(Object.keys(STORES))('the %s MediaStore', name => {
  let store, path;
  const hashAt = async at => sha256Of(await store.read(await store.getUrl(at)));
  beforeEach(() => {
    store = STORES[name]();
    path = newMediaPath(app.session, 'chat', lab.lakeview.id);
  });

  test.each([20, 256 * KB, 256 * KB + 1, 2 * MB])('gives back %i bytes as put', async size => {
    const [bytes, progress] = [pdfOfSize(size), []];
    await store.put(path, bytes, MIME.pdf, { onProgress: sent => progress.push(sent) });
    expect(await hashAt(path)).toBe(sha256Of(bytes));
    expect(progress).toEqual([...progress].sort((a, b) => a - b));
    expect(progress.at(-1)).toBe(size);
  });

  test('takes the same file twice, and never another in its place', async () => {
    const bytes = pdfOfSize(KB);
    await store.put(path, bytes, MIME.pdf);
    await store.put(path, bytes, MIME.pdf);
    expect(await kindOf(store.put(path, pdfOfSize(KB), MIME.pdf))).toBe('conflict');
    expect(await hashAt(path)).toBe(sha256Of(bytes));
  });

  test('has no link to a removed file, and removes it twice without complaint', async () => {
    await store.put(path, pdfOfSize(KB), MIME.pdf);
    await store.remove(path);
    await store.remove(path);
    expect(await kindOf(store.getUrl(path))).toBe('not_found');
  });

  test.each([
    ['a document over 20 MB', () => pdfOfSize(20 * MB + 1), MIME.pdf, 'too_large'],
    ['an image over 10 MB', () => new Uint8Array(10 * MB + 1), MIME.jpg, 'too_large'],
    ['an empty file', () => new Uint8Array(), MIME.pdf, 'invalid'],
    ['a program called a PDF', () => Buffer.from('MZ\x90\0'), MIME.pdf, 'invalid'],
  ])('refuses %s', async (_, bytes, mime, kind) => {
    expect(await kindOf(store.put(path, bytes(), mime))).toBe(kind);
    expect(await kindOf(store.getUrl(path))).toBe('not_found');
  });

  test('shows nothing of a stopped upload', async () => {
    const signal = AbortSignal.abort();
    expect(await kindOf(store.put(path, pdfOfSize(KB), MIME.pdf, { signal }))).toBe('offline');
    expect(await kindOf(store.getUrl(path))).toBe('not_found');
  });
});
