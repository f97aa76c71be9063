import * as source from '@/functions/index';
import type { GoogleApi } from '@/scripts/support/google-api';

/** Every function of this release, as it describes itself to `firebase deploy`. */
export const EXPECTED = Object.entries(source).map(([name, { __endpoint: endpoint }]) => ({
  name,
  isTrigger: endpoint.eventTrigger !== undefined,
  secrets: Array.isArray(endpoint.secretEnvironmentVariables)
    ? endpoint.secretEnvironmentVariables.map(secret => secret.key)
    : [],
}));

interface CloudFunction {
  name: string;
  state: string;
  stateMessages?: { message: string }[];
  serviceConfig?: { service?: string; serviceAccountEmail?: string; ingressSettings?: string };
  eventTrigger?: { trigger?: string };
}

/** Those of this release's functions that the project has, in any region and state. */
export async function deployedFunctions(id: string, google: GoogleApi) {
  const address = `cloudfunctions/v2/projects/${id}/locations/-/functions`;
  return (await google.list<CloudFunction>(address, 'functions')).flatMap(found => {
    const [, , , region = '', , name] = found.name.split('/');
    const expected = EXPECTED.find(it => it.name === name);
    return expected ? { ...found, ...expected, region } : [];
  });
}

export const namesOf = (functions: { name: string }[], separator = ', ') =>
  functions.map(it => it.name).join(separator);

export const deleteFunctions = (id: string, functions: { name: string }[]) =>
  `npx firebase functions:delete ${namesOf(functions, ' ')} --project ${id} --force`;
