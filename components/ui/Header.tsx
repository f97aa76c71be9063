import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './Column';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string | null;
  /** A tab's own screen: it has no Back, and the tab bar lies under it. */
  tab?: boolean;
  start?: ReactNode;
  end?: ReactNode;
  /** A status: beside the title, or under a long one. */
  chip?: ReactNode;
  /** Search and filters, under the title. */
  tools?: ReactNode;
}

const LONG_TITLE = 24;

/** A screen that a notification opened has nothing behind it, so Back leads home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

export function Header({ title, subtitle, tab, start, end, chip, tools }: HeaderProps) {
  const { top } = useSafeAreaInsets();
  // A title can be a patient's name, which is never cut short.
  const long = title.length > LONG_TITLE;
  return (
    <View className="border-b border-hairline bg-surface" style={{ paddingTop: top }}>
      <Column className="gap-2 px-4 pb-2 pt-3">
        <View className="mb-1 min-h-11 flex-row items-center gap-3">
          {tab ? start : <IconButton icon="arrow-back" label="Back" onPress={goBack} />}
          <View className="flex-1">
            <Text variant={long ? 'heading' : 'title'} role="heading" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                {subtitle}
              </Text>
            ) : null}
            {long && chip ? <View className="mt-1 items-start">{chip}</View> : null}
          </View>
          {!long && chip}
          {end ? <View className="flex-row items-center gap-2">{end}</View> : null}
        </View>
        {tools}
      </Column>
    </View>
  );
}
