import { useSession } from '@/contexts/AppContext';
import { useNow } from '@/hooks/useNow';
import { useName } from '@/hooks/usePeople';
import type { Quote } from '@/lib/schemas/quote';
import { dotted } from '@/lib/text';
import { formatMoment } from '@/lib/time';

/** "Imran Khan · Today, 8:05 am" */
export function useByline({ createdBy, createdAt }: Quote): string {
  const own = useSession().user.id === createdBy;
  const name = useName(own ? null : createdBy);
  return dotted(own ? 'You' : name, formatMoment(createdAt, useNow()));
}
