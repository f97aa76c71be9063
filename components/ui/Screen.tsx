import { createContext, use, useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './Column';
import { Header, type HeaderProps } from './Header';
import { OfflineBar } from './OfflineBar';
import { useShieldOnArrival } from './TapShield';

interface Props extends HeaderProps {
  /** For content that scrolls by itself, such as a list or a PDF. */
  fill?: boolean;
  /** With `fill`: a page or a photo, which takes a tablet's whole width. */
  wide?: boolean;
  /** The main action, under the thumb and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** What every screen shows under its header, such as the way back to a call. */
export const UnderHeader = createContext<ReactNode>(null);

/** What every screen shows between its content and its footer. */
export const AboveFooter = createContext<ReactNode>(null);

const FIELD_CLEARANCE = 40;

/** The app's first screen answers no tap on a tab, so its rows have no reason to wait. */
let isStarting = true;
const noteStarted = () => void (isStarting = false);

export function Screen({ fill, wide, footer, children, ...header }: Props) {
  const insets = useSafeAreaInsets();
  const bottom = header.tab ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const Body = wide ? View : Column;
  useShieldOnArrival();
  // A tab answers its tap with its header. The rest follows, in slices that let taps through.
  const whole = useDeferredValue(true, !header.tab || isStarting);
  useEffect(noteStarted, []);
  const content = whole && children;

  const foot = whole && (
    <View onLayout={fill ? undefined : event => setFooterHeight(event.nativeEvent.layout.height)}>
      {use(AboveFooter)}
      <View
        className={footer ? 'border-t border-hairline bg-surface' : ''}
        style={{ paddingBottom: bottom }}
      >
        {footer ? <Column className="gap-2 px-4 py-3">{footer}</Column> : null}
      </View>
    </View>
  );

  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <Header {...header} />
      {use(UnderHeader)}
      <OfflineBar />
      {fill ? (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={{ flex: 1 }}
        >
          <Body className="flex-1">{content}</Body>
          {foot}
        </KeyboardAvoidingView>
      ) : (
        <>
          <KeyboardAwareScrollView
            style={{ flex: 1 }}
            tabIndex={0}
            bottomOffset={footerHeight + FIELD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
          >
            <Column className="gap-3 p-4">{content}</Column>
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottom }}>{foot}</KeyboardStickyView>
        </>
      )}
    </View>
  );
}
