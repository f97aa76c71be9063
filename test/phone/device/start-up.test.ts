const mockLoaded = jest.fn();

jest.mock('expo-camera', () => mockLoaded('camera'));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-print', () => mockLoaded('print'));
jest.mock('react-native-pdf', () => mockLoaded('PDF'));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-share', () => ({}));

test('no camera, print or PDF code runs at start-up', async () => {
  await import('@/adapters/device');
  expect(mockLoaded).not.toHaveBeenCalled();

  await import('@/adapters/device/print');
  expect(mockLoaded.mock.calls).toEqual([['print']]);
});
