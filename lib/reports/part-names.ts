import { namesOf, testsLeft } from '@/lib/samples/ordered-test';
import { currentParts, type ReportPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { safeFileName } from '@/lib/text';

type Covering = Pick<ReportPart, 'testCodes'>;

const testsIn = ({ tests }: Sample, { testCodes }: Covering) =>
  tests.filter(test => testCodes.includes(test.code));

/** Whether one PDF holds the whole report, so that there is no need to say which tests it has. */
export const isWhole = (sample: Sample, { testCodes }: Covering) =>
  testsLeft(sample).every(test => testCodes.includes(test.code));

/** "Lipid Profile · HbA1c", or with fewer shown, "Lipid Profile +1" */
export function partName(sample: Sample, part: Covering, shown = 3): string {
  const tests = testsIn(sample, part);
  return namesOf(tests.slice(0, shown)) + (tests.length > shown ? ` +${tests.length - shown}` : '');
}

/** Beside the longest name and code, this leaves a file's name under 255 bytes. */
function testsInFileName(sample: Sample, part: ReportPart): string {
  const names = testsIn(sample, part).map(test => safeFileName(test.name));
  const all = names.join(', ');
  const room = /^[ -~]*$/.test(all) ? 36 : 12;
  if (all.length <= room) return all;
  const more = names.length > 1 ? ` and ${names.length - 1} more` : '';
  return safeFileName(names[0] ?? '', room) + more;
}

export function reportFileName(sample: Sample, part: ReportPart, plain: boolean): string {
  const tests = testsInFileName(sample, part);
  const alike = currentParts(sample).filter(it => testsInFileName(sample, it) === tests);
  const place = alike.findIndex(it => it.version === part.version);
  const words = [
    safeFileName(sample.patientName, 45),
    sample.code.replace(/\//g, '-'),
    !isWhole(sample, part) && tests,
    place > 0 && `part ${place + 1}`,
    part.preliminary && 'preliminary',
    part.correctedReason && `v${part.version}`,
    plain && 'plain',
  ];
  return `${words.filter(Boolean).join(' ')}.pdf`;
}
