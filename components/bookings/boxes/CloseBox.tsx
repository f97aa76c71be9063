import { useState } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useCloseBox } from '@/hooks/bookings/boxes/useScanActions';
import type { BoxInHand } from '@/hooks/bookings/boxes/useScanLog';
import { outOf } from '@/lib/bookings/boxes/describe';
import { tubeOfScan } from '@/lib/bookings/boxes/scan-list';
import { formatCount } from '@/lib/money';
import { countOf } from '@/lib/text';

import { section, Sections } from './Sections';
import { TubeRow } from './TubeRow';

/** What stands in the way of a true count. */
function waitOf({ undecided }: BoxInHand, unsent: number) {
  if (unsent > 0) return `${countOf(unsent, 'scan')} to send before closing`;
  return undecided.length > 0 && `${countOf(undecided.length, 'tube')} to decide on before closing`;
}

/** A box that is as its list said closes at once. Any other first shows what the client will hear. */
export function CloseBox({ open, unsent }: { open: BoxInHand; unsent: number }) {
  const { toGo, strangers, done, total } = open;
  const [asking, setAsking] = useState(false);
  const close = useCloseBox(() => setAsking(false));
  const wait = waitOf(open, unsent);
  const label =
    toGo.length > 0 ? `Close box with ${formatCount(toGo.length)} missing` : 'Close box';
  const state = {
    busy: close.busy,
    disabled: Boolean(wait || open.loading || open.error?.retryable),
  };
  return (
    <>
      <Button
        {...state}
        label={wait || label}
        onPress={toGo.length + strangers.length > 0 ? () => setAsking(true) : close.run}
      />
      {asking && (
        <Sheet
          fill
          title="Close this box?"
          subtitle={`${outOf(done, total)} arrived`}
          onClose={() => setAsking(false)}
          footer={
            <Button {...state} label={wait || 'Close and tell the client'} onPress={close.run} />
          }
        >
          <Sections
            header={
              <View className="-mt-3">
                <Text>A tube that turns up later is still received, and the count follows.</Text>
              </View>
            }
            sections={[
              section({ title: 'Not in the box', warns: true }, toGo, it => (
                <TubeRow tube={it.tube} />
              )),
              section(
                {
                  title: 'Not on the list',
                  warns: true,
                  note: 'This client is not shown another account’s code or patient.',
                },
                strangers,
                scan => {
                  const tube = tubeOfScan(scan);
                  return tube ? (
                    <TubeRow tube={tube} />
                  ) : (
                    <ListRow title={scan.id} detail="Not received" />
                  );
                }
              ),
            ]}
          />
        </Sheet>
      )}
    </>
  );
}
