import type { GoogleApi } from '@/scripts/support/google-api';
import type { Project } from '@/scripts/support/project';

export interface Fault {
  wrong: string;
  /** Commands or steps, in order. */
  mend: string[];
}

/** A check only reads. It resolves to null if it needs Google's APIs and the project has none. */
export type Check = (project: Project) => Promise<Fault[] | null>;

export const onGoogle =
  (check: (id: string, google: GoogleApi) => Promise<Fault[]>): Check =>
  async ({ id, google }) =>
    google && check(id, google);

/** One fault for all these, or none if there are none. */
export const faultFor = <T>(items: T[], describe: (items: T[]) => Fault): Fault[] =>
  items.length > 0 ? [describe(items)] : [];

export const deploy = (id: string, only: string) =>
  `npx firebase deploy --project ${id} --only ${only}`;

export const databaseOf = (id: string) => `firestore/v1/projects/${id}/databases/(default)`;
