import { onRequest } from 'firebase-functions/https';

import { checkCaller, canAccessAccount } from '@/functions/core/caller';
import { serve, toHttpsError } from '@/functions/core/serve';
import { mediaSigningKey, region } from '@/functions/core/settings';
import { AppError } from '@/lib/errors';
import { mediaCalls } from '@/lib/media/contract';
import { TICKET_HEADER } from '@/lib/media/links';
import { parseMediaPath } from '@/lib/media/paths';

import { claimIfSent, fileGone, fileRef, readBytes, readyFile, removeFile } from './files';
import { issueTicket, readTicket } from './tickets';
import { receivePart, upload } from './upload';

const actions = serve(mediaCalls, {
  upload,

  async link({ path }, user) {
    const { clientAccountId, size } = await readyFile(path);
    if (!canAccessAccount(user, clientAccountId)) throw fileGone();
    return { ticket: issueTicket({ method: 'GET', path, size, user }) };
  },

  async remove({ path }, caller) {
    if (parseMediaPath(path).uploaderId !== caller.id) throw new AppError('forbidden');
    const record = await fileRef(path).get();
    if (record.get('path') !== path) return;
    if (record.get('expiresAt') === null || (await claimIfSent(record)))
      throw new AppError('forbidden');
    await removeFile(path);
  },
});

/** Calls and signed links share one function, so that opening a file meets one cold start. */
export const media = onRequest(
  // A slow phone holds its place for as long as its file takes, so this has more instances.
  {
    region,
    secrets: [mediaSigningKey],
    cors: true,
    memory: '1GiB',
    concurrency: 16,
    maxInstances: 30,
  },
  async (request, response) => {
    if (request.method === 'POST') return actions(request, response);
    response.set({ 'Cache-Control': 'private, no-store', 'X-Content-Type-Options': 'nosniff' });
    try {
      const grant = readTicket(request.get(TICKET_HEADER), request.method);
      if (grant.method === 'PUT') {
        await checkCaller(grant.user);
        const bytes = request.rawBody ?? Buffer.of();
        response.json({ stored: await receivePart(grant, Number(request.query.part), bytes) });
        return;
      }
      // Checked again on each use: the report may have been replaced, or the user locked out.
      const [file, caller, bytes] = await Promise.all([
        readyFile(grant.path),
        checkCaller(grant.user),
        readBytes(grant),
      ]);
      if (!canAccessAccount(caller, file.clientAccountId)) throw fileGone();
      response.attachment().type(file.mime).set('Content-Length', String(file.size)).end(bytes);
    } catch (error) {
      const { httpErrorCode, details } = toHttpsError(error, {});
      response.status(httpErrorCode.status).json({ details });
    }
  }
);
