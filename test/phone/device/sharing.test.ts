import fs from 'node:fs';

import { startActivityAsync } from 'expo-intent-launcher';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import * as fc from 'fast-check';
import { PermissionsAndroid, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { sharing } from '@/adapters/device/sharing';
import '@/test/support/seeded-properties';

import { File, Paths, put, startEachTestEmpty, textAt } from './file-system';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./file-system'));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('react-native-share', () => ({
  Social: jest.requireActual('@/node_modules/react-native-share/src/types').Social,
  open: jest.fn(async () => ({ success: true, message: 'OK' })),
  shareSingle: jest.fn(async () => ({ success: true })),
  isPackageInstalled: jest.fn(),
}));
jest.mock('react-native-blob-util', () => {
  const { copyFileSync, existsSync, mkdirSync } = jest.requireActual('node:fs');
  return {
    android: { addCompleteDownload: jest.fn() },
    ios: { openDocument: jest.fn(async () => {}) },
    MediaCollection: { copyToMediaStore: jest.fn() },
    fs: {
      dirs: {
        LegacyDownloadDir: `${jest.requireActual('./file-system').Paths.cache.path}/../Download`,
      },
      exists: async path => existsSync(path),
      mkdir: async path => mkdirSync(path, { recursive: true }),
      cp: async (from, to) => copyFileSync(from, to),
    },
  };
});

const NAME = 'मीरा राव 100% [LV-240183].pdf';
const PDF = 'application/pdf';

const kept = (name, content = 'result') => ({
  uri: put(`files/vialine/uid/${content}`, content),
  name,
  mime: PDF,
  size: content.length,
});
const offered = () => Share.open.mock.lastCall[0];

startEachTestEmpty();
afterEach(() => jest.clearAllMocks());

describe('share', () => {
  test('offers the text, and a copy in the cache under its label', async () => {
    expect(await sharing.share([kept(NAME)], '+91 98765 43210')).toBe('unknown');

    expect(offered()).toEqual({
      url: expect.stringContaining(Paths.cache.uri),
      type: PDF,
      message: '+91 98765 43210',
      failOnCancel: false,
    });
    expect(new File(offered().url).name).toBe(NAME);
    expect(textAt(offered().url)).toBe('result');
  });

  test('keeps two files of one name apart', async () => {
    await sharing.share([kept('report.pdf', 'Mira'), kept('report.pdf', 'Joseph')]);
    expect(offered().urls.map(textAt)).toEqual(['Mira', 'Joseph']);
  });

  test('offers text alone without an empty list of files, which fails on Android', async () => {
    await sharing.share([], 'Lipid Profile');
    expect(offered()).toEqual({ message: 'Lipid Profile', failOnCancel: false });
  });

  test('tells when the user backed out', async () => {
    Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true });
    expect(await sharing.share([kept(NAME)])).toBe('cancelled');
  });

  test.each([
    ['com.apple.UIKit.activity.Mail', 'done'],
    ['com.apple.UIKit.activity.Message', 'done'],
    ['com.apple.UIKit.activity.CopyToPasteboard', 'unknown'],
    ['com.apple.DocumentManagerUICore.SaveToFiles', 'unknown'],
    ['com.whatsapp/com.whatsapp.ContactPicker', 'unknown'],
  ])('takes success from %s as %s', async (message, outcome) => {
    Share.open.mockResolvedValueOnce({ success: true, message });
    expect(await sharing.share([kept(NAME)])).toBe(outcome);
  });

  test.each([
    ['B/O Anita LV/24/0183.pdf', 'B-O Anita LV-24-0183.pdf'],
    ['.hidden.pdf', 'hidden.pdf'],
    ['..', 'File'],
    [`${'मीरा'.repeat(40)} LV-240183.pdf`, expect.stringMatching(/^मीरा.* LV-240183\.pdf$/)],
  ])('makes a file name of %s', async (label, name) => {
    await sharing.share([kept(label)]);
    expect(new File(offered().url).name).toEqual(name);
  });

  test('takes any label, and keeps its extension', async () => {
    const unit = fc.oneof(fc.constantFrom(...'/\\.%[ '), fc.string({ unit: 'grapheme' }));
    await fc.assert(
      fc.asyncProperty(fc.string({ unit, size: 'medium' }), async label => {
        await sharing.share([kept(`${label}1.pdf`)]);
        expect(offered().url).toMatch(/\/cache\/Vialine\/copies\/result\/[^/]+\/[^/]+\.pdf$/);
        expect(textAt(offered().url)).toBe('result');
      })
    );
  });
});

describe("a number's chat", () => {
  const install = (...names) =>
    Share.isPackageInstalled.mockImplementation(async it => ({ isInstalled: names.includes(it) }));

  test('is offered only on Android, in the apps that are there', async () => {
    install('com.whatsapp.w4b');
    expect(await sharing.chatApps()).toEqual(Platform.OS === 'ios' ? [] : ['WhatsApp Business']);
    await expect(sharing.shareToChat(kept(NAME), '+919876543210', 'WhatsApp')).rejects.toThrow(
      'WhatsApp is not on this phone.'
    );
    expect(Share.shareSingle).not.toHaveBeenCalled();
  });

  if (Platform.OS === 'ios') return;
  test.each([
    ['WhatsApp', 'whatsapp'],
    ['WhatsApp Business', 'whatsappbusiness'],
  ])('opens in %s with the PDF, and claims nothing', async (app, social) => {
    install('com.whatsapp', 'com.whatsapp.w4b');
    expect(await sharing.shareToChat(kept(NAME), '+919876543210', app)).toBe('unknown');
    const [{ url, ...rest }] = Share.shareSingle.mock.lastCall;
    expect(rest).toEqual({ social, type: PDF, whatsAppNumber: '919876543210' });
    expect([new File(url).name, textAt(url)]).toEqual([NAME, 'result']);
  });
});

describe('print', () => {
  test('is known to have started only on iOS', async () => {
    expect(await sharing.print(kept(NAME))).toBe(Platform.OS === 'ios' ? 'done' : 'unknown');
    expect(textAt(printAsync.mock.lastCall[0].uri)).toBe('result');
  });

  test('tells a closed dialog from a failure', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    expect(await sharing.print(kept(NAME))).toBe('cancelled');
    printAsync.mockRejectedValueOnce(new Error('no printer'));
    await expect(sharing.print(kept(NAME))).rejects.toThrow('no printer');
  });
});

describe('open', () => {
  const viewer = Platform.select({ ios: BlobUtil.ios.openDocument, android: startActivityAsync });

  test("hands the document to the system's viewer", async () => {
    await sharing.open(kept('Rate list.pdf'));

    const data = expect.stringMatching(/^content:.*\/Rate%20list\.pdf$/);
    expect(viewer.mock.lastCall).toEqual(
      Platform.select({
        ios: [expect.stringMatching(/^\/.*\/Rate list\.pdf$/)],
        android: ['android.intent.action.VIEW', { data, type: PDF, flags: 1 }],
      })
    );
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('offers the share sheet when there is no viewer', async () => {
    viewer.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
    await sharing.open(kept(NAME));
    expect(textAt(shareAsync.mock.lastCall[0])).toBe('result');
  });
});

function savingOnIos() {
  test('lets the user choose a place in Files', async () => {
    expect(await sharing.save([kept(NAME)])).toBe('Files');
    expect(offered().saveToFiles).toBe(true);
    expect(new File(offered().url).name).toBe(NAME);
  });

  test('tells a cancel from a failure', async () => {
    Share.open.mockRejectedValueOnce({ code: 'CANCELLED' });
    expect(await sharing.save([kept(NAME)])).toBeNull();
    Share.open.mockRejectedValueOnce(new Error('no data'));
    await expect(sharing.save([kept(NAME)])).rejects.toThrow('no data');
  });
}

function savingOnAndroid() {
  const apiLevel = jest.spyOn(Platform, 'Version', 'get');
  const ask = jest.spyOn(PermissionsAndroid, 'requestMultiple');
  const answer = reply =>
    ask.mockImplementation(async names => Object.fromEntries(names.map(name => [name, reply])));

  test('goes to Downloads with no permission from Android 10', async () => {
    apiLevel.mockReturnValue(29);
    expect(await sharing.save([kept(NAME)])).toBe('Downloads/Vialine');

    const [entry, collection, path] = BlobUtil.MediaCollection.copyToMediaStore.mock.lastCall;
    expect(entry).toEqual({ name: NAME, parentFolder: 'Vialine', mimeType: PDF });
    expect(collection).toBe('Download');
    expect(fs.readFileSync(path, 'utf8')).toBe('result');
    expect(ask).not.toHaveBeenCalled();
  });

  test('numbers a namesake on Android 9, and lists both in Downloads', async () => {
    apiLevel.mockReturnValue(28);
    answer('granted');
    await sharing.save([kept('Dr. Rao.pdf', 'first')]);
    await sharing.save([kept('Dr. Rao.pdf', 'second')]);

    const listed = BlobUtil.android.addCompleteDownload.mock.calls.flat();
    expect(listed.map(({ title, path }) => [title, fs.readFileSync(path, 'utf8')])).toEqual([
      ['Dr. Rao.pdf', 'first'],
      ['Dr. Rao (1).pdf', 'second'],
    ]);
  });

  test('explains refused storage on Android 9', async () => {
    apiLevel.mockReturnValue(28);
    answer('never_ask_again');
    await expect(sharing.save([kept(NAME)])).rejects.toMatchObject({ kind: 'denied' });
    expect(BlobUtil.android.addCompleteDownload).not.toHaveBeenCalled();
  });
}

describe('save', Platform.select({ ios: savingOnIos, android: savingOnAndroid }));
