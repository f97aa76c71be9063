import { useState } from 'react';

import { Field } from '@/components/form/Field';
import { ReasonSheet } from '@/components/modals/ReasonSheet';
import { RaiseCritical } from '@/components/samples/critical/RaiseCritical';
import { AddTestsSheet } from '@/components/samples/requests/AddTestsSheet';
import { CardActions } from '@/components/samples/requests/CardActions';
import { TestTicks } from '@/components/samples/TestTicks';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { useOrderChanges } from '@/hooks/desk/useOrderChanges';
import { useTestTicks } from '@/hooks/desk/useTestTicks';
import { describeRequest } from '@/lib/samples/client-request';
import { cancellableTests } from '@/lib/samples/order-changes';
import { testsLeft } from '@/lib/samples/ordered-test';
import { standingRequests } from '@/lib/samples/overtaken-requests';
import { CANCEL_REASONS } from '@/lib/samples/reasons';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';

import { RequestAnswer } from './RequestAnswer';

function CancelTestsSheet({ sample, onClose }: { sample: Sample; onClose(): void }) {
  const { cancelTests } = useOrderChanges(sample);
  const tests = cancellableTests(sample);
  const { requestIdFor, ...ticks } = useTestTicks(tests, tests.length === 1 ? tests : []);
  return (
    <ReasonSheet
      danger
      takesNote
      title="Cancel a test"
      subtitle={dotted(sample.code, sample.patientName)}
      verb={ticks.chosen.length > 1 ? `Cancel ${ticks.chosen.length} tests` : 'Cancel the test'}
      reasons={CANCEL_REASONS.tests}
      onGiven={(why, id) => cancelTests(ticks.chosen, why, requestIdFor(id))}
      onClose={onClose}
    >
      <Field label="Which tests?" hint="A test with a result cannot be cancelled.">
        <TestTicks {...ticks} />
      </Field>
    </ReasonSheet>
  );
}

/** What staff have under a sample's tests: the client's requests, and their own changes. */
export function OrderRows({ sample }: { sample: Sample }) {
  const [open, setOpen] = useState<'add' | 'cancel' | 'critical' | null>(null);
  const { addTests } = useOrderChanges(sample);
  const sheet = { sample, onClose: () => setOpen(null) };
  const requests = standingRequests(sample);
  const canAdd = sample.status !== 'rejected';
  const canCancel = cancellableTests(sample).length > 0;
  return (
    <>
      <SecondTapGuard live arrangement={requests.map(it => it.id + it.state).join()}>
        {requests.map(it => (
          <RequestAnswer key={it.id + describeRequest(it)} sample={sample} request={it} />
        ))}
      </SecondTapGuard>
      <CardActions
        whenOffline="These need the network. If a result is critical, ring the client."
        actions={[
          canAdd && { icon: 'add', label: 'Add a test', onPress: () => setOpen('add') },
          canCancel && {
            icon: 'ban-outline',
            label: 'Cancel a test',
            onPress: () => setOpen('cancel'),
          },
          testsLeft(sample).length > 0 &&
            sample.receivedAt !== null && {
              icon: 'warning-outline',
              label: 'Raise a critical result',
              onPress: () => setOpen('critical'),
            },
        ]}
      />
      {open === 'add' && <AddTestsSheet {...sheet} onChosen={addTests} />}
      {open === 'critical' && <RaiseCritical {...sheet} />}
      {open === 'cancel' && <CancelTestsSheet {...sheet} />}
    </>
  );
}
