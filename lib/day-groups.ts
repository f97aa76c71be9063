import { startOfDay } from 'date-fns/startOfDay';

export interface DayHeading {
  id: string;
  day: number;
  count: number;
  /** Later pages may hold more of this day. */
  partial?: boolean;
}

/** Rows in time order, with a heading before each day's, in the phone's time zone. */
export function withDayHeadings<T>(rows: T[], timeOf: (row: T) => number, complete: boolean) {
  const items: (T | DayHeading)[] = [];
  let heading: DayHeading | undefined;
  for (const row of rows) {
    const day = startOfDay(timeOf(row)).getTime();
    if (heading?.day !== day) items.push((heading = { id: `day-${day}`, day, count: 0 }));
    heading.count++;
    items.push(row);
  }
  if (heading && !complete) heading.partial = true;
  return items;
}
