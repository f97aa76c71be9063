import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';

import { useSession } from '@/contexts/AppContext';
import { useFeedback, type Question } from '@/contexts/FeedbackContext';
import { useShowError } from '@/hooks/useShowError';
import { useSignal } from '@/hooks/useSignal';
import { id } from '@/lib/fields';
import { sampleCodeSchema } from '@/lib/samples/sample';
import { draftOf } from '@/services/chat/draft';
import type { Draft } from '@/services/chat/send';

type Prefill = { sample?: string; code?: string; draft?: string };

const mentionSchema = z.object({ sampleId: id, sampleCode: sampleCodeSchema });

const startAfresh = (sampleCode: string): Question => ({
  title: 'Discard your unsent message?',
  message: `It is about another sample, ${sampleCode}.`,
  verb: 'Discard',
  cancel: 'Keep it',
  danger: true,
});

/** A thread's draft. The route's `sample` (an id, with its `code`) and `draft` join it, once. */
export function useDraft(accountId: string) {
  const kept = draftOf(useSession(), accountId);
  const { value, loaded } = useSignal(kept);
  const showError = useShowError();
  const { confirm } = useFeedback();

  const navigation = useNavigation<{ setParams(params: Prefill): void }>();
  const { sample, code, draft } = useLocalSearchParams<Prefill>();
  useEffect(() => {
    if (!loaded || !(sample || draft)) return;
    async function prefill() {
      const { text, sampleId, sampleCode } = kept.get().value;
      const attached = mentionSchema.safeParse({ sampleId: sample, sampleCode: code }).data;
      // Words written about one patient must not go out under another's sample.
      if (attached && sampleCode && attached.sampleId !== sampleId && text.trim()) {
        if (!(await confirm(startAfresh(sampleCode)))) return;
        await kept.change({ text: '' });
      }
      await kept.prefill(draft, attached);
    }
    prefill().catch(showError);
    navigation.setParams({ sample: '', code: '', draft: '' });
  }, [loaded, sample, code, draft, kept, navigation, confirm, showError]);

  return {
    ...value,
    send: kept.send,
    cancelReply: () => void kept.replyTo(null).catch(showError),
    change: (fields: Partial<Draft>) => void kept.change(fields).catch(showError),
  };
}

export type DraftControl = ReturnType<typeof useDraft>;
