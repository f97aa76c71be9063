import { Outcome } from '@/components/tables/Outcome';
import { Choices, Question } from '@/components/tables/Question';
import { ListRow, Rows } from '@/components/ui/ListRow';
import type { Option } from '@/components/ui/Segmented';
import type { ImportChoices } from '@/hooks/menu/useMenuImport';
import type { IfCodeClashes, MenuPlan } from '@/lib/menu/file';
import { countOf } from '@/lib/text';

interface Props {
  plan: MenuPlan;
  choices: ImportChoices;
  onChoose(choice: Partial<ImportChoices>): void;
}

const IF_INACTIVE = [
  { value: true, label: 'Bring back' },
  { value: false, label: 'Leave inactive' },
];

const IF_CLASH: Option<IfCodeClashes>[] = [
  { value: 'leave', label: 'Leave out' },
  { value: 'rename', label: 'Same test' },
  { value: 'replace', label: 'Another test' },
];

const CLASH_NOTES: Record<IfCodeClashes, string> = {
  leave: 'Each such row is left out, and listed as a problem with both names.',
  rename: 'Each test takes the file’s name, and keeps the details that the file does not give.',
  replace: 'Each code passes to the file’s test. The old test and its details are gone.',
};

const renderClash = ({ stored, name }: MenuPlan['clashes'][number]) => (
  <ListRow
    key={stored.code}
    title={stored.code}
    detail={`On the menu: ${stored.name}\nIn the file: ${name}`}
  />
);

const SHOWN = 3;

/** What the admin decides once the file has met the stored menu. */
export function PlanQuestions({ plan, choices: { reactivate, ifClash }, onChoose }: Props) {
  return (
    <>
      {plan.inactive.length > 0 && (
        <Question
          title={`This list has ${countOf(plan.inactive.length, 'inactive test')}`}
          note="Clients cannot find or quote a test while it is inactive."
          answered={reactivate !== undefined}
        >
          <Choices
            label="Inactive tests"
            options={IF_INACTIVE}
            isChosen={value => value === reactivate}
            onChoose={value => onChoose({ reactivate: value })}
          />
        </Question>
      )}
      {plan.clashes.length > 0 && (
        <Question
          title={`${countOf(plan.clashes.length, 'code has', 'codes have')} another name on the menu`}
          note={CLASH_NOTES[ifClash]}
          answered={ifClash !== 'leave'}
        >
          <Rows>
            {plan.clashes.slice(0, SHOWN).map(renderClash)}
            {plan.clashes.length > SHOWN && (
              <Outcome
                icon="list-outline"
                tone="info"
                title={`All ${countOf(plan.clashes.length, 'code')}`}
                detail="Each with both its names"
                items={plan.clashes}
                renderItem={renderClash}
              />
            )}
          </Rows>
          <Choices
            label="Codes with another name"
            options={IF_CLASH}
            isChosen={value => value === ifClash}
            onChoose={value => onChoose({ ifClash: value })}
          />
        </Question>
      )}
    </>
  );
}
