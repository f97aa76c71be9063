import { zodResolver } from '@hookform/resolvers/zod';
import { isSameMinute } from 'date-fns/isSameMinute';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useSameTube } from '@/hooks/samples/useLinkedSamples';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { correctionFormSchema, correctionOf, keepTyped } from '@/lib/desk/correction-form';
import { isWhole, partName } from '@/lib/reports/part-names';
import { editsBetween } from '@/lib/samples/edit-details';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';
import { correctDetails, ReportInDoubt, type Correction } from '@/services/desk/sample-changes';

export function useCorrection(sample: Sample, onSaved: () => void) {
  const session = useSession();
  const { toast } = useFeedback();
  const [opened] = useState(sample);
  const form = useForm({
    resolver: zodResolver(correctionFormSchema),
    defaultValues: correctionOf(opened),
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const [asked, setAsked] = useState<{ correction: Correction; report: ReportInDoubt } | null>(
    null
  );

  /** The sample that the form's untouched fields show. */
  const shown = useRef(sample);
  useEffect(() => {
    if (sample.detailsVersion === shown.current.detailsVersion) return;
    const merged = keepTyped(correctionOf(shown.current), form.getValues(), correctionOf(sample));
    form.reset(correctionOf(sample), { keepFieldsRef: true });
    form.reset(merged, { keepFieldsRef: true, keepDefaultValues: true });
    shown.current = sample;
  }, [form, sample]);

  const published = [sample, ...useSameTube(sample)].flatMap(owner =>
    owner.parts.map(part => ({ owner, part }))
  );

  async function send(correction: Correction) {
    try {
      const { withdrawn } = await correctDetails(session, correction);
      const what = published.length > 1 ? 'what did not fit' : 'the report';
      toast({
        title: withdrawn ? `Details corrected, and ${what} withdrawn` : 'Details corrected',
      });
      leave(onSaved);
    } catch (error) {
      if (!(error instanceof ReportInDoubt)) throw error;
      setAsked({ correction, report: error });
    }
  }

  const save = useSubmit(form, ({ code, collectedAt, ...details }, requestId) =>
    send({
      requestId,
      sampleId: sample.id,
      seenVersion: shown.current.detailsVersion,
      details,
      code,
      ...(!isSameMinute(collectedAt, shown.current.collectedAt) && { collectedAt }),
    })
  );

  const answer = useAction(async (choice: 'keep' | 'withdraw') => {
    if (!asked) return;
    const { answer: last, earlierAnswers = [], ...correction } = asked.correction;
    await send({
      ...correction,
      answer: { key: asked.report.doubt.key, choice },
      earlierAnswers: last ? [last, ...earlierAnswers] : [],
    });
  });

  const busy = save.busy || answer.busy;
  const stillAsked = busy || asked?.correction.seenVersion === sample.detailsVersion;
  const doubted = published.find(it => it.part.plainPath === asked?.report.path);
  const tests =
    doubted &&
    dotted(
      doubted.owner !== sample && doubted.owner.code,
      !isWhole(doubted.owner, doubted.part) && partName(doubted.owner, doubted.part)
    );
  return {
    form,
    save,
    /** What was corrected elsewhere while the form was open. */
    meanwhile: busy ? [] : editsBetween(opened, sample),
    question:
      asked && stillAsked
        ? { report: asked.report, tests, answer, onClose: () => setAsked(null) }
        : null,
  };
}
