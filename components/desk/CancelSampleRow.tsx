import { useState } from 'react';

import { ReasonSheet } from '@/components/modals/ReasonSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useOrderChanges } from '@/hooks/desk/useOrderChanges';
import { useOffline } from '@/hooks/useOffline';
import { CANCEL_REASONS } from '@/lib/samples/reasons';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';

export function CancelSampleRow({ sample }: { sample: Sample }) {
  const [open, setOpen] = useState(false);
  const { cancelSample } = useOrderChanges(sample);
  return (
    <>
      <ListRow
        icon="ban-outline"
        tone="bad"
        title="Cancel the sample"
        detail="If it was registered by mistake"
        disabled={useOffline()}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ReasonSheet
          danger
          takesNote
          title="Cancel the sample"
          subtitle={dotted(sample.code, sample.patientName)}
          verb="Cancel the sample"
          reasons={CANCEL_REASONS.sample}
          onGiven={cancelSample}
          onClose={() => setOpen(false)}
        >
          <Text color="muted">
            The client sees it as cancelled, and is not asked for a new draw. This cannot be undone,
            and the sample keeps its code.
          </Text>
        </ReasonSheet>
      )}
    </>
  );
}
