import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const ICONS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
} as const;

interface Props {
  role: keyof typeof ICONS;
  title: string;
  detail?: string;
  chosen: boolean;
  onPress(): void;
}

export function TickRow({ role, title, detail, chosen, onPress }: Props) {
  return (
    <Pressable
      role={role}
      aria-checked={chosen}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-3 py-1.5 active:opacity-60"
    >
      <Icon name={ICONS[role][chosen ? 'on' : 'off']} size={24} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
    </Pressable>
  );
}
