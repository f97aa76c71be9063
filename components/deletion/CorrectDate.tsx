import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';

import { Calendar } from '@/components/form/Calendar';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { useOffline } from '@/hooks/useOffline';

interface Props {
  requestedAt: number;
  busy: boolean;
  onPick(day: number): Promise<void>;
}

export function CorrectDate({ requestedAt, busy, onPick }: Props) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const recorded = startOfDay(requestedAt).getTime();
  return (
    <>
      <Button
        small
        label="Correct the date"
        variant="secondary"
        className="mt-2 self-start"
        disabled={useOffline()}
        busy={busy}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="When it came" onClose={close}>
          <Calendar
            first={recorded}
            onPick={day => (day === recorded ? close() : onPick(day).then(close))}
          />
        </Sheet>
      )}
    </>
  );
}
