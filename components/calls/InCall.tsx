import { Text } from '@/components/ui/Text';
import { useCallTimer } from '@/hooks/calls/useCallTimer';
import type { CurrentCall } from '@/hooks/calls/useLine';
import { PHASE_LABELS } from '@/lib/calls/view';
import { dotted } from '@/lib/text';

import { CallStage } from './CallStage';
import { CornerButton, RoundButton, RoundButtons } from './Controls';

function Timer({ call }: { call: CurrentCall }) {
  return (
    <Text role="timer" variant="display" color="on-deep" style={{ fontVariant: ['tabular-nums'] }}>
      {useCallTimer(call)}
    </Text>
  );
}

export function InCall({ call }: { call: CurrentCall }) {
  const { clientAccountId, peerId, phase, muted, speaker } = call;
  const ended = phase === 'ended';
  const sound = dotted(speaker ? 'Loudspeaker' : 'Earpiece', muted && 'Muted');
  return (
    <CallStage
      clientAccountId={clientAccountId}
      peerId={peerId}
      status={dotted(PHASE_LABELS[phase], !ended && sound)}
      corner={
        <CornerButton
          label="Minimise call"
          icon="chevron-down"
          onPress={() => call.minimise(true)}
        />
      }
      detail={<Timer call={call} />}
    >
      <RoundButtons>
        <RoundButton
          label="Mute"
          icon="mic-off"
          look={muted ? 'on' : 'off'}
          disabled={ended}
          onPress={() => call.mute(!muted)}
        />
        <RoundButton
          label="Speaker"
          icon="volume-high"
          look={speaker ? 'on' : 'off'}
          disabled={ended}
          onPress={() => call.setSpeaker(!speaker)}
        />
        <RoundButton
          label="End"
          icon="call"
          look="putDown"
          disabled={ended}
          onPress={call.hangUp}
        />
      </RoundButtons>
    </CallStage>
  );
}
