import { TEST_PORT } from '@/dev/addresses';
import { localPorts, pointAtEmulators } from '@/scripts/support/emulator-env';

pointAtEmulators(localPorts(TEST_PORT));
