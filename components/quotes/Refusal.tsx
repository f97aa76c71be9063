import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { useRefusedChange } from '@/hooks/quotes/useQuoteActions';
import { useQuote } from '@/hooks/quotes/useQuotes';
import type { QuoteChange } from '@/lib/quotes/unsent';

/** Why the server refused a change, which waits on this phone meanwhile. */
export function Refusal({ change, reason }: { change: QuoteChange; reason: string }) {
  const { retry, discard } = useRefusedChange(change);
  const stored = useQuote(change.quote.id).row;
  return (
    <Callout tone="bad" title="The laboratory did not accept this">
      <Text>{reason}</Text>
      <ButtonRow>
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          className="grow"
          onPress={retry.run}
        />
        {stored && (
          <Button label="Discard change" variant="caution" className="grow" onPress={discard.run} />
        )}
      </ButtonRow>
    </Callout>
  );
}
