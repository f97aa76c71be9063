import { expect } from '@playwright/test';

export const numbered = (count, make) => Array.from({ length: count }, (_, at) => make(at + 1));

/** Samples with the codes PREFIX-1 and up, which is also their order in the list. */
export const series = (account, prefix, count, newestAt) =>
  numbered(count, number => ({
    clientAccountId: account.id,
    code: `${prefix}-${number}`,
    collectedAt: newestAt - number,
  }));

/** Null while the list has not drawn the row. */
export const topOf = row =>
  row.evaluateAll(([node]) => (node ? Math.round(node.getBoundingClientRect().top) : null));

/** Scrolls down, through any pages, until the row rests in view. Gives its top. */
export async function scrollTo(row) {
  const { mouse } = row.page();
  const middle = 450;
  let top;
  await mouse.move(200, middle);
  await expect(async () => {
    const last = top;
    top = await topOf(row);
    const inView = top !== null && Math.abs(top - middle) < 220;
    if (!inView) await mouse.wheel(0, top === null ? 1000 : top - middle);
    // The list draws its rows after the frame that scrolls it, and the next step must not pass them.
    for (let frame = 0; frame < 3; frame++)
      await row.page().evaluate(() => new Promise(requestAnimationFrame));
    expect(inView && top === last).toBe(true);
  }).toPass({ intervals: [100], timeout: 90_000 });
  return top;
}
