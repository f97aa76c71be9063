import { useState } from 'react';

import { whyUnpublishable } from '@/lib/reports/batch';
import { firstChoice, planOf, type Choice } from '@/lib/reports/choice';
import { questionOfTests } from '@/lib/reports/reading';
import type { BatchFile } from '@/services/reports/batch';

/** What the agent is saying of one file of a batch: whose it is, and what it covers. */
export function useBatchAnswer({ verdict, candidates, answer }: BatchFile) {
  const asked = Boolean(verdict?.held ?? answer);
  const open = (asked && candidates?.filter(it => !whyUnpublishable(it.sample))) || [];
  const [pickedId, pick] = useState(answer?.sampleId);
  const [choices, setChoices] = useState<Record<string, Choice>>(
    answer ? { [answer.sampleId]: answer } : {}
  );
  const picked =
    open.find(it => it.sample.id === pickedId) ?? open.find(it => !it.doubt) ?? open[0];
  if (!picked) return { open, pick };

  const { sample, reading } = picked;
  const choice = choices[sample.id] ?? firstChoice(sample, reading);
  const question = questionOfTests(sample, reading);
  const onChange = (changed: Choice) => setChoices({ ...choices, [sample.id]: changed });
  const tests = question ? { sample, choice, question, onChange } : null;
  return { open, pick, picked, choice, plan: planOf(sample, choice), tests };
}
