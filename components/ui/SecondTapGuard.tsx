import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

const DOUBLE_TAP_TIME = 300;

interface Props extends ViewProps {
  /** Changes whenever other controls move into the same places. */
  arrangement?: number;
}

/** Controls that have just appeared under the finger do not take the second half of a double tap. */
export function SecondTapGuard({ arrangement = 0, ...props }: Props) {
  const [settled, setSettled] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(arrangement), DOUBLE_TAP_TIME);
    return () => clearTimeout(timer);
  }, [arrangement]);
  return <View pointerEvents={settled === arrangement ? 'auto' : 'none'} {...props} />;
}
