import { isEqual } from 'es-toolkit/predicate/isEqual';

import { Button, type ButtonProps } from '@/components/ui/Button';
import type { Answering } from '@/hooks/feed/useAnswer';
import { useOffline } from '@/hooks/useOffline';
import type { FeedQuestion, Reply } from '@/lib/feed/question';

/** What every sheet that answers a question takes. */
export interface AnswerProps {
  question: FeedQuestion;
  answer: Answering;
  onClose(): void;
}

interface Props extends Omit<ButtonProps, 'onPress'> {
  answer: Answering;
  reply: Reply;
}

export function ReplyButton({ answer, reply, ...button }: Props) {
  const isSending = answer.busy && isEqual(answer.input, reply);
  const offline = useOffline();
  return (
    <Button
      variant="secondary"
      {...button}
      busy={isSending}
      disabled={(answer.busy || offline) && !isSending}
      onPress={() => answer.run(reply)}
    />
  );
}

export const SetAside = (props: Omit<Props, 'label' | 'reply'>) => (
  <ReplyButton label="Set aside" reply={{ kind: 'set_aside' }} {...props} />
);
