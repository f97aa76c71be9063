import { Linking } from 'react-native';

import { useFeedback } from '@/contexts/FeedbackContext';

/** Hands a web, `tel:` or `mailto:` address to the phone's own app for it. */
export function useOpenLink() {
  const { toast } = useFeedback();
  return (url: string) =>
    void Linking.openURL(url).catch(() =>
      toast({ title: 'This device has no app for that.', tone: 'bad' })
    );
}
