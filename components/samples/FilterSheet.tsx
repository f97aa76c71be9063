import { useState } from 'react';

import { PickerField } from '@/components/form/PickerField';
import { Sheet } from '@/components/modals/Sheet';
import { AccountList } from '@/components/people/AccountList';
import { AccountRow } from '@/components/people/AccountRow';
import { SearchPane } from '@/components/people/SearchSheet';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useAccount, useIsStaff } from '@/hooks/people/usePeople';
import type { SampleFilter } from '@/lib/samples/filter';
import type { ReferrerKind } from '@/lib/samples/referrers';

import { PeriodField } from './PeriodField';
import { REFERRER_LOOKS, ReferrerList } from './ReferrerList';

function ClientField({ id, onPress }: { id?: string; onPress(): void }) {
  return (
    <PickerField
      label="Client"
      placeholder="Any client"
      hint={id ? undefined : 'Choose one to filter by its doctors and wards.'}
      value={useAccount(id ?? null).row?.name}
      onPress={onPress}
    />
  );
}

interface Props {
  /** The account, where the screen leaves staff no choice of it. */
  client?: string;
  value: SampleFilter;
  onDone(filter: SampleFilter): void;
}

export function FilterSheet({ client, value, onDone }: Props) {
  const choosesClient = useIsStaff() && !client;
  const [draft, setDraft] = useState(value);
  const [picking, setPicking] = useState<ReferrerKind | 'client' | null>(null);
  const stopPicking = () => setPicking(null);
  const change = (fields: SampleFilter) => {
    setDraft({ ...draft, ...fields });
    stopPicking();
  };
  // Doctors and wards belong to one account.
  const pickClient = (id: string) =>
    change(id === draft.client ? {} : { client: id, doctor: undefined, ward: undefined });

  // A list to pick from takes over this same sheet, so that none is stacked on another.
  if (picking) {
    return (
      <Sheet fill title={`Choose a ${picking}`} onClose={stopPicking}>
        <SearchPane searchBy={`Find a ${picking}`}>
          {typed =>
            picking === 'client' ? (
              <AccountList
                typed={typed}
                renderRow={it => <AccountRow account={it} onPress={() => pickClient(it.id)} />}
                whenNone={{ message: 'A client shows here once it has an account.' }}
              />
            ) : (
              <ReferrerList
                kind={picking}
                client={client ?? draft.client}
                typed={typed.trim()}
                onPick={name => change({ [picking]: name })}
              />
            )
          }
        </SearchPane>
      </Sheet>
    );
  }

  return (
    <Sheet
      title="Filter samples"
      onClose={() => onDone(value)}
      footer={
        <ButtonRow>
          <Button
            label="Clear all"
            variant="secondary"
            className="grow"
            onPress={() => onDone({})}
          />
          <Button label="Show samples" className="grow" onPress={() => onDone(draft)} />
        </ButtonRow>
      }
    >
      <PeriodField value={draft} onChange={change} />
      {choosesClient && <ClientField id={draft.client} onPress={() => setPicking('client')} />}
      {(!choosesClient || draft.client !== undefined) &&
        (['doctor', 'ward'] as const).map(kind => (
          <PickerField
            key={kind}
            label={REFERRER_LOOKS[kind].label}
            placeholder={`Any ${kind}`}
            value={draft[kind]}
            onPress={() => setPicking(kind)}
          />
        ))}
    </Sheet>
  );
}
