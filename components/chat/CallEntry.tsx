import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { usePlaceCall } from '@/hooks/calls/usePlaceCall';
import { useIsStaff, useName } from '@/hooks/people/usePeople';
import type { CallSummary } from '@/lib/calls/call';
import { describeCall, isMissed } from '@/lib/calls/describe';
import { dotted } from '@/lib/text';
import { formatClock } from '@/lib/time';

import { BUBBLE_LOOK } from './bubble-look';

interface Props {
  call: CallSummary;
  accountId: string;
  at: number;
}

/** A past call in its thread, on the side of whoever placed it. */
export function CallEntry({ call, accountId, at }: Props) {
  const outgoing = call.fromClient !== useIsStaff();
  const missed = !outgoing && isMissed(call);
  const caller = useName(call.startedBy);
  const callBack = usePlaceCall(accountId);
  return (
    <View className={`gap-2 p-2 ${outgoing ? BUBBLE_LOOK.own : BUBBLE_LOOK.others}`}>
      <View className="flex-row items-center gap-3 pr-2">
        <IconTile icon="call" tone={missed ? 'bad' : 'info'} />
        <View className="shrink">
          <Text variant="strong" color={missed ? 'bad' : 'ink'}>
            {describeCall(call, outgoing)}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {dotted(formatClock(at), caller)}
          </Text>
        </View>
      </View>
      {missed && <Button label="Call back" variant="secondary" {...callBack} />}
    </View>
  );
}
