import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { Outcome, Problems } from '@/components/tables/Outcome';
import { Card } from '@/components/ui/Card';
import { Rows } from '@/components/ui/ListRow';
import { useAccount } from '@/hooks/people/usePeople';
import type { KnownSample, ManifestPlan, ManifestSample } from '@/lib/desk/manifest';
import { formatCount } from '@/lib/money';
import { countOf } from '@/lib/text';

import { KnownSampleRow, NewSampleRow } from './ManifestRows';

function NewForAccount({ accountId, samples }: { accountId: string; samples: ManifestSample[] }) {
  const account = useAccount(accountId).row;
  return (
    <Outcome
      icon="add"
      tone="info"
      title={`${formatCount(samples.length)} new, with ${countOf(
        sumBy(samples, it => it.tests.length),
        'test'
      )}`}
      detail={account?.name ?? ''}
      items={samples}
      renderItem={sample => <NewSampleRow {...sample} />}
    />
  );
}

const renderKnown = (known: KnownSample) => <KnownSampleRow {...known} />;

/** A line for each thing that happens to some rows, which opens those rows. */
export function ManifestOutcomes({ fresh, same, kept, problems }: ManifestPlan) {
  if ([fresh, same, kept, problems].every(list => list.length === 0)) return null;
  const byAccount = groupBy(fresh, ({ registration }) => registration.clientAccountId);
  return (
    <Card>
      <Rows>
        {Object.entries(byAccount).map(([id, samples]) => (
          <NewForAccount key={id} accountId={id} samples={samples} />
        ))}
        {same.length > 0 && (
          <Outcome
            icon="checkmark"
            tone="good"
            title={`${formatCount(same.length)} already registered`}
            detail="The file adds nothing new"
            items={same}
            renderItem={renderKnown}
          />
        )}
        {kept.length > 0 && (
          <Outcome
            icon="swap-horizontal"
            tone="warning"
            title={`${formatCount(kept.length)} kept as registered`}
            detail="The file has other tests or another time"
            items={kept}
            renderItem={renderKnown}
          />
        )}
        {problems.length > 0 && <Problems problems={problems} />}
      </Rows>
    </Card>
  );
}
