import { uniq } from 'es-toolkit/array/uniq';

import type { Sample } from './sample';

export type Findable = Pick<Sample, 'code' | 'patientName' | 'patientMobile' | 'hospitalNumber'>;

/** One way to read what was typed. Every sample that fits is stored with one of the keys. */
export interface Probe {
  keys: string[];
  fits(sample: Findable): boolean;
}

export const anyOf = (probes: Probe[]): Probe => ({
  keys: uniq(probes.flatMap(probe => probe.keys)),
  fits: sample => probes.some(probe => probe.fits(sample)),
});

export const NOTHING = anyOf([]);

/** Every search looks at every saved sample, so what it works out is kept while the row lasts. */
export function oncePerSample<Result>(work: (sample: Findable) => Result) {
  const results = new WeakMap<Findable, Result>();
  return (sample: Findable): Result => {
    if (!results.has(sample)) results.set(sample, work(sample));
    return results.get(sample) as Result;
  };
}

/** Fits just the samples that the server returns, so it reads none in vain. */
export const byKeys = (keys: string[], keysOf: (sample: Findable) => string[]): Probe => ({
  keys,
  fits: sample => keysOf(sample).some(key => keys.includes(key)),
});
