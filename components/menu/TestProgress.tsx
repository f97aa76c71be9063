import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/money';
import { countOf } from '@/lib/text';

interface Props {
  title: string;
  done: number;
  total: number;
  note: string;
}

export function TestProgress({ title, done, total, note }: Props) {
  return (
    <Card title={title}>
      <ProgressBar label={title} fraction={done / total} />
      <Text variant="caption">
        {formatCount(done)} of {countOf(total, 'test')}. {note}
      </Text>
    </Card>
  );
}
