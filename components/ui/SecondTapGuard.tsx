import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

export const DOUBLE_TAP_TIME = 300;
const TIME_TO_NOTICE = 700;

interface Props extends ViewProps {
  /** Changes whenever other controls move into the same places. */
  arrangement?: number | string;
  /** It can change unasked, so the user is given time to notice. */
  live?: boolean;
  /** Only changes are guarded, and not the controls that it starts with. */
  changesOnly?: boolean;
}

/** Controls that have just appeared under the finger do not take the second half of a double tap. */
export function SecondTapGuard({ arrangement = 0, live, changesOnly, ...props }: Props) {
  const [settled, setSettled] = useState(changesOnly ? arrangement : undefined);
  const wait = live && settled !== undefined ? TIME_TO_NOTICE : DOUBLE_TAP_TIME;
  useEffect(() => {
    const timer = setTimeout(() => setSettled(arrangement), wait);
    return () => clearTimeout(timer);
  }, [arrangement, wait]);
  // Were a phone to flatten this view at each change, it would close a sheet that is open inside.
  return (
    <View
      collapsable={false}
      pointerEvents={settled === arrangement ? undefined : 'none'}
      {...props}
    />
  );
}
