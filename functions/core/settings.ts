import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

// Bounds what a flood of requests can cost. Every function takes its region from this file, so
// this runs before any is defined.
setGlobalOptions({ maxInstances: 10 });

export const region = defineString('REGION', {
  default: 'asia-south1',
  description: 'Where the functions run. Choose the region of your Firestore database.',
});

export const mediaSigningKey = defineSecret('MEDIA_SIGNING_KEY');

export const iceServerUrls = defineString('ICE_SERVER_URLS', {
  default: '',
  description: 'The turn: and turns: addresses of your relay for calls, separated by commas.',
});

export const turnSecret = defineSecret('TURN_SECRET');
