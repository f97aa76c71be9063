import type { ReactNode } from 'react';

import { StatusChip } from '@/components/samples/StatusChip';
import { sampleHeading } from '@/components/samples/WithSample';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { goBack } from '@/components/ui/Header';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { EmptyState } from '@/components/ui/States';
import { useMarkNewsRead } from '@/hooks/notifications/useNotificationList';
import { openCriticals } from '@/lib/samples/critical';
import type { Sample } from '@/lib/samples/sample';

import { ClosedCriticals, OpenCritical } from './CriticalResults';

interface Props {
  sample: Sample;
  /** The row that rings the other side. */
  contact: ReactNode;
  /** These two show while a result is open. */
  form: ReactNode;
  footer: ReactNode;
  children?: ReactNode;
}

/** A sample's critical results, as both sides see them. */
export function CriticalScreen({ sample, contact, form, footer, children }: Props) {
  useMarkNewsRead(sample);
  const { criticals, referringDoctor } = sample;
  const open = openCriticals(sample);
  return (
    <Screen
      {...sampleHeading(sample)}
      chip={<StatusChip sample={sample} />}
      footer={
        // A result that arrives under the finger must not be signed for unseen.
        <SecondTapGuard live className="gap-2" arrangement={open.map(it => it.id).join()}>
          {open.length > 0 ? footer : <Button label="Done" onPress={goBack} />}
        </SecondTapGuard>
      }
    >
      {criticals.length === 0 && (
        <EmptyState
          icon="shield-checkmark-outline"
          title="No critical result"
          message="The laboratory has none open on this sample."
        />
      )}
      {open.map(it => (
        <OpenCritical key={it.id} critical={it} />
      ))}
      <ClosedCriticals criticals={criticals} />
      <Card>
        <Rows>
          {referringDoctor ? <ListRow title={referringDoctor} detail="Referring doctor" /> : null}
          {contact}
        </Rows>
      </Card>
      {open.length > 0 && form}
      {children}
    </Screen>
  );
}
