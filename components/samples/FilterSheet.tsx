import { useState } from 'react';

import { PickerField } from '@/components/form/PickerField';
import { Sheet } from '@/components/modals/Sheet';
import { AccountPicker } from '@/components/people/AccountPicker';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useAccount, useIsStaff } from '@/hooks/people/usePeople';
import type { SampleFilter } from '@/lib/samples/filter';
import type { ReferrerKind } from '@/lib/samples/referrers';

import { PeriodField } from './PeriodField';
import { REFERRER_LOOKS, ReferrerPicker } from './ReferrerPicker';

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
      {picking === 'client' && (
        <AccountPicker
          title="Choose a client"
          disabledToo
          onClose={stopPicking}
          // Doctors and wards belong to one account.
          onPick={({ id }) =>
            change(id === draft.client ? {} : { client: id, doctor: undefined, ward: undefined })
          }
        />
      )}
      {picking !== null && picking !== 'client' && (
        <ReferrerPicker
          kind={picking}
          client={client ?? draft.client}
          onClose={stopPicking}
          onPick={name => change({ [picking]: name })}
        />
      )}
    </Sheet>
  );
}
