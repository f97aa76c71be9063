import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { criticalResult, describeClosing, stands, type Critical } from '@/lib/samples/critical';
import { dotted, withUnitsJoined } from '@/lib/text';
import { formatAgo, formatMoment } from '@/lib/time';

export function OpenCritical({ critical }: { critical: Critical }) {
  return (
    <View accessible role="alert" className="gap-1 rounded-2xl bg-alert p-4">
      <View className="flex-row items-center gap-2">
        <Icon name="warning" color="on-deep" size={18} />
        <Text variant="strong" color="on-deep" className="flex-1">
          {dotted('Critical result', formatAgo(critical.raisedAt, useNow()))}
        </Text>
      </View>
      <Text variant="display" color="on-deep" capped>
        {withUnitsJoined(criticalResult(critical))}
      </Text>
      {critical.note ? <Text color="on-deep">{critical.note}</Text> : null}
    </View>
  );
}

interface Props {
  criticals: Critical[];
  onPress?(): void;
}

/** Those that someone has, or that were retracted. A wrong value never shows without that word. */
export function ClosedCriticals({ criticals, onPress }: Props) {
  const now = useNow();
  if (!criticals.some(it => it.closing)) return null;
  return (
    <Card title="Critical results">
      <Rows>
        {criticals.map(
          it =>
            it.closing && (
              <ListRow
                key={it.id}
                icon={stands(it) ? 'checkmark-circle' : 'arrow-undo-circle'}
                tone={stands(it) ? 'good' : 'warning'}
                title={`${stands(it) ? '' : 'Retracted: '}${withUnitsJoined(criticalResult(it))}`}
                detail={dotted(
                  stands(it) ? describeClosing(it.closing) : it.closing.words,
                  formatMoment(it.closing.at, now)
                )}
                onPress={onPress}
              />
            )
        )}
      </Rows>
    </Card>
  );
}
