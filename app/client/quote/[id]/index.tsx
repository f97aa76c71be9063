import { router } from 'expo-router';

import { CollectionPlan } from '@/components/quotes/CollectionPlan';
import { Conflict } from '@/components/quotes/Conflict';
import { QuoteItems } from '@/components/quotes/QuoteItems';
import { QuoteTotals } from '@/components/quotes/QuoteTotals';
import { Refusal } from '@/components/quotes/Refusal';
import { SaveState } from '@/components/quotes/SaveState';
import { WithQuote, type QuoteScreenProps } from '@/components/quotes/WithQuote';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { goBack } from '@/components/ui/Header';
import { Headline } from '@/components/ui/Headline';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/contexts/AppContext';
import { useMenu } from '@/hooks/menu/useMenu';
import { useByline } from '@/hooks/quotes/useByline';
import { useQuoteActions } from '@/hooks/quotes/useQuoteActions';
import { useReadyWords } from '@/hooks/quotes/useReadyWords';
import { UPDATING_PRICES } from '@/lib/menu/describe';
import { changesSince } from '@/lib/quotes/items';
import { describeScope, describeTotals } from '@/lib/quotes/totals';
import { isConflict } from '@/lib/quotes/unsent';

function SavedQuote({ quote }: QuoteScreenProps) {
  const { id, recipientName, items, discountPct, unsent } = quote;
  const own = useSession().user.id === quote.createdBy;
  const { share, remove } = useQuoteActions(quote, goBack);
  const { menu, updating } = useMenu();
  const changes = changesSince(items, menu);
  const byline = useByline(quote);
  const edit = () => router.push(`/client/quote/${id}/edit`);
  const duplicate = () => router.push(`/client/quote/${id}/duplicate`);
  const inConflict = isConflict(unsent?.failure ?? '');
  const Failure = inConflict ? Conflict : Refusal;
  const needsFixing = unsent?.failure && !inConflict && unsent.payload.action === 'save';

  return (
    <Screen
      title={recipientName ?? 'Quote'}
      subtitle={updating ? UPDATING_PRICES : byline}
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
              disabled={updating}
              onPress={share.run}
            />
          </ButtonRow>
        )
      }
    >
      {unsent?.failure ? <Failure change={unsent.payload} reason={unsent.failure} /> : null}
      <Headline
        above={describeScope(items, discountPct)}
        title={describeTotals(items, discountPct).total}
        below={useReadyWords(items)}
      />
      {changes.length > 0 && (
        <Callout tone="warning" title="The menu has changed since">
          {changes.join('\n')}
        </Callout>
      )}
      <Button
        label="Book these tests"
        icon="clipboard-outline"
        variant="secondary"
        onPress={() => router.push(`/client/quote/${id}/book`)}
      />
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
