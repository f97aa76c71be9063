import { Redirect } from 'expo-router';

import { QuoteBuilder } from '@/components/quotes/QuoteBuilder';
import { WithQuote, type QuoteScreenProps } from '@/components/quotes/WithQuote';
import { useSession } from '@/contexts/AppContext';
import { toDraft } from '@/lib/quotes/draft';

function EditQuote({ quote }: QuoteScreenProps) {
  const { user } = useSession();
  if (user.id !== quote.createdBy) return <Redirect href={`/client/quote/${quote.id}`} />;
  return <QuoteBuilder title="Edit quote" initial={toDraft(quote)} saved={quote} />;
}

export default function EditQuoteRoute() {
  return <WithQuote screen={EditQuote} />;
}
