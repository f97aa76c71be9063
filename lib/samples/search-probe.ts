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

/** Fits just the samples that the server returns, so it reads none in vain. */
export const byKeys = (keys: string[], keysOf: (sample: Findable) => string[]): Probe => ({
  keys,
  fits: sample => keysOf(sample).some(key => keys.includes(key)),
});
