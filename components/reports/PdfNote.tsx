import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Column } from '@/components/ui/Column';

/** What is said under a PDF. It scrolls, so that the PDF keeps some room. */
export function PdfNote({ children }: { children: ReactNode }) {
  return (
    <ScrollView tabIndex={0} className="max-h-[58%] shrink-0 grow-0 border-t border-hairline">
      <Column className="gap-2 px-4 py-2">{children}</Column>
    </ScrollView>
  );
}
