import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useFeedback, type ShownToast } from '@/contexts/FeedbackContext';
import { useSignal } from '@/hooks/useSignal';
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
  const [results, news] = [useToastsInView(false), useToastsInView(true)];
  // A sheet hides the news, which waits for it to close.
  const underSheet = useSignal(useFeedback().layers).length > 1;
  return (underSheet ? results : [...results, ...news]).map(toast => (
    <Clock key={toast.id} toast={toast} />
  ));
}
