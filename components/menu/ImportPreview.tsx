import { NotRead } from '@/components/tables/NotRead';
import { PreviewFooter } from '@/components/tables/PreviewFooter';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useMenuImport } from '@/hooks/menu/useMenuImport';
import type { OpenedTable } from '@/hooks/tables/useTableFile';
import { useOffline } from '@/hooks/useOffline';
import { MENU_LAYOUT, type MenuField } from '@/lib/menu/file';
import { unreadColumns } from '@/lib/tables';
import { countOf } from '@/lib/text';

import { ImportQuestions } from './ImportQuestions';
import { MenuLoading } from './MenuLoading';
import { PlanQuestions } from './PlanQuestions';
import { PlanSummary } from './PlanSummary';
import { TestProgress } from './TestProgress';

interface Props {
  opened: OpenedTable<MenuField>;
  onPutBack(rows: number[]): void;
  onPrevious(): void;
  onDone(): void;
}

const IF_ABSENT = [
  { value: false, label: 'Keep' },
  { value: true, label: 'Deactivate' },
];

export function ImportPreview({ opened, onPutBack, onPrevious, onDone }: Props) {
  const importing = useMenuImport(opened, onDone);
  const { questions, answers, plan, setAside, changeCount, apply, progress, failure } = importing;
  const { choices, choose, undecided } = importing;
  const { table } = opened;
  const offline = useOffline();
  const unread = unreadColumns(table, MENU_LAYOUT);
  const verb = changeCount ? `Apply ${countOf(changeCount, 'change')}` : 'Nothing to apply';
  return (
    <Screen
      title="Preview the import"
      subtitle={opened.file.name}
      footer={
        <PreviewFooter
          label={(plan && !undecided) || progress ? verb : 'Apply'}
          disabled={!importing.canApply && !apply.busy}
          busy={apply.busy}
          checking={importing.checking}
          onPress={apply.run}
          onPrevious={onPrevious}
        />
      }
    >
      {failure && (
        <Callout tone="bad" title="The import stopped">
          {`${failure.message} What was saved is kept, and what is left is shown below.`}
        </Callout>
      )}
      {offline && plan && !failure && (
        <Callout tone="warning" title="Applying needs a connection">
          This preview uses the menu saved on this phone, and is worked out again once you are
          online.
        </Callout>
      )}
      {progress && <TestProgress title="Importing" note="Keep Vialine open." {...progress} />}
      {!progress && (
        <ImportQuestions questions={questions} answers={answers} onAnswer={importing.setAnswers} />
      )}
      {importing.awaited && <MenuLoading />}
      {plan && <PlanQuestions plan={plan} choices={choices} onChoose={choose} />}
      {plan && (
        <PlanSummary
          plan={plan}
          choices={choices}
          rowsLeftOut={setAside.some(({ putBack }) => !putBack)}
        />
      )}
      {plan && <NotRead table={table} rows={setAside} columns={unread} onPutBack={onPutBack} />}
      {plan && plan.absent.length > 0 && (
        <Card title={`${countOf(plan.absent.length, 'test')} not in the file`}>
          <Segmented
            label="Tests not in the file"
            options={IF_ABSENT}
            value={choices.deactivateAbsent}
            onChange={deactivateAbsent => choose({ deactivateAbsent })}
          />
        </Card>
      )}
    </Screen>
  );
}
