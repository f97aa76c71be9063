import { openURL } from 'expo-linking';

import { usePorts } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';

/** The laboratory's details, with the phone's own dialler and mail app. */
export function useLabContact() {
  const { lab } = usePorts();
  const { toast } = useFeedback();
  const open = (url: string, missing: string) => () =>
    void openURL(url).catch(() => toast({ title: `This device has no ${missing}.`, tone: 'bad' }));
  return {
    ...lab,
    dial: open(`tel:${lab.phone.replace(/[^+\d]/g, '')}`, 'dialler'),
    write: open(`mailto:${lab.email}`, 'mail app'),
  };
}
