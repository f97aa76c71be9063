import { useState } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useUpload } from '@/hooks/media/useUpload';
import { useAction } from '@/hooks/useAction';
import { MIME } from '@/lib/media/file-types';
import { isWhole, partName } from '@/lib/reports/part-names';
import type { Question } from '@/lib/reports/patient-check/doubt';
import { identityOf } from '@/lib/reports/patient-check/identity';
import { codesOf } from '@/lib/samples/ordered-test';
import { versionOf } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';
import { draftReport, type ReportDraft } from '@/services/reports/publish';

import { useCoverage } from './useCoverage';

/** `corrects` is the version of the part that the agent came to correct, if they did. */
export function usePublish(sample: Sample, corrects: number, onPublished: () => void) {
  const session = useSession();
  const { toast } = useFeedback();
  const upload = useUpload('report', [MIME.pdf]);
  const path = upload.picked?.path;
  // As it was when the agent came here, so that a colleague's report is never replaced unseen.
  const [seen, setSeen] = useState(sample);
  const seenVersion = versionOf(seen);
  const movedOn = versionOf(sample) !== seenVersion;
  const covers = useCoverage(movedOn ? seen : sample, corrects, `${path} ${seenVersion}`);

  const [draft, setDraft] = useState<ReportDraft | null>(null);
  const [doubts, setDoubts] = useState<Record<string, Question | null>>({});
  // A doubt is about one file and the sample as it was. It goes when either changes.
  const subject = [path, identityOf(sample), versionOf(sample)].join();
  const doubt = doubts[subject] ?? null;

  // Also true when the server's answer was lost, which another tap then fetches.
  const published = sample.parts.some(part => part.plainPath === path);

  const pick = useAction(async () => {
    const picked = await upload.pick();
    if (picked) setDraft(draftReport(session, picked));
  });

  /** Publishing a file again, with its questions on screen, is the agent's word for it. */
  async function publish(typed: string | null) {
    if (!upload.picked || !draft) return;
    const { plan, request } = covers;
    const answer = await draft.publish({
      ...request,
      sampleId: sample.id,
      seenVersion,
      reason: plan.corrects ? typed : null,
      vouchedFor: doubt?.key ?? null,
    });
    if (answer.reading) covers.ask(answer.reading);
    if (answer.doubt || answer.reading) return setDoubts({ [subject]: answer.doubt });
    const part = { testCodes: codesOf(plan.tests) };
    toast({
      title: plan.done,
      body: dotted(sample.code, !isWhole(sample, part) && partName(sample, part)),
    });
    onPublished();
  }

  return {
    upload,
    pick,
    publish,
    published,
    doubt,
    covers,
    /** A colleague has published since the agent came here. */
    overtaken: !published && movedOn,
    carryOn: () => setSeen(sample),
  };
}
