// react-native-background-actions' own JavaScript runs here, down to its native module.
import { delay } from 'es-toolkit/promise/delay';
import { AppRegistry, AppState, NativeModules, PermissionsAndroid, Platform } from 'react-native';

import { phoneCallAudio } from '@/adapters/calls';
import { createEmitter } from '@/lib/signal';

jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: async () => ({ release() {} }) },
}));
jest.mock('react-native-incall-manager', () => ({ start() {}, stop() {} }));
jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({
  AppRegistry: { registerHeadlessTask: jest.fn() },
}));

const service = { start: jest.fn(), stop: jest.fn(), addListener() {}, removeListeners() {} };
NativeModules.RNBackgroundActions = service;
const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
const appState = createEmitter();
AppState.addEventListener = (_, listener) => ({ remove: appState.subscribe(listener) });

function moveApp(state) {
  AppState.currentState = state;
  appState.emit(state);
}

/** What Android does once the service is in the foreground. */
const beginTask = () => AppRegistry.registerHeadlessTask.mock.lastCall[1]()();

async function startCall() {
  const audio = phoneCallAudio();
  await audio.start();
  return audio;
}

beforeEach(() => {
  jest.clearAllMocks();
  moveApp('active');
});

if (Platform.OS === 'ios') {
  test('a call needs no service, and no permission for a headset', async () => {
    (await startCall()).stop();
    expect(service.start).not.toHaveBeenCalled();
    expect(request).not.toHaveBeenCalled();
  });
} else {
  test('a service holds the microphone for as long as the call lasts', async () => {
    const audio = await startCall();
    expect(service.start.mock.calls).toEqual([
      [
        expect.objectContaining({
          foregroundServiceType: ['microphone'],
          taskIcon: { type: 'drawable', name: 'notification_icon' },
        }),
      ],
    ]);
    const task = beginTask();
    ['background', 'active', 'background'].forEach(moveApp);
    await delay(0);
    expect([service.start.mock.calls.length, service.stop.mock.calls.length]).toEqual([1, 0]);
    audio.stop();
    await task;
    expect(service.stop).toHaveBeenCalledTimes(1);
  });

  test('a call that ends at once stops its service only after that has begun', async () => {
    (await startCall()).stop();
    await delay(0);
    expect(service.stop).not.toHaveBeenCalled();
    await beginTask();
    expect(service.stop).toHaveBeenCalledTimes(1);
  });

  test('off screen, the service waits for the app to return, unless the call has ended', async () => {
    moveApp('background');
    (await startCall()).stop();
    const audio = await startCall();
    expect(service.start).not.toHaveBeenCalled();
    moveApp('active');
    expect(service.start).toHaveBeenCalledTimes(1);
    audio.stop();
  });

  test.each([
    [30, []],
    [31, [['android.permission.BLUETOOTH_CONNECT']]],
  ])(
    'at API level %i it asks for %j, and a refusal does not stop the call',
    async (level, asked) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
      (await startCall()).stop();
      expect(request.mock.calls).toEqual(asked);
      expect(service.start).toHaveBeenCalledTimes(1);
    }
  );
}
