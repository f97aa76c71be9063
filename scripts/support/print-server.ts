import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { chromium } from '@playwright/test';

import { LOOPBACK, type LocalPorts } from '@/dev/addresses';

import { chromiumOptions } from './machine';

async function printToPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ format: 'A4', printBackground: true });
  } finally {
    await browser.close();
  }
}

type Routes = Record<string, (response: ServerResponse) => Promise<void>>;

/** Does for a browser what a phone does by itself: printing a page to a PDF. */
export async function servePrinting(ports: LocalPorts, otherRoutes: Routes = {}) {
  const server = createServer(async (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    const other = otherRoutes[`${request.method} ${request.url}`];
    if (!other && request.url !== '/print') return response.writeHead(404).end();
    try {
      if (other) await other(response);
      else response.end(await printToPdf(await text(request)));
    } catch (error) {
      response.statusCode = 500;
      response.end(String(error));
    }
  });
  await once(server.listen(ports.tools, LOOPBACK), 'listening');
}
