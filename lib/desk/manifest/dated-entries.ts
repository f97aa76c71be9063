import { isSameDay } from 'date-fns/isSameDay';

import { mapInSteps, type Work } from '@/lib/slices';
import { quoted } from '@/lib/tables';

import { readCollected, type Readings } from './dates';
import type { Entry } from './entries';

export type DatedEntry = Entry & { readings: Readings };

const momentsOf = ({ readings }: DatedEntry) => Object.values(readings).filter(at => at !== null);

/** An empty date can mean "as above" or "the box's date", which matters where those differ. */
function emptyDateFaults(entry: DatedEntry, above: DatedEntry): Entry['faults'] {
  const [own] = momentsOf(entry);
  const moments = momentsOf(above);
  if (!own || moments.length === 0 || moments.some(at => isSameDay(at, own))) return [];
  const message = `This row has no date, and row ${above.row} has ${quoted(above.values.date)}, which is not the box's. Write the date in every row, or change the box's date.`;
  return [{ row: entry.row, message }];
}

/** Reads when each sample was collected. `usual` is the agent's date and time for the box. */
export function withDates(entries: Entry[], usual: number): Work<DatedEntry[]> {
  let lastDated: DatedEntry | undefined;
  return mapInSteps(entries, entry => {
    const { date, time, patientName } = entry.values;
    const dated = { ...entry, readings: readCollected(date, time, usual) };
    if (date) lastDated = dated;
    if (date || !lastDated || !patientName) return dated;
    return { ...dated, faults: [...entry.faults, ...emptyDateFaults(dated, lastDated)] };
  });
}
