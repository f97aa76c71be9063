import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { WithAside } from '@/components/ui/WithAside';
import type { ScanLog } from '@/hooks/bookings/boxes/useScanLog';
import { useAnnounce } from '@/hooks/useAnnounce';
import { outOf } from '@/lib/bookings/boxes/describe';
import type { Outcome } from '@/lib/bookings/boxes/scan-list';
import { formatCount } from '@/lib/money';
import { dotted } from '@/lib/text';

export function ScanTally({ open, scans, piles, askAgain }: ScanLog) {
  const count = (outcome: Outcome) => scans.filter(it => it.answer.outcome === outcome).length;
  const [failed, unknown] = [count('failed'), count('unknown')];
  // Without the whole list, the phone cannot say how many are left.
  const listed =
    open?.box && ((!open.loading && !open.error) || open.total === open.box.count) && open;
  const title = listed ? outOf(listed.done, listed.total) : `${piles.inLab.length} in the lab`;
  const toGo =
    listed && (listed.toGo.length > 0 ? `${formatCount(listed.toGo.length)} to go` : 'All scanned');
  const aside = piles.aside.length > 0 && `${piles.aside.length} to set aside`;
  const warning = aside && (
    <Text variant="label" color="warning">
      {aside}
    </Text>
  );
  useAnnounce(dotted(title, aside, failed > 0 && `${failed} not sent`));
  return (
    <Card className="gap-2">
      <WithAside aside={toGo ? <Text variant="caption">{toGo}</Text> : warning}>
        <Text variant="display" capped>
          {title}
        </Text>
      </WithAside>
      {listed && <ProgressBar label="Scanned" fraction={listed.done / Math.max(1, listed.total)} />}
      {listed && warning}
      {open?.error && !listed && (
        <Text variant="caption">
          This box’s list is not all on the phone. Each scan is still kept.
        </Text>
      )}
      {failed > 0 && (
        <Button
          small
          label={`Retry ${failed} not sent`}
          icon="refresh"
          variant="warning"
          onPress={() => askAgain('failed')}
        />
      )}
      {/* For a box that was scanned before its manifest was added. */}
      {unknown > 2 && (
        <Button
          small
          label={`Look up ${unknown} unknown again`}
          icon="refresh"
          variant="secondary"
          onPress={() => askAgain('unknown')}
        />
      )}
    </Card>
  );
}
