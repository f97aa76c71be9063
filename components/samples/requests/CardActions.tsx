import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOffline } from '@/hooks/useOffline';

interface CardAction {
  icon: IconName;
  label: string;
  onPress(): void;
}

interface Props {
  actions: (CardAction | false)[];
  /** Why they cannot be used just now. */
  whenOffline: string;
}

/** The quiet ways to change an order, at the foot of its tests. */
export function CardActions({ actions, whenOffline }: Props) {
  const offline = useOffline();
  const shown = actions.filter(action => action !== false);
  if (shown.length === 0) return null;
  return (
    <View className="border-t border-hairline pt-1">
      <View className="flex-row flex-wrap gap-x-5">
        {shown.map(({ icon, label, onPress }) => (
          <Pressable
            key={label}
            role="button"
            disabled={offline}
            onPress={() => onPress()}
            className={`min-h-11 max-w-full flex-row items-center gap-2 active:opacity-60 ${offline ? 'opacity-40' : ''}`}
          >
            <Icon name={icon} size={17} />
            <Text variant="strong" color="action" className="shrink">
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
      {offline && (
        <Text variant="caption" className="pb-2">
          {whenOffline}
        </Text>
      )}
    </View>
  );
}
