import { Redirect } from 'expo-router';
import { useState } from 'react';

import { QuoteBuilder } from '@/components/quotes/QuoteBuilder';
import { WithQuote, type QuoteScreenProps } from '@/components/quotes/WithQuote';
import { useSession } from '@/contexts/AppContext';
import { toDraft } from '@/lib/quotes/draft';

function EditQuote({ quote }: QuoteScreenProps) {
  const { user } = useSession();
  // The save replaces what the form opened with, and not a version that arrives meanwhile.
  const [opened] = useState(quote);
  if (user.id !== quote.createdBy) return <Redirect href={`/client/quote/${quote.id}`} />;
  return <QuoteBuilder title="Edit quote" initial={toDraft(opened)} saved={opened} />;
}

export default function EditQuoteRoute() {
  return <WithQuote screen={EditQuote} />;
}
