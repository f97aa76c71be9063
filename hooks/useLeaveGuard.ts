import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useNavigationContainerRef } from 'expo-router';
import { useEffect, useState } from 'react';

import { useFeedback, type Question } from '@/contexts/FeedbackContext';

const DISCARD: Question = {
  title: 'Leave without saving?',
  message: 'What you entered here will be lost.',
  verb: 'Leave',
  cancel: 'Stay',
  danger: true,
};

/** Asks before a screen with unsaved input is left. Returns a way to leave unasked, once saved. */
export function useLeaveGuard(unsaved: boolean) {
  const root = useNavigationContainerRef();
  const { confirm } = useFeedback();
  const [exit, setExit] = useState<{ leave(): void } | null>(null);

  usePreventRemove(unsaved && !exit, async ({ data }) => {
    if (await confirm(DISCARD)) setExit({ leave: () => root.dispatch(data.action) });
  });

  // Only after a render without the guard, which would otherwise stop this too. And only from the
  // front, or it would close the screen that a notification has opened meanwhile.
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) exit?.leave();
  }, [exit, focused]);

  return (leave: () => void) => setExit({ leave });
}

/** The same question for a sheet: wraps the function that closes it. */
export function useCloseGuard(unsaved: boolean, close: () => void) {
  const { confirm } = useFeedback();
  return async () => {
    if (!unsaved || (await confirm(DISCARD))) close();
  };
}
