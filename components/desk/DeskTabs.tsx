import { FilterTabs } from '@/components/lists/FilterTabs';
import type { EmptyProps } from '@/components/ui/States';
import { useSampleCount } from '@/hooks/samples/useSamples';
import type { SampleFilter } from '@/lib/samples/filter';

const emptyQueue = (title: string, message: string): EmptyProps => ({
  icon: 'checkmark-done-outline',
  tone: 'good',
  title,
  message,
});

export const EMPTY_QUEUES = {
  justHandled: {
    icon: 'barcode-outline',
    title: 'No samples yet',
    message: 'Register the first one with the plus button, or add a manifest.',
  },
  awaited: emptyQueue('Nothing awaited', 'Every registered sample has arrived.'),
  inLab: emptyQueue(
    'Nothing in the lab',
    'Received samples wait here for their reports, soonest due first.'
  ),
  onHold: emptyQueue('Nothing on hold', 'Samples wait here until their hold is released.'),
  overdue: emptyQueue('Nothing overdue', 'Every sample in the lab is within its time.'),
  withdrawn: emptyQueue(
    'Nothing to correct',
    'A withdrawn report waits here until it is corrected.'
  ),
} satisfies Record<string, EmptyProps>;

export type DeskTab = keyof typeof EMPTY_QUEUES;

interface Props {
  value: DeskTab;
  filter: SampleFilter;
  onChange(tab: DeskTab): void;
}

export function DeskTabs({ filter, ...props }: Props) {
  const count = useSampleCount('withdrawn', filter);
  // Rare and pressing, so it leads the queues while it holds anything, and takes no room otherwise.
  const withdrawn = count > 0 || props.value === 'withdrawn';
  return (
    <FilterTabs<DeskTab>
      options={[
        { value: 'justHandled', label: 'Find' },
        ...(withdrawn ? [{ value: 'withdrawn' as const, label: 'Withdrawn', count }] : []),
        { value: 'awaited', label: 'Awaited', count: useSampleCount('awaited', filter) },
        { value: 'inLab', label: 'In lab', count: useSampleCount('inLab', filter) },
        { value: 'overdue', label: 'Overdue', count: useSampleCount('overdue', filter) },
        { value: 'onHold', label: 'On hold', count: useSampleCount('onHold', filter) },
      ]}
      {...props}
    />
  );
}
