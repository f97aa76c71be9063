import { Button } from '@/components/ui/Button';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { type Answering, useSuggestedAccount, useSuggestedTest } from '@/hooks/feed/useAnswer';
import type { FeedQuestion, Reply } from '@/lib/feed/question';

import { ReplyButton } from './ReplyButton';

interface Props {
  sent: NonNullable<FeedQuestion['sent']>;
  answer: Answering;
  onChoose(): void;
}

interface OfferProps extends Props {
  what: string;
  offer?: { label: string; reply: Reply };
}

function Offer({ what, offer, answer, onChoose }: OfferProps) {
  return (
    <>
      {offer && (
        // It can come after the card, in the place of the button that was about to be tapped.
        <SecondTapGuard live arrangement={offer.label} className="max-w-full">
          <ReplyButton small answer={answer} {...offer} />
        </SecondTapGuard>
      )}
      <Button
        small
        variant="secondary"
        label={offer ? 'Another' : `Choose the ${what}`}
        spoken={offer && `Another ${what}`}
        onPress={onChoose}
      />
    </>
  );
}

export function SuggestedTest(props: Props) {
  const test = useSuggestedTest(props.sent);
  const offer =
    test && ({ label: test.name, reply: { kind: 'test', testCode: test.code } } as const);
  return <Offer {...props} what="test" offer={offer} />;
}

export function SuggestedClient(props: Props) {
  const account = useSuggestedAccount(props.sent);
  const offer =
    account &&
    ({ label: account.name, reply: { kind: 'client', clientAccountId: account.id } } as const);
  return <Offer {...props} what="client" offer={offer} />;
}
