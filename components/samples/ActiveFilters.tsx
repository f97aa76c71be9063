import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import { ANY_DAY, describePeriod, isFiltered, type SampleFilter } from '@/lib/samples/filter';

function Active({ label, onClear }: { label?: string; onClear(): void }) {
  if (!label) return null;
  return (
    <Pressable
      role="button"
      aria-label={`Remove filter: ${label}`}
      onPress={onClear}
      className="min-h-11 max-w-full justify-center active:opacity-60"
    >
      <View className="min-h-8 flex-row items-center gap-1 rounded-lg border border-info-edge bg-info-fill pl-2.5 pr-1.5">
        <Text capped variant="label" color="info" numberOfLines={1} className="shrink">
          {label}
        </Text>
        <Icon name="close" color="info" size={16} />
      </View>
    </Pressable>
  );
}

function ActiveClient({ id, onClear }: { id: string; onClear(): void }) {
  return <Active label={useAccount(id).row?.name ?? 'One client'} onClear={onClear} />;
}

interface Props {
  filter: SampleFilter;
  onFilter(filter: SampleFilter): void;
}

/** What narrows the list. A tap takes one away. */
export function ActiveFilters({ filter, onFilter }: Props) {
  const now = useNow();
  if (!isFiltered(filter)) return null;
  const { client, doctor, ward, from, to } = filter;
  return (
    <View className="-my-1.5 flex-row flex-wrap gap-x-1.5">
      {client ? <ActiveClient id={client} onClear={() => onFilter({ from, to })} /> : null}
      <Active label={doctor} onClear={() => onFilter({ ...filter, doctor: undefined })} />
      <Active label={ward} onClear={() => onFilter({ ...filter, ward: undefined })} />
      <Active
        label={describePeriod(filter, now)}
        onClear={() => onFilter({ ...filter, ...ANY_DAY })}
      />
    </View>
  );
}
