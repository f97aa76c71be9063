import { FilterTabs } from '@/components/lists/FilterTabs';
import type { EmptyProps } from '@/components/ui/States';
import { useSampleCount } from '@/hooks/samples/useSamples';
import type { SampleFilter } from '@/lib/samples/filter';

export const EMPTY_TABS = {
  all: {
    icon: 'flask-outline',
    title: 'No samples yet',
    message: 'A sample appears here once it is booked, or the laboratory registers it.',
  },
  inProgress: {
    icon: 'hourglass-outline',
    title: 'Nothing in progress',
    message: 'Samples on their way to the laboratory, or being tested, show here.',
  },
  ready: {
    icon: 'document-text-outline',
    title: 'No reports yet',
    message: 'Each report shows here as soon as it is ready.',
  },
  problems: {
    icon: 'checkmark-done-outline',
    tone: 'good',
    title: 'No problems',
    message: 'Samples that are put on hold or have a test rejected show here.',
  },
} satisfies Record<string, EmptyProps>;

export type SampleTab = keyof typeof EMPTY_TABS;

interface Props {
  value: SampleTab;
  filter: SampleFilter;
  /** How many tubes are in progress that are not samples yet. */
  expected: number;
  onChange(tab: SampleTab): void;
}

export function SampleTabs({ filter, expected, ...props }: Props) {
  const inProgress = useSampleCount('inProgress', filter) + expected;
  return (
    <FilterTabs<SampleTab>
      options={[
        { value: 'all', label: 'All' },
        { value: 'inProgress', label: 'In progress', count: inProgress },
        { value: 'ready', label: 'Ready' },
        { value: 'problems', label: 'Problems', count: useSampleCount('openProblems', filter) },
      ]}
      {...props}
    />
  );
}
