import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useSampleCount } from '@/hooks/samples/useSamples';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';
import type { DayHeading } from '@/lib/day-groups';
import { countWholeDay, type Expected } from '@/lib/samples/expected';
import { days, type SampleFilter } from '@/lib/samples/filter';
import type { SampleViewName } from '@/lib/samples/views';
import { countOf } from '@/lib/text';
import { formatDay } from '@/lib/time';

interface Props {
  heading: DayHeading;
  view: SampleViewName;
  filter: SampleFilter;
  /** The tubes that this list shows besides its samples. */
  expected?: Expected[];
  first: boolean;
  aside?: ReactNode;
}

/** The list holds only the start of this day, so the server counts it. */
function WholeDay({ heading, view, filter, expected = [] }: Props) {
  const samples = useSampleCount(view, { ...filter, ...days(heading.day) });
  return countWholeDay(heading, useOffline() ? null : samples, expected);
}

export function DayTitle(props: Props) {
  const { heading, first, aside } = props;
  return (
    <View
      className={`min-h-11 flex-row flex-wrap content-center items-center gap-x-2.5 ${first ? '' : 'mt-1'}`}
    >
      <Text capped variant="heading" role="heading">
        {formatDay(heading.day, useNow())}
      </Text>
      <Text capped variant="caption" className="grow">
        {heading.partial ? <WholeDay {...props} /> : countOf(heading.count, 'sample')}
      </Text>
      {aside}
    </View>
  );
}
