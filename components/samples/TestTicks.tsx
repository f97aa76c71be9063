import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { TubeIcon } from '@/components/menu/TubeIcon';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { tubeOfTest } from '@/lib/menu/tube';
import { codesOf, type OrderedTest } from '@/lib/samples/ordered-test';
import { byTube } from '@/lib/samples/tubes';
import { countOf } from '@/lib/text';

interface Ticks {
  tests: OrderedTest[];
  chosen: string[];
  onChange(codes: string[]): void;
}

interface TickProps extends Ticks {
  title: string;
  detail?: string;
  end?: ReactNode;
}

function Tick({ tests, chosen, onChange, title, detail, end }: TickProps) {
  const codes = codesOf(tests);
  const unticked = difference(codes, chosen).length;
  const mixed = unticked > 0 && unticked < codes.length;
  return (
    <Pressable
      role="checkbox"
      aria-checked={mixed ? 'mixed' : unticked === 0}
      onPress={() => onChange(unticked > 0 ? union(chosen, codes) : difference(chosen, codes))}
      className="min-h-11 flex-row items-center gap-3 py-1 active:opacity-60"
    >
      <View className="items-center justify-center">
        <Icon name={unticked > 0 ? 'square-outline' : 'checkbox'} size={24} />
        {mixed && <View className="absolute h-0.5 w-2.5 bg-action" />}
      </View>
      <View className="flex-1">
        <Text variant={end ? 'strong' : 'body'}>{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {end}
    </Pressable>
  );
}

/** Tests to choose from, under their tubes. A tube's own tick takes all of its tests. */
export function TestTicks({ tests: all, ...ticks }: Ticks) {
  return (
    <View className="rounded-2xl border border-hairline px-3">
      {byTube(all).map(({ name, tests }, n) => {
        const [first, second] = tests;
        if (!first) return null;
        const tube = { ...ticks, tests, end: <TubeIcon cap={tubeOfTest(first).cap} /> };
        return (
          <View key={name} className={`border-hairline py-1 ${n > 0 ? 'border-t' : ''}`}>
            {second ? (
              <>
                <Tick
                  {...tube}
                  title={name || 'Tube not stated'}
                  detail={countOf(tests.length, 'test')}
                />
                <View className="pl-9">
                  {tests.map(test => (
                    <Tick key={test.code} {...ticks} tests={[test]} title={test.name} />
                  ))}
                </View>
              </>
            ) : (
              <Tick {...tube} title={first.name} detail={name} />
            )}
          </View>
        );
      })}
    </View>
  );
}
