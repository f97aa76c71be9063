import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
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
  /** Single days that are chosen, in place of a range. */
  marked?: number[];
  /** It offers today and the days to come, in place of those that are past. */
  ahead?: boolean;
  onPick(day: number): void;
}

const CELL = 'w-[14.28%] items-center justify-center';

/** A month of days. It marks a range or several days, which neither system's own picker can. */
export function Calendar({ first, last = first, marked, ahead, onPick }: Props) {
  const now = useNow();
  const [month, setMonth] = useState(startOfMonth(last ?? now));
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(Number);
  const isOffered = (day: number) => (ahead ? day > now || isSameDay(day, now) : day <= now);
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label="Month before"
          disabled={ahead && month.getTime() <= now}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="heading" aria-live="polite" capped>
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Month after"
          disabled={!ahead && endOfMonth(month).getTime() > now}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      {/* Always six weeks high, so that the arrows stay under the finger from month to month. */}
      <View className="-mx-2.5 h-[300px] flex-row flex-wrap content-start">
        {[...'SMTWTFS', ...' '.repeat(month.getDay())].map((letter, cell) => (
          <View key={cell} aria-hidden className={`${CELL} h-9`}>
            <Text variant="caption" capped>
              {letter}
            </Text>
          </View>
        ))}
        {days.map(day => {
          const isEnd = day === first || day === last || Boolean(marked?.includes(day));
          const chosen = first !== undefined && last !== undefined && day >= first && day <= last;
          return (
            <Pressable
              key={day}
              role="checkbox"
              aria-checked={chosen || isEnd}
              aria-label={format(day, 'd MMMM')}
              disabled={!isOffered(day)}
              onPress={() => onPick(day)}
              className={`${CELL} h-11 active:opacity-60 ${isOffered(day) ? '' : 'opacity-30'}`}
            >
              {chosen && (
                <View
                  className={`absolute inset-y-0.5 bg-tint ${day === first ? 'left-1/2' : 'left-0'} ${day === last ? 'right-1/2' : 'right-0'}`}
                />
              )}
              <View
                className={`h-10 w-10 items-center justify-center rounded-xl border ${isEnd ? 'bg-action' : ''} ${isEnd || isSameDay(day, now) ? 'border-action' : 'border-transparent'}`}
              >
                <Text variant="strong" color={isEnd ? 'on-action' : 'ink'} capped>
                  {format(day, 'd')}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
