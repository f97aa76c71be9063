import { memo, type ComponentType } from 'react';

import { useLatestCallback } from '@/hooks/useLatestCallback';

/** A control that is drawn again only when its look changes. A new `onPress` alone is no change. */
export function memoControl<Props extends { onPress(): void }>(Control: ComponentType<Props>) {
  const Memoised = memo(Control) as ComponentType<Props>;
  return function MemoControl(props: Props) {
    return <Memoised {...props} onPress={useLatestCallback(props.onPress)} />;
  };
}
