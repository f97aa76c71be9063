import { createElement, useEffect } from 'react';

import type { PdfViewProps } from '@/ports/device';

import { element } from './dom';

/** pdfjs cannot pass through Metro, so the viewer is a custom element served from dev/public. */
export function PdfView({ uri, onPage, onError }: PdfViewProps) {
  useEffect(() => {
    const script = element('script', { type: 'module', src: '/pdf-view.js' });
    script.addEventListener('error', () => onError());
    document.head.append(script);
    return () => script.remove();
  }, [onError]);

  return createElement('pdf-view', {
    key: uri,
    src: uri,
    onpageturn: ({ detail }: CustomEvent<{ page: number; pageCount: number }>) =>
      onPage(detail.page, detail.pageCount),
    onunreadable: () => onError(),
  });
}
