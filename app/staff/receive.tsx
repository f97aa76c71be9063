import { useIsFocused } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { CodeEntry } from '@/components/desk/CodeEntry';
import { ScanRow } from '@/components/desk/ScanRow';
import { grouped } from '@/components/lists/GroupedList';
import { List } from '@/components/lists/List';
import { Viewfinder } from '@/components/samples/ScanButton';
import { Button } from '@/components/ui/Button';
import { lightTap, warningBuzz } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useScanLog } from '@/hooks/desk/useScanLog';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSavedValue } from '@/hooks/useSavedValue';
import { dotted } from '@/lib/text';

export default function Receive() {
  const { scans, add, addFromCamera, retry } = useScanLog(answers =>
    answers.every(answer => answer.outcome === 'received') ? lightTap() : warningBuzz()
  );
  const [wantsCamera, setCamera, choiceKnown] = useSavedValue(
    'receive-by-camera',
    z.boolean(),
    true
  );
  // A small phone has no room for both the camera and the keyboard.
  const typing = useKeyboardState(keyboard => keyboard.isVisible);
  const camera = wantsCamera && !typing;
  const filming = useIsFocused() && choiceKnown && camera;
  const count = (...outcomes: string[]) =>
    scans.filter(scan => outcomes.includes(scan.answer.outcome)).length;
  const problems = count('unknown', 'on_hold', 'rejected');
  const unsent = count('failed');
  const tally = dotted(
    `${count('received', 'already')} in the lab`,
    problems > 0 && `${problems} to set aside`,
    unsent > 0 && `${unsent} not sent`
  );
  useAnnounce(tally);
  useLeaveGuard(count('checking', 'failed') > 0);

  return (
    <Screen
      fill
      title="Receive a box"
      subtitle={scans.length > 0 ? tally : 'Each code is received at once'}
      end={
        <IconButton
          icon="camera"
          label={camera ? 'Turn the camera off' : 'Turn the camera on'}
          variant={camera ? 'filled' : 'tile'}
          onPress={() => {
            Keyboard.dismiss();
            setCamera(!camera);
          }}
        />
      }
      tools={filming && <Viewfinder onCode={addFromCamera} />}
      footer={
        <>
          {unsent > 0 && (
            <Button
              label={`Retry ${unsent} not sent`}
              icon="refresh"
              variant="caution"
              onPress={retry}
            />
          )}
          <CodeEntry onCodes={add} />
        </>
      }
    >
      <List
        countsNew
        {...grouped(scans, scan => <ScanRow {...scan} />)}
        tabIndex={0}
        ListEmptyComponent={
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
