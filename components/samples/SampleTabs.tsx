import { FilterTabs } from '@/components/lists/FilterTabs';
import type { EmptyProps } from '@/components/ui/States';
import { useSampleCount } from '@/hooks/samples/useSamples';

export const EMPTY_TABS = {
  all: {
    icon: 'flask-outline',
    title: 'No samples yet',
    message: 'Samples appear once the laboratory registers them from your requisition.',
  },
  inProgress: {
    icon: 'hourglass-outline',
    title: 'Nothing in progress',
    message: 'Samples on their way to the laboratory, or being tested, show here.',
  },
  ready: {
    icon: 'document-text-outline',
    title: 'No reports yet',
    message: 'You will be told as soon as a report is ready.',
  },
  problems: {
    icon: 'checkmark-done-outline',
    tone: 'good',
    title: 'No problems',
    message: 'Samples that are put on hold or rejected show here.',
  },
} satisfies Record<string, EmptyProps>;

export type SampleTab = keyof typeof EMPTY_TABS;

export function SampleTabs(props: { value: SampleTab; onChange(tab: SampleTab): void }) {
  return (
    <FilterTabs<SampleTab>
      options={[
        { value: 'all', label: 'All' },
        { value: 'inProgress', label: 'In progress', count: useSampleCount('inProgress') },
        { value: 'ready', label: 'Ready' },
        { value: 'problems', label: 'Problems', count: useSampleCount('openProblems') },
      ]}
      {...props}
    />
  );
}
