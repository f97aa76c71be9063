import { audit } from '@/functions/core/audit';
import { db, serverTime } from '@/functions/core/firestore';
import { serve, type Handler } from '@/functions/core/serve';
import { AppError } from '@/lib/errors';
import { LAB_NOTICE_ID, labNoticeCalls, MOST_NOTICE_DAYS } from '@/lib/laboratory/notice';
import type { User } from '@/lib/people/profile';
import { DAY } from '@/lib/time';

const writeNotice = (text: string, endsAt: number, caller: User, summary: string) =>
  db.runTransaction(async tx => {
    const stored = await tx.get(db.collection('labNotices').doc(LAB_NOTICE_ID));
    const storedEnd = stored.get('endsAt')?.toMillis() ?? 0;
    if ((stored.get('text') ?? '') === text && storedEnd === endsAt) return;
    tx.set(stored.ref, { text, endsAt: new Date(endsAt), updatedAt: serverTime() });
    audit(tx, { actorId: caller.id, subject: 'notice', targetId: null, summary });
  });

export const postNotice: Handler<typeof labNoticeCalls.postNotice> = async (notice, caller) => {
  const daysLeft = (notice.endsAt - Date.now()) / DAY;
  if (daysLeft <= 0 || daysLeft > MOST_NOTICE_DAYS + 1) {
    const message = `Choose today or one of the next ${MOST_NOTICE_DAYS} days.`;
    throw new AppError('invalid', message, 'endsAt');
  }
  await writeNotice(notice.text, notice.endsAt, caller, 'Posted a notice to all clients');
};

const removeNotice: Handler<typeof labNoticeCalls.removeNotice> = (_, caller) =>
  writeNotice('', 0, caller, 'Took down the notice to clients');

export const labNotice = serve(labNoticeCalls, { postNotice, removeNotice });
