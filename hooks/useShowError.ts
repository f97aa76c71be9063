import { openSettings } from 'expo-linking';
import { useCallback } from 'react';

import { useFeedback } from '@/contexts/FeedbackContext';
import { toAppError } from '@/lib/errors';

/** Shows a failure as a toast or, for a refused permission, with the way to the phone's settings. */
export function useShowError() {
  const { toast, confirm } = useFeedback();
  return useCallback(
    async (thrown: unknown) => {
      const { kind, message } = toAppError(thrown);
      if (kind !== 'denied') return toast({ title: message, tone: 'bad' });
      const question = {
        title: 'Permission needed',
        message,
        verb: 'Open settings',
        cancel: 'Not now',
      };
      if (await confirm(question)) await openSettings();
    },
    [toast, confirm]
  );
}
