import type { Ports } from './ports';

/** Keeps the screen on until the work has ended, since a phone suspends the app once it locks. */
export async function whileAwake<T>({ keepAwake }: Ports, work: Promise<T>): Promise<T> {
  const letSleep = keepAwake();
  try {
    return await work;
  } finally {
    letSleep();
  }
}
