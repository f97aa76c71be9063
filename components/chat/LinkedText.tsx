import { Text } from '@/components/ui/Text';
import { useOpenLink } from '@/hooks/useOpenLink';
import { textRuns } from '@/lib/chat/links';

export function LinkedText({ text, className }: { text: string; className?: string }) {
  const open = useOpenLink();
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
