import { Chip } from '@/components/ui/Chip';
import { NOT_DONE, type ShownQuote } from '@/lib/quotes/unsent';

export function SaveState({ unsent }: Pick<ShownQuote, 'unsent'>) {
  if (!unsent) return <Chip label="Saved" tone="good" icon="checkmark-circle" />;
  if (!unsent.failure) return <Chip label="Pending" tone="warning" icon="time" />;
  return <Chip label={NOT_DONE[unsent.payload.action]} tone="bad" icon="alert-circle" />;
}
