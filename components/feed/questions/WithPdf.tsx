import type { ReactNode } from 'react';

import { PdfNote } from '@/components/reports/PdfNote';
import { PdfPane } from '@/components/ui/PdfPane';
import { useMediaFile } from '@/hooks/media/useMediaFile';

/** A question's PDF, if it has one, over what is asked about it. */
export function WithPdf({ path, children }: { path: string | null; children?: ReactNode }) {
  const file = useMediaFile(path);
  if (!path) return children;
  return (
    <>
      <PdfPane {...file} />
      {children ? <PdfNote>{children}</PdfNote> : null}
    </>
  );
}
