import { router } from 'expo-router';
import { memo, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsStaff } from '@/hooks/people/usePeople';
import { useMustRing } from '@/hooks/samples/useMustRing';
import { useSamples } from '@/hooks/samples/useSamples';
import { useNow } from '@/hooks/useNow';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';
import { formatAgo } from '@/lib/time';

const SHOWN_AT_FIRST = 3;

export const openCritical = ({ id }: Sample) => router.push(`/critical/${id}`);

interface RedProps {
  title: string;
  detail?: string;
  onPress(): void;
}

export function RedBanner({ title, detail, onPress }: RedProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-2.5 rounded-2xl bg-alert px-4 py-2 active:opacity-70"
    >
      <Icon name="warning" color="on-deep" size={20} />
      <View className="flex-1">
        <Text variant="strong" color="on-deep">
          {title}
        </Text>
        {detail ? (
          <Text variant="label" color="on-deep">
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-forward" color="on-deep" size={18} />
    </Pressable>
  );
}

function Banner({ sample, detail }: { sample: Sample; detail?: string }) {
  const title = `Critical result for ${sample.patientName}`;
  return <RedBanner title={title} detail={detail} onPress={() => openCritical(sample)} />;
}

function StaffBanner({ sample }: { sample: Sample }) {
  const age = `raised ${formatAgo(sample.criticalAt ?? 0, useNow())}`;
  const state = useMustRing(sample) ? 'Ring the client now' : 'Not acknowledged';
  return <Banner sample={sample} detail={dotted(state, age)} />;
}

/** Leads to a sample's critical results, for as long as one is open. */
export function CriticalBanner({ sample }: { sample: Sample }) {
  const Shown = useIsStaff() ? StaffBanner : Banner;
  return sample.criticalAt === null ? null : <Shown sample={sample} />;
}

/** Every open critical result, oldest first. No tab, search or filter hides one. */
export const PinnedCriticals = memo(function PinnedCriticals() {
  const { rows, complete, loadMore } = useSamples('critical');
  const [all, setAll] = useState(false);
  if (rows.length === 0) return null;
  const shown = all ? rows : rows.slice(0, SHOWN_AT_FIRST);
  return (
    <View role="group" aria-label="Critical results" className="mb-3 gap-2">
      {shown.map(sample => (
        <CriticalBanner key={sample.id} sample={sample} />
      ))}
      {rows.length > SHOWN_AT_FIRST && !(all && complete) && (
        <Button
          small
          variant="caution"
          label="More critical results"
          onPress={all ? loadMore : () => setAll(true)}
        />
      )}
    </View>
  );
});
