import { addHours } from 'date-fns/addHours';
import { uniq } from 'es-toolkit/array/uniq';

import { serverNow } from '@/lib/clock';
import { filterInSteps, flatMapInSteps, someInSteps } from '@/lib/slices';
import { quoted } from '@/lib/tables';
import { formatClock } from '@/lib/time';

import { writtenClock } from './dates';
import type { Entry } from './entries';
import type { Questions } from './questions';

/** One sheet can run from 9:00 to 2:30, so an answer serves only the hours near its own. */
const SPANS = [
  [1, 4],
  [5, 7],
  [8, 11],
] as const;
const FIRST_USUAL_HOUR = 6;
const saysHalf = ({ typed }: { typed: string }) => /[ap]/.test(typed);

/**
 * Returns a function that takes an entry's time as read on a 24-hour clock, and settles whether a
 * bare "2:30" is after noon. It gives undefined while that is being asked.
 */
export function* createHalfOfDayReader(
  entries: Entry[],
  inWorkbook: boolean,
  questions: Questions
) {
  const clockOf = ({ values }: Entry) => writtenClock(values.date, values.time);
  const clocks = yield* flatMapInSteps(entries, entry => clockOf(entry) ?? []);
  const stated = uniq((yield* filterInSteps(clocks, saysHalf)).map(({ hours }) => hours));
  const counts24 = stated.length === 0 && clocks.some(({ hours }) => hours > 12);
  const padsHours =
    stated.length === 0 && (yield* someInSteps(clocks, ({ typed }) => /^0[6-9]/.test(typed)));
  const amongStated = (hour: number) =>
    stated.some(it => it <= hour + 1) && stated.some(it => it >= hour - 1);

  return (entry: Entry, morning: number): number | undefined => {
    const clock = clockOf(entry);
    if (!clock || saysHalf(clock)) return morning;
    const { hours, typed } = clock;
    const span = SPANS.find(([first, last]) => hours >= first && hours <= last);
    // A workbook puts every time on a 24-hour clock, however it was typed.
    if (!span || (counts24 && !inWorkbook)) return morning;

    const evening = addHours(morning, 12).getTime();
    if (amongStated(hours) !== amongStated(hours + 12))
      return amongStated(hours) ? morning : evening;
    if (hours >= FIRST_USUAL_HOUR && (counts24 || padsHours || evening > serverNow()))
      return morning;

    const half = questions.choose(entry.row, {
      kind: 'detail',
      key: `hours from ${span[0]}`,
      title: `Which time is ${quoted(typed)}?`,
      note: `The answer serves every time from ${span[0]}:00 to ${span[1]}:59.`,
      options: [
        { value: 'am', label: formatClock(morning) },
        { value: 'pm', label: formatClock(evening) },
      ],
    });
    if (!half) return undefined;
    return half === 'pm' ? evening : morning;
  };
}
