import { useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { useUpload } from '@/hooks/useUpload';
import { reportCalls } from '@/lib/contract/reports';
import { MIME } from '@/lib/media/file-types';
import type { Sample } from '@/lib/schemas/sample';

export function usePublish(sample: Sample, onPublished: () => void) {
  const { call } = useSession();
  const { toast } = useFeedback();
  const upload = useUpload('report', [MIME.pdf]);
  // As it was when the agent came here, so that a colleague's report is never replaced unseen.
  const [seenVersion] = useState(sample.report?.version ?? 0);
  const [doubts, setDoubts] = useState<Record<string, string>>({});
  const doubt = doubts[upload.picked?.path ?? ''] ?? null;

  /** Publishing a file again, with its doubt on screen, is the agent's word for it. */
  async function publish(reason: string | null) {
    if (!upload.picked) return;
    await upload.picked.sent();
    const { path } = upload.picked;
    const request = { sampleId: sample.id, path, seenVersion, reason, confirmed: doubt !== null };
    const answer = await call(reportCalls.publish, request);
    if (answer.doubt) return setDoubts({ [path]: answer.doubt });
    toast({
      title: seenVersion ? 'Corrected report published' : 'Report published',
      body: sample.code,
    });
    onPublished();
  }

  return { upload, pick: useAction(upload.pick), publish, doubt, correcting: seenVersion > 0 };
}
