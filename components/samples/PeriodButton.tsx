import { useState } from 'react';

import { Calendar } from '@/components/form/Calendar';
import { Sheet } from '@/components/modals/Sheet';
import { Button, ButtonRow } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { serverNow } from '@/lib/clock';
import type { Period } from '@/lib/samples/views';
import { formatDate } from '@/lib/time';

interface Props {
  value: Period | null;
  onChange(period: Period | null): void;
}

export function describePeriod({ first, last }: Period): string {
  const [from, to] = [first, last].map(day => formatDate(day, serverNow()));
  return first === last ? `Collected on ${from}` : `Collected ${from} to ${to}`;
}

function PeriodSheet({ value, onChange }: Props) {
  const [period, setPeriod] = useState(value);
  const pick = (day: number) => {
    const other = period && period.first === period.last ? period.first : day;
    setPeriod({ first: Math.min(day, other), last: Math.max(day, other) });
  };
  return (
    <Sheet
      title="Filter by date"
      subtitle={period ? describePeriod(period) : 'Tap a day, or two for a range'}
      onClose={() => onChange(value)}
      footer={
        <ButtonRow>
          <Button
            label="Any date"
            variant="secondary"
            className="grow"
            onPress={() => onChange(null)}
          />
          <Button
            label="Show samples"
            className="grow"
            disabled={!period}
            onPress={() => onChange(period)}
          />
        </ButtonRow>
      }
    >
      <Calendar {...period} onPick={pick} />
    </Sheet>
  );
}

export function PeriodButton({ value, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const choose = (period: Period | null) => {
    setOpen(false);
    onChange(period);
  };
  return (
    <>
      <IconButton
        icon="calendar-outline"
        label="Filter by date"
        variant={value ? 'filled' : 'tile'}
        onPress={() => setOpen(true)}
      />
      {open && <PeriodSheet value={value} onChange={choose} />}
    </>
  );
}
