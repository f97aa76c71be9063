import type { LabUpdate } from '@/lib/feed/update';
import { criticalResult } from '@/lib/samples/critical';
import { namesOf } from '@/lib/samples/ordered-test';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';

import { clip } from './asks';
import type { Act } from './facts';

const named = ({ tests }: Sample, codes: string[]) =>
  namesOf(tests.filter(test => codes.includes(test.code)));

function wordsFor(act: Act): [did: string, would: string, what: string] {
  switch (act.do) {
    case 'register':
      return ['Registered', 'register', [act.entry.code, ...act.remarks].join(', ')];
    case 'accept':
      return ['Accepted', 'accept', `the booking of ${act.booking.code}`];
    case 'receive':
      return ['Received', 'receive', act.sample.code];
    case 'hold':
      return ['Put', 'put', `${act.sample.code} on hold`];
    case 'release':
      return ['Released', 'release', act.sample.code];
    case 'add':
      return ['Added', 'add', namesOf(act.tests)];
    case 'reject':
      return ['Rejected', 'reject', named(act.sample, act.testCodes)];
    case 'cancel':
      return ['Cancelled', 'cancel', named(act.sample, act.testCodes)];
    case 'note_results': {
      const tests = named(act.sample, act.testCodes);
      return act.stand
        ? ['Marked', 'mark', `${tests} as “Report to follow”`]
        : ['Took back', 'take back', `the result of ${tests}`];
    }
    case 'raise':
      return ['Raised', 'raise', `a critical result for ${named(act.sample, [act.testCode])}`];
    case 'retract':
      return ['Retracted', 'retract', 'a critical result'];
    case 'withdraw':
      return ['Withdrew', 'withdraw', `version ${act.version} of the report`];
    case 'publish': {
      const { preliminary, testCodes } = act.choice;
      const which = act.reason ? 'a corrected' : preliminary ? 'a preliminary' : 'the';
      return ['Published', 'publish', `${which} report of ${named(act.sample, testCodes)}`];
    }
  }
}

/** "Received LV-12", or in a trial "Would receive LV-12". */
export function describeAct(act: Act, trial: boolean): string {
  const [did, would, what] = wordsFor(act);
  return `${trial ? `Would ${would}` : did} ${what}`;
}

/** "LV-240184 · Mira Rao · Potassium 7.1 mmol/L", for each critical result of an update. */
export const criticalsIn = (
  { critical, tests, patientName, ids }: LabUpdate,
  label?: string | null
) =>
  critical.map(({ testCode, value }) => {
    const testName = tests.find(it => it.code === testCode)?.name ?? testCode;
    return clip(dotted(label ?? ids[0], patientName, criticalResult({ testName, value })));
  });
