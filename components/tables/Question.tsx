import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import type { Option } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  note?: string;
  answered: boolean;
  children: ReactNode;
}

/** A card that waits for an answer. It stays in place, so that the answer can be changed. */
export function Question({ title, note, answered, children }: Props) {
  return (
    <Card className="gap-2">
      <View className="flex-row gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {note ? <Text variant="caption">{note}</Text> : null}
        </View>
        <Icon
          name={answered ? 'checkmark-circle' : 'help-circle'}
          color={answered ? 'good' : 'warning'}
        />
      </View>
      {children}
    </Card>
  );
}

interface ChoicesProps<Value> {
  label: string;
  options: Option<Value>[];
  isChosen(value: Value): boolean;
  onChoose(value: Value): void;
}

export function Choices<Value>({ label, options, isChosen, onChoose }: ChoicesProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option, at) => (
        <Pill
          key={at}
          role="radio"
          label={option.label}
          chosen={isChosen(option.value)}
          onPress={() => onChoose(option.value)}
        />
      ))}
    </View>
  );
}
