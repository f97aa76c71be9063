import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { WithAside } from '@/components/ui/WithAside';

/** Narrow enough that a price stays beside its test on a 360-wide phone. */
const NAME_WIDTH = 112;

export function WithPrice({ price, children }: { price: string; children: ReactNode }) {
  return (
    <WithAside leastWidth={NAME_WIDTH} aside={<Text variant="heading">{price}</Text>}>
      {children}
    </WithAside>
  );
}
