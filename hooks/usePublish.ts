import { useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { reportCalls } from '@/lib/contract/reports';
import { MIME } from '@/lib/media/file-types';
import type { Sample } from '@/lib/schemas/sample';

import { useAction } from './useAction';
import { useUpload } from './useUpload';

export function usePublish(sample: Sample, onPublished: () => void) {
  const { call } = useSession();
  const { confirm, toast } = useFeedback();
  const upload = useUpload('report', [MIME.pdf]);
  // As it was when the agent came here, so that a colleague's report is never replaced unseen.
  const [seenVersion] = useState(sample.report?.version ?? 0);

  const vouch = (doubt: string) =>
    confirm({
      title: `Is this ${sample.patientName}'s report?`,
      message: `${doubt} Check the name on it before you publish.`,
      verb: 'Yes, publish',
      danger: true,
    });

  async function publish(reason: string | null) {
    if (!upload.picked) return;
    await upload.send(upload.picked);
    const { path } = upload.picked;
    const request = { sampleId: sample.id, path, seenVersion, reason };
    const { doubt } = await call(reportCalls.publish, { ...request, confirmed: false });
    if (doubt && !(await vouch(doubt))) return;
    if (doubt) await call(reportCalls.publish, { ...request, confirmed: true });
    toast({
      title: seenVersion ? 'Corrected report published' : 'Report published',
      body: sample.code,
    });
    onPublished();
  }

  return { upload, pick: useAction(upload.pick), publish, correcting: seenVersion > 0 };
}
