import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useScanActions } from '@/hooks/bookings/boxes/useScanActions';
import { useAccount } from '@/hooks/people/usePeople';
import type { BoxTube, Obstacle } from '@/lib/bookings/boxes/answer';
import type { Scan } from '@/lib/bookings/boxes/scan-list';
import { dotted } from '@/lib/text';

import { TubeRow } from './TubeRow';

const OUTLINED = { small: true, variant: 'secondary' } as const;

/** The words on the button that goes on past each obstacle. */
const WAYS_ON: Record<Exclude<Obstacle, 'details'>, string> = {
  edited: 'Receive as it is now',
  withdrawn: 'Receive on hold',
  account: 'Try again',
  label: 'Give it a new code',
  registered: 'It is that sample',
  tests: 'Receive the tube',
  redraw: 'Receive without the link',
};

export function RegisterButton({ code }: { code: string }) {
  const register = () => router.push({ pathname: '/staff/register', params: { scanned: code } });
  return <Button {...OUTLINED} label="Register" onPress={register} />;
}

const standingOf = ({ booking, receivedAt }: BoxTube) =>
  booking ? (booking.withdrawn ? 'withdrawn' : 'booked') : receivedAt !== null && 'came before';

function Offer({ scan, tube }: { scan: Scan; tube: BoxTube }) {
  const { rescan, choose, chooseWithBox } = useScanActions(scan);
  const account = useAccount(tube.clientAccountId).row?.name;
  const isExact = scan.answer.outcome === 'choose';
  const inAnotherBox = isExact && scan.boxId !== null && tube.boxId !== scan.boxId;
  const receive = inAnotherBox && scan.opener ? chooseWithBox : choose;
  return (
    <View className="mb-1.5 rounded-xl border border-edge bg-surface px-3 py-1">
      <TubeRow
        tube={tube}
        detail={dotted(tube.tests, account, standingOf(tube))}
        action={
          <Button
            {...OUTLINED}
            label="Receive"
            spoken={`Receive ${tube.code}, ${tube.patientName}`}
            onPress={() => (isExact ? receive(tube) : rescan(tube.code))}
          />
        }
      />
      {inAnotherBox && !scan.opener && tube.boxId !== null && tube.booking && (
        <Button
          small
          variant="quiet"
          label="Receive, and open its box"
          onPress={() => chooseWithBox(tube)}
        />
      )}
    </View>
  );
}

/** What the server would not decide about a scan, and each way on. */
export function ScanQuestion({ scan }: { scan: Scan }) {
  const { answer } = scan;
  const { goOn } = useScanActions(scan);
  if ('offers' in answer) {
    return answer.offers.map(tube => <Offer key={tube.sampleId} scan={scan} tube={tube} />);
  }
  if (answer.outcome !== 'refused') return null;

  const { message, obstacle, tube } = answer;
  const wayPast = (past: keyof typeof WAYS_ON) =>
    tube && <Button {...OUTLINED} label={WAYS_ON[past]} onPress={() => goOn(tube, past)} />;
  return (
    <View className="gap-2 pb-2">
      <Text role="alert">{message}</Text>
      {obstacle && (
        <ButtonRow>
          {obstacle === 'account' && (
            <Button
              {...OUTLINED}
              label="Open the account"
              onPress={() => router.push(`/staff/account/${tube?.clientAccountId}`)}
            />
          )}
          {obstacle === 'details' ? <RegisterButton code={scan.id} /> : wayPast(obstacle)}
          {obstacle === 'registered' && wayPast('label')}
          {obstacle === 'withdrawn' && <RegisterButton code={scan.id} />}
        </ButtonRow>
      )}
    </View>
  );
}
