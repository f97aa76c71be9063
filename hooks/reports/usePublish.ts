import { useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useUpload } from '@/hooks/media/useUpload';
import { useAction } from '@/hooks/useAction';
import { MIME } from '@/lib/media/file-types';
import { reportOf } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { draftReport, type ReportDraft } from '@/services/reports/publish';

export function usePublish(sample: Sample, onPublished: () => void) {
  const session = useSession();
  const { toast } = useFeedback();
  const upload = useUpload('report', [MIME.pdf]);
  // As it was when the agent came here, so that a colleague's report is never replaced unseen.
  const [seenVersion] = useState(reportOf(sample)?.version ?? 0);

  const [draft, setDraft] = useState<ReportDraft | null>(null);
  const [doubts, setDoubts] = useState<Record<string, string>>({});
  const doubt = doubts[upload.picked?.path ?? ''] ?? null;

  // Also true when the server's answer was lost, which another tap then fetches.
  const published = sample.parts.some(part => part.plainPath === upload.picked?.path);

  const pick = useAction(async () => {
    const picked = await upload.pick();
    if (picked) setDraft(draftReport(session, picked));
  });

  /** Publishing a file again, with its doubt on screen, is the agent's word for it. */
  async function publish(reason: string | null) {
    if (!upload.picked || !draft) return;
    const request = { sampleId: sample.id, seenVersion, reason, confirmed: doubt !== null };
    const answer = await draft.publish(request);
    if (answer.doubt) return setDoubts({ [upload.picked.path]: answer.doubt });
    toast({
      title: seenVersion ? 'Corrected report published' : 'Report published',
      body: sample.code,
    });

    onPublished();
  }

  return { upload, pick, publish, published, doubt, correcting: seenVersion > 0 };
}
