import { defineSecret, defineString } from 'firebase-functions/params';

export const region = defineString('REGION', {
  default: 'asia-south1',
  description: 'Where the functions run. Choose the region of your Firestore database.',
});

export const mediaSigningKey = defineSecret('MEDIA_SIGNING_KEY');
