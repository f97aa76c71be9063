import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { WithAside } from '@/components/ui/WithAside';

export function WithPrice({ price, children }: { price: string; children: ReactNode }) {
  return <WithAside aside={<Text variant="heading">{price}</Text>}>{children}</WithAside>;
}
