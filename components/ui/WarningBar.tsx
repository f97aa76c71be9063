import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  detail?: string | null;
}

/** A slim warning under the header, which stays while the content scrolls. */
export function WarningBar({ icon, title, detail }: Props) {
  return (
    <View
      role="alert"
      className="flex-row items-center justify-center gap-2 border-b border-warning-edge bg-warning-fill px-4 py-1.5"
    >
      <Icon name={icon} color="warning" size={15} />
      <Text capped variant="label" color="warning" className={detail ? '' : 'shrink'}>
        {title}
      </Text>
      {detail ? (
        <Text capped variant="caption" color="warning" className="shrink">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
