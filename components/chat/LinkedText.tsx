import { Text, type TextProps } from '@/components/ui/Text';
import { useOpenLink } from '@/hooks/useOpenLink';
import { textRuns } from '@/lib/chat/links';

export function LinkedText({ text, style }: { text: string } & Pick<TextProps, 'style'>) {
  const open = useOpenLink();
  return (
    <Text style={style}>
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
