// InCallManager's own JavaScript runs here, so these are the calls that reach its native side.
import { delay } from 'es-toolkit/promise/delay';
import { AppState, NativeModules, Platform } from 'react-native';

import { phoneCallAudio, ringPhone } from '@/adapters/calls';
import { keepAwake } from '@/adapters/keep-awake';
import { createEmitter } from '@/lib/signal';

const mockWebRtc = { loaded: false, getUserMedia: jest.fn(), Peer: jest.fn() };
jest.mock('react-native-webrtc', () => {
  mockWebRtc.loaded = true;
  return { mediaDevices: mockWebRtc, RTCPeerConnection: mockWebRtc.Peer };
});

jest.mock('react-native-background-actions', () => ({ start: async () => {} }));

const mockAwake = [];
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => mockAwake.push('on'),
  deactivateKeepAwake: async () => mockAwake.push('off'),
}));

const sent = [];
const findManager = jest.fn(
  () =>
    new Proxy(
      {},
      {
        get:
          (_, method) =>
          (...args) =>
            void sent.push([method, ...args]),
      }
    )
);
Object.defineProperty(NativeModules, 'InCallManager', { get: findManager });
const taken = () => sent.splice(0);

let track, microphone, peer;
beforeEach(() => {
  taken();
  track = { enabled: true };
  microphone = { getTracks: () => [track], release: jest.fn() };
  peer = {
    signalingState: 'stable',
    addTrack: jest.fn(),
    createAnswer: async () => ({ sdp: 'answer' }),
    createOffer: jest.fn(async () => ({ sdp: `offer ${peer.createOffer.mock.calls.length}` })),
    setLocalDescription: async () => void (peer.signalingState = 'have-local-offer'),
    setRemoteDescription: jest.fn(async () => void (peer.signalingState = 'stable')),
    addIceCandidate: jest.fn(),
    close: jest.fn(),
  };
  mockWebRtc.getUserMedia.mockResolvedValue(microphone);
  mockWebRtc.Peer.mockImplementation(() => peer);
});
afterEach(() => jest.useRealTimers());

async function calling(iceServers = [], outgoing = true) {
  jest.useFakeTimers();
  const audio = phoneCallAudio();
  const { emit, subscribe } = createEmitter();
  const link = { outgoing, iceServers, send: jest.fn(), onReceive: subscribe };
  await audio.start();
  taken();
  audio.connect(link);
  await jest.advanceTimersByTimeAsync(0);
  const receive = handshake => [emit(handshake), jest.advanceTimersByTimeAsync(0)][1];
  return { audio, link, receive };
}

test('neither library runs before a call needs it', () => {
  phoneCallAudio();
  expect(mockWebRtc.loaded).toBe(false);
  expect(findManager).not.toHaveBeenCalled();
});

test('a call starts on the earpiece, goes to the loudspeaker and back, and frees both', async () => {
  const audio = phoneCallAudio();
  await audio.start();
  expect(mockWebRtc.getUserMedia).toHaveBeenLastCalledWith({ audio: true });
  expect(taken()).toEqual([['start', 'audio', true, '']]);
  audio.setSpeaker(true);
  expect(taken()).toEqual([['setForceSpeakerphoneOn', 1], ['stopProximitySensor']]);
  audio.setSpeaker(false);
  expect(taken()).toEqual([['setForceSpeakerphoneOn', 0], ['startProximitySensor']]);

  // InCallManager's own mute does nothing on iOS.
  audio.mute(true);
  expect(track.enabled).toBe(false);
  audio.stop();
  audio.stop();
  expect(taken()).toEqual([['stop', '']]);
  expect(microphone.release).toHaveBeenCalledTimes(1);
});

test('a long job takes the screen back after a call, unless it has ended too', async () => {
  const letSleep = keepAwake();
  (await calling()).audio.stop();
  await jest.advanceTimersByTimeAsync(5000);
  expect(mockAwake.splice(0)).toEqual(['on', 'off', 'on']);

  (await calling()).audio.stop();
  letSleep();
  await jest.advanceTimersByTimeAsync(5000);
  expect(mockAwake).toEqual(['off']);
});

test('a refused microphone is explained, and leaves the sound alone', async () => {
  mockWebRtc.getUserMedia.mockRejectedValue({ name: 'SecurityError' });
  const audio = phoneCallAudio();
  await expect(audio.start()).rejects.toMatchObject({
    kind: 'denied',
    message: expect.stringContaining('microphone'),
  });
  audio.stop();
  expect(taken()).toEqual([]);
});

test('the caller hears a tone until the answer, and takes each address once', async () => {
  const iceServers = [{ urls: ['turn:turn.lab.example'], username: 'a', credential: 'b' }];
  const { audio, receive } = await calling(iceServers);
  expect(mockWebRtc.Peer).toHaveBeenLastCalledWith({ iceServers });
  expect(taken()).toEqual([['startRingback', '_DTMF_']]);
  await receive({ sdp: 'answer', candidates: ['first'] });
  expect(taken()).toEqual([['stopRingback']]);
  await receive({ sdp: 'answer', candidates: ['first', 'second'] });
  expect(peer.setRemoteDescription.mock.calls).toEqual([[{ type: 'answer', sdp: 'answer' }]]);
  expect(peer.addIceCandidate.mock.calls.map(([it]) => it.candidate)).toEqual(['first', 'second']);
  audio.stop();
  expect(peer.close).toHaveBeenCalled();
});

test('an answer goes out with its first address', async () => {
  const { audio, link, receive } = await calling([], false);
  await receive({ sdp: 'offer', candidates: [] });
  peer.onicecandidate({ candidate: { candidate: 'here' } });
  expect(link.send.mock.calls).toEqual([[{ sdp: 'answer', candidates: ['here'] }]]);
  audio.stop();
});

test('after a drop the caller offers again, once for each answer', async () => {
  const { audio, link, receive } = await calling();
  await receive({ sdp: 'answer', candidates: [] });
  peer.connectionState = 'disconnected';
  await jest.advanceTimersByTimeAsync(15_000);
  expect(peer.createOffer).toHaveBeenLastCalledWith({ iceRestart: true });
  expect(link.send.mock.calls.map(([it]) => it.sdp)).toEqual(['offer 1', 'offer 2']);
  audio.stop();
});

test('the ringtone stops, even if told to before its library has loaded', async () => {
  ringPhone()();
  await delay(0);
  expect(taken()).toEqual([
    Platform.OS === 'ios'
      ? ['startRingtone', '_DEFAULT_', 'default']
      : ['startRingtoneWithVibration', '_DEFAULT_', 45, expect.any(Array)],
    ['stopRingtone'],
  ]);
});

test('a ring waits for the screen, and locking the phone silences it for good', async () => {
  const changes = createEmitter();
  AppState.addEventListener = (_, listener) => ({ remove: changes.subscribe(listener) });
  async function move(state) {
    AppState.currentState = state;
    changes.emit(state);
    await delay(0);
    return taken().map(([method]) => method.replace('WithVibration', ''));
  }
  await move('background');
  const stop = ringPhone();
  expect(await move('background')).toEqual([]);
  expect(await move('active')).toEqual(['startRingtone']);
  expect(await move('inactive')).toEqual([]);
  expect(await move('background')).toEqual(['stopRingtone']);
  expect(await move('active')).toEqual([]);

  // A second stop could silence the next call.
  stop();
  expect(await move('background')).toEqual([]);
  ringPhone()();
  expect(await move('active')).toEqual([]);
});
