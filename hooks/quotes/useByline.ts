import { useSession } from '@/contexts/AppContext';
import { useName } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import type { Quote } from '@/lib/quotes/quote';
import { dotted } from '@/lib/text';
import { formatMoment } from '@/lib/time';

/** "Imran Khan · Today, 8:05 am" */
export function useByline({ createdBy, createdAt }: Quote): string {
  const own = useSession().user.id === createdBy;
  const name = useName(own ? null : createdBy);
  return dotted(own ? 'You' : name, formatMoment(createdAt, useNow()));
}
