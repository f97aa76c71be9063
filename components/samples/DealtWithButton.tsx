import { Button } from '@/components/ui/Button';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { useResolveRejection } from '@/hooks/samples/useResolveRejection';
import { useOffline } from '@/hooks/useOffline';
import type { Sample } from '@/lib/samples/sample';

/** Takes a rejection, and the recall of any report that it made void, off the client's list. */
export function DealtWithButton({ sample, done }: { sample: Sample; done: boolean }) {
  const resolve = useResolveRejection(sample);
  return (
    <SecondTapGuard arrangement={String(done)} className="mt-1">
      <Button
        small
        label={done ? 'Undo' : 'Mark as dealt with'}
        icon={done ? 'arrow-undo' : 'checkmark'}
        variant="secondary"
        disabled={useOffline()}
        busy={resolve.busy}
        onPress={() => resolve.run(!done)}
      />
    </SecondTapGuard>
  );
}
