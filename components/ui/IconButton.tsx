/** @jsxImportSource react */
import { useRef } from 'react';
import { Pressable } from 'react-native';

import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { memoControl } from './memo-control';
import { dimsWhenPressed, themedStyles } from './plain-styles';

const INKS = { tile: 'action', filled: 'on-action', bare: 'muted', ink: 'ink' } as const;

const useStyles = themedStyles(colors => ({
  box: { height: 44, width: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
  disabled: { opacity: 0.4 },
  tile: { borderWidth: 1, borderColor: colors.edge, backgroundColor: colors['info-fill'] },
  filled: { backgroundColor: colors.action },
  bare: {},
  /** The way out of a screen, which lines up with the page's margin. */
  ink: { marginHorizontal: -6 },
}));

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof INKS;
  disabled?: boolean;
  unread?: number;
  /** In a row that a list reuses: the id of what it acts on. A press that began on another is lost. */
  about?: string;
}

export const IconButton = memoControl(function IconButton(props: Props) {
  const { icon, label, onPress, variant = 'tile', disabled, unread = 0, about } = props;
  const styles = useStyles();
  const beganOn = useRef<string>(undefined);

  // A screen reader's press has no beginning.
  function press() {
    const isMeant = (beganOn.current ?? about) === about;
    beganOn.current = undefined;
    if (isMeant) onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={unread > 0 ? `${label}, ${unread} unread` : label}
      disabled={disabled}
      onPressIn={() => (beganOn.current = about)}
      onPress={press}
      style={dimsWhenPressed([styles.box, styles[variant], disabled && styles.disabled])}
    >
      <Icon name={icon} color={INKS[variant]} size={21} />
      {unread > 0 && <Badge count={unread} className="absolute -right-1.5 -top-1.5" />}
    </Pressable>
  );
});
