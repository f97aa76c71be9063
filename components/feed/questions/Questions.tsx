import { uniqBy } from 'es-toolkit/array/uniqBy';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { Skeleton } from '@/components/ui/States';
import { useStuckCriticals } from '@/hooks/feed/useFeed';
import type { LiveList } from '@/hooks/useLive';
import type { FeedQuestion } from '@/lib/feed/question';
import type { Source } from '@/lib/feed/source';

import { QuestionCard } from './QuestionCard';

/** A source's open questions: any that holds up a critical result, and then the oldest. */
export function Questions({ source, list }: { source: Source; list: LiveList<FeedQuestion> }) {
  const critical = useStuckCriticals().rows.filter(it => it.sourceId === source.id);
  const questions = uniqBy([...critical, ...list.rows], it => it.id);
  if (questions.length === 0 && list.loading) return <Skeleton cards={1} />;
  return (
    <>
      {questions.length > 0 && (
        // An answered question gives its place to the next, whose button must not take the same tap.
        <SecondTapGuard
          live
          changesOnly
          arrangement={questions.map(it => it.id).join()}
          className="gap-3"
        >
          {questions.map(question => (
            <QuestionCard key={question.id} source={source} question={question} />
          ))}
        </SecondTapGuard>
      )}
      {list.error ? (
        <Callout tone="warning" title="Some questions may be missing">
          <Button small label="Retry" variant="secondary" onPress={list.retry} />
        </Callout>
      ) : (
        !list.complete && (
          <Button
            label="More questions"
            variant="quiet"
            busy={list.loading}
            onPress={list.loadMore}
          />
        )
      )}
    </>
  );
}
