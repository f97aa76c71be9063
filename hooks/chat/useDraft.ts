import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useSession } from '@/contexts/AppContext';
import { useShowError } from '@/hooks/useShowError';
import { useSignal } from '@/hooks/useSignal';
import { draftOf } from '@/services/chat/draft';
import type { Draft } from '@/services/chat/send';

type Prefill = { sample?: string; draft?: string };

/** A thread's draft. The route's `sample` and `draft` join it, once. */
export function useDraft(accountId: string) {
  const kept = draftOf(useSession(), accountId);
  const { value, loaded } = useSignal(kept);
  const showError = useShowError();

  const navigation = useNavigation<{ setParams(params: Prefill): void }>();
  const { sample, draft } = useLocalSearchParams<Prefill>();
  useEffect(() => {
    if (!loaded || !(sample || draft)) return;
    kept.prefill(draft, sample).catch(showError);
    navigation.setParams({ sample: '', draft: '' });
  }, [loaded, sample, draft, kept, navigation, showError]);

  return {
    ...value,
    send: kept.send,
    change: (fields: Partial<Draft>) => void kept.change(fields).catch(showError),
  };
}

export type DraftControl = ReturnType<typeof useDraft>;
