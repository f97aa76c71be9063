import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/modals/Sheet';
import { Headline } from '@/components/ui/Headline';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Rows } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useOutlook } from '@/hooks/menu/useOutlook';
import { describeTiming, shownCode } from '@/lib/menu/describe';
import type { LabTest } from '@/lib/menu/lab-test';
import { readiness } from '@/lib/menu/ready';
import { tubeOfTest } from '@/lib/menu/tube';
import { formatMoney } from '@/lib/money';

import { TubeIcon } from './TubeIcon';

interface Props {
  test: LabTest;
  footer: ReactNode;
  onClose(): void;
}

const icon = (name: IconName) => <Icon name={name} color="muted" />;

export function TestSheet({ test, ...sheet }: Props) {
  const { when } = readiness([test], useOutlook());
  const { cap, name } = tubeOfTest(test);
  const tube = test.tube ?? (cap && name);
  const drawnTube = <TubeIcon cap={cap} />;
  // A list with one column for both gives the same words twice.
  const sampleType = test.sampleType === tube ? null : test.sampleType || 'Unknown';
  const details: [label: string, picture: ReactNode, value?: string | null][] = [
    ['Sample type', icon('water-outline'), sampleType],
    ['Tube', drawnTube, tube],
    ['Turnaround', icon('time-outline'), describeTiming(test) ?? 'Unknown'],
    ['Preparation', icon('clipboard-outline'), test.preparation],
    ['Also called', icon('text-outline'), test.aliases.join('; ')],
  ];
  return (
    <Sheet title={test.name} subtitle={shownCode(test)} {...sheet}>
      <Headline
        above="MRP"
        title={formatMoney(test.mrp)}
        below={
          when
            ? `The result is expected ${when}.`
            : 'Ask the laboratory when the result would be ready.'
        }
      />
      <Rows>
        {details.map(([label, picture, value]) =>
          value ? (
            <View key={label} accessible className="flex-row items-center gap-3 py-2.5">
              <View className="w-6 items-center">{picture}</View>
              <View className="flex-1">
                <Text variant="caption">{label}</Text>
                <Text>{value}</Text>
              </View>
            </View>
          ) : null
        )}
      </Rows>
    </Sheet>
  );
}
