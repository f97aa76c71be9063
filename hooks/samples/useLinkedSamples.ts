import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useMemo } from 'react';

import { idsOnSameTube } from '@/lib/samples/follow-on';
import { namesOf } from '@/lib/samples/ordered-test';
import type { Sample } from '@/lib/samples/sample';

import { useSamplesById } from './useChosenSamples';
import { useSample } from './useSamples';

function useSamplesWith(ids: (string | null)[]) {
  const key = uniq(compact(ids)).join();
  return useSamplesById(useMemo(() => compact(key.split(',')), [key]));
}

/** The other samples on this one's tube: its follow-ons, or the one it follows. */
export const useSameTube = (sample: Sample) =>
  useSamplesWith(idsOnSameTube(sample, useSample(sample.followsId).row ?? sample));

/** Every sample that this one leads to, and how the two are related. */
export function useLinkedSamples(sample: Sample) {
  const { replaces, replacedBy, followsId, tests } = sample;
  const redraws = [...useSamplesWith(tests.map(test => test.redrawId)), replacedBy];
  return [
    { other: replaces, detail: 'The rejected sample that this one replaces' },
    ...uniqBy(compact(redraws), it => it.id).map(other => ({
      other,
      detail: `The new sample for ${namesOf(tests.filter(it => it.redrawId === other.id))}`,
    })),
    ...useSameTube(sample).map(other => ({
      other,
      detail:
        other.id === followsId
          ? 'The first sample, whose label is on this tube'
          : `Added on the same tube: ${namesOf(other.tests)}`,
    })),
  ];
}
