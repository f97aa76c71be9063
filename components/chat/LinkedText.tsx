import { Linking } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFeedback } from '@/contexts/FeedbackContext';
import { textRuns } from '@/lib/chat/links';

export function LinkedText({ text, className }: { text: string; className?: string }) {
  const { toast } = useFeedback();
  const open = (href: string) =>
    Linking.openURL(href).catch(() =>
      toast({ title: 'This device has no app for that link.', tone: 'bad' })
    );
  return (
    <Text className={className}>
      {textRuns(text).map(({ text: words, href }, index) =>
        href ? (
          <Text
            key={index}
            role="link"
            color="action"
            className="underline"
            onPress={() => open(href)}
          >
            {words}
          </Text>
        ) : (
          words
        )
      )}
    </Text>
  );
}
