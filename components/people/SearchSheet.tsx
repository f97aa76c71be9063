import { type ReactNode } from 'react';

import { SearchBox } from '@/components/lists/SearchField';
import { PickerBody } from '@/components/modals/PickerBody';
import { Sheet } from '@/components/modals/Sheet';
import { useSearchText } from '@/hooks/useSearchText';

interface Props {
  title: string;
  searchBy: string;
  /** The list is searched on the phone, so it need not wait for the typing to pause. */
  onPhone?: boolean;
  onClose(): void;
  children(typed: string): ReactNode;
}

/** A search field over the list that it narrows. */
export function SearchPane({ searchBy, onPhone, children }: Omit<Props, 'title' | 'onClose'>) {
  const [query, search] = useSearchText(onPhone ? 0 : undefined);
  return (
    <PickerBody tools={<SearchBox label={searchBy} search={search} />}>
      {children(query)}
    </PickerBody>
  );
}

/** A sheet for picking one of a long list. */
export function SearchSheet({ title, onClose, ...pane }: Props) {
  return (
    <Sheet fill title={title} onClose={onClose}>
      <SearchPane {...pane} />
    </Sheet>
  );
}
