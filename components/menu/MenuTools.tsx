import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { FilterTabs } from '@/components/lists/FilterTabs';
import { SearchBox } from '@/components/lists/SearchField';
import type { MenuListState } from '@/hooks/menu/useMenuList';

export function MenuTools({ list }: { list: MenuListState }) {
  const kinds = list.kinds.map(kind => ({ value: kind, label: kind }));
  const field = useRef<TextInput>(null);
  useEffect(() => {
    if (list.restarts > 0) field.current?.focus();
  }, [list.restarts]);
  return (
    <>
      <SearchBox ref={field} label="Test name, code or alias" search={list.searchText} />
      {(kinds.length > 1 || list.kind) && (
        <FilterTabs
          options={[{ value: undefined, label: 'All samples' }, ...kinds]}
          value={list.kind}
          onChange={list.setKind}
        />
      )}
    </>
  );
}
