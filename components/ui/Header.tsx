import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './Column';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** Cuts a long title short. Never for a patient's name. */
  titleLines?: number;
  subtitle?: string | null;
  /** A tab's own screen: it has no Back, and the tab bar lies under it. */
  tab?: boolean;
  /** A task with steps, which is left by a cross: an arrow would read as one step back. */
  closes?: boolean;
  end?: ReactNode;
  /** A status: beside the title, or under it where both do not fit. */
  chip?: ReactNode;
  /** Search and filters, under the title. */
  tools?: ReactNode;
}

const LONG_TITLE = 24;

/** A screen that a notification opened has nothing behind it, so Back leads home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/home'));

export function Header({
  title,
  titleLines,
  subtitle,
  tab,
  closes,
  end,
  chip,
  tools,
}: HeaderProps) {
  const { top } = useSafeAreaInsets();
  const variant = title.length > LONG_TITLE ? 'heading' : 'title';
  return (
    <View className="border-b border-hairline bg-surface" style={{ paddingTop: top }}>
      <Column className="gap-3 px-4 py-3">
        <View className="flex-row items-start gap-3">
          {closes && <IconButton icon="close" label="Close" variant="ink" onPress={goBack} />}
          {!tab && !closes && (
            <IconButton icon="arrow-back" label="Back" variant="ink" onPress={goBack} />
          )}
          <View className="min-h-11 flex-1 justify-center">
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <View className="max-w-full grow">
                <Text capped variant={variant} role="heading" numberOfLines={titleLines}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text capped variant="caption" numberOfLines={2}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              {chip}
            </View>
          </View>
          {end ? <View className="min-h-11 flex-row items-center gap-2">{end}</View> : null}
        </View>
        {tools}
      </Column>
    </View>
  );
}
