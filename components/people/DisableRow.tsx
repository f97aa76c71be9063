import { ListRow } from '@/components/ui/ListRow';
import { useOffline } from '@/hooks/useOffline';

interface Props {
  title: string;
  detail: string;
  busy: boolean;
  onPress(): void;
}

/** Last on its screen, away from the main action. */
export function DisableRow({ detail, busy, ...row }: Props) {
  return (
    <ListRow
      {...row}
      icon="ban-outline"
      tone="bad"
      detail={busy ? 'Disabling…' : detail}
      disabled={useOffline() || busy}
    />
  );
}
