import { delay } from 'es-toolkit/promise/delay';
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { files } from '@/adapters/device/files';
import { namedCopy } from '@/adapters/device/named-copy';

import { everyFile, File, Paths, put, startEachTestEmpty, textAt } from './file-system';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./file-system'));
jest.mock('expo-file-system/legacy', () => ({
  createDownloadResumable: jest.fn(),
  FileSystemSessionType: { BACKGROUND: 0, FOREGROUND: 1 },
}));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

const LINK = 'https://lab.example/media?file=1#signed';
const WATCH = { signal: new AbortController().signal, onProgress() {} };
const cancelAsync = jest.fn(async () => {});
const bytes = text => new Uint8Array(Buffer.from(text));

/** The library writes whatever arrives, an error page too, before it reports how things ended. */
function serve(body, ending) {
  createDownloadResumable.mockImplementation((url, uri, options, onProgress) => ({
    cancelAsync,
    async downloadAsync() {
      new File(uri).write(body);
      onProgress();
      if (ending instanceof Error) throw ending;
      return { status: await ending };
    },
  }));
}

startEachTestEmpty();
afterEach(() => jest.clearAllMocks());

describe('kept files', () => {
  test.each(['report.pdf', 'मीरा राव.pdf', '100% a%2Fb #1?.pdf', 'scan [1] ^|.pdf'])(
    '%s is written, found, listed, read and removed',
    async name => {
      const uri = await files.write(`uid/outbox/${name}`, bytes('result'));

      expect(await files.find(`uid/outbox/${name}`)).toBe(uri);
      expect(await files.list('uid/outbox')).toEqual([name]);
      expect(await files.read(uri)).toEqual(bytes('result'));

      await files.remove(`uid/outbox/${name}`);
      expect(everyFile()).toEqual([]);
    }
  );

  test('a second write replaces the first', async () => {
    await files.write('report', bytes('first'));
    expect(textAt(await files.write('report', bytes('second')))).toBe('second');
    expect(everyFile()).toEqual(['files/vialine/report']);
  });

  test('what does not exist is not found, lists nothing and can be removed', async () => {
    expect(await files.find('uid/report')).toBeNull();
    expect(await files.list('uid')).toEqual([]);
    await expect(files.remove('uid')).resolves.toBeUndefined();
  });

  test("removing one user's folder leaves another's", async () => {
    await files.write('ab/reports/1', bytes('mine'));
    await files.write('abc/reports/1', bytes('theirs'));
    await files.remove('ab');
    expect(await files.list('')).toEqual(['abc']);
  });

  test('removing a file takes the copies made for other apps, and no others', async () => {
    for (const name of ['wrong', 'wrong', 'right']) {
      namedCopy({ uri: await files.write(`uid/${name}`, bytes(name)), name: `${name}.pdf` });
    }
    await files.remove('uid/wrong');
    expect(everyFile().sort()).toEqual([
      expect.stringMatching(/^cache.*right\.pdf$/),
      'files/vialine/uid/right',
    ]);
  });

  test('a full disk is named, and the earlier file stays whole', async () => {
    const uri = await files.write('uid/report', bytes('whole'));
    const full = jest.spyOn(File.prototype, 'write').mockImplementation(function () {
      full.mockRestore();
      this.write('ha');
      throw new Error('write failed: ENOSPC (No space left on device)');
    });

    await expect(files.write('uid/report', bytes('half'))).rejects.toThrow('out of storage');
    expect(textAt(uri)).toBe('whole');
    expect(everyFile()).toHaveLength(1);
  });

  test('iOS is told to leave the folder out of backups', async () => {
    await files.write('uid/report', bytes('result'));
    expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
      Platform.select({ ios: [[`${Paths.document.path}/vialine/`]], android: [] })
    );
  });
});

describe('download', () => {
  test('keeps the answer at its path, and fails rather than waits for a network', async () => {
    serve('result', 200);
    const uri = await files.download(LINK, 'uid/reports/1', WATCH);

    expect(textAt(uri)).toBe('result');
    expect(everyFile()).toEqual(['files/vialine/uid/reports/1']);
    expect(createDownloadResumable).toHaveBeenCalledWith(
      'https://lab.example/media?file=1',
      expect.any(String),
      {
        sessionType: FileSystemSessionType.FOREGROUND,
        headers: {
          'X-Ticket': 'signed',
          ...(Platform.OS === 'android' && { Connection: 'close' }),
        },
      },
      expect.any(Function)
    );
  });

  test('that hangs is cancelled when asked, without waiting for the library', async () => {
    const stopper = new AbortController();
    serve('half', { then: () => stopper.abort() });
    const watch = { ...WATCH, signal: stopper.signal };
    await expect(files.download(LINK, 'uid/reports/1', watch)).rejects.toMatchObject({
      kind: 'offline',
    });
    expect(cancelAsync).toHaveBeenCalledTimes(1);
    expect(everyFile()).toEqual([]);
  });

  test.each(['answers', 'times out'])(
    'with no answer yet is given up at once, but Android lets its request run until it %s',
    async ending => {
      let end;
      createDownloadResumable.mockImplementation((url, uri, options, onProgress) => ({
        cancelAsync,
        downloadAsync: () =>
          new Promise((resolve, reject) => {
            end = () => {
              if (ending === 'times out') return reject(new Error('timeout'));
              new File(uri).write('late');
              onProgress();
              expect(cancelAsync).toHaveBeenCalledTimes(1);
              resolve(null);
            };
            stopper.abort();
          }),
      }));
      const stopper = new AbortController();
      const watch = { signal: stopper.signal, onProgress: jest.fn() };
      await expect(files.download(LINK, 'uid/reports/1', watch)).rejects.toMatchObject({
        kind: 'offline',
      });
      expect(cancelAsync).toHaveBeenCalledTimes(Platform.select({ android: 0, ios: 1 }));

      end();
      await delay(0);
      expect(cancelAsync).toHaveBeenCalledTimes(1);
      expect(watch.onProgress).not.toHaveBeenCalled();
      expect(everyFile()).toEqual([]);
    }
  );

  test.each([
    [403, 'forbidden'],
    [404, 'forbidden'],
    [503, 'offline'],
    [new Error('unexpected end of stream'), 'offline'],
    [new Error('No space left on device'), 'unexpected'],
  ])('that ends in %s is %s, and leaves nothing behind', async (ending, kind) => {
    serve('not the report', ending);
    await expect(files.download(LINK, 'uid/reports/1', WATCH)).rejects.toMatchObject({ kind });
    expect(everyFile()).toEqual([]);
  });
});

test('clearing removes every passing copy, but not kept files or the fonts', async () => {
  for (const folder of ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print', 'Vialine']) {
    put(`cache/${folder}/copy`, 'private');
  }
  put('cache/ExponentAsset-font.ttf', 'font');
  await files.write('uid/outbox/1', bytes('unsent'));

  await files.clearTemporary();

  expect(everyFile().sort()).toEqual([
    'cache/ExponentAsset-font.ttf',
    'files/vialine/uid/outbox/1',
  ]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
