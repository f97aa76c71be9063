import { upperFirst } from 'es-toolkit/string/upperFirst';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Rows } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { describeHours } from '@/lib/laboratory/describe';
import type { SettingsForm } from '@/lib/laboratory/settings-form';
import { WEEK, weekdayName } from '@/lib/laboratory/week';

import { DayHoursSheet } from './DayHoursSheet';

export function WeekHours() {
  const { field, fieldState } = useController<SettingsForm, 'hours'>({ name: 'hours' });
  const { value: week, onChange } = field;
  const [editing, setEditing] = useState<number | null>(null);
  return (
    <Card title="Each week">
      <Rows>
        {WEEK.map(day => (
          <Pressable
            key={day}
            role="button"
            aria-label={`${weekdayName(day)}: ${describeHours(week[day])}`}
            onPress={() => setEditing(day)}
            className="min-h-11 flex-row items-center gap-2 py-2 active:opacity-60"
          >
            <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
              <Text variant="strong">{weekdayName(day)}</Text>
              <Text color={week[day] ? 'ink' : 'muted'}>
                {upperFirst(describeHours(week[day]))}
              </Text>
            </View>
            <Icon name="chevron-forward" color="muted" size={18} />
          </Pressable>
        ))}
      </Rows>
      {fieldState.error && (
        <Text variant="label" color="bad" role="alert">
          {fieldState.error.message}
        </Text>
      )}
      {editing !== null && (
        <DayHoursSheet
          day={editing}
          week={week}
          onChange={onChange}
          onClose={() => setEditing(null)}
        />
      )}
    </Card>
  );
}
