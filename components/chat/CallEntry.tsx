import { use } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { usePlaceCall } from '@/hooks/calls/usePlaceCall';
import { useStaffOnCall } from '@/hooks/chat/usePresence';
import { useIsStaff, useName } from '@/hooks/people/usePeople';
import type { CallSummary } from '@/lib/calls/call';
import { describeCall, isMissed } from '@/lib/calls/describe';
import { dotted } from '@/lib/text';
import { formatClock } from '@/lib/time';

import { useBubbleLooks } from './bubble-look';
import { IsClosed } from './ClosedThread';

interface Props {
  call: CallSummary;
  accountId: string;
  at: number;
}

function Remark({ userId, words }: { userId: string; words(name: string): string }) {
  return (
    <Text variant="label" color="muted" className="px-1">
      {words(useName(userId) || 'someone')}
    </Text>
  );
}

/** Nobody is offered a call that a colleague is making at this moment. */
function CallBack({ accountId }: { accountId: string }) {
  const onCall = useStaffOnCall(accountId);
  const callBack = usePlaceCall(accountId);
  if (use(IsClosed)) return null;
  if (onCall) return <Remark userId={onCall} words={name => `A call with ${name} is under way`} />;
  return <Button label="Call back" variant="secondary" {...callBack} />;
}

/** A past call in its thread, on the side of whoever placed it. */
export function CallEntry({ call, accountId, at }: Props) {
  const outgoing = call.fromClient !== useIsStaff();
  const { followUp, answeredBy } = call;
  const missed = !outgoing && isMissed(call) && !followUp;
  const caller = useName(call.startedBy);
  const look = useBubbleLooks()[outgoing ? 'own' : 'others'];
  return (
    <View className="gap-2 p-2" style={look}>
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
      {missed && <CallBack accountId={accountId} />}
      {followUp && (
        <Remark
          userId={followUp.userId}
          words={name => (followUp.calledBack ? `Returned by ${name}` : `Reached ${name} later`)}
        />
      )}
      {answeredBy && !isMissed(call) ? (
        <Remark userId={answeredBy} words={name => `Taken by ${name}`} />
      ) : null}
    </View>
  );
}
