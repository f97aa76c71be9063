import type { ReactNode } from 'react';

import { Beside } from '@/components/ui/Beside';
import { Text } from '@/components/ui/Text';

export function WithPrice({ price, children }: { price: string; children: ReactNode }) {
  return <Beside aside={<Text variant="heading">{price}</Text>}>{children}</Beside>;
}
