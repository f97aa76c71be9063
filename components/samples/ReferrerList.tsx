import { GroupedList } from '@/components/lists/GroupedList';
import { ListRow } from '@/components/ui/ListRow';
import { useReferrers } from '@/hooks/samples/useReferrers';
import type { ReferrerKind } from '@/lib/samples/referrers';

export const REFERRER_LOOKS = {
  doctor: { label: 'Doctor', icon: 'medkit-outline' },
  ward: { label: 'Ward', icon: 'bed-outline' },
} as const;

interface Props {
  kind: ReferrerKind;
  /** The account's id, for staff. */
  client?: string;
  typed: string;
  onPick(name: string): void;
}

export function ReferrerList({ kind, client, onPick, typed }: Props) {
  const { icon } = REFERRER_LOOKS[kind];
  return (
    <GroupedList
      list={useReferrers(kind, client, typed)}
      renderRow={({ name }) => <ListRow icon={icon} title={name} onPress={() => onPick(name)} />}
      empty={{
        icon,
        title: `No ${kind} found`,
        message: typed
          ? `No sample names a ${kind} like “${typed}”.`
          : `A ${kind} shows here once a sample names one.`,
      }}
    />
  );
}
