import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The inside of a sheet for picking from a list: its search, over the list on the page's ground. */
export function PickerBody({ tools, children }: { tools: ReactNode; children: ReactNode }) {
  return (
    <>
      <View className="gap-3 border-b border-hairline px-4 pb-3">{tools}</View>
      <View className="flex-1 bg-page">{children}</View>
    </>
  );
}
