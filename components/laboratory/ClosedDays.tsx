import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Calendar } from '@/components/form/Calendar';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Rows } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { formatClosedDay } from '@/lib/laboratory/describe';
import { toggleClosedDay, type SettingsForm } from '@/lib/laboratory/settings-form';
import { dateAt } from '@/lib/laboratory/time-zone';
import { countOf } from '@/lib/text';

export function ClosedDays({ timeZone }: { timeZone: string }) {
  const { field } = useController<SettingsForm, 'closedDays'>({ name: 'closedDays' });
  const [choosing, setChoosing] = useState(false);
  const today = dateAt(useNow(), timeZone);
  const ahead = field.value.filter(date => date >= today);
  const toggle = (date: string) => field.onChange(toggleClosedDay(field.value, date, today));
  const close = () => setChoosing(false);
  return (
    <Card title="Closed days">
      {ahead.length === 0 ? (
        <Text color="muted">Add your holidays, and no report is promised on them.</Text>
      ) : (
        <Rows>
          {ahead.map(date => (
            <View key={date} className="-mr-3 flex-row items-center">
              <Text variant="strong" className="flex-1">
                {formatClosedDay(date)}
              </Text>
              <IconButton
                icon="close"
                label={`Remove ${formatClosedDay(date)}`}
                variant="bare"
                onPress={() => toggle(date)}
              />
            </View>
          ))}
        </Rows>
      )}
      <Button
        label="Add closed days"
        icon="calendar-outline"
        variant="secondary"
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet
          title="Closed days"
          subtitle={ahead.length > 0 ? `${countOf(ahead.length, 'day')} chosen` : 'Tap each one'}
          onClose={close}
          footer={<Button label="Done" onPress={close} />}
        >
          <Calendar
            ahead
            marked={ahead.map(date => parseISO(date).getTime())}
            onPick={day => toggle(format(day, 'yyyy-MM-dd'))}
          />
        </Sheet>
      )}
    </Card>
  );
}
