import type { Environment } from './settings';

// Expo fills these in as it bundles, and only where each is spelled out in full.
export const environment: Environment = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FIREBASE_REGION: process.env.EXPO_PUBLIC_FIREBASE_REGION,
  EXPO_PUBLIC_MEDIA_URL: process.env.EXPO_PUBLIC_MEDIA_URL,
  EXPO_PUBLIC_LAB_NAME: process.env.EXPO_PUBLIC_LAB_NAME,
  EXPO_PUBLIC_LAB_PHONE: process.env.EXPO_PUBLIC_LAB_PHONE,
  EXPO_PUBLIC_LAB_EMAIL: process.env.EXPO_PUBLIC_LAB_EMAIL,
};
