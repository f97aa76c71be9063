import { range } from 'es-toolkit/math/range';

import { AppError } from '@/lib/errors';
import { inBatches } from '@/services/session/in-batches';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Sends 450 items over a link that fails, after so many seconds, to carry more than `carries`. */
async function sendOver(carries, seconds, kind = 'offline') {
  const [tried, arrived] = [[], []];
  const failure = await inBatches(range(450), 400, async (batch, sent) => {
    tried.push(batch.length);
    expect(sent).toBe(arrived.length);
    if (batch.length <= carries) return arrived.push(...batch);
    jest.advanceTimersByTime(seconds * 1000);
    throw new AppError(kind);
  }).catch(error => error.kind);
  return { tried, arrived, failure };
}

test.each([
  [400, [400, 50]],
  [150, [400, 100, 100, 100, 100, 50]],
])('a link that carries %i at a time gets everything, in order', async (carries, tried) => {
  expect(await sendOver(carries, 35)).toEqual({ tried, arrived: range(450) });
});

test.each([
  ['a dead link', 70, 'offline', [400, 100, 25]],
  ['no network', 1, 'offline', [400]],
  ['a refusal', 35, 'invalid', [400]],
])('%s ends the sending with its error', async (_, seconds, failure, tried) => {
  expect(await sendOver(0, seconds, failure)).toEqual({ tried, arrived: [], failure });
});
