import { differenceBy } from 'es-toolkit/array/differenceBy';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { GroupedList } from '@/components/lists/GroupedList';
import { Callout } from '@/components/ui/Callout';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import type { EmptyProps } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useAccount, useIsStaff } from '@/hooks/people/usePeople';
import type { LiveList } from '@/hooks/useLive';
import type { Selection } from '@/hooks/useSelection';
import type { Sample } from '@/lib/samples/sample';
import { countOf, dotted } from '@/lib/text';

import { SampleSummary } from './SampleSummary';
import { SamplesSkeleton } from './Skeletons';

/** For staff alone: the rules refuse a client the list of accounts, which then shows as Offline. */
function SummaryWithAccount(props: ComponentProps<typeof SampleSummary>) {
  const account = useAccount(props.sample.clientAccountId).row;
  return <SampleSummary {...props} accountName={account?.name} />;
}

interface ChoiceProps {
  sample: Sample;
  chosen: boolean;
  disabled: boolean;
  onToggle(id: string): void;
}

const SampleChoice = memo(function SampleChoice({
  sample,
  chosen,
  disabled,
  onToggle,
}: ChoiceProps) {
  const Summary = useIsStaff() ? SummaryWithAccount : SampleSummary;
  return (
    <Pressable
      role="checkbox"
      aria-checked={chosen}
      disabled={disabled}
      onPress={() => onToggle(sample.id)}
      className={`active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <Summary
        sample={sample}
        start={<Icon name={chosen ? 'checkbox' : 'square-outline'} size={24} />}
      />
    </Pressable>
  );
});

interface Props {
  list: LiveList<Sample>;
  selection: Selection<Sample>;
  empty: EmptyProps;
  header?: ReactElement;
}

/** What is ticked but not in the list on screen, as after another search. */
function AlsoChosen({ samples, onToggle }: { samples: Sample[]; onToggle(id: string): void }) {
  return (
    <View className="border-t border-hairline bg-surface pt-2">
      <Text variant="label" color="muted" capped className="px-4">
        Also chosen
      </Text>
      <ScrollView horizontal keyboardShouldPersistTaps="handled">
        <View className="flex-row gap-2 px-4 pb-2 pt-1">
          {samples.map(({ id, code, patientName }) => (
            <View
              key={id}
              className="flex-row items-center rounded-2xl border border-edge bg-surface pl-3"
            >
              <Text variant="label" capped numberOfLines={1} className="max-w-56">
                {dotted(code, patientName)}
              </Text>
              <IconButton
                icon="close"
                label={`Untick ${code}`}
                variant="bare"
                onPress={() => onToggle(id)}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

export function SampleChoices({ list, selection, empty, header }: Props) {
  const { chosen, lapsed, qualifies, toggle } = selection;
  const unlisted = differenceBy(chosen, list.rows, sample => sample.id).reverse();
  return (
    <>
      <GroupedList
        list={list}
        empty={empty}
        skeleton={<SamplesSkeleton />}
        ListHeaderComponent={header}
        renderRow={item => (
          <SampleChoice
            sample={item}
            chosen={chosen.some(sample => sample.id === item.id)}
            disabled={!qualifies(item)}
            onToggle={toggle}
          />
        )}
      />
      {lapsed > 0 && (
        <View role="status" className="px-4 py-2">
          <Callout
            tone="warning"
            title={`${countOf(lapsed, 'sample')} changed and can no longer be chosen`}
          />
        </View>
      )}
      {unlisted.length > 0 && <AlsoChosen samples={unlisted} onToggle={toggle} />}
    </>
  );
}
