import type { Device } from '@/ports/device';

import { temporaryFile } from './temporary';

/** A page cannot print to a file by itself, so the dev tools' Chromium does it. */
export const printThrough =
  (toolsUrl: string): Device['printToPdf'] =>
  async (html, name) => {
    const response = await fetch(`${toolsUrl}/print`, {
      method: 'POST',
      // Given a statement's megabytes as text, fetch would freeze the page while it encoded them.
      body: new Blob([new TextEncoder().encode(html)]),
    });
    if (!response.ok) throw new Error(`The dev tools could not print: ${await response.text()}`);
    return temporaryFile(new Blob([await response.blob()], { type: 'application/pdf' }), name);
  };
