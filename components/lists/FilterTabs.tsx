import { ScrollView } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import type { Option } from '@/components/ui/Segmented';
import { formatCount } from '@/lib/money';

interface Props<Value> {
  options: (Option<Value> & { count?: number })[];
  value: Value | null;
  onChange(value: Value): void;
}

export function FilterTabs<Value>({ options, value, onChange }: Props<Value>) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1 grow-0"
      contentContainerClassName="gap-1.5 px-4"
    >
      {options.map(option => (
        <Pill
          key={option.label}
          role="tab"
          label={option.count ? `${option.label} ${formatCount(option.count)}` : option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
