import { router } from 'expo-router';

import { CollectionPlan } from '@/components/quotes/CollectionPlan';
import { Conflict } from '@/components/quotes/Conflict';
import { QuoteItems } from '@/components/quotes/QuoteItems';
import { QuoteTotals } from '@/components/quotes/QuoteTotals';
import { Refusal } from '@/components/quotes/Refusal';
import { SaveState } from '@/components/quotes/SaveState';
import { WithQuote, type QuoteScreenProps } from '@/components/quotes/WithQuote';
import { Button, ButtonRow } from '@/components/ui/Button';
import { goBack } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/contexts/AppContext';
import { useByline } from '@/hooks/quotes/useByline';
import { useQuoteActions } from '@/hooks/quotes/useQuoteActions';
import { describeTotals } from '@/lib/quotes/totals';
import { isConflict } from '@/lib/quotes/unsent';
import { dotted } from '@/lib/text';

function SavedQuote({ quote }: QuoteScreenProps) {
  const { id, recipientName, items, discountPct, unsent } = quote;
  const own = useSession().user.id === quote.createdBy;
  const { share, remove } = useQuoteActions(quote, goBack);
  const edit = () => router.push(`/client/quote/${id}/edit`);
  const duplicate = () => router.push(`/client/quote/${id}/duplicate`);
  const inConflict = isConflict(unsent?.failure ?? '');
  const Failure = inConflict ? Conflict : Refusal;
  const needsFixing = unsent?.failure && !inConflict && unsent.payload.action === 'save';

  return (
    <Screen
      title={recipientName ?? 'Quote'}
      subtitle={dotted(describeTotals(items, discountPct).total, useByline(quote))}
      chip={<SaveState unsent={unsent} />}
      footer={
        needsFixing ? (
          <Button label="Fix quote" icon="create-outline" onPress={edit} />
        ) : (
          <ButtonRow>
            {own && <Button label="Edit" variant="secondary" className="grow" onPress={edit} />}
            <Button label="Duplicate" variant="secondary" className="grow" onPress={duplicate} />
            <Button
              label="Share"
              icon="share-social"
              className="grow"
              busy={share.busy}
              onPress={share.run}
            />
          </ButtonRow>
        )
      }
    >
      {unsent?.failure ? <Failure change={unsent.payload} reason={unsent.failure} /> : null}
      <QuoteItems items={items} />
      <QuoteTotals items={items} discountPct={discountPct} />
      <CollectionPlan items={items} />
      {own && (
        <Button label="Delete quote" icon="trash-outline" variant="caution" onPress={remove.run} />
      )}
    </Screen>
  );
}

export default function SavedQuoteRoute() {
  return <WithQuote screen={SavedQuote} />;
}
