import { functionMediaStore } from '@/adapters/function-media-store';
import { AppError } from '@/lib/errors';
import { MIME } from '@/lib/media/file-types';
import { mediaOf } from '@/services/session/session';
import { bareSession } from '@/test/support/bare-session';
import { newHandset } from '@/test/support/handset';

test('an upload keeps the screen on, and a small file that has failed goes again as a part', async () => {
  let holds = 0;
  const keepAwake = () => (holds++, () => holds--);
  const parts = [];
  const media = functionMediaStore({
    url: 'https://lab.example/media',
    sha256: async () => new ArrayBuffer(32),
    async fetch(_, { body }) {
      parts.push({ bytes: body.length, holds });
      return { ok: true, json: async () => ({ stored: true }) };
    },
  });
  // A link so slow that Android's ping gives up on any call that carries a file.
  async function call(_, { base64 }) {
    if (base64) throw new AppError('offline');
    return { missing: parts.length > 0 ? [] : [0], ticket: 'ticket' };
  }
  const store = mediaOf({
    ...bareSession({ ...newHandset(), media, keepAwake }, { id: 'priya' }),
    call,
  });
  const put = () =>
    store.put('chat/lakeview/priya/photo-0123456789', new Uint8Array(40_000), MIME.jpg);

  await expect(put()).rejects.toMatchObject({ kind: 'offline' });
  expect(holds).toBe(0);
  await put();
  expect(parts).toEqual([{ bytes: 40_000, holds: 1 }]);
  expect(holds).toBe(0);
});
