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

/** A sheet for picking one of a long list. */
export function SearchSheet({ searchBy, children, ...sheet }: Props) {
  const [typed, setTyped] = useState('');
  return (
    <Sheet fill {...sheet}>
      <View className="border-b border-hairline px-4 pb-3">
        <SearchField label={searchBy} value={typed} onChangeText={setTyped} />
      </View>
      <View className="flex-1 bg-page">{children(typed)}</View>
    </Sheet>
  );
}
