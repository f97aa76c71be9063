import { router } from 'expo-router';

import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { expectedTests, expectsCorrection } from '@/lib/reports/reading';
import { namesOf } from '@/lib/samples/ordered-test';
import type { Sample } from '@/lib/samples/sample';

/** The sample has a report that this screen did not open with. The phone cannot tell whose it is. */
export function OvertakenCallout({ sample, onCarryOn }: { sample: Sample; onCarryOn(): void }) {
  const complete = expectsCorrection(sample);
  return (
    <Callout tone="warning" title="Another report has been published">
      <Text>
        {complete
          ? `Every test of ${sample.code} has been reported. Yours can only be a correction.`
          : `${sample.code} still awaits ${namesOf(expectedTests(sample))}.`}
      </Text>
      <ButtonRow>
        <Button
          label="See it"
          variant="secondary"
          className="grow"
          onPress={() => router.push(`/report/${sample.id}`)}
        />
        <Button
          label={complete ? 'Correct it' : 'Carry on'}
          variant="secondary"
          className="grow"
          onPress={onCarryOn}
        />
      </ButtonRow>
    </Callout>
  );
}
