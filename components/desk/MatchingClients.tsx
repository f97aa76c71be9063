import { ACCOUNT_ICONS } from '@/components/people/icons';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { useAccountSearch } from '@/hooks/people/usePeople';

const MOST_OFFERED = 3;

/** A code or a mobile has digits, and one or two letters would match half the clients. */
export const couldBeClient = (query: string) => query.length >= 3 && !/\d/.test(query);

/** Above a search for samples: the clients that the same words name. */
export function MatchingClients({ query, onPick }: { query: string; onPick(id: string): void }) {
  const { rows } = useAccountSearch(query);
  if (rows.length === 0) return null;
  return (
    <Card className="mb-3">
      <Rows>
        {rows.slice(0, MOST_OFFERED).map(({ id, name, type }) => (
          <ListRow
            key={id}
            icon={ACCOUNT_ICONS[type]}
            title={name}
            detail="Show this client’s samples"
            onPress={() => onPick(id)}
          />
        ))}
      </Rows>
    </Card>
  );
}
