import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { LOOPBACK } from '@/dev/addresses';
import { batchSchema, heartbeatSchema, ITEM_KINDS } from '@/lib/feed/protocol';

function itemsOf(path, headers, body) {
  if (path === 'batch') {
    const { items } = batchSchema.parse(JSON.parse(body));
    return items.map(({ base64, ...item }) => ({ ...item, bytes: Buffer.from(base64, 'base64') }));
  }
  const fileName = headers['x-file-name'] && decodeURIComponent(headers['x-file-name']);
  const ageMs = Number(headers['x-age-ms']);
  return ITEM_KINDS.includes(path) ? [{ kind: path, fileName, ageMs, bytes: body }] : [];
}

/**
 * The feed function's protocol and nothing behind it. `spoil(items, path)` may give
 * `{ status, headers, body }` to answer with instead, or 'lose' to store and not answer.
 */
export async function openFeedStandIn() {
  const feed = {
    key: 'stand-in-key-7f3a9c',
    items: [],
    /** How many items each request that was stored held. */
    batches: [],
    heartbeats: [],
    orders: [],
    spoil: () => null,
    store: items => feed.items.push(...items),
    texts: () => feed.items.map(({ bytes }) => bytes.toString()),
  };

  const server = createServer(async (request, response) => {
    const body = await buffer(request).catch(() => null);
    if (!body) return;
    if (request.headers.authorization !== `Bearer ${feed.key}`)
      return response.writeHead(401).end();
    const path = request.url.replace('/feed/', '');
    const items = itemsOf(path, request.headers, body);
    const spoilt = await feed.spoil(items, path);
    if (spoilt?.status) return response.writeHead(spoilt.status, spoilt.headers).end(spoilt.body);

    feed.store(items);
    if (items.length > 0) feed.batches.push(items.length);
    if (path === 'heartbeat') feed.heartbeats.push(heartbeatSchema.loose().parse(JSON.parse(body)));
    if (path === 'orders/taken') {
      feed.orders = feed.orders.filter(({ id }) => !JSON.parse(body).ids.includes(id));
    }
    if (spoilt === 'lose') return response.destroy();
    response.end(JSON.stringify(path === 'orders' ? { orders: feed.orders } : {}));
  });
  await once(server.listen(0, LOOPBACK), 'listening');

  return Object.assign(feed, {
    url: `http://${LOOPBACK}:${server.address().port}/feed`,
    close: () => server.close().closeAllConnections(),
  });
}
