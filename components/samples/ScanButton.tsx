import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { lightTap } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { usePorts } from '@/contexts/AppContext';

export function Viewfinder({ onCode }: { onCode(code: string): void }) {
  const { Scanner } = usePorts().device;
  const [denied, setDenied] = useState(false);
  if (denied) {
    return (
      <Callout tone="warning" title="The camera is turned off for Vialine">
        <Text>Allow it in Settings to scan labels, or type the code.</Text>
        <Button label="Open settings" variant="secondary" onPress={openSettings} />
      </Callout>
    );
  }
  return (
    <View className="h-48 overflow-hidden rounded-2xl bg-scrim">
      <Scanner onCode={onCode} onDenied={() => setDenied(true)} />
    </View>
  );
}

/** Sits in a search bar, and fills it from a tube's label. */
export function ScanButton({ onCode }: { onCode(code: string): void }) {
  const [open, setOpen] = useState(false);
  const take = (code: string) => {
    lightTap();
    setOpen(false);
    onCode(code);
  };
  return (
    <>
      <IconButton
        icon="scan-outline"
        label="Scan a label"
        variant="bare"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title="Scan a label"
          subtitle="Hold the barcode inside the frame"
          onClose={() => setOpen(false)}
        >
          <Viewfinder onCode={take} />
        </Sheet>
      )}
    </>
  );
}
