import type { ReactNode } from 'react';

import { Sheet } from '@/components/modals/Sheet';
import type { IconName } from '@/components/ui/Icon';
import { ListRow, Rows } from '@/components/ui/ListRow';
import type { LabTest } from '@/lib/menu/lab-test';
import { formatMoney } from '@/lib/money';
import { formatTurnaround } from '@/lib/time';

interface Props {
  test: LabTest;
  footer: ReactNode;
  onClose(): void;
}

export function TestSheet({ test, ...sheet }: Props) {
  const details: [label: string, icon: IconName, value?: string | null][] = [
    ['MRP', 'pricetag-outline', formatMoney(test.mrp)],
    ['Sample type', 'water-outline', test.sampleType || 'Unknown'],
    ['Tube', 'flask-outline', test.tube],
    ['Turnaround', 'time-outline', formatTurnaround(test.turnaroundHours) ?? 'Unknown'],
    ['Preparation', 'clipboard-outline', test.preparation],
    ['Also called', 'text-outline', test.aliases.join('; ')],
  ];
  return (
    <Sheet title={test.name} subtitle={test.code} {...sheet}>
      <Rows>
        {details.map(([label, icon, value]) =>
          value ? <ListRow key={label} icon={icon} title={value} detail={label} /> : null
        )}
      </Rows>
    </Sheet>
  );
}
