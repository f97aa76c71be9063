import type { ReactNode } from 'react';

import { MenuList } from '@/components/menu/MenuList';
import { MenuTools } from '@/components/menu/MenuTools';
import { TestRow } from '@/components/menu/TestRow';
import { PickerBody } from '@/components/modals/PickerBody';
import { Sheet } from '@/components/modals/Sheet';
import { AccountList } from '@/components/people/AccountList';
import { AccountRow } from '@/components/people/AccountRow';
import { SearchPane } from '@/components/people/SearchSheet';
import { ButtonRow } from '@/components/ui/Button';
import type { Answering } from '@/hooks/feed/useAnswer';
import { useMenuList } from '@/hooks/menu/useMenuList';

import { ReplyButton } from './ReplyButton';

function Tests({ answer }: { answer: Answering }) {
  const list = useMenuList();
  return (
    <PickerBody tools={<MenuTools list={list} />}>
      <MenuList
        list={list}
        renderTest={listing => (
          <TestRow
            listing={listing}
            onPress={() => answer.run({ kind: 'test', testCode: listing.test.code })}
          />
        )}
      />
    </PickerBody>
  );
}

function Clients({ answer }: { answer: Answering }) {
  return (
    <SearchPane searchBy="Account name">
      {typed => (
        <AccountList
          typed={typed}
          renderRow={account => (
            <AccountRow
              dense
              account={account}
              disabled={!account.active}
              onPress={() => answer.run({ kind: 'client', clientAccountId: account.id })}
            />
          )}
          whenNone={{ message: 'Issue one on the Accounts tab first.' }}
        />
      )}
    </SearchPane>
  );
}

interface Props {
  kind: 'test' | 'client';
  title: string;
  subtitle: string | null;
  answer: Answering;
  onClose(): void;
  /** Another button for the footer. */
  children?: ReactNode;
}

/** Says which test or client a source means by one of its codes. */
export function MeaningSheet({ kind, answer, subtitle, children, ...sheet }: Props) {
  const isSaving = answer.busy && answer.input?.kind === kind;
  return (
    <Sheet
      fill
      {...sheet}
      subtitle={isSaving ? 'Saving…' : (subtitle ?? 'The answer is remembered')}
      footer={
        <ButtonRow>
          <ReplyButton
            small
            className="grow"
            label="Always leave it out"
            answer={answer}
            reply={{ kind: 'ignore' }}
          />
          {children}
        </ButtonRow>
      }
    >
      {kind === 'test' ? <Tests answer={answer} /> : <Clients answer={answer} />}
    </Sheet>
  );
}
