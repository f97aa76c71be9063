import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { LOOPBACK } from '@/dev/addresses';
import { googleApi } from '@/scripts/support/google-api';

/**
 * Google's management APIs on loopback. `answers` holds each address's JSON, or a function of the
 * request that gives it. A number is an error's status, and any other address is not found.
 */
export async function standInForGoogle() {
  const standIn = { answers: {} };
  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, `http://${LOOPBACK}`);
    const input =
      request.method === 'POST' ? await json(request) : Object.fromEntries(searchParams);
    const { authorization, 'x-goog-user-project': quota } = request.headers;
    const known =
      authorization === 'Bearer token' && quota ? standIn.answers[pathname.slice(1)] : 401;
    const answer = (typeof known === 'function' ? known(input) : known) ?? 404;
    const failed = typeof answer === 'number';
    response.writeHead(failed ? answer : 200);
    response.end(JSON.stringify(failed ? { error: { message: 'Refused.' } } : answer));
  }).listen(0, LOOPBACK);
  await once(server, 'listening');

  return Object.assign(standIn, {
    google: googleApi({
      originOf: service => `http://${LOOPBACK}:${server.address().port}/${service}`,
      token: async () => 'token',
      quotaProject: 'quota',
      quotaWait: 0,
    }),
    close() {
      server.close();
      server.closeAllConnections();
    },
  });
}

/** A list that comes as an empty page, and then two more. */
export const inPages =
  (field, items) =>
  ({ pageToken }) =>
    ({
      first: { nextPageToken: 'second' },
      second: { [field]: items.slice(0, 1), nextPageToken: 'third' },
      third: { [field]: items.slice(1) },
    })[pageToken ?? 'first'];
