import { useSession } from '@/contexts/AppContext';
import { useName } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import type { Quote } from '@/lib/quotes/quote';
import { dotted } from '@/lib/text';
import { formatMoment, formatWhen } from '@/lib/time';

/** "Imran Khan · Today, 8:05 am" */
export function useByline({ createdBy, createdAt, revisedAt }: Quote): string {
  const own = useSession().user.id === createdBy;
  const name = useName(own ? null : createdBy);
  const now = useNow();
  const when = revisedAt ? `Revised ${formatWhen(revisedAt, now)}` : formatMoment(createdAt, now);
  return dotted(own ? 'You' : name, when);
}
