import { router } from 'expo-router';

import { Problems } from '@/components/tables/Outcome';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { goBack } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { countOf, dotted } from '@/lib/text';
import type { Tally } from '@/services/desk/manifest';

function whatNow({ registered, updated, already }: Tally) {
  if (already > 0) return `${countOf(already, 'was', 'were')} already registered.`;
  if (registered > 0) return 'Find them under Awaited until the box is received.';
  return updated > 0
    ? 'Each timeline shows the old and new values.'
    : 'Correct the file, and add it again.';
}

export function ManifestResult(result: Tally) {
  const { registered, updated, already, problems } = result;
  const anyKnown = registered + updated + already > 0;
  const title = dotted(
    registered > 0 && `${countOf(registered, 'sample')} registered`,
    updated > 0 && `${countOf(updated, 'sample')} updated`
  );
  return (
    <Screen
      title="Add a manifest"
      footer={
        <ButtonRow>
          {anyKnown && (
            <Button
              label="Receive the box"
              icon="scan-outline"
              variant="secondary"
              className="grow"
              onPress={() => router.replace('/staff/receive')}
            />
          )}
          <Button label="Done" className="grow-[3]" onPress={goBack} />
        </ButtonRow>
      }
    >
      <EmptyState
        icon={anyKnown ? 'checkmark-done-outline' : 'alert-circle-outline'}
        tone={anyKnown ? 'good' : 'bad'}
        title={title || 'No new samples'}
        message={whatNow(result)}
      />
      {problems.length > 0 && (
        <Card className="py-2">
          <Problems problems={problems} />
        </Card>
      )}
    </Screen>
  );
}
