import { Text } from '@/components/ui/Text';
import type { Line } from '@/lib/samples/words/line';
import { withWholeTimes } from '@/lib/text';

/** News stands out in its colour, and what needs no attention is a plain caption. */
export function ToneText({ line }: { line: Line }) {
  const { tone } = line;
  const text = withWholeTimes(line.text);
  return tone === 'neutral' ? (
    <Text variant="caption">{text}</Text>
  ) : (
    <Text variant="label" color={tone}>
      {text}
    </Text>
  );
}
