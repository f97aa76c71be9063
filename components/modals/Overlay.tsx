import { createContext, use, useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useCover } from '@/hooks/useCovered';

interface Props {
  label: string;
  /** Android's Back. */
  onClose(): void;
  /** It can appear at any moment, whatever else is open. */
  topmost?: boolean;
  children: ReactNode;
}

const InModal = createContext(false);

function OverTheWindow({ children }: { children: ReactNode }) {
  useEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}

/**
 * Covers the whole app while it is rendered. iOS refuses a second modal beside the first, and can
 * leave one stuck when two close together, so there anything above the first is a plain view.
 */
export function Overlay({ label, onClose, topmost, children }: Props) {
  const covered = useCover();
  const stacked = use(InModal) || topmost;
  if (stacked && Platform.OS === 'ios') return <OverTheWindow>{children}</OverTheWindow>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      <InModal value>{children}</InModal>
    </Modal>
  );
}
