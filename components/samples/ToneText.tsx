import { Text } from '@/components/ui/Text';
import { withWholeTimes } from '@/lib/text';
import type { Line } from '@/lib/samples/words/line';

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
