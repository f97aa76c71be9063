import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useEarlierSamples } from '@/hooks/samples/useSamples';
import { useNow } from '@/hooks/useNow';
import { testSummary } from '@/lib/samples/describe';
import { samePatient } from '@/lib/samples/same-patient';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';
import { formatDate } from '@/lib/time';

import { StatusChip } from './StatusChip';

const SHOWN_AT_FIRST = 3;

/** Takes no room until there is one to show, so a first visit looks as it always did. */
export function EarlierSamples({ sample }: { sample: Sample }) {
  const { rows, complete, loading, error, loadMore } = useEarlierSamples(sample);
  const [expanded, setExpanded] = useState(false);
  const now = useNow();
  if (rows.length === 0) return null;

  const shown = expanded ? rows : rows.slice(0, SHOWN_AT_FIRST);
  const hasHidden = shown.length < rows.length;
  const showMore = () => {
    if (!hasHidden) loadMore();
    setExpanded(true);
  };
  return (
    <Card title="Earlier samples">
      <Rows>
        {shown.map(other => (
          <ListRow
            key={other.id}
            title={dotted(formatDate(other.collectedAt, now), other.code)}
            detail={[
              testSummary(other),
              dotted(
                other.patientName !== sample.patientName && other.patientName,
                samePatient(sample, other)
              ),
            ].join('\n')}
            chip={<StatusChip sample={other} />}
            onPress={() => router.push(`/sample/${other.id}`)}
          />
        ))}
      </Rows>
      {error && <Text variant="caption">These are saved on this phone. There may be more.</Text>}
      {(hasHidden || (!complete && !error && (expanded || !loading))) && (
        <Button variant="quiet" label="Show more" busy={expanded && loading} onPress={showMore} />
      )}
    </Card>
  );
}
