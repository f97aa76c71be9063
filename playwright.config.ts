import { defineConfig } from '@playwright/test';

import { LOOPBACK, TEST_PORT } from '@/dev/addresses';
import { localPorts, pointAtEmulators } from '@/scripts/support/emulator-env';
import { chromiumOptions } from '@/scripts/support/machine';

const ports = localPorts(TEST_PORT);
pointAtEmulators(ports);

export default defineConfig({
  outputDir: '.work/playwright',
  // Every test starts from an empty lab on the one set of emulators.
  workers: 1,
  reporter: 'list',
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://${LOOPBACK}:${ports.app}`,
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'test/e2e', timeout: 300_000 },
    { name: 'screens', testDir: 'test/screens', timeout: 600_000 },
    { name: 'pictures', testDir: 'test/pictures', timeout: 600_000 },
  ],
});
