import { rulesProbePath } from '@/lib/format';

/** Whether the project's rules are those of a format. The Admin SDK is above the rules, so cannot ask. */
export async function hasRulesFor(project: string, format: number): Promise<boolean> {
  const emulator = process.env.FIRESTORE_EMULATOR_HOST;
  const origin = emulator ? `http://${emulator}` : 'https://firestore.googleapis.com';
  const documents = `${origin}/v1/projects/${project}/databases/(default)/documents`;
  const { status } = await fetch(`${documents}/${rulesProbePath(format)}`);
  if (status !== 403 && status !== 404) throw new Error(`Firestore answered with ${status}.`);
  return status === 404;
}
