import type { Change } from './change';
import { patientInWords } from './patient-details';
import type { OrderedTest, Sample, SampleDetails } from './sample';

const inWords = (sample: Sample): Record<string, string> => ({
  ...patientInWords(sample),
  Tests: sample.tests.map(test => `${test.name} (${test.code})`).join(', '),
});

export function editDetails(
  sample: Sample,
  details: SampleDetails,
  tests: OrderedTest[]
): Change | null {
  const testCodes = tests.map(test => test.code);
  const set = { ...details, tests, testCodes, detailsVersion: sample.detailsVersion + 1 };
  const after = inWords({ ...sample, ...set });
  const edits = Object.entries(inWords(sample))
    .map(([label, from]) => ({ label, from, to: after[label] ?? '' }))
    .filter(edit => edit.from !== edit.to);
  return edits.length > 0 ? { set, event: { kind: 'edit', edits } } : null;
}
