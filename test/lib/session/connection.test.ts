import { enableNetwork } from 'firebase/firestore';

import { createConnection } from '@/services/session/connection';
import { createMirror } from '@/services/storage/mirror';
import { newHandset } from '@/test/support/handset';

jest.mock('firebase/firestore', () => ({
  disableNetwork: async () => {},
  enableNetwork: jest.fn(),
}));
jest.useFakeTimers();

test('a listener that is never answered restarts the connection, less often each time', async () => {
  const { network, storage } = newHandset();
  const connection = createConnection(network, {}, createMirror(storage, 'priya'));
  const restartsAfter = async seconds => {
    await jest.advanceTimersByTimeAsync(seconds * 1000);
    return enableNetwork.mock.calls.length;
  };
  const listener = {};
  connection.awaitingServer(listener);
  expect([await restartsAfter(18), await restartsAfter(1), await restartsAfter(60)]).toEqual([
    0, 1, 2,
  ]);
  connection.heardFromServer(listener);
  expect([connection.offline.get(), await restartsAfter(3600)]).toEqual([false, 2]);
});
