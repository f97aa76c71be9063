import { NewBooking } from '@/components/bookings/NewBooking';
import { WithQuote, type QuoteScreenProps } from '@/components/quotes/WithQuote';
import { goBack } from '@/components/ui/Header';
import { draftOfQuote } from '@/lib/bookings/form';

function BookQuote({ quote }: QuoteScreenProps) {
  return (
    <NewBooking
      origin={`quote/${quote.id}`}
      start={draftOfQuote(quote)}
      title="Book a patient"
      subtitle="With the quote’s tests"
      verb="Book"
      onBooked={goBack}
    />
  );
}

export default function BookQuoteRoute() {
  return <WithQuote screen={BookQuote} />;
}
