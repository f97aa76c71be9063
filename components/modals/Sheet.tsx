import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { Text } from '@/components/ui/Text';

import { FeedbackLayer } from './FeedbackLayer';
import { Overlay } from './Overlay';
import { SheetScroll } from './SheetScroll';

interface Props {
  title: string;
  subtitle?: string | null;
  onClose(): void;
  /** For content that scrolls by itself: the sheet then takes its full height. */
  fill?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

const RISE = { from: { transform: [{ translateY: 64 }] }, to: { transform: [{ translateY: 0 }] } };

/**
 * A bottom sheet, open for as long as it is rendered. On iOS a picker or share sheet goes down
 * with the sheet that opened it, so close this only after they have answered.
 */
export function Sheet({ title, subtitle, onClose, fill, footer, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  const still = useReducedMotion();
  // A notification can open another screen. The sheet then waits with its own.
  if (!useIsFocused()) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <View className="flex-1 overflow-hidden bg-scrim/60">
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={{ flex: 1 }}
        >
          <SecondTapGuard style={{ flexGrow: fill ? 0 : 1, minHeight: top + 32 }}>
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          </SecondTapGuard>
          <Animated.View
            style={{
              flexShrink: 1,
              flexGrow: fill ? 1 : 0,
              animationName: RISE,
              animationDuration: still ? 0 : 180,
              animationTimingFunction: 'ease-out',
            }}
          >
            <Column
              className={`rounded-t-3xl bg-surface ${fill ? 'flex-1' : 'shrink'}`}
              style={{ paddingBottom: bottom }}
            >
              <View className="flex-row gap-3 pb-2 pl-4 pr-2 pt-4">
                <View className="flex-1 justify-center">
                  <Text variant="title" role="heading" capped>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text capped variant="caption">
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                <IconButton icon="close" label="Close" variant="bare" onPress={onClose} />
              </View>
              {fill ? (
                <View className="flex-1">{children}</View>
              ) : (
                <SheetScroll>{children}</SheetScroll>
              )}
              {footer ? (
                <SecondTapGuard className="gap-2 border-t border-hairline px-4 py-3">
                  {footer}
                </SecondTapGuard>
              ) : null}
            </Column>
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
      <FeedbackLayer />
    </Overlay>
  );
}
