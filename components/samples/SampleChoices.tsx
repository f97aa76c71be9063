import { memo, type ComponentProps } from 'react';
import { Pressable } from 'react-native';

import { PagedList } from '@/components/lists/PagedList';
import { Icon } from '@/components/ui/Icon';
import type { EmptyProps } from '@/components/ui/States';
import { useAccount, useIsStaff } from '@/hooks/people/usePeople';
import type { LiveList } from '@/hooks/useLive';
import type { useSelection } from '@/hooks/useSelection';
import type { Sample } from '@/lib/samples/sample';

import { SampleSummary } from './SampleSummary';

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
      className={`rounded-2xl border bg-surface p-4 active:bg-tint ${chosen ? 'border-action' : 'border-hairline'} ${disabled ? 'opacity-40' : ''}`}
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
  selection: ReturnType<typeof useSelection<Sample>>;
  empty: EmptyProps;
}

export function SampleChoices({ list, selection, empty }: Props) {
  const { chosen, qualifies, toggle } = selection;
  return (
    <PagedList
      list={list}
      empty={empty}
      data={list.rows}
      renderItem={({ item }) => (
        <SampleChoice
          sample={item}
          chosen={chosen.includes(item)}
          disabled={!qualifies(item)}
          onToggle={toggle}
        />
      )}
    />
  );
}
