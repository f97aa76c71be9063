import { retry } from 'es-toolkit/function/retry';

import { MINUTE } from '@/lib/time';

interface Access {
  originOf(service: string): string;
  token(): Promise<string>;
  quotaProject?: string;
  /** How long to wait after too many requests. */
  quotaWait?: number;
}

/** Reads Google's management APIs. An address is a service and a path, as in `run/v2/projects/…`. */
export function googleApi({ originOf, token, quotaProject, quotaWait = MINUTE / 2 }: Access) {
  async function sendOnce(address: string, body?: object) {
    const [service = '', ...path] = address.split('/');
    const response = await fetch([originOf(service), ...path].join('/'), {
      ...(body && { method: 'POST', body: JSON.stringify(body) }),
      headers: {
        Authorization: `Bearer ${await token()}`,
        'Content-Type': 'application/json',
        ...(quotaProject && { 'X-Goog-User-Project': quotaProject }),
      },
      signal: AbortSignal.timeout(MINUTE),
    });
    const answer = await response.json().catch(() => ({}));
    if (response.ok) return answer;
    const message = `${service} answered ${response.status}. ${answer.error?.message ?? ''}`.trim();
    throw Object.assign(new Error(message), { status: response.status });
  }

  // Quotas are by the minute, and a long log takes more pages than a minute allows.
  const send = (address: string, body?: object) =>
    retry(() => sendOnce(address, body), {
      retries: 4,
      delay: quotaWait,
      shouldRetry: error => (error as { status?: number }).status === 429,
    });

  return {
    /** With a body, the request is a POST. */
    get: <T>(address: string, body?: object): Promise<T> => send(address, body),

    /** Null if there is no such thing. */
    find: <T>(address: string): Promise<T | null> =>
      send(address).catch(error => (error.status === 404 ? null : Promise.reject(error))),

    /** The items under `field` on every page. A page can be empty and still have a next. */
    async list<T>(address: string, field: string, body?: object): Promise<T[]> {
      const items: T[] = [];
      for (let pageToken = ''; ;) {
        const query = `${address.includes('?') ? '&' : '?'}${new URLSearchParams({ pageToken })}`;
        const page = await (body || !pageToken
          ? send(address, body && { ...body, ...(pageToken && { pageToken }) })
          : send(address + query));
        items.push(...(page[field] ?? []));
        pageToken = page.nextPageToken;
        if (!pageToken) return items;
      }
    },
  };
}

export type GoogleApi = ReturnType<typeof googleApi>;
