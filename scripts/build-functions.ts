import { build } from 'esbuild';

import { FUNCTIONS_BUILD } from './support/functions-build';
import { main } from './support/processes';

main(() => build(FUNCTIONS_BUILD));
