import { httpsCallable, type Functions } from 'firebase/functions';

import { parseInput, type Call } from '@/lib/contract';
import { toAppError } from '@/lib/errors';
import { FORMAT } from '@/lib/format';

/** Calls an action of the server's. Bad input is refused here, before it costs a round trip. */
export const createCall =
  (functions: Functions): Call =>
  async (action, input) => {
    parseInput(action.input, input);
    try {
      const send = httpsCallable<unknown, never>(functions, action.subject);
      return (await send({ format: FORMAT, action: action.name, input })).data;
    } catch (error) {
      throw toAppError(error);
    }
  };
