import { debounce } from 'es-toolkit/function/debounce';
import { openSettings } from 'expo-linking';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { PALETTES } from '@/constants/colors';
import { usePorts } from '@/contexts/AppContext';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { MINUTE } from '@/lib/time';

const FRAME_MARGIN = 36;
/** How long a code is still offered after the camera last read it. */
const OFFER_LASTS = 2000;

/** Scanning a box takes no touch. Each call of the returned function keeps the screen on a minute more. */
function useAwakeWhileScanning() {
  const [scanning, setScanning] = useState(false);
  const [rest] = useState(() => debounce(() => setScanning(false), MINUTE));
  useEffect(() => rest.cancel, [rest]);
  useKeepAwake(scanning);
  return () => {
    setScanning(true);
    rest();
  };
}

/** The camera. It passes on a label inside its frame, and asks about one that it cannot place. */
export function Viewfinder({ onCode }: { onCode(code: string): void }) {
  const { Scanner } = usePorts().device;
  const height = Math.min(Math.max(useWindowDimensions().height * 0.3, 200), 320);
  const stayAwake = useAwakeWhileScanning();
  const [denied, setDenied] = useState(false);
  const [offer, setOffer] = useState<{ code: string; taken?: true } | null>(null);
  useEffect(() => {
    if (!offer) return;
    const timer = setTimeout(() => setOffer(null), OFFER_LASTS);
    return () => clearTimeout(timer);
  }, [offer]);

  // A second label waits its turn, so that the button does not change under the thumb.
  const propose = (code: string) =>
    setOffer(shown =>
      shown?.code === code ? { ...shown } : shown && !shown.taken ? shown : { code }
    );

  if (denied) {
    return (
      <Callout tone="warning" title="The camera is turned off for Vialine">
        <Text>Allow it in Settings to scan labels, or type the code.</Text>
        <Button label="Open settings" variant="secondary" onPress={openSettings} />
      </Callout>
    );
  }
  return (
    <View className="overflow-hidden rounded-2xl bg-scrim" style={{ height }}>
      <Scanner
        margin={FRAME_MARGIN}
        onCode={code => {
          stayAwake();
          onCode(code);
        }}
        onUnplaced={propose}
        onDenied={() => setDenied(true)}
      />
      <View
        className="pointer-events-none absolute inset-0 rounded-2xl border-[3px]"
        style={{ margin: FRAME_MARGIN, borderColor: PALETTES.dark.good }}
      />
      {offer && !offer.taken && (
        <View className="absolute inset-x-3 bottom-3">
          <Button
            label={`Use ${offer.code}`}
            variant="secondary"
            onPress={() => {
              setOffer({ ...offer, taken: true });
              onCode(offer.code);
            }}
          />
        </View>
      )}
    </View>
  );
}
