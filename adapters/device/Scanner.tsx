import {
  type BarcodeScanningResult,
  type BarcodeSettings,
  CameraView,
  useCameraPermissions,
} from 'expo-camera';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { ScannerProps } from '@/ports/device';

/** What laboratories print on tubes and forms. A shop's code on a box nearby is not read. */
const LABELS: BarcodeSettings = {
  barcodeTypes: ['code128', 'code39', 'code93', 'codabar', 'itf14', 'datamatrix', 'pdf417', 'qr'],
};

export function Scanner({ margin, onCode, onUnplaced, onDenied }: ScannerProps) {
  const [permission] = useCameraPermissions({ request: true });
  const granted = permission?.granted;
  const reported = useRef(false);
  const view = useRef({ width: 0, height: 0 });

  useEffect(() => {
    if (granted !== false || reported.current) return;
    reported.current = true;
    onDenied();
  }, [granted, onDenied]);

  // The camera reads its whole picture, of which the view shows only the middle. Both platforms give
  // bounds in the view's own points, but iOS gives none for Code 39, Codabar and PDF417.
  function place({ data, bounds }: Partial<BarcodeScanningResult>) {
    if (!data) return;
    if (!bounds?.size.width && !bounds?.size.height) return onUnplaced(data);
    const inside = (axis: 'x' | 'y', side: 'width' | 'height') => {
      const middle = bounds.origin[axis] + bounds.size[side] / 2;
      return middle >= margin && middle <= view.current[side] - margin;
    };
    if (inside('x', 'width') && inside('y', 'height')) onCode(data);
  }

  if (!granted) return null;
  return (
    <CameraView
      barcodeScannerSettings={LABELS}
      onBarcodeScanned={place}
      onLayout={event => (view.current = event.nativeEvent.layout)}
      // Leaves the microphone to a call in progress.
      mute
      style={styles.camera}
    />
  );
}

const styles = StyleSheet.create({ camera: { flex: 1 } });
