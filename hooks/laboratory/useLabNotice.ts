import { zodResolver } from '@hookform/resolvers/zod';
import { endOfDay } from 'date-fns/endOfDay';
import { useForm } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { useFeedback, type Question } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { useLiveRow } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';
import { useSubmit } from '@/hooks/useSubmit';
import { LAB_NOTICE_ID, labNoticeFields, noticeAt, type LabNotice } from '@/lib/laboratory/notice';
import { labNoticesOf, postNotice, removeNotice } from '@/services/laboratory/notice';

const TAKE_DOWN: Question = {
  title: 'Take the notice down?',
  message: 'It leaves every client’s Samples screen.',
  verb: 'Take down',
  danger: true,
};

/** The laboratory's notice to all clients, for as long as it is up. */
export function useLabNotice() {
  const { row, ...state } = useLiveRow(labNoticesOf(useSession()), LAB_NOTICE_ID);
  return { ...state, notice: noticeAt(row, useNow()) };
}

export function useLabNoticeForm(notice: LabNotice | null, onDone: () => void) {
  const session = useSession();
  const { toast, confirm } = useFeedback();
  const tonight = endOfDay(useNow()).getTime();
  const form = useForm({
    resolver: zodResolver(labNoticeFields),
    defaultValues: { text: notice?.text ?? '', endsAt: notice?.endsAt ?? tonight },
  });
  const saving = useSubmit(form, async fields => {
    await postNotice(session, fields);
    onDone();
    toast({ title: 'Notice posted' });
  });
  const takeDown = useAction(async () => {
    if (!(await confirm(TAKE_DOWN))) return;
    await removeNotice(session);
    onDone();
    toast({ title: 'Notice taken down' });
  });
  return { form, takeDown, ...saving };
}
