import { demoLetterhead } from '@/dev/demo/letterhead';
import { actorOf } from '@/functions/core/actor';
import { Operation } from '@/functions/core/operation';
import { storeFile } from '@/functions/media/files';
import { activateLetterhead, previewLetterhead } from '@/functions/reports/letterhead';
import { MIME } from '@/lib/media/file-types';
import type { Profile } from '@/lib/people/profile';
import { reportCalls } from '@/lib/reports/contract';

const preview = new Operation(reportCalls.previewLetterhead, previewLetterhead);
const activate = new Operation(reportCalls.activateLetterhead, activateLetterhead);

export async function addLetterhead(admin: Profile) {
  const actor = actorOf(admin);
  const imagePath = await storeFile('letterhead', admin.id, demoLetterhead(), MIME.png);
  const { previewPath } = await preview.run(actor, { imagePath });
  await activate.run(actor, { imagePath, previewPath });
}
