import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { DetailSkeleton } from '@/components/lists/DetailSkeleton';
import { Screen } from '@/components/ui/Screen';
import { Missing } from '@/components/ui/States';
import { useQuote } from '@/hooks/quotes/useQuotes';
import type { ShownQuote } from '@/lib/quotes/unsent';

export interface QuoteScreenProps {
  quote: ShownQuote;
}

/** Shows a screen for the quote that the route names, once there is one. */
export function WithQuote({ screen: Content }: { screen: ComponentType<QuoteScreenProps> }) {
  const { quote, ...state } = useQuote(useLocalSearchParams<{ id: string }>().id);
  if (quote) return <Content key={quote.id} quote={quote} />;
  return (
    <Screen title="Quote">
      <Missing
        state={state}
        skeleton={<DetailSkeleton />}
        icon="receipt-outline"
        title="Quote not found"
        message="Whoever made it may have deleted it. Go back to see your account’s quotes."
      />
    </Screen>
  );
}
