import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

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
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await confirm(DISCARD))) navigation.dispatch(data.action);
  });

  return (leave: () => void) => {
    saved.current = true;
    leave();
  };
}

/** The same question for a sheet: wraps the function that closes it. */
export function useCloseGuard(unsaved: boolean, close: () => void) {
  const { confirm } = useFeedback();
  return async () => {
    if (!unsaved || (await confirm(DISCARD))) close();
  };
}
