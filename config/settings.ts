import { z } from 'zod';

const text = z.string('is missing').trim().min(1, 'is missing');
const optionalAddress = z
  .url({ protocol: /^https$/, error: 'must start with https://' })
  .optional();

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: text,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: text,
  EXPO_PUBLIC_FIREBASE_APP_ID: text,
  // Firebase would take a web address here too, and with it an unencrypted one.
  EXPO_PUBLIC_FIREBASE_REGION: text.pipe(
    z.string().regex(/^[a-z]+-[a-z]+\d+$/, 'must be a region such as asia-south1')
  ),
  EXPO_PUBLIC_MEDIA_URL: optionalAddress,
  EXPO_PUBLIC_ANDROID_UPDATE_URL: optionalAddress,
  EXPO_PUBLIC_IOS_UPDATE_URL: optionalAddress,
  EXPO_PUBLIC_LAB_NAME: text,
  EXPO_PUBLIC_LAB_PHONE: text.pipe(z.string().regex(/^\+?[\d ()-]{6,}$/, 'must be a phone number')),
  EXPO_PUBLIC_LAB_EMAIL: text.pipe(z.email('must be an email address')),
});

export type Environment = Partial<Record<keyof typeof environmentSchema.shape, string>>;

export function readSettings(environment: Environment) {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (!data) {
    const problems = error.issues.map(issue => `${issue.path.join()} ${issue.message}`);
    throw new Error(`Vialine is not set up: ${problems.join('; ')}. See .env.example.`);
  }
  const projectId = data.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const region = data.EXPO_PUBLIC_FIREBASE_REGION;
  return {
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
      projectId,
      region,
    },
    feedUrl: `https://${region}-${projectId}.cloudfunctions.net/feed`,
    mediaUrl:
      data.EXPO_PUBLIC_MEDIA_URL ?? `https://${region}-${projectId}.cloudfunctions.net/media`,
    updateUrls: {
      android: data.EXPO_PUBLIC_ANDROID_UPDATE_URL,
      ios: data.EXPO_PUBLIC_IOS_UPDATE_URL,
    },
    lab: {
      name: data.EXPO_PUBLIC_LAB_NAME,
      phone: data.EXPO_PUBLIC_LAB_PHONE,
      email: data.EXPO_PUBLIC_LAB_EMAIL,
    },
  };
}

export type Settings = ReturnType<typeof readSettings>;
