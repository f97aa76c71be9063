import { grouped, RowsSkeleton } from '@/components/lists/GroupedList';
import { PagedList } from '@/components/lists/PagedList';
import { SearchBox } from '@/components/lists/SearchField';
import { openBuilder, QuoteBar } from '@/components/quotes/QuoteBar';
import { QuoteRow } from '@/components/quotes/QuoteRow';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { EmptyProps } from '@/components/ui/States';
import { useOwnAccount } from '@/hooks/people/usePeople';
import { useQuoteInProgress } from '@/hooks/quotes/useQuoteInProgress';
import { useQuotes } from '@/hooks/quotes/useQuotes';
import { useSearchText } from '@/hooks/useSearchText';
import type { ShownQuote } from '@/lib/quotes/unsent';

const renderQuote = (quote: ShownQuote) => <QuoteRow quote={quote} />;

const NO_QUOTES: EmptyProps = {
  icon: 'receipt-outline',
  title: 'No quotes yet',
  message: 'Price a set of tests for a patient or a doctor, and share it as a PDF.',
};

const noMatch = (query: string): EmptyProps => ({
  icon: 'search-outline',
  title: 'No quote found',
  message: `Nothing matches “${query}”. Try a word of the recipient’s name, or one test.`,
});

export default function Quotes() {
  const [query, search] = useSearchText();
  const { list, quotes } = useQuotes(query);
  const [draft] = useQuoteInProgress();
  const toBuilder =
    draft.items.length > 0 ? (
      <QuoteBar draft={draft} />
    ) : (
      <Button label="New quote" icon="add" onPress={openBuilder} />
    );
  return (
    <Screen
      tab
      fill
      title="Quotes"
      subtitle={useOwnAccount()?.name}
      tools={<SearchBox label="Recipient or test" search={search} />}
      footer={!query && toBuilder}
    >
      <PagedList
        list={list}
        {...grouped(quotes, renderQuote)}
        skeleton={<RowsSkeleton />}
        empty={query ? noMatch(query) : NO_QUOTES}
      />
    </Screen>
  );
}
