import { memo } from 'react';

import { Input, type InputProps } from '@/components/form/Input';
import { IconButton } from '@/components/ui/IconButton';
import { CAPPED } from '@/components/ui/Text';
import type { SearchText } from '@/hooks/useSearchText';
import { useSignal } from '@/hooks/useSignal';

interface Props extends InputProps {
  value: string;
  onChangeText(text: string): void;
}

/** `end`, such as a scan button, gives way to Clear once there is text. */
export function SearchField({ end, ...props }: Props) {
  const clear = (
    <IconButton
      icon="close-circle"
      label="Clear search"
      variant="bare"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <Input
      {...CAPPED}
      role="searchbox"
      icon="search"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={120}
      end={props.value ? clear : end}
      {...props}
    />
  );
}

/** The field for a screen's `useSearchText`. */
export const SearchBox = memo(function SearchBox({
  search,
  ...props
}: InputProps & { search: SearchText }) {
  return <SearchField {...props} value={useSignal(search.text)} onChangeText={search.type} />;
});
