import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import type { Settings } from '@/config/settings';
import type { Ports } from '@/services/session/ports';

import { phoneCallAudio, ringPhone } from './calls';
import { phoneDevice } from './device';
import { openFirebase } from './firebase';
import { firestorePush } from './firestore-push';
import { functionMediaStore } from './function-media-store';
import { keepAwake } from './keep-awake';
import { phoneNetwork } from './phone-network';
import { createPhoneTray } from './phone-tray';
import { askServerTime } from './server-time';

export const phonePorts = ({ lab, firebase, mediaUrl, feedUrl, updateUrls }: Settings): Ports => ({
  lab,
  feedUrl,
  updateUrl: Platform.select(updateUrls),
  firebase: openFirebase(firebase, getReactNativePersistence(AsyncStorage)),
  storage: AsyncStorage,
  network: phoneNetwork,
  device: phoneDevice,
  tray: createPhoneTray(),
  keepAwake,
  newId: randomUUID,
  media: functionMediaStore({
    url: mediaUrl,
    fetch,
    sha256: bytes => digest(CryptoDigestAlgorithm.SHA256, bytes),
  }),
  serverTime: askServerTime,
  push: firestorePush,
  callAudio: phoneCallAudio,
  ring: ringPhone,
});
