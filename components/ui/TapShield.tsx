import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Platform, View } from 'react-native';

import { DOUBLE_TAP_TIME } from './SecondTapGuard';

interface Spot {
  pageX: number;
  pageY: number;
}

/** How far the second half of a double tap strays from the first. */
const REACH = 40;

const CoverLastTap = createContext(() => {});

/**
 * When a screen arrives, the spot that was last tapped is covered for a moment, once. So the second
 * half of a double tap does nothing, while a tap anywhere else, or any later, goes through.
 */
export function TapShield({ children }: { children: ReactNode }) {
  const lastTap = useRef<Spot | null>(null);
  const [covered, setCovered] = useState<Spot | null>(null);

  const cover = useCallback(() => {
    if (lastTap.current) setCovered(lastTap.current);
    lastTap.current = null;
  }, []);
  useEffect(() => {
    if (!covered) return;
    const timer = setTimeout(() => setCovered(null), DOUBLE_TAP_TIME);
    return () => clearTimeout(timer);
  }, [covered]);

  // Nothing may come between a press that has begun and its control.
  const down = () => void (lastTap.current = null);
  const up = ({ nativeEvent: { pageX, pageY } }: { nativeEvent: Spot }) =>
    void (lastTap.current = { pageX, pageY });
  // A browser's mouse makes no touches, and a phone sends no pointer events.
  const watch =
    Platform.OS === 'web'
      ? { onPointerDown: down, onPointerUp: up }
      : { onTouchStart: down, onTouchEnd: up };

  return (
    <View className="flex-1" {...watch}>
      <CoverLastTap value={cover}>{children}</CoverLastTap>
      {covered && (
        <View pointerEvents="box-none" className="absolute inset-0 overflow-hidden">
          <View
            testID="tap-shield"
            collapsable={false}
            style={{
              position: 'absolute',
              left: covered.pageX - REACH,
              top: covered.pageY - REACH,
              width: 2 * REACH,
              height: 2 * REACH,
            }}
          />
        </View>
      )}
    </View>
  );
}

/** Raises the shield whenever this screen appears or comes back to the front. */
export function useShieldOnArrival() {
  const cover = use(CoverLastTap);
  // A few screens lie outside every navigator.
  const navigation = use(NavigationContext);
  useLayoutEffect(() => {
    if (navigation?.isFocused() ?? true) cover();
    return navigation?.addListener('focus', cover);
  }, [cover, navigation]);
}
