import { Headline } from '@/components/ui/Headline';
import { useNow } from '@/hooks/useNow';
import type { DeletionRequest } from '@/lib/deletion/deletion-request';
import { dueBy, stageOf, timeLeft } from '@/lib/deletion/stage';
import { formatMoment } from '@/lib/time';

const OUTCOMES = {
  done: 'Data deleted',
  refused: 'Request refused',
  withdrawn: 'Request withdrawn',
};

/** How long a request has left, or how it ended. */
export function RequestHeadline({ request }: { request: DeletionRequest }) {
  const now = useNow();
  const stage = stageOf(request);
  if (stage === 'waiting' || stage === 'started') {
    return <Headline above={dueBy(request, now)} title={timeLeft(request, now)} />;
  }
  return (
    <Headline
      above={formatMoment(request.closedAt ?? request.requestedAt, now)}
      title={OUTCOMES[stage]}
      below={request.reason ?? undefined}
    />
  );
}
