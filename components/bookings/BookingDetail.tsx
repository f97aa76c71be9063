import { router } from 'expo-router';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { goBack } from '@/components/ui/Header';
import { Headline } from '@/components/ui/Headline';
import { Screen } from '@/components/ui/Screen';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/contexts/AppContext';
import { useBookingActions } from '@/hooks/bookings/useBookingActions';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';
import { sampleInPlaceOf, stateForClient } from '@/lib/bookings/booking';
import { describeBooking, neverArrived, notDone } from '@/lib/bookings/describe';
import type { ShownBooking } from '@/lib/bookings/unsent';
import { ageAndSex } from '@/lib/samples/patient';
import { dotted } from '@/lib/text';
import { formatWhen } from '@/lib/time';

import { BookingFacts } from './BookingFacts';
import { BookingChip } from './BookingRow';

export function BookingDetail(shown: ShownBooking) {
  const { booking, unsent } = shown;
  const state = stateForClient(booking);
  const own = useSession().user.id === booking.createdBy;
  const offline = useOffline();
  const now = useNow();
  const { withdraw, discard, retry } = useBookingActions(shown, goBack);
  const { text, advice } = describeBooking(shown, now);
  const onlyHere = unsent && neverArrived(unsent.payload, booking);

  const whileOpen = (
    <>
      {!own && (
        <Text variant="caption" className="text-center">
          Only the colleague who booked it can change it.
        </Text>
      )}
      <ButtonRow>
        {!(onlyHere && unsent.failure) && (
          <Button
            label="Withdraw"
            variant="caution"
            className="grow"
            disabled={!own && offline}
            busy={withdraw.busy}
            onPress={withdraw.run}
          />
        )}
        {own && (
          <Button
            label="Change"
            icon="create-outline"
            className="grow-[3]"
            onPress={() => router.push(`/client/booking/${booking.id}/edit`)}
          />
        )}
      </ButtonRow>
    </>
  );
  const openSample = () => router.push(`/sample/${sampleInPlaceOf(booking)}`);

  return (
    <Screen
      title={booking.patientName}
      subtitle={dotted(booking.code, ageAndSex(booking))}
      chip={<BookingChip {...shown} />}
      footer={
        state !== 'withdrawn' && (
          <SecondTapGuard live changesOnly arrangement={state} className="gap-2">
            {state === 'booked' ? (
              whileOpen
            ) : (
              <Button label="Open the sample" onPress={openSample} />
            )}
          </SecondTapGuard>
        )
      }
    >
      <Headline
        above={dotted(
          booking.urgent && 'Urgent',
          `Collected ${formatWhen(booking.collectedAt, now)}`
        )}
        title={text}
        below={advice}
      />
      {unsent?.failure ? (
        <Callout tone="bad" title={notDone(unsent.payload, booking)}>
          <Text>{unsent.failure}</Text>
          <ButtonRow>
            <Button
              small
              label={onlyHere ? 'Discard booking' : 'Discard change'}
              variant="caution"
              className="grow"
              onPress={discard.run}
            />
            {state === 'booked' && (
              <Button
                small
                label="Try again"
                variant="secondary"
                className="grow"
                onPress={retry.run}
              />
            )}
          </ButtonRow>
        </Callout>
      ) : (
        unsent &&
        !onlyHere && <Callout tone="warning" icon="time" title="Your change is not sent yet" />
      )}
      <BookingFacts booking={booking} />
    </Screen>
  );
}
