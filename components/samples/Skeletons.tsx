import { range } from 'es-toolkit/math/range';
import { View } from 'react-native';

import { CardRow } from '@/components/lists/GroupedList';
import { Bone } from '@/components/ui/States';

function BoneRows({ count }: { count: number }) {
  return range(count).map(row => (
    <CardRow key={row} first={row === 0} last={row === count - 1}>
      <View className="gap-1.5 py-1.5">
        <View className="flex-row items-center justify-between">
          <Bone className={row % 2 ? 'h-4 w-1/3' : 'h-4 w-1/2'} />
          <Bone className="h-6 w-1/4" />
        </View>
        <Bone className={row % 2 ? 'h-2.5 w-3/5' : 'h-2.5 w-2/3'} />
        <Bone className="h-2.5 w-2/5" />
      </View>
    </CardRow>
  ));
}

export function SamplesSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <BoneRows count={6} />
    </View>
  );
}
