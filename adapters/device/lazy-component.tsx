import { type ComponentType, type FunctionComponent, lazy, Suspense } from 'react';

/** A component whose code runs when it is first shown, with no Suspense asked of its parent. */
export function lazyComponent<Props extends object>(
  load: () => Promise<FunctionComponent<Props>>
): ComponentType<Props> {
  const Loaded = lazy(async () => ({ default: await load() }));
  return function Deferred(props) {
    return (
      <Suspense>
        <Loaded {...props} />
      </Suspense>
    );
  };
}
