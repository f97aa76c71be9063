import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const PHONE = { width: 390, height: 844 };

/** A browser has no text size setting, so this doubles every size that the app's text has. */
const LARGE_TEXT = [
  [12, 17],
  [14, 20],
  [15, 21],
  [18, 24],
]
  .map(
    ([size, line]) =>
      `.text-\\[${size}px\\] { font-size: calc(${size}px * var(--text, 2)) !important; line-height: calc(${line}px * var(--text, 2)) !important }`
  )
  .join('\n');
/** The places where the app limits text growth with `maxFontSizeMultiplier`. */
const LIMITS =
  '[data-testid=tab-bar] { --text: 1.1 } [data-testid=title-bar], [data-testid=segmented] { --text: 1.4 }';

/**
 * Saves screens/NAME.light.png and .dark.png, and fails on a serious accessibility violation.
 * With `sizes`, also at 320 wide, with doubled text, and on a tablet.
 */
export async function shoot(page, name, { sizes = false } = {}) {
  const save = async variant => {
    await page.waitForTimeout(250);
    await page.screenshot({ path: `screens/${name}.${variant}.png` });
  };

  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await save(colorScheme);
  }
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`);
  expect.soft(serious, `accessibility of ${name}`).toEqual([]);
  if (!sizes) return;

  const style = await page.addStyleTag({ content: LARGE_TEXT + LIMITS });
  await save('large-text');
  await style.evaluate(node => node.remove());
  for (const [variant, width, height] of [
    ['small', 320, 568],
    ['tablet', 820, 1180],
  ]) {
    await page.setViewportSize({ width, height });
    await save(variant);
  }
  await page.setViewportSize(PHONE);
}
