import { router } from 'expo-router';

import { Problems } from '@/components/tables/Outcome';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { goBack } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import type { Tally } from '@/hooks/desk/useManifest';
import { countOf } from '@/lib/text';

function whatNow({ registered, already }: Tally) {
  if (already > 0) return `${countOf(already, 'was', 'were')} already registered.`;
  return registered > 0
    ? 'Find them under Awaited until the box is received.'
    : 'Correct the file, and add it again.';
}

export function ManifestResult(result: Tally) {
  const { registered, already, problems } = result;
  const anyKnown = registered + already > 0;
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
        title={registered > 0 ? `${countOf(registered, 'sample')} registered` : 'No new samples'}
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
