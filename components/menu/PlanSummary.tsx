import { Outcome, Problems, renderProblem } from '@/components/tables/Outcome';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { describeChanges, sampleAndTurnaround, shownCode } from '@/lib/menu/describe';
import type { MenuChange, MenuPlan, PlanChoices } from '@/lib/menu/file';
import type { LabTest } from '@/lib/menu/lab-test';
import { formatCount, formatPrice } from '@/lib/money';
import { countOf, dotted } from '@/lib/text';

import { WithPrice } from './WithPrice';

const renderTest = (test: LabTest) => (
  <WithPrice price={formatPrice(test.mrp)}>
    <ListRow title={test.name} detail={dotted(shownCode(test), sampleAndTurnaround(test))} />
  </WithPrice>
);

const renderChange = ({ before, after }: MenuChange) => (
  <ListRow
    title={dotted(after.name, shownCode(after))}
    detail={describeChanges(before, after).join('\n')}
  />
);

export function PlanSummary({
  plan,
  choices: { deactivateAbsent, reactivate },
  rowsLeftOut,
}: {
  plan: MenuPlan;
  choices: PlanChoices;
  /** Some rows were not read, so nothing is known of their problems. */
  rowsLeftOut: boolean;
}) {
  const { added, changed, unchanged, inactive, absent, problems, notes } = plan;
  const allRead = !rowsLeftOut && notes.length === 0;
  return (
    <Card title="What this file will do">
      <Rows>
        <Outcome
          icon="add"
          tone="info"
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
        {inactive.length > 0 && (
          <Outcome
            icon={reactivate ? 'eye-outline' : 'eye-off-outline'}
            tone={reactivate ? 'info' : 'warning'}
            title={`${formatCount(inactive.length)} ${reactivate ? 'brought back' : 'inactive'}`}
            detail={reactivate ? 'Offered to clients again' : 'In the file, but hidden from search'}
            items={inactive}
            renderItem={renderTest}
          />
        )}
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
        {notes.length > 0 && (
          <Outcome
            icon="help"
            tone="warning"
            title={`${countOf(notes.length, 'cell')} not used in full`}
            detail="The rest of each row is imported"
            items={notes}
            renderItem={renderProblem}
          />
        )}
        {(problems.length > 0 || allRead) && <Problems problems={problems} />}
      </Rows>
    </Card>
  );
}
