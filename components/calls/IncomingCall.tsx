import { useLine } from '@/hooks/calls/useLine';
import type { CallRecord } from '@/lib/schemas/call';

import { CallStage } from './CallStage';
import { RoundButton, RoundButtons } from './Controls';

export function IncomingCall({ call }: { call: CallRecord }) {
  const { accept, decline } = useLine();
  return (
    <CallStage
      clientAccountId={call.clientAccountId}
      peerId={call.startedBy}
      status="Incoming call"
    >
      <RoundButtons>
        <RoundButton label="Decline" icon="call" look="putDown" onPress={() => decline(call)} />
        <RoundButton label="Accept" icon="call" look="pickUp" onPress={() => accept(call)} />
      </RoundButtons>
    </CallStage>
  );
}
