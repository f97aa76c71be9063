import { openSettings } from 'expo-linking';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useSession } from '@/contexts/AppContext';
import { useLine } from '@/hooks/calls/useLine';
import { usePlaceCall } from '@/hooks/calls/usePlaceCall';
import { useIsStaff } from '@/hooks/people/usePeople';
import { useLabContact } from '@/hooks/useLabContact';
import type { CallView } from '@/lib/calls/view';
import type { AppError } from '@/lib/errors';
import { isThreadInView } from '@/services/chat/notices';

import { CallStage } from './CallStage';
import { CornerButton } from './Controls';

const WORDS = {
  unanswered: { status: 'No answer', message: 'Nobody picked up. Your call shows in the chat.' },
  declined: { status: 'Busy', message: 'Nobody is free just now. Your call shows in the chat.' },
  unconnected: {
    status: 'Could not connect',
    message: 'The network did not let the call through.',
  },
  dropped: { status: 'Call dropped', message: 'The connection was lost and did not come back.' },
};

interface Props {
  call: CallView;
  failure: keyof typeof WORDS | AppError;
}

function explain(failure: Props['failure']) {
  if (typeof failure === 'string') return { ...WORDS[failure], denied: false };
  const denied = failure.kind === 'denied';
  return {
    status: denied ? 'Microphone needed' : 'Not connected',
    message: failure.message,
    denied,
  };
}

/** Why a call did not go through, and the other ways to be heard. */
export function CallFailure({ call: { clientAccountId, peerId }, failure }: Props) {
  const session = useSession();
  const staff = useIsStaff();
  const lab = useLabContact();
  const { dismiss } = useLine();
  const callAgain = usePlaceCall(clientAccountId);
  const { status, message, denied } = explain(failure);

  function openChat() {
    dismiss();
    if (!isThreadInView(session, clientAccountId)) router.push(`/thread/${clientAccountId}`);
  }

  return (
    <CallStage
      clientAccountId={clientAccountId}
      peerId={peerId}
      status={status}
      corner={<CornerButton label="Close" icon="close" onPress={dismiss} />}
      problem={message}
    >
      <Card className="gap-2">
        {denied && <Button label="Open settings" icon="settings-outline" onPress={openSettings} />}
        <Button
          label="Leave a chat message"
          icon="chatbubbles-outline"
          variant={denied ? 'secondary' : 'primary'}
          onPress={openChat}
        />
        {!staff && (
          <Button
            label={`Dial ${lab.phone}`}
            icon="keypad-outline"
            variant="secondary"
            onPress={lab.dial}
          />
        )}
        <Button label="Call again" icon="call-outline" variant="quiet" {...callAgain} />
      </Card>
    </CallStage>
  );
}
