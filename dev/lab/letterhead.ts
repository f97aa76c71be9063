import { demoLetterhead } from '@/dev/demo/letterhead';
import { storeFile } from '@/functions/media/files';
import { activateLetterhead, previewLetterhead } from '@/functions/reports/letterhead';
import { MIME } from '@/lib/media/file-types';
import type { Profile } from '@/lib/people/profile';

export async function addLetterhead(admin: Profile) {
  const imagePath = await storeFile('letterhead', admin.id, demoLetterhead(), MIME.png);
  await activateLetterhead(
    { imagePath, ...(await previewLetterhead({ imagePath }, admin)) },
    admin
  );
}
