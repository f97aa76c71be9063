import { useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useUpload } from '@/hooks/media/useUpload';
import { useAction } from '@/hooks/useAction';
import { MIME } from '@/lib/media/file-types';
import type { Question } from '@/lib/reports/patient-check/doubt';
import { identityOf } from '@/lib/reports/patient-check/identity';
import { versionOf } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { draftReport, type ReportDraft } from '@/services/reports/publish';

export function usePublish(sample: Sample, onPublished: () => void) {
  const session = useSession();
  const { toast } = useFeedback();
  const upload = useUpload('report', [MIME.pdf]);
  // As it was when the agent came here, so that a colleague's report is never replaced unseen.
  const [seenVersion, setSeenVersion] = useState(versionOf(sample));

  const [draft, setDraft] = useState<ReportDraft | null>(null);
  const [doubts, setDoubts] = useState<Record<string, Question>>({});
  // A doubt is about one file and the sample as it was. It goes when either changes.
  const subject = [upload.picked?.path, identityOf(sample), versionOf(sample)].join();
  const doubt = doubts[subject] ?? null;

  // Also true when the server's answer was lost, which another tap then fetches.
  const published = sample.parts.some(part => part.plainPath === upload.picked?.path);

  const pick = useAction(async () => {
    const picked = await upload.pick();
    if (picked) setDraft(draftReport(session, picked));
  });

  /** Publishing a file again, with its doubt on screen, is the agent's word for it. */
  async function publish(reason: string | null) {
    if (!upload.picked || !draft) return;
    const request = { sampleId: sample.id, seenVersion, reason, vouchedFor: doubt?.key ?? null };
    const answer = await draft.publish(request);
    if (answer.doubt) return setDoubts({ [subject]: answer.doubt });
    toast({
      title: seenVersion ? 'Corrected report published' : 'Report published',
      body: sample.code,
    });

    onPublished();
  }

  return {
    upload,
    pick,
    publish,
    published,
    doubt,
    correcting: seenVersion > 0,
    /** A colleague has published since the agent came here. */
    overtaken: !published && versionOf(sample) !== seenVersion,
    correctTheirs: () => setSeenVersion(versionOf(sample)),
  };
}
