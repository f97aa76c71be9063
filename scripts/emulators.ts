import { TEST_PORT } from '@/dev/addresses';

import { localPorts } from './support/emulator-env';
import { startEmulators } from './support/emulators';
import { main, untilInterrupted } from './support/processes';

main(async () => {
  await startEmulators(localPorts(TEST_PORT), {
    watch: true,
    functionsEntry: 'bench/functions.ts',
  });
  console.log('Ready. Tests and benchmarks use these emulators until you press Ctrl-C.');
  await untilInterrupted();
});
