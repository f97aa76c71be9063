import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { goBack } from '@/components/ui/Header';
import { Text } from '@/components/ui/Text';
import { useConflict } from '@/hooks/quotes/useQuoteActions';
import { useQuote } from '@/hooks/quotes/useQuotes';
import type { Quote } from '@/lib/quotes/quote';
import { describeTotals } from '@/lib/quotes/totals';
import { CONFLICTS, type QuoteChange } from '@/lib/quotes/unsent';
import { dotted } from '@/lib/text';

const summaryOf = ({ recipientName, items, discountPct }: Quote) =>
  dotted(
    recipientName,
    ...items.map(item => item.name),
    discountPct > 0 && `${discountPct}% off`,
    describeTotals(items, discountPct).total
  );

/** Another phone changed or deleted the quote first, and the user chooses which change stands. */
export function Conflict({ change, reason }: { change: QuoteChange; reason: string }) {
  const { row } = useQuote(change.quote.id);
  const deleted = reason === CONFLICTS.deleted;
  const other = (!deleted && row) || null;
  const { insist, giveWay } = useConflict(change, other, () => deleted && goBack());
  return (
    <Callout tone="warning" title="Choose what to keep">
      <Text>{reason}</Text>
      {other && <Text>{`The other version: ${summaryOf(other)}`}</Text>}
      <ButtonRow>
        <Button
          label={deleted ? 'Leave it deleted' : 'Keep the other'}
          variant="secondary"
          className="grow"
          onPress={giveWay.run}
        />
        <Button
          label={change.action === 'save' ? 'Keep this one' : 'Delete anyway'}
          variant="secondary"
          className="grow"
          onPress={insist.run}
        />
      </ButtonRow>
    </Callout>
  );
}
