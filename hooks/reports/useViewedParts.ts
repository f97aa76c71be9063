import { sortBy } from 'es-toolkit/array/sortBy';
import { useState } from 'react';

import { currentParts, holdsVersion, partOfTest, type ReportPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

import { leadingPart } from './useReports';

/** The viewer's part on screen and the parts that would go, or null if there is none to show. */
export function useViewedParts(sample: Sample, testCode: string | undefined) {
  const [opened] = useState(
    () => (partOfTest(sample, testCode ?? '') ?? leadingPart(sample))?.version ?? 0
  );
  const [chosen, setChosen] = useState(opened);
  const [together, setTogether] = useState(!testCode);
  // The part that was asked for comes first, so that its tab is in sight.
  const parts = sortBy(currentParts(sample), [part => (holdsVersion(part, opened) ? 0 : 1)]);
  const onScreen = parts.find(part => holdsVersion(part, chosen)) ?? parts[0];
  if (!onScreen) return null;
  return {
    parts,
    onScreen,
    going: together ? parts : [onScreen],
    show: (part: ReportPart) => setChosen(part.version),
    together,
    setTogether,
  };
}

export type ViewedParts = NonNullable<ReturnType<typeof useViewedParts>>;
