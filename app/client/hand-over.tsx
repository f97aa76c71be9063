import { router } from 'expo-router';
import { FormProvider } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { TubeIcons, tubeNames, TubeRow } from '@/components/bookings/boxes/TubeRow';
import { TextField } from '@/components/form/TextField';
import { grouped, RowsSkeleton } from '@/components/lists/GroupedList';
import { List } from '@/components/lists/List';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Missing } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { WithAside } from '@/components/ui/WithAside';
import { useHandOver } from '@/hooks/bookings/boxes/useHandOver';
import { useOffline } from '@/hooks/useOffline';
import type { Booking } from '@/lib/bookings/booking';
import { tubeOfBooking } from '@/lib/bookings/boxes/answer';
import { MOST_IN_A_BOX } from '@/lib/bookings/boxes/box';
import { outOf } from '@/lib/bookings/boxes/describe';
import { firstFew } from '@/lib/samples/describe';
import { countOf } from '@/lib/text';

function Choice({ booking, on, onPress }: { booking: Booking; on: boolean; onPress(): void }) {
  const tube = tubeOfBooking(booking);
  return (
    <Pressable
      role="checkbox"
      aria-checked={on}
      onPress={onPress}
      className="flex-row items-center gap-3 active:opacity-60"
    >
      <Icon name={on ? 'checkbox' : 'square-outline'} size={24} />
      <View className="flex-1">
        <TubeRow tube={tube} detail={tubeNames(tube)} aside={<TubeIcons tube={tube} />} />
      </View>
    </Pressable>
  );
}

const LEFT_OFF = {
  unsent: {
    tone: 'warning',
    state: 'not sent yet',
    advice: 'A booking joins this list once the laboratory has it.',
  },
  refused: {
    tone: 'bad',
    state: 'only on this phone',
    advice: 'A refused booking must be put right on Samples.',
  },
} as const;

function LeftOff({ bookings, why }: { bookings: Booking[]; why: keyof typeof LEFT_OFF }) {
  if (bookings.length === 0) return null;
  const { tone, state, advice } = LEFT_OFF[why];
  const codes = firstFew(
    bookings.map(it => it.code),
    5
  );
  return (
    <Callout
      tone={tone}
      title={`${countOf(bookings.length, 'booking is', 'bookings are')} ${state}`}
    >
      {`${codes}\n${advice} Until then it cannot go on a box’s sheet.`}
    </Callout>
  );
}

export default function HandOver() {
  const { list, bookings, unsent, refused, chosen, toggle, tickAll, form, submit, busy } =
    useHandOver();
  const offline = useOffline();
  const any = bookings.length > 0;
  return (
    <Screen
      fill
      title="Hand over a box"
      subtitle="The laboratory counts it against this list"
      end={
        <IconButton
          icon="time-outline"
          label="Earlier boxes"
          onPress={() => router.push('/boxes')}
        />
      }
      footer={
        any && (
          <>
            {offline && (
              <Text capped variant="caption" className="text-center">
                Handing over needs the network.
              </Text>
            )}
            <Button
              label={`Hand over ${countOf(chosen.size, 'sample')}`}
              icon="cube"
              busy={busy}
              disabled={offline || chosen.size === 0 || list.loading}
              onPress={submit}
            />
          </>
        )
      }
    >
      <List
        {...grouped(bookings, booking => (
          <Choice
            booking={booking}
            on={chosen.has(booking.id)}
            onPress={() => toggle(booking.id)}
          />
        ))}
        ListHeaderComponent={
          <View className="gap-2">
            <LeftOff bookings={refused} why="refused" />
            <LeftOff bookings={unsent} why="unsent" />
            {bookings.length > MOST_IN_A_BOX && (
              <Callout
                tone="info"
                title={`A box takes ${MOST_IN_A_BOX}. Hand over another for the rest.`}
              />
            )}
            {any && (
              <FormProvider {...form}>
                <Card>
                  <TextField
                    name="courier"
                    label="Courier"
                    placeholder="Who takes the box"
                    autoCapitalize="words"
                    autoComplete="off"
                    returnKeyType="done"
                  />
                </Card>
                <WithAside
                  aside={
                    <Button
                      small
                      variant="quiet"
                      label={chosen.size > 0 ? 'Untick all' : 'Tick all'}
                      onPress={() => tickAll(chosen.size === 0)}
                    />
                  }
                >
                  <Text variant="heading" role="heading">
                    {outOf(chosen.size, bookings.length)} in the box
                  </Text>
                </WithAside>
              </FormProvider>
            )}
          </View>
        }
        ListEmptyComponent={
          unsent.length + refused.length > 0 ? null : (
            <Missing
              state={list}
              skeleton={<RowsSkeleton />}
              icon="cube-outline"
              title="Nothing to hand over"
              message="Each patient that you book waits here for the next box."
            />
          )
        }
        ListFooterComponent={
          list.complete || list.loading || list.error ? null : (
            <Button variant="quiet" label="Show earlier bookings" onPress={list.loadMore} />
          )
        }
      />
    </Screen>
  );
}
