import sharp from 'sharp';

import { openPhone } from '@/test/support/browser';
import { dismissBanners } from '@/test/support/desk-steps';
import { expect, text } from '@/test/support/e2e';

const SCREEN = { width: 390, height: 800 };
const DENSITY = 2;
const FRAME = '#cbd5e1';

const fullSize = name => `.work/pictures/${name}.png`;

/** A zone in which it is now about 2 pm, so that the demo's morning was a morning. */
export function afternoonZone() {
  const ahead = ((14 - new Date().getUTCHours() + 33) % 24) - 9;
  return `Etc/GMT${ahead > 0 ? '-' : '+'}${Math.abs(ahead)}`;
}

export const openCamera = (browser, email) =>
  openPhone(
    browser,
    { email },
    { viewport: SCREEN, deviceScaleFactor: DENSITY, timezoneId: process.env.TZ }
  );

/** Keeps a picture of the screen, once it shows these words and has finished loading. */
export async function take(page, name, words) {
  await expect(text(page, words).first()).toBeVisible();
  const loading = page.getByRole('progressbar', { name: /^Loading/ }).filter({ visible: true });
  await expect(loading).toHaveCount(0);
  // Counts, names and pictures arrive just after the rows that they belong to.
  await page.waitForTimeout(1200);
  await dismissBanners(page);
  await page.evaluate(() => document.activeElement?.blur());
  await page.mouse.move(0, 0);
  await expect(text(page, 'Offline')).toHaveCount(0);
  await page.screenshot({ path: fullSize(name), animations: 'disabled' });
}

/** The same, saved for the guide. The extra pixels keep its words sharp on a phone. */
export async function save(page, name, words, height = SCREEN.height) {
  await take(page, name, words);
  await sharp(fullSize(name))
    .extract({ left: 0, top: 0, width: SCREEN.width * DENSITY, height: height * DENSITY })
    .resize(Math.round(SCREEN.width * 1.25))
    .extend({ top: 2, bottom: 2, left: 2, right: 2, background: FRAME })
    .webp({ quality: 66, effort: 6, smartSubsample: true })
    .toFile(`docs/guide/pictures/${name}.webp`);
}

export async function saveSideBySide(path, names) {
  const gap = 14;
  const phones = await Promise.all(
    names.map(async (name, n) => ({
      input: await sharp(fullSize(name)).resize(SCREEN.width).toBuffer(),
      left: gap + n * (SCREEN.width + gap),
      top: gap,
    }))
  );
  const width = gap + names.length * (SCREEN.width + gap);
  const height = SCREEN.height + 2 * gap;
  await sharp({ create: { width, height, channels: 3, background: FRAME } })
    .composite(phones)
    .png({ palette: true, dither: 0.5 })
    .toFile(path);
}
