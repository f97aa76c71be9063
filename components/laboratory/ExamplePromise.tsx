import { Headline } from '@/components/ui/Headline';
import { useNow } from '@/hooks/useNow';
import { formatLabTime } from '@/lib/laboratory/describe';
import { dueFrom, type Timing } from '@/lib/laboratory/due-time';
import type { LabCalendar } from '@/lib/laboratory/settings';

/** What clients would be promised under these hours. */
export function ExamplePromise({ lab }: { lab: LabCalendar }) {
  const now = useNow();
  function due(test: Timing) {
    const { dueAt } = dueFrom(test, now, lab);
    return dueAt && formatLabTime(dueAt, now, lab.timeZone).replace(/ (?=[ap]m$)/, '\u00A0');
  }
  const quick = due({ turnaroundHours: 6 });
  const slow = due({ turnaroundHours: 72, inWorkingDays: true });
  return (
    <Headline
      above="A 6-hour test that is received now"
      title={quick ? `By ${quick}` : 'No promise'}
      below={slow ? `If it takes 3 working days: ${slow}` : 'The laboratory never opens.'}
    />
  );
}
