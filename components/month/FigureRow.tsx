import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Stated } from '@/lib/month/words';

import type { OpenFigure } from './links';

interface Props {
  label: string;
  note?: string;
  value: string;
  onPress?(): void;
}

export function FigureRow({ label, note, value, onPress }: Props) {
  return (
    <ListRow
      title={label}
      detail={note}
      onPress={onPress}
      chip={<Text variant="heading">{value}</Text>}
      end={
        <View className="-ml-1.5 w-[18px]">
          {onPress && <Icon name="chevron-forward" color="muted" size={18} />}
        </View>
      }
    />
  );
}

export function FigureRows({ rows, open }: { rows: Stated[]; open: OpenFigure }) {
  return (
    <Rows>
      {rows.map(({ leadsTo: figure, ...row }) => (
        <FigureRow key={row.label} {...row} onPress={figure ? () => open({ figure }) : undefined} />
      ))}
    </Rows>
  );
}
