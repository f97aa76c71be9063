import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useUpload } from '@/hooks/media/useUpload';
import { useAction } from '@/hooks/useAction';
import { MIME } from '@/lib/media/file-types';
import {
  activeLetterhead,
  activateLetterhead,
  previewLetterhead,
} from '@/services/reports/letterhead';

export function useActiveLetterhead() {
  const session = useSession();
  return useQuery({ queryKey: ['letterhead'], queryFn: () => activeLetterhead(session) });
}

/** A new letterhead is previewed on a specimen report, and used only once the admin says so. */
export function useLetterheadDraft() {
  const session = useSession();
  const { toast } = useFeedback();
  const { refetch } = useActiveLetterhead();
  const upload = useUpload('letterhead', [MIME.png, MIME.jpg]);
  const [draft, setDraft] = useState<{ imagePath: string; previewPath: string } | null>(null);

  const choose = useAction(async () => {
    upload.clear();
    const image = await upload.pick();
    if (!image) return;
    await image.sent();
    setDraft(await previewLetterhead(session, image.path));
  });

  const activate = useAction(async () => {
    if (!draft) return;
    await activateLetterhead(session, draft);
    await refetch();
    setDraft(null);
    toast({ title: 'Letterhead saved', body: 'It goes on reports published from now on.' });
  });

  return {
    draft,
    choose,
    activate,
    progress: choose.busy && upload.picked ? upload.fraction : null,
  };
}
