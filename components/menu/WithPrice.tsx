import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { WithAside } from '@/components/ui/WithAside';

/** Narrow enough that a price stays beside its test on a 360-wide phone. */
const NAME_WIDTH = 112;
/** A longer price would leave too little room for a long word. */
const USUAL_PRICE = '₹10,000'.length;

export function WithPrice({ price, children }: { price: string; children: ReactNode }) {
  return (
    <WithAside
      leastWidth={price.length > USUAL_PRICE ? undefined : NAME_WIDTH}
      aside={<Text variant="heading">{price}</Text>}
    >
      {children}
    </WithAside>
  );
}
