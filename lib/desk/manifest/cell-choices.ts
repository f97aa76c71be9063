// Cells that can mean two things whatever the rest of the file says. Each reader gives undefined
// while its cell is being asked about.

import { formatPhone } from '@/lib/phone';
import { mobilesIn } from '@/lib/samples/patient';
import { quoted } from '@/lib/tables';

import type { Entry } from './entries';
import type { Questions } from './questions';

export function settleMobile({ row, values }: Entry, questions: Questions): string | undefined {
  const numbers = mobilesIn(values.patientMobile);
  if (numbers.length < 2) return values.patientMobile;
  return questions.choose(row, {
    kind: 'detail',
    key: `mobile ${numbers.join()}`,
    title: `Which number gets the report for ${quoted(values.patientName)}?`,
    options: numbers.map(value => ({ value, label: formatPhone(value) })),
  });
}

const URGENT =
  /^(?:(?:very )?urgent|stat|asap|emergency|high|rush|express|critical|priority|y|yes|true|✓|✔)[.!]*$/;
const ROUTINE =
  /^(?:routine|normal|regular|standard|low|(?:not|non)[- ]urgent|n|no|false|nil|none)\.?$/;

/** A sample on several rows is urgent if any of them is. */
export function settleUrgency({ row, values }: Entry, questions: Questions): boolean | undefined {
  const answers = values.urgent
    .split('\n')
    .filter(Boolean)
    .map(typed => {
      const word = typed.toLowerCase();
      if (URGENT.test(word)) return 'urgent';
      if (ROUTINE.test(word)) return 'routine';
      return questions.choose(row, {
        kind: 'detail',
        key: `priority ${word}`,
        title: `Which priority is ${quoted(typed)}?`,
        options: [
          { value: 'urgent', label: 'Urgent' },
          { value: 'routine', label: 'Routine' },
        ],
      });
    });
  return answers.includes(undefined) ? undefined : answers.includes('urgent');
}
