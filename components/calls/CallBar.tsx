import { Pressable } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCallTimer } from '@/hooks/calls/useCallTimer';
import { useCurrentCall, type CurrentCall } from '@/hooks/calls/useLine';
import { PHASE_LABELS } from '@/lib/calls/view';
import { dotted } from '@/lib/text';

function Bar({ call }: { call: CurrentCall }) {
  const timer = useCallTimer(call);
  return (
    <Pressable
      role="button"
      onPress={() => call.minimise(false)}
      className="bg-deep-end active:opacity-80"
    >
      <Column className="min-h-11 flex-row flex-wrap items-center gap-x-2 px-4 py-3">
        <Icon name={call.muted ? 'mic-off' : 'call'} color="on-deep" size={18} />
        <Text capped variant="strong" color="on-deep" className="grow">
          Return to call
        </Text>
        <Text capped color="on-deep" style={{ fontVariant: ['tabular-nums'] }}>
          {dotted(
            call.muted && 'Muted',
            call.phase === 'active' ? timer : PHASE_LABELS[call.phase]
          )}
        </Text>
      </Column>
    </Pressable>
  );
}

/** Leads back to a call that goes on while the user looks something up. */
export function CallBar() {
  const call = useCurrentCall();
  return call?.minimised && call.phase !== 'ended' ? <Bar call={call} /> : null;
}
