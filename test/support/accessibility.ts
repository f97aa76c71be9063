import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** A theme changes only colours, so the other rules are run in just one. */
const RULES = { dark: { runOnly: ['color-contrast', 'link-in-text-block'] }, light: {} };

async function seriousViolations(page, colorScheme) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], ...RULES[colorScheme] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`);
}

/** Leaves out a message's time, whose whole bubble takes the tap. */
const smallControls = page =>
  page
    .locator('button, input, textarea, [role=tab], [role=radio], [role=switch], [role=checkbox]')
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls
        .filter(it => it.isConnected && Math.min(it.offsetWidth, it.offsetHeight) < 44)
        .map(it => it.ariaLabel ?? it.innerText)
        .filter(label => !label.endsWith('message options'))
    );

/** Fails on a serious violation in either theme, or on a control too small for a thumb. */
export async function expectAccessible(page, name, onceInTheme = async _colorScheme => {}) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // The app hears of the theme in one frame, and has drawn it by the next.
    await page.evaluate(
      () => new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn)))
    );
    await onceInTheme(colorScheme);
    expect
      .soft(await seriousViolations(page, colorScheme), `axe on ${name}.${colorScheme}`)
      .toEqual([]);
  }
  expect.soft(await smallControls(page), `controls under 44 points in ${name}`).toEqual([]);
}
