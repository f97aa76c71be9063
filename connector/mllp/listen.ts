import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { BlockList, createServer, isIPv6, type AddressInfo, type Socket } from 'node:net';
import { createServer as createTlsServer } from 'node:tls';

import type { Context } from '../context';
import { causeOf, failedTo } from '../problem';
import type { MllpSettings } from '../settings/settings';
import type { Spool } from '../spool';

import { receive } from './receive';

const MAX_CONNECTIONS = 50;
/** A sender may close its half of the connection, and still wait for its acknowledgements. */
const OPTIONS = { allowHalfOpen: true };

const familyOf = (address: string) => (isIPv6(address) ? 'ipv6' : 'ipv4');

/** Takes HL7 messages over MLLP into the spool. */
export async function listen(settings: MllpSettings, spool: Spool, context: Context) {
  const { host, tls, senders } = settings;
  const { log } = context;
  const allowed = new BlockList();
  for (const sender of senders) allowed.addAddress(sender, familyOf(sender));
  const open = new Map<Socket, Promise<unknown>>();

  function accept(socket: Socket) {
    const from = socket.remoteAddress ?? '';
    // `receive` learns of an error by reading.
    socket.on('error', () => {});
    if (senders.length > 0 && !allowed.check(from, familyOf(from))) {
      log(`${from} was turned away, since it is not in MLLP_SENDERS.`);
      return void socket.destroy();
    }
    const ended = receive(socket, spool, context).then(() => open.delete(socket));
    open.set(socket, ended);
  }

  async function secureServer(files: NonNullable<typeof tls>) {
    const [cert, key] = await Promise.all([readFile(files.cert), readFile(files.key)]);
    return createTlsServer({ ...OPTIONS, cert, key }, accept).on(
      'tlsClientError',
      (error, socket) => {
        log(`A connection did not get through TLS: ${causeOf(error)}.`);
        socket.destroy();
      }
    );
  }

  const server = tls
    ? await secureServer(tls).catch(failedTo('use MLLP_TLS_CERT and MLLP_TLS_KEY'))
    : createServer(OPTIONS, accept);
  server.maxConnections = MAX_CONNECTIONS;
  await once(server.listen(settings.port, host), 'listening').catch(
    failedTo(`listen on ${host}, port ${settings.port}`)
  );
  server.on('error', error => log(`A connection could not be taken: ${causeOf(error)}.`));
  server.on('drop', () => log(`A connection was turned away: ${MAX_CONNECTIONS} are open.`));
  const { address, port } = server.address() as AddressInfo;
  log(`Listening for HL7 on ${address}, port ${port}${tls ? ', with TLS' : ''}.`);

  return {
    port,
    async close() {
      server.close();
      for (const socket of open.keys()) socket.destroy();
      await Promise.all(open.values());
    },
  };
}
