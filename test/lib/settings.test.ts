import { readSettings } from '@/config/settings';
import { RELEASE_SETTINGS } from '@/test/support/release-settings';

test("the media address defaults to the project's own function", () => {
  expect(readSettings({ ...RELEASE_SETTINGS, EXPO_PUBLIC_MEDIA_URL: '' }).mediaUrl).toBe(
    'https://asia-south1-some-lab.cloudfunctions.net/media'
  );
});

test.each(Object.keys(RELEASE_SETTINGS))('a missing %s is named', name => {
  expect(() => readSettings({ ...RELEASE_SETTINGS, [name]: '' })).toThrow(`${name} is missing`);
});

test.each(['EXPO_PUBLIC_MEDIA_URL', 'EXPO_PUBLIC_FIREBASE_REGION'])(
  '%s refuses an address without TLS',
  name => {
    expect(() => readSettings({ ...RELEASE_SETTINGS, [name]: 'http://lab.test' })).toThrow(
      `${name} must`
    );
  }
);
