import { expectAccessible } from './accessibility';

const OTHER_SIZES = { small: { width: 320, height: 568 }, tablet: { width: 820, height: 1180 } };

/** A browser has no text size setting, so this doubles every text, up to any limit that it has. */
const LARGE_TEXT = [
  ':root { --text: 2 }',
  ...[12, 14, 15, 18, 22, 28].map(
    size => `.text-\\[${size}px\\] { font-size: calc(${size}px * var(--text)) !important }`
  ),
  ...[17, 20, 21, 24, 30, 36].map(
    line => `.leading-\\[${line}px\\] { line-height: calc(${line}px * var(--text)) !important }`
  ),
  ...[1.1, 1.2, 1.4].map(limit => `[data-testid="grows-to-${limit}"] { --text: ${limit} }`),
].join('\n');

/**
 * Saves screens/NAME.VARIANT.png in both themes, with doubled text, at 320 wide and on a tablet.
 * It fails on a serious accessibility violation, or a control too small for a thumb.
 */
export async function shoot(page, name) {
  const save = async variant => {
    await page.waitForTimeout(250);
    await page.screenshot({ path: `screens/${name}.${variant}.png` });
  };

  await expectAccessible(page, name, save);

  const style = await page.addStyleTag({ content: LARGE_TEXT });
  await page.evaluate(() => visualViewport.dispatchEvent(new Event('resize')));
  await save('large-text');
  await style.evaluate(node => node.remove());

  const phone = page.viewportSize();
  for (const [variant, size] of Object.entries(OTHER_SIZES)) {
    await page.setViewportSize(size);
    await save(variant);
  }
  await page.setViewportSize(phone);
}
