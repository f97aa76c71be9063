import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Rows } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useMessagesAbout } from '@/hooks/chat/useMessageSearch';
import type { Sample } from '@/lib/samples/sample';

import { MessageLink } from './MessageLink';

const AT_FIRST = 3;

/** What was said in chat about a sample, newest first. Most samples have none, and get no card. */
export function SampleMessages({ sample }: { sample: Sample }) {
  const { rows, complete, loading, error, loadMore, retry } = useMessagesAbout(sample);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? rows : rows.slice(0, AT_FIRST);
  const showMore = shown.length < rows.length ? () => setShowsAll(true) : !complete && loadMore;
  if (rows.length === 0 && (!error || error.kind === 'offline')) return null;
  return (
    <Card title="Messages">
      <Rows>
        {shown.map(message => (
          <MessageLink key={message.id} message={message} />
        ))}
      </Rows>
      {error && <Text variant="caption">Some messages may be missing. {error.message}</Text>}
      {error && shown.length === rows.length ? (
        <Button variant="quiet" label="Retry" onPress={retry} />
      ) : (
        showMore && (
          <Button variant="quiet" label="Earlier messages" busy={loading} onPress={showMore} />
        )
      )}
    </Card>
  );
}
