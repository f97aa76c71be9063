import type { ServerResponse } from 'node:http';

import { delay } from 'es-toolkit/promise/delay';

import { onceUnlessFailed } from '@/lib/promises';

import { startLabSystem } from './lab-system';

/** Long enough to see each step arrive on the client's phone. */
const STEP_MS = 4000;

const labSystem = onceUnlessFailed(() => startLabSystem('Lakeview Collection Centre'));

/** Answers the demo page's button with a line for each step, as it happens. */
export async function workPretendSample(response: ServerResponse) {
  const { workSample } = await labSystem();
  // A browser holds back plain text until it has seen enough to guess its type.
  response.writeHead(200, { 'Content-Type': 'text/plain', 'X-Content-Type-Options': 'nosniff' });
  for await (const step of workSample()) {
    response.write(`${step}\n`);
    await delay(STEP_MS);
  }
  response.end();
}
