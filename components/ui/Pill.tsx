/** @jsxImportSource react */
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { memoControl } from './memo-control';
import { dimsWhenPressed, themedStyles } from './plain-styles';
import { Text } from './Text';

const useStyles = themedStyles(({ action, edge, surface }) => ({
  target: { maxWidth: '100%', paddingVertical: 4 },
  pill: {
    minHeight: 36,
    minWidth: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: edge,
    backgroundColor: surface,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  chosen: { borderColor: action, backgroundColor: action },
  label: { flexShrink: 1 },
}));

interface Props {
  role: 'tab' | 'radio' | 'checkbox';
  label: string;
  icon?: IconName;
  chosen: boolean;
  onPress(): void;
}

/** It looks 36 high, and takes a tap over 44. */
export const Pill = memoControl(function Pill({ role, label, icon, chosen, onPress }: Props) {
  const styles = useStyles();
  const state = role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen };
  return (
    <Pressable role={role} {...state} onPress={onPress} style={dimsWhenPressed(styles.target)}>
      <View style={[styles.pill, chosen && styles.chosen]}>
        {icon && <Icon name={icon} color={chosen ? 'on-action' : 'neutral'} size={14} />}
        <Text
          style={styles.label}
          capped={role === 'tab'}
          variant="label"
          color={chosen ? 'on-action' : 'neutral'}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
});
