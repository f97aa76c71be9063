import { expectAccessible } from './accessibility';

const OTHER_SIZES = { small: { width: 320, height: 568 }, tablet: { width: 820, height: 1180 } };

/** Runs in a page. A browser has no text size setting, so this doubles every text, up to its limit. */
function largeText() {
  const scaled = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(
      ({ style }) => style?.length === 1 && /^[\d.]+px$/.test(style.fontSize || style.lineHeight)
    )
    .map(({ selectorText, style }) => {
      const size = style.getPropertyValue(style[0]);
      return `${selectorText} { ${style[0]}: calc(${size} * var(--text)) !important }`;
    });
  const limits = [1.1, 1.2, 1.4].map(it => `[data-testid="grows-to-${it}"] { --text: ${it} }`);
  return [':root { --text: 2 }', ...scaled, ...limits].join('\n');
}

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

  const style = await page.addStyleTag({ content: await page.evaluate(largeText) });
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
