import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { DeepBackground } from '@/components/ui/DeepBackground';

/** Lies over the whole app, an open sheet included, and leaves all that is under it as it was. */
export function Cover({ onBack, children }: { onBack(): void; children: ReactNode }) {
  useEffect(() => Keyboard.dismiss(), []);
  const content = <DeepBackground>{children}</DeepBackground>;
  // iOS does not present a second modal beside one that is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label="Call" onRequestClose={onBack}>
      {content}
    </Modal>
  );
}
