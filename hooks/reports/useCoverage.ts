import { useState } from 'react';

import { firstChoice, planOf, type Choice } from '@/lib/reports/choice';
import { expectsCorrection, questionOfTests, type Reading } from '@/lib/reports/reading';
import { partHolding } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

interface Said {
  subject: string;
  choice: Choice;
  /** What the server read in the PDF, once it has asked. */
  reading: Reading | null;
  ticked: boolean;
}

/** What the agent says that a PDF covers. It is forgotten when the `subject` changes. */
export function useCoverage(sample: Sample, version: number, subject: string) {
  const part = partHolding(sample, version);
  const corrects = part?.version ?? null;
  const awaited = {
    ...firstChoice(sample, null, corrects),
    preliminary: part?.preliminary ?? false,
  };
  const [kept, setSaid] = useState<Said | null>(null);
  const said =
    kept?.subject === subject ? kept : { subject, choice: awaited, reading: null, ticked: false };
  const { choice, reading, ticked } = said;
  const { testCodes, preliminary, ...answers } = choice;
  const plan = planOf(sample, choice);

  const onChange = (changed: Choice) =>
    setSaid({ ...said, choice: changed, ticked: ticked || changed.testCodes !== testCodes });
  const question = reading && questionOfTests(sample, reading, corrects);

  return {
    awaited,
    correcting: expectsCorrection(sample, corrects),
    plan,
    /** What the card of tests needs, once there is cause to show it. */
    tests: said === kept || plan.overlap ? { sample, choice, question, onChange } : null,
    /** Whatever the agent has neither set nor been asked is left for the PDF's text to settle. */
    request: {
      ...answers,
      ...((ticked || reading) && { testCodes }),
      ...((preliminary || reading) && { preliminary }),
    },
    open: () => setSaid(said),
    ask(read: Reading) {
      const seen = { ...read, preliminary: read.preliminary || preliminary };
      const proposed = firstChoice(sample, seen, corrects);
      setSaid({ ...said, reading: read, choice: ticked ? { ...proposed, testCodes } : proposed });
    },
  };
}
