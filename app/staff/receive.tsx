import { useIsFocused } from '@react-navigation/native';
import { Keyboard, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { CodeEntry } from '@/components/desk/CodeEntry';
import { ScanList } from '@/components/desk/ScanList';
import { Viewfinder } from '@/components/samples/Viewfinder';
import { Button } from '@/components/ui/Button';
import { lightTap, warningBuzz } from '@/components/ui/haptics';
import { goBack } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useScanLog } from '@/hooks/desk/useScanLog';
import { useNow } from '@/hooks/useNow';
import { useSavedValue } from '@/hooks/useSavedValue';
import type { Scan } from '@/lib/desk/open-box';
import { formatWhen } from '@/lib/time';

const buzz = (answers: Scan['answer'][]) =>
  answers.every(answer => answer.outcome === 'received') ? lightTap() : warningBuzz();

export default function Receive() {
  const log = useScanLog(buzz);
  const now = useNow();
  const [wantsCamera, setCamera, choiceKnown] = useSavedValue(
    'receive-by-camera',
    z.boolean(),
    true
  );
  // A small phone has no room for both the camera and the keyboard.
  const typing = useKeyboardState(keyboard => keyboard.isVisible);
  const camera = wantsCamera && !typing;
  const filming = useIsFocused() && choiceKnown && camera;

  return (
    <Screen
      fill
      title="Receive a box"
      subtitle={
        log.startedAt
          ? `Started ${formatWhen(log.startedAt, now)}`
          : 'Each code is received at once'
      }
      end={
        <IconButton
          icon={camera ? 'videocam-off-outline' : 'videocam-outline'}
          label={camera ? 'Turn the camera off' : 'Turn the camera on'}
          onPress={() => {
            Keyboard.dismiss();
            setCamera(!camera);
          }}
        />
      }
      footer={
        <>
          <CodeEntry onCodes={log.addList} />
          {log.scans.length > 0 && !typing && (
            <Button label="Finish box" onPress={async () => (await log.finish()) && goBack()} />
          )}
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
        empty={
          <EmptyState
            icon="barcode-outline"
            title="Scan the first tube"
            message={
              camera
                ? 'Point the camera at its label, or enter its code below.'
                : 'Tap the field below, then type, paste or use a scanner.'
            }
          />
        }
      />
    </Screen>
  );
}
