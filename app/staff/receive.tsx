import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { BoxesToReceive } from '@/components/bookings/boxes/BoxesToReceive';
import { CloseBox } from '@/components/bookings/boxes/CloseBox';
import { CodeEntry } from '@/components/bookings/boxes/CodeEntry';
import { ScanList } from '@/components/bookings/boxes/ScanList';
import { Viewfinder } from '@/components/samples/Viewfinder';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { lightTap, warningBuzz } from '@/components/ui/haptics';
import { goBack } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useScanLog, type ScanLog } from '@/hooks/bookings/boxes/useScanLog';
import { useAccount } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import { useSavedValue } from '@/hooks/useSavedValue';
import { dotted } from '@/lib/text';
import { formatWhen } from '@/lib/time';

const buzz = (isWell: boolean) => (isWell ? lightTap() : warningBuzz());

function useSubtitle({ open, scans }: ScanLog) {
  const now = useNow();
  const account = useAccount(open?.box?.clientAccountId ?? null).row;
  const left = open?.box && formatWhen(open.box.handedOverAt, now).replace(/ (?=[ap]m)/, '\u00A0');
  if (open) return dotted(account?.name, left);
  const first = scans.at(-1);
  return first ? `Started ${formatWhen(first.at, now)}` : 'Scan its sheet, or any tube';
}

function FirstScan({ camera }: { camera: boolean }) {
  return (
    <View>
      <BoxesToReceive most={5} />
      <EmptyState
        icon="barcode-outline"
        title="Scan the first tube"
        message={
          camera
            ? 'Point the camera at its label, or enter its code below.'
            : 'Tap the field below, then type, paste or use a scanner.'
        }
      >
        <Button label="Earlier boxes" variant="quiet" onPress={() => router.push('/boxes')} />
      </EmptyState>
    </View>
  );
}

const NO_SUCH_BOX = (
  <Callout tone="warning" title="No box has this sheet">
    Put it aside, and scan one of its tubes.
  </Callout>
);

export default function Receive() {
  const log = useScanLog(buzz);
  const { open } = log;
  const [wantsCamera, setCamera, choiceKnown] = useSavedValue(
    'receive-by-camera',
    z.boolean(),
    true
  );
  // A small phone has no room for both the camera and the keyboard.
  const typing = useKeyboardState(keyboard => keyboard.isVisible);
  const camera = wantsCamera && !typing;
  const filming = useIsFocused() && choiceKnown && camera;
  const hasList = open && Boolean(open.box || open.loading || open.error);

  const ending = hasList ? (
    <CloseBox key={open.id} open={open} unsent={log.piles.unsent.length} />
  ) : (
    log.scans.length > 0 && (
      <Button label="Finish box" onPress={async () => (await log.finish()) && goBack()} />
    )
  );

  return (
    <Screen
      fill
      title="Receive a box"
      subtitle={useSubtitle(log)}
      end={
        <>
          {open && (
            <IconButton icon="swap-horizontal" label="Put this box aside" onPress={log.putAside} />
          )}
          <IconButton
            icon={camera ? 'videocam-off-outline' : 'videocam-outline'}
            label={camera ? 'Turn the camera off' : 'Turn the camera on'}
            onPress={() => {
              Keyboard.dismiss();
              setCamera(!camera);
            }}
          />
        </>
      }
      footer={
        <>
          <CodeEntry onCodes={log.addList} />
          {!typing && ending}
        </>
      }
    >
      {/* It stays outside the list: scrolled out of sight, it would still receive tubes. */}
      {filming && (
        <View className="px-4 pt-4">
          <Viewfinder onCode={log.addFromCamera} />
        </View>
      )}
      <ScanList
        log={log}
        empty={hasList ? null : open ? NO_SUCH_BOX : <FirstScan camera={camera} />}
      />
    </Screen>
  );
}
