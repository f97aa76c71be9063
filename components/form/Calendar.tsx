import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';

interface Props {
  /** The first and last chosen days, each at its midnight. */
  first?: number;
  last?: number;
  onPick(day: number): void;
}

const CELL = 'w-[14.28%] items-center justify-center';

/** A month of days up to today. It marks a range, which neither system's own picker can. */
export function Calendar({ first, last = first, onPick }: Props) {
  const now = useNow();
  const [month, setMonth] = useState(startOfMonth(last ?? now));
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(Number);
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label="Month before"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="heading" aria-live="polite" maxFontSizeMultiplier={1.4}>
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Month after"
          disabled={endOfMonth(month).getTime() > now}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View className="-mx-2.5 flex-row flex-wrap">
        {[...'SMTWTFS', ...' '.repeat(month.getDay())].map((letter, cell) => (
          <View key={cell} aria-hidden className={`${CELL} h-9`}>
            <Text variant="caption" maxFontSizeMultiplier={1.4}>
              {letter}
            </Text>
          </View>
        ))}
        {days.map(day => {
          const isEnd = day === first || day === last;
          const chosen = first !== undefined && last !== undefined && day >= first && day <= last;
          return (
            <Pressable
              key={day}
              role="checkbox"
              aria-checked={chosen}
              aria-label={format(day, 'd MMMM')}
              disabled={day > now}
              onPress={() => onPick(day)}
              className={`${CELL} h-11 active:opacity-60 ${isEnd ? 'rounded-xl bg-action' : chosen ? 'bg-tint' : ''} ${day > now ? 'opacity-30' : ''}`}
            >
              <Text
                variant="strong"
                color={isEnd ? 'on-action' : 'ink'}
                maxFontSizeMultiplier={1.4}
              >
                {format(day, 'd')}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
