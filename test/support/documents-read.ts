import { delay } from 'es-toolkit/promise/delay';
import { onLog } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';

/** How many documents the server sends to the app's Firestore SDK during this work, by path. */
export async function documentsRead(work: () => Promise<unknown>, path = /./) {
  const print = console.log;
  let count = 0;
  // The SDK's debug log is the one place that shows every message that it receives.
  console.log = () => {};
  onLog(
    ({ message }) =>
      void (count += Number(
        /received/.test(message) && message.includes('documentChange') && path.test(message)
      ))
  );
  setLogLevel('debug');
  try {
    await work();
    await delay(1000);
  } finally {
    setLogLevel('silent');
    onLog(null);
    console.log = print;
  }
  return count;
}
