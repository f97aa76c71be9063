import type { Ask } from '@/lib/feed/question';
import { whyClosed } from '@/lib/reports/batch';
import { planOf } from '@/lib/reports/choice';
import { hadFinal } from '@/lib/reports/coverage';
import type { Reading } from '@/lib/reports/reading';
import { testsLeft } from '@/lib/samples/ordered-test';
import type { Sample } from '@/lib/samples/sample';

import { takesNoResult } from './asks';
import { examinedKey, replyTo, type Facts, type Pdf, type Step, type Steps } from './facts';
import { unheard, type Stamp } from './stamps';

export const CORRECTED = 'Corrected by the laboratory';

interface Publishing {
  testCodes: string[];
  preliminary: boolean;
  /** What it corrects. Without one, any final result that it repeats is unchanged. */
  reason: string | null;
}

/** How a PDF would be published, and the reason to ask staff first, if there is one. */
export interface Proposal extends Publishing {
  question: string | null;
  /** To remember, for a PDF that came with no news of its tests. */
  stamps?: Stamp[];
}

function publish(sample: Sample, path: string, how: Publishing, vouchedFor: string | null): Step {
  const { testCodes, preliminary, reason } = how;
  const choice = { testCodes, preliminary, corrects: null, unchanged: !reason, overlap: null };
  const { corrects, overlap } = planOf(sample, choice);
  const why = corrects ? (reason ?? CORRECTED) : null;
  return { do: 'publish', sample, path, choice: { ...choice, overlap }, reason: why, vouchedFor };
}

const whatItCovers = (sample: Sample, path: string, proposal: Proposal): Ask => ({
  kind: 'report',
  key: `report ${path} ${sample.id}`,
  title: `Should this PDF of ${sample.code} go out?`,
  detail: proposal.question,
  sampleId: sample.id,
  pdfPath: path,
  report: {
    preliminary: proposal.preliminary,
    tests: testsLeft(sample).map(test => ({
      code: test.code,
      name: test.name,
      ticked: proposal.testCodes.includes(test.code),
      hadFinal: hadFinal(sample, test),
    })),
  },
});

/** Takes a PDF through the wrong-patient check and any question, to its publication. */
export function* publishingSteps(
  facts: Facts,
  sample: Sample,
  { path: original }: Pdf,
  propose: (reading: Reading) => Proposal | { why: string }
): Steps {
  const { samples, message } = facts;
  // A file can be only one sample's report, so a follow-on takes a copy.
  const isTaken = samples.some(
    it => it !== sample && it.parts.some(part => part.plainPath === original)
  );
  const path = isTaken ? `${original}-${samples.indexOf(sample)}` : original;
  const examined = facts.examined.get(examinedKey(path, sample));
  if (examined === undefined) yield { do: 'examine', sample, path, original };
  if (!examined) return;

  const { doubt, reading } = examined;
  if (doubt && !replyTo(message, doubt.key, 'same_patient')) {
    const { key, comparisons } = doubt;
    const title = `Is this PDF the report of ${sample.code}?`;
    const detail = `${doubt.message} Nothing was published.`;
    const about = { sampleId: sample.id, pdfPath: original };
    return yield { do: 'ask', ask: { kind: 'patient', key, title, detail, comparisons, ...about } };
  }
  if (sample.status === 'collected') yield { do: 'receive', sample };
  if (whyClosed(sample)) return yield { do: 'ask', ask: takesNoResult(sample) };

  const proposal = propose(reading);
  if ('why' in proposal) return yield { do: 'pass', why: proposal.why };
  const ask = whatItCovers(sample, original, proposal);
  const reply = replyTo(message, ask.key, 'publish');
  if (!reply && proposal.question) return yield { do: 'ask', ask };
  const stamps = reply ? [] : unheard(facts.heard, proposal.stamps ?? []);
  if (stamps.length > 0) yield { do: 'remember', stamps };
  yield publish(sample, path, reply ?? proposal, doubt?.key ?? null);
}

/** Whether this very message's PDF, or its copy, is one of the sample's parts. */
export const hasPublished = (sample: Sample, pdf: Pdf) =>
  sample.parts.some(part => part.plainPath.startsWith(pdf.path));

export const notPublished = (why: string) => `Did not publish the PDF: ${why}`;
