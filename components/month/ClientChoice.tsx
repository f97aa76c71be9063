import { useState } from 'react';
import { View } from 'react-native';

import { AccountList } from '@/components/people/AccountList';
import { AccountRow } from '@/components/people/AccountRow';
import { SearchSheet } from '@/components/people/SearchSheet';
import { Pill } from '@/components/ui/Pill';
import { ALL_CLIENTS } from '@/lib/month/statement';

interface Props {
  value: string | null;
  onChange(clientAccountId: string | null): void;
}

/** For staff. A disabled account can be chosen too, since its past months still count. */
export function ClientChoice({ value, onChange }: Props) {
  const [picking, setPicking] = useState(false);
  const pick = (id: string) => {
    setPicking(false);
    onChange(id);
  };
  return (
    <>
      <View
        role="radiogroup"
        aria-label="Whose month"
        className="-my-1 flex-row flex-wrap gap-x-1.5"
      >
        <Pill
          role="radio"
          label={ALL_CLIENTS}
          chosen={value === null}
          onPress={() => onChange(null)}
        />
        <Pill
          role="radio"
          icon="search"
          label="One client"
          chosen={value !== null}
          onPress={() => setPicking(true)}
        />
      </View>
      {picking && (
        <SearchSheet
          title="Choose a client"
          searchBy="Account name"
          onClose={() => setPicking(false)}
        >
          {typed => (
            <AccountList
              typed={typed}
              renderRow={it => <AccountRow dense account={it} onPress={() => pick(it.id)} />}
              whenNone={{ message: 'A client shows here once it has an account.' }}
            />
          )}
        </SearchSheet>
      )}
    </>
  );
}
