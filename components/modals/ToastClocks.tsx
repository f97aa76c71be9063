import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useFeedback, type ShownToast } from '@/contexts/FeedbackContext';
import { dotted } from '@/lib/text';

import { staysLonger, useToastsInView } from './Toasts';

function Clock({ toast }: { toast: ShownToast }) {
  const { dismiss } = useFeedback();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(dotted(toast.title, toast.body));
    const timer = setTimeout(() => dismiss(toast.id), staysLonger(toast) ? 7000 : 3000);
    return () => clearTimeout(timer);
  }, [toast, dismiss]);
  return null;
}

/** Announces and ends each toast. Its card cannot: that is drawn afresh over every sheet. */
export function ToastClocks() {
  return useToastsInView().map(toast => <Clock key={toast.id} toast={toast} />);
}
