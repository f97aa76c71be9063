import { Pressable, View } from 'react-native';

import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

export function Segmented<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-2xl border border-edge bg-page p-0.5"
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-20 flex-1 items-center justify-center rounded-[13px] px-2 active:opacity-70 ${chosen ? 'bg-action' : ''}`}
          >
            <Text
              variant="strong"
              color={chosen ? 'on-action' : 'action'}
              className="text-center"
              capped
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
