import { router } from 'expo-router';
import { Pressable } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { TONE_ICON } from '@/components/ui/tones';
import { WithAside } from '@/components/ui/WithAside';
import { useAccount, useIsStaff } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import type { Box } from '@/lib/bookings/boxes/box';
import { boxChip, boxSummary, boxTitle } from '@/lib/bookings/boxes/describe';

const ICONS = { ...TONE_ICON, neutral: 'cube', info: 'scan' } as const;

/** For staff alone: the rules refuse a client the list of accounts. */
const AccountName = ({ box }: { box: Box }) =>
  useAccount(box.clientAccountId).row?.name ?? boxTitle(box);

interface Props {
  box: Box;
  /** What this phone still has to do in it. */
  warning?: string;
  /** In place of opening its page. */
  onPress?(): void;
}

export function BoxRow({ box, warning, onPress = () => router.push(`/box/${box.id}`) }: Props) {
  const now = useNow();
  const chip = boxChip(box, now);
  return (
    <Pressable
      role="button"
      testID="box"
      onPress={onPress}
      className="min-h-11 py-1.5 active:opacity-60"
    >
      <WithAside aside={<Chip key={box.id} {...chip} icon={ICONS[chip.tone]} />}>
        <Text variant="strong">{useIsStaff() ? <AccountName box={box} /> : boxTitle(box)}</Text>
        <Text variant="caption">{boxSummary(box, now)}</Text>
        {warning ? (
          <Text variant="label" color="warning">
            {warning}
          </Text>
        ) : null}
      </WithAside>
    </Pressable>
  );
}
