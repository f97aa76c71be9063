/** Holds a page's sliced work once its bar has passed a percentage. Resolves to a way to let it go. */
export async function holdWorkAt(page, percent) {
  await page.evaluate(percent => {
    const [later, held] = [window.setTimeout, []];
    // An import waits for the menu, which has a bar of its own.
    const bar = '[aria-valuenow]:not([aria-label^="Saving the menu"])';
    const shown = () => document.querySelector(bar)?.getAttribute('aria-valuenow');
    // A pause between slices is a promise's own resolver with no delay.
    window.setTimeout = (run, delay, ...rest) =>
      delay === 0 && /native code/.test(run) && Number(shown() ?? -1) >= percent
        ? held.push(run)
        : later(run, delay, ...rest);
    window.letGo = () => {
      window.setTimeout = later;
      held.forEach(run => run());
    };
  }, percent);
  return () => page.evaluate(() => window.letGo());
}

export const largePriceList = {
  name: 'Rate card 2027.csv',
  mime: 'text/csv',
  bytes: ['Test,MRP', ...Array.from({ length: 20_000 }, (_, n) => `Allergen ${n},450`)].join('\n'),
};
