import { PROJECT_ID } from '@/dev/addresses';
import { LOGINS, PASSWORD } from '@/dev/logins';
import { exportApp } from '@/test/support/export-app';

let bundles;
beforeAll(async () => {
  const [ios, android] = await exportApp(['ios', 'android']);
  bundles = { ios, android };
}, 1_800_000);

test('an export with a setting missing is refused, and names it', async () => {
  const settings = { EXPO_PUBLIC_LAB_NAME: '' };
  await expect(exportApp(['android'], { settings })).rejects.toThrow(
    'EXPO_PUBLIC_LAB_NAME is missing'
  );
});

describe.each(['ios', 'android'])('the %s export', platform => {
  test("holds the phone's adapters, and nothing from dev, tests or the server", () => {
    const own = bundles[platform].sources.filter(source => !source.includes('node_modules'));
    expect(own).toContainEqual(expect.stringContaining('adapters/phone-ports'));
    expect(own.filter(source => /^\/?(dev|test|bench|scripts|functions)\//.test(source))).toEqual(
      []
    );
  });

  test('holds the compiled stylesheet', () => {
    expect(bundles[platform].bytecode.includes('--on-action')).toBe(true);
  });

  test('holds no test login or emulator address', () => {
    const { bytecode } = bundles[platform];
    expect(bytecode.includes('Some Laboratory')).toBe(true);
    const secrets = [PASSWORD, ...Object.values(LOGINS), PROJECT_ID, '127.0.0.1:', '10.0.2.2'];
    expect(secrets.filter(secret => bytecode.includes(secret))).toEqual([]);
  });
});
