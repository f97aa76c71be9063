import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SearchField } from '@/components/lists/SearchField';
import { Sheet } from '@/components/modals/Sheet';

interface Props {
  title: string;
  searchBy: string;
  onClose(): void;
  children(typed: string): ReactNode;
}

/** A search field over the list that it narrows. */
export function SearchPane({ searchBy, children }: Pick<Props, 'searchBy' | 'children'>) {
  const [typed, setTyped] = useState('');
  return (
    <>
      <View className="border-b border-hairline px-4 pb-3">
        <SearchField label={searchBy} value={typed} onChangeText={setTyped} />
      </View>
      <View className="flex-1 bg-page">{children(typed)}</View>
    </>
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
