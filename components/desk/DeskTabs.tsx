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
    message: 'The plus button registers the first one, or adds a manifest.',
  },
  awaited: emptyQueue('Nothing awaited', 'Every registered sample has arrived.'),
  inLab: emptyQueue(
    'Nothing in the lab',
    'Received samples wait here for their reports. The plus button registers and receives them.'
  ),
  onHold: emptyQueue('Nothing on hold', 'Samples wait here until their hold is released.'),
  overdue: emptyQueue('Nothing overdue', 'Every sample in the lab is within its time.'),
  requests: emptyQueue(
    'No requests',
    'A client’s request to add, cancel or hurry a test waits here for an answer.'
  ),
  withdrawn: emptyQueue(
    'Nothing to correct',
    'A withdrawn report waits here until it is corrected.'
  ),
} satisfies Record<string, EmptyProps>;

export type DeskTab = keyof typeof EMPTY_QUEUES;

interface Props {
  value: DeskTab | null;
  filter: SampleFilter;
  onChange(tab: DeskTab): void;
}

export function DeskTabs({ filter, ...props }: Props) {
  // These come early while they hold anything, and take no room otherwise.
  const occasional = [
    { value: 'withdrawn' as const, label: 'Withdrawn', count: useSampleCount('withdrawn', filter) },
    { value: 'requests' as const, label: 'Requests', count: useSampleCount('requests', filter) },
  ].filter(({ value, count }) => count > 0 || value === props.value);
  return (
    <FilterTabs<DeskTab>
      options={[
        { value: 'inLab', label: 'In lab', count: useSampleCount('inLab', filter) },
        ...occasional,
        { value: 'awaited', label: 'Awaited', count: useSampleCount('awaited', filter) },
        { value: 'overdue', label: 'Overdue', count: useSampleCount('overdue', filter) },
        { value: 'onHold', label: 'On hold', count: useSampleCount('onHold', filter) },
        { value: 'justHandled', label: 'All' },
      ]}
      {...props}
    />
  );
}
