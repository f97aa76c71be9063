import { ACT_LOG_MESSAGE, datedActSchema, type DatedAct } from '@/lib/lasting-act';

import type { Project } from './project';

/** The acts that the project's functions have logged since a time. */
export async function readActLog({ id, google }: Project, since: number): Promise<DatedAct[]> {
  if (!google) throw new Error('The emulators keep no log that can be searched.');
  const entries = await google.list<{ jsonPayload: { act?: unknown } }>(
    'logging/v2/entries:list',
    'entries',
    {
      resourceNames: [`projects/${id}`],
      filter: [
        'resource.type="cloud_run_revision"',
        `jsonPayload.message="${ACT_LOG_MESSAGE}"`,
        `timestamp>="${new Date(since).toISOString()}"`,
      ].join(' AND '),
      pageSize: 1000,
    }
  );
  return entries.map(({ jsonPayload }) => {
    const { data } = datedActSchema.safeParse(jsonPayload.act);
    if (!data) throw new Error(`This release cannot read ${JSON.stringify(jsonPayload.act)}.`);
    return data;
  });
}
