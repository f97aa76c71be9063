import { createContext, use, type ReactNode } from 'react';

import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { Text } from '@/components/ui/Text';
import { useCallTimer } from '@/hooks/calls/useCallTimer';
import { useLine, type CurrentCall } from '@/hooks/calls/useLine';
import type { CallRecord } from '@/lib/calls/call';
import { PHASE_LABELS } from '@/lib/calls/view';
import { dotted } from '@/lib/text';

import { CallStage } from './CallStage';
import { CornerButton, RoundButton, RoundButtons } from './Controls';

/** What the call screen shows under its timer, such as word of new messages. */
export const UnderTimer = createContext<ReactNode>(null);

function Timer({ call }: { call: CurrentCall }) {
  return (
    <Text role="timer" variant="display" color="on-deep" style={{ fontVariant: ['tabular-nums'] }}>
      {useCallTimer(call)}
    </Text>
  );
}

function AnswerButtons({ call }: { call: CallRecord }) {
  const { accept, decline } = useLine();
  return (
    <RoundButtons>
      <RoundButton label="Decline" icon="call" look="putDown" onPress={() => decline(call)} />
      <RoundButton label="Accept" icon="call" look="pickUp" onPress={() => accept(call)} />
    </RoundButtons>
  );
}

function TalkButtons({ call }: { call: CurrentCall }) {
  const { phase, muted, speaker } = call;
  const ended = phase === 'ended';
  return (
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
      <RoundButton label="End" icon="call" look="putDown" disabled={ended} onPress={call.hangUp} />
    </RoundButtons>
  );
}

/** A call that rings or is joined. They share one stage, since redrawing it would hold up the sound. */
export function InCall({ call }: { call: CallRecord | CurrentCall }) {
  const { clientAccountId } = call;
  if (!('phase' in call)) {
    return (
      <CallStage clientAccountId={clientAccountId} peerId={call.startedBy} status="Incoming call">
        <AnswerButtons call={call} />
      </CallStage>
    );
  }
  const { peerId, phase, muted, speaker } = call;
  const sound = dotted(speaker ? 'Loudspeaker' : 'Earpiece', muted && 'Muted');
  return (
    <CallStage
      clientAccountId={clientAccountId}
      peerId={peerId}
      status={dotted(PHASE_LABELS[phase], phase !== 'ended' && sound)}
      corner={
        <CornerButton
          label="Minimise call"
          icon="chevron-down"
          onPress={() => call.minimise(true)}
        />
      }
      detail={
        <>
          <Timer call={call} />
          {use(UnderTimer)}
        </>
      }
    >
      <SecondTapGuard>
        <TalkButtons call={call} />
      </SecondTapGuard>
    </CallStage>
  );
}
