import { Outcome, Problems } from '@/components/tables/Outcome';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { describeChanges, sampleAndTurnaround } from '@/lib/menu/describe';
import type { MenuChange, MenuPlan } from '@/lib/menu/file';
import type { LabTest } from '@/lib/menu/lab-test';
import { formatCount, formatPrice } from '@/lib/money';
import { dotted } from '@/lib/text';

import { WithPrice } from './WithPrice';

const renderTest = (test: LabTest) => (
  <WithPrice price={formatPrice(test.mrp)}>
    <ListRow title={test.name} detail={dotted(test.code, sampleAndTurnaround(test))} />
  </WithPrice>
);

const renderChange = ({ before, after }: MenuChange) => (
  <ListRow
    title={dotted(after.name, after.code)}
    detail={describeChanges(before, after).join('\n')}
  />
);

export function PlanSummary({
  plan,
  deactivateAbsent,
  rowsLeftOut,
}: {
  plan: MenuPlan;
  deactivateAbsent: boolean;
  /** Some rows were not read, so nothing is known of their problems. */
  rowsLeftOut: boolean;
}) {
  const { added, changed, unchanged, absent, problems } = plan;
  return (
    <Card title="What this file will do">
      <Rows>
        <Outcome
          icon="add"
          tone="good"
          title={`${formatCount(added.length)} new`}
          detail="Added to the menu"
          items={added}
          renderItem={renderTest}
        />
        <Outcome
          icon="swap-horizontal"
          tone="info"
          title={`${formatCount(changed.length)} changed`}
          detail="A new price or other details"
          items={changed}
          renderItem={renderChange}
        />
        <Outcome
          icon="checkmark"
          tone="neutral"
          title={`${formatCount(unchanged.length)} unchanged`}
          detail="Already as the file has them"
          items={unchanged}
          renderItem={renderTest}
        />
        <Outcome
          icon={deactivateAbsent ? 'eye-off-outline' : 'remove'}
          tone={deactivateAbsent ? 'warning' : 'neutral'}
          title={`${formatCount(absent.length)} not in the file`}
          detail={
            deactivateAbsent ? 'Deactivated, so hidden from search' : 'Kept on the menu as they are'
          }
          items={absent}
          renderItem={renderTest}
        />
        {(problems.length > 0 || !rowsLeftOut) && <Problems problems={problems} />}
      </Rows>
    </Card>
  );
}
