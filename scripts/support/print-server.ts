import { once } from 'node:events';
import { createServer } from 'node:http';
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

/** Does for a browser what a phone does by itself: printing a page to a PDF. */
export async function servePrinting(ports: LocalPorts) {
  const server = createServer(async (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (request.url !== '/print') return response.writeHead(404).end();
    try {
      response.end(await printToPdf(await text(request)));
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  });
  await once(server.listen(ports.tools, LOOPBACK), 'listening');
}
