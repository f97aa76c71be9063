// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { CHAT_PACKAGES } from './constants/chat-apps';
import { PALETTES } from './constants/colors';

const { light, dark } = PALETTES;

/** Each laboratory publishes the app under an id of its own. */
const APP_ID = process.env.VIALINE_APP_ID || 'com.example.vialine';
const BUILD_NUMBER = process.env.VIALINE_BUILD_NUMBER || '1';

const PERMISSION_TEXTS = {
  NSCameraUsageDescription:
    'Vialine uses the camera to scan sample barcodes and to take photos for a chat.',
  NSMicrophoneUsageDescription: 'Vialine uses the microphone during support calls.',
  NSPhotoLibraryUsageDescription: 'Vialine attaches the photos that you choose to a chat.',
  NSPhotoLibraryAddUsageDescription: 'Vialine saves a photo from a chat when you ask it to.',
  NSLocalNetworkUsageDescription:
    'Vialine connects a call directly when both phones are on the same network.',
};

const androidPermissions = (...names: string[]) => names.map(name => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Vialine',
  slug: 'vialine',
  scheme: 'vialine',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  primaryColor: light.action,
  experiments: { typedRoutes: true },

  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    infoPlist: {
      ...PERMISSION_TEXTS,
      // A call goes on while the screen is off.
      UIBackgroundModes: ['audio'],
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },

  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: light['deep-mid'],
    },
    permissions: androidPermissions(
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH_CONNECT',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK'
    ),
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      ...androidPermissions('ACCESS_WIFI_STATE', 'SYSTEM_ALERT_WINDOW'),
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },

  plugins: [
    // The first plugin's changes are applied last, so these have the final word over the libraries'.
    './plugins/without-remote-push.ts',
    './plugins/without-device-transfer.ts',
    './plugins/with-call-service.ts',
    './plugins/with-http-timeouts.ts',
    './plugins/with-xcode-check.ts',
    [
      './plugins/with-config-changes.ts',
      // Not 'density': React Native leaves what it has already drawn at the old display size.
      [
        // A keyboard-type scanner counts as a keyboard with arrow keys.
        ...['keyboard', 'keyboardHidden', 'navigation', 'touchscreen'],
        ...['fontScale', 'fontWeightAdjustment', 'locale', 'layoutDirection'],
        // A change of SIM, of screen, or of the wallpaper's colours.
        ...['mcc', 'mnc', 'colorMode', 'assetsPaths'],
      ],
    ],
    ['./plugins/with-async-storage-size.ts', { megabytes: 64 }],
    [
      './plugins/with-old-android-permissions.ts',
      {
        // Saving to Downloads, with no patient's name in a notification, up to Android 9.
        READ_EXTERNAL_STORAGE: 28,
        WRITE_EXTERNAL_STORAGE: 28,
        DOWNLOAD_WITHOUT_NOTIFICATION: 28,
        // A headset in a call, up to Android 11.
        BLUETOOTH: 30,
      },
    ],
    // A release would otherwise open the router's developer page at vialine://_sitemap.
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    'expo-camera',
    'expo-image-picker',
    [
      'expo-build-properties',
      {
        android: {
          usesCleartextTraffic: false,
          manifestQueries: { package: Object.values(CHAT_PACKAGES) },
        },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: light.action }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: light['deep-mid'],
        dark: { image: './assets/splash.png', backgroundColor: dark.page },
      },
    ],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    '@config-plugins/react-native-webrtc',
  ],
};

export default config;
