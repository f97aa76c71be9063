import { sumBy } from 'es-toolkit/math/sumBy';
import { View } from 'react-native';

import { TubeIcon } from '@/components/menu/TubeIcon';
import { Text } from '@/components/ui/Text';
import { WithAside } from '@/components/ui/WithAside';
import type { LabTest } from '@/lib/menu/lab-test';
import { tubeOfTest } from '@/lib/menu/tube';
import { formatPrice, toPaise, toRupees } from '@/lib/money';
import type { OrderedTest } from '@/lib/samples/ordered-test';
import { tubeWarning } from '@/lib/samples/tubes';

/** What further tests cost, and whether the tubes that came for the `ordered` ones will serve. */
export function TestsToAdd({ tests, ordered }: { tests: LabTest[]; ordered: OrderedTest[] }) {
  const total = formatPrice(toRupees(sumBy(tests, test => toPaise(test.mrp))));
  return (
    <View className="rounded-2xl border border-hairline px-3">
      {tests.map(test => {
        const { cap, name } = tubeOfTest(test);
        const warning = tubeWarning(test, ordered);
        return (
          <View
            key={test.code}
            className="flex-row items-center gap-3 border-b border-hairline py-2"
          >
            <TubeIcon cap={cap} />
            <View className="flex-1">
              <WithAside aside={<Text variant="strong">{formatPrice(test.mrp)}</Text>}>
                <Text variant="strong">{test.name}</Text>
              </WithAside>
              <Text variant={warning ? 'label' : 'caption'} color={warning ? 'warning' : 'muted'}>
                {warning ?? `${name ?? test.sampleType}, which this sample has`}
              </Text>
              {test.preparation ? <Text variant="caption">{test.preparation}</Text> : null}
            </View>
          </View>
        );
      })}
      <View className="py-3">
        <WithAside aside={<Text variant="heading">{total}</Text>}>
          <Text color="muted">Further cost at MRP</Text>
        </WithAside>
      </View>
    </View>
  );
}
