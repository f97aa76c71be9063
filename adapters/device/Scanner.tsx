import { type BarcodeSettings, CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { ScannerProps } from '@/ports/device';

/** What laboratories print on tubes and forms. A shop's code on a box nearby is not read. */
const LABELS: BarcodeSettings = {
  barcodeTypes: ['code128', 'code39', 'code93', 'codabar', 'itf14', 'datamatrix', 'pdf417', 'qr'],
};

export function Scanner({ onCode, onDenied }: ScannerProps) {
  const [permission] = useCameraPermissions({ request: true });
  const granted = permission?.granted;
  const reported = useRef(false);

  useEffect(() => {
    if (granted !== false || reported.current) return;
    reported.current = true;
    onDenied();
  }, [granted, onDenied]);

  if (!granted) return null;
  return (
    <CameraView
      barcodeScannerSettings={LABELS}
      onBarcodeScanned={({ data }) => onCode(data)}
      // Leaves the microphone to a call in progress.
      mute
      style={styles.camera}
    />
  );
}

const styles = StyleSheet.create({ camera: { flex: 1 } });
