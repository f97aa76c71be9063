import { MenuLoading } from '@/components/menu/MenuLoading';
import { QuoteBuilder } from '@/components/quotes/QuoteBuilder';
import { WithQuote, type QuoteScreenProps } from '@/components/quotes/WithQuote';
import { Callout } from '@/components/ui/Callout';
import { Screen } from '@/components/ui/Screen';
import { useMenu } from '@/hooks/menu/useMenu';
import { toDraft } from '@/lib/quotes/draft';
import { changesSince, isWithdrawn } from '@/lib/quotes/items';

const TITLE = 'Duplicate quote';

function DuplicateQuote({ quote }: QuoteScreenProps) {
  const { menu, loading } = useMenu();
  if (loading) {
    return (
      <Screen title={TITLE}>
        <MenuLoading />
      </Screen>
    );
  }
  const changes = changesSince(quote.items, menu);
  const items = quote.items.filter(item => !isWithdrawn(item, menu));
  return (
    <QuoteBuilder
      title={TITLE}
      initial={toDraft({ ...quote, items })}
      notice={
        changes.length > 0 && (
          <Callout tone="warning" title="Changed since the original">
            {changes.join('\n')}
          </Callout>
        )
      }
    />
  );
}

export default function DuplicateQuoteRoute() {
  return <WithQuote screen={DuplicateQuote} />;
}
