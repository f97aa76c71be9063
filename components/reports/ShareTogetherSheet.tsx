import { useState } from 'react';

import { SwitchRow } from '@/components/form/SwitchRow';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { useShareTogether } from '@/hooks/reports/useHandover';
import { isOpen } from '@/lib/samples/ordered-test';
import { currentParts } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { countOf, dotted } from '@/lib/text';

interface Props {
  /** As they were when the sheet opened. If one has changed since, nothing goes. */
  samples: Sample[];
  onEnd(shared: boolean): void;
}

function whatItHolds(sample: Sample): string {
  const parts = currentParts(sample);
  const preliminary = parts.filter(part => part.preliminary).length;
  return dotted(
    sample.code,
    parts.length > 1 && `${parts.length} PDFs`,
    preliminary > 0 && `${preliminary} preliminary`,
    sample.tests.some(isOpen) && 'more to come'
  );
}

export function ShareTogetherSheet({ samples, onEnd }: Props) {
  const share = useShareTogether(samples, onEnd);
  const [asSent, setAsSent] = useState(false);
  return (
    <Sheet
      title={`Share ${countOf(samples.length, 'report')} with one recipient`}
      onClose={() => onEnd(false)}
      footer={
        <>
          <SwitchRow label="Count as sent to the patients" on={asSent} onChange={setAsSent} />
          <Button
            label="Choose an app"
            icon="share-social"
            busy={share.busy}
            onPress={() => share.run(asSent)}
          />
        </>
      }
    >
      <Rows>
        {samples.map(sample => (
          <ListRow key={sample.id} title={sample.patientName} detail={whatItHolds(sample)} />
        ))}
      </Rows>
    </Sheet>
  );
}
