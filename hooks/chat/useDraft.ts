import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useShowError } from '@/hooks/useShowError';
import { useSignal } from '@/hooks/useSignal';
import { sampleCodeSchema } from '@/lib/schemas/sample';
import type { PreparedFile } from '@/services/chat/attachments';
import { sendMessage, type Draft } from '@/services/chat/send';
import { keptValue } from '@/services/kept-value';

const EMPTY: Draft = { text: '', sampleCode: null };

type Prefill = { sample?: string; draft?: string };

/** A thread's unsent words, kept across restarts. The route's `sample` and `draft` join them. */
export function useDraft(accountId: string) {
  const session = useSession();
  const showError = useShowError();
  const kept = keptValue(session, `draft/${accountId}`, EMPTY);
  const { value, loaded } = useSignal(kept);
  const current = () => kept.get().value;
  const change = (fields: Partial<Draft>) =>
    void kept.set({ ...current(), ...fields }).catch(showError);

  const navigation = useNavigation<{ setParams(params: Prefill): void }>();
  const { sample, draft = '' } = useLocalSearchParams<Prefill>();
  const prefill = useEffectEvent(() => {
    const { text, sampleCode } = current();
    change({
      text: text.includes(draft) ? text : `${text}\n${draft}`.trimStart(),
      sampleCode: sampleCodeSchema.safeParse(sample).data ?? sampleCode,
    });
    navigation.setParams({ sample: undefined, draft: undefined });
  });
  useEffect(() => {
    if (loaded && (sample || draft)) prefill();
  }, [loaded, sample, draft]);

  return {
    ...value,
    change,

    /** Empties the draft only once its message is safe, and keeps whatever was typed meanwhile. */
    async send(file?: PreparedFile) {
      const sent = current();
      await sendMessage(session, accountId, sent, file);
      change({ text: current().text.replace(sent.text, ''), sampleCode: null });
    },
  };
}

export type DraftControl = ReturnType<typeof useDraft>;
