import { useLocalSearchParams } from 'expo-router';

import { DetailSkeleton } from '@/components/lists/DetailSkeleton';
import { Button, ButtonRow } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Missing } from '@/components/ui/States';
import { useBoxSheet } from '@/hooks/bookings/boxes/useBoxActions';
import { useBoxContents, useReceiveBox } from '@/hooks/bookings/boxes/useBoxes';
import { useAccount, useIsStaff, useOwnAccount } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import type { Box } from '@/lib/bookings/boxes/box';
import { boxOrigin, boxTitle } from '@/lib/bookings/boxes/describe';
import { dotted } from '@/lib/text';

import { BoxLines } from './BoxLines';

type Found = ReturnType<typeof useBoxContents> & { box: Box };

/** A sheet that lacked a line would be counted against, so it waits for the whole list. */
function useSheet({ box, lines, loading, error }: Found, accountName = '') {
  const { run, busy, input } = useBoxSheet(box, lines, accountName);
  const disabled = loading || error !== null || busy;
  return (way: 'print' | 'share') => ({
    busy: busy && input === way,
    disabled,
    onPress: () => run(way),
  });
}

function ClientBox(found: Found) {
  const { box } = found;
  const sheet = useSheet(found, useOwnAccount()?.name);
  const needsSheet = box.state === 'on_its_way';
  return (
    <Screen
      fill
      title={boxTitle(box)}
      subtitle={boxOrigin(box, useNow())}
      end={
        !needsSheet && (
          <IconButton icon="print-outline" label="Print the sheet" {...sheet('print')} />
        )
      }
      footer={
        needsSheet && (
          <ButtonRow>
            <Button
              label="Share"
              icon="share-outline"
              variant="secondary"
              className="grow"
              {...sheet('share')}
            />
            <Button label="Print the sheet" icon="print" className="grow-[3]" {...sheet('print')} />
          </ButtonRow>
        )
      }
    >
      <BoxLines {...found} />
    </Screen>
  );
}

function StaffBox(found: Found) {
  const { box } = found;
  const accountName = useAccount(box.clientAccountId).row?.name;
  const sheet = useSheet(found, accountName);
  const receive = useReceiveBox();
  return (
    <Screen
      fill
      title={boxTitle(box)}
      subtitle={dotted(accountName, boxOrigin(box, useNow()))}
      end={<IconButton icon="print-outline" label="Print the sheet" {...sheet('print')} />}
      footer={
        !box.closedAt && (
          <Button label="Receive this box" icon="scan" onPress={() => receive(box.id)} />
        )
      }
    >
      <BoxLines {...found} />
    </Screen>
  );
}

export function BoxScreen() {
  const contents = useBoxContents(useLocalSearchParams<{ id: string }>().id);
  const Page = useIsStaff() ? StaffBox : ClientBox;
  if (contents.box) return <Page {...contents} box={contents.box} />;
  return (
    <Screen title="Box">
      <Missing
        state={contents}
        skeleton={<DetailSkeleton />}
        icon="cube-outline"
        title="This box could not be found"
        message="Go back, and open it from the list of boxes."
      />
    </Screen>
  );
}
