import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useManifest } from '@/hooks/desk/useManifest';
import { useAction } from '@/hooks/useAction';
import { AppError } from '@/lib/errors';

const mockPorts = {
  newId: () => crypto.randomUUID(),
  keepAwake: () => () => {},
  device: {
    pick: { documents: async () => [{ uri: 'box', name: 'box.csv', size: 40 }] },
    files: { read: async () => new TextEncoder().encode('Barcode,Patient,Tests\nLV-1,Asha,CBC') },
  },
};
const mockCheckClock = jest.fn(async () => {});
jest.mock('@/contexts/AppContext', () => ({ usePorts: () => mockPorts }));
jest.mock('@/contexts/FeedbackContext', () => ({ useFeedback: () => ({ dismiss() {} }) }));
jest.mock('@/hooks/useShowError', () => ({ useShowError: () => () => {} }));
jest.mock('@/hooks/useDefaultNow', () => ({ useDefaultNow: () => mockCheckClock }));
jest.mock('@/hooks/menu/useMenu', () => ({ useMenuSearch() {} }));
jest.mock('@/hooks/desk/useSentManifest', () => ({ useSentManifest: () => ({ account: 'city' }) }));

// Seeing Node's Buffer, which a phone lacks, the library would ask Expo's decoder for UTF-16.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  globalThis.TextDecoder = jest.requireActual('node:util').TextDecoder;
  return jest.requireActual('@exodus/bytes/encoding-lite.js');
});

function start(hook) {
  jest.useFakeTimers();
  const client = new QueryClient();
  const wrapper = props => <QueryClientProvider client={client} {...props} />;
  return renderHook(hook, { wrapper }).result;
}

/** Does something, and lets all that it starts run as far as it can. */
const settled = step => act(() => [step(), jest.advanceTimersByTimeAsync(1000)][1]);

test('a retry keeps its request id, and a plan is never walked to learn that', async () => {
  const walked = jest.fn();
  const plan = Object.defineProperty({}, 'fresh', { enumerable: true, get: walked });
  const work = jest.fn().mockRejectedValue(new AppError('offline'));
  const action = start(() => useAction(work));

  for (const updates of [[1], [1], [2]]) await settled(() => action.current.run({ plan, updates }));
  const [first, retry, other] = work.mock.calls.map(([, requestId]) => requestId);
  expect(retry).toBe(first);
  expect(other).not.toBe(first);
  expect(walked).not.toHaveBeenCalled();
});

test('a slow Preview does not open on a file that was chosen after it', async () => {
  const adding = start(useManifest);
  await settled(() => adding.current.file.choose.run());
  let answer;
  mockCheckClock.mockReturnValueOnce(new Promise(resolve => (answer = resolve)));
  await settled(() => adding.current.preview());
  await settled(() => adding.current.file.choose.run());
  await settled(answer);
  expect(adding.current.box).toBeNull();

  await settled(() => adding.current.preview());
  expect(adding.current.box).toMatchObject({ clientAccountId: 'city' });
});
