import { uniqBy } from 'es-toolkit/array/uniqBy';
import { xorBy } from 'es-toolkit/array/xorBy';
import { useState } from 'react';

import { TestPicker } from '@/components/menu/TestPicker';
import { AccountPicker } from '@/components/people/AccountPicker';
import { Choices, Question } from '@/components/tables/Question';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAccount, useIsStaff } from '@/hooks/people/usePeople';
import { serverNow } from '@/lib/clock';
import {
  DATE_ORDERS,
  type ChoiceQuestion,
  type DateQuestion,
  type ManifestAnswers,
  type ManifestQuestion,
  type TestQuestion,
} from '@/lib/desk/manifest';
import { shownCode } from '@/lib/menu/describe';
import type { LabTest } from '@/lib/menu/lab-test';
import { quoted } from '@/lib/tables';
import { countOf } from '@/lib/text';
import { formatDate } from '@/lib/time';

interface Props<Asked> {
  question: Asked;
  answers: ManifestAnswers;
  onAnswer(answers: ManifestAnswers): void;
}

const SEARCH = { icon: 'search', variant: 'quiet', className: '-my-2 -ml-3 self-start' } as const;
const codeOf = (test: LabTest) => test.code;
const labelOf = (test: LabTest) => (shownCode(test) ? `${test.name} (${test.code})` : test.name);

function DateChoices({ question, answers, onAnswer }: Props<DateQuestion>) {
  return (
    <Choices
      label={question.typed}
      options={DATE_ORDERS.map(value => ({
        value,
        label: formatDate(question.readings[value], serverNow()),
      }))}
      isChosen={order => answers.dateOrder === order}
      onChoose={dateOrder => onAnswer({ ...answers, dateOrder })}
    />
  );
}

function TestChoices({ question, answers, onAnswer }: Props<TestQuestion>) {
  const { key, typed, candidates, answered } = question;
  const [searching, setSearching] = useState(false);
  const chosen = answers.tests?.[key] ?? [];
  const codes = chosen.map(codeOf);
  const choose = (tests: LabTest[]) =>
    onAnswer({ ...answers, tests: { ...answers.tests, [key]: tests } });
  const offered = uniqBy([...candidates, ...chosen], codeOf);
  return (
    <>
      <Choices<LabTest | null>
        label={typed}
        options={[
          ...offered.map(test => ({ value: test, label: labelOf(test) })),
          { value: null, label: 'Leave it out' },
        ]}
        isChosen={test => (test ? codes.includes(test.code) : answered && chosen.length === 0)}
        onChoose={test => choose(test ? [test] : [])}
      />
      <Button label="Search the menu" {...SEARCH} onPress={() => setSearching(true)} />
      {searching && (
        <TestPicker
          chosen={codes}
          onToggle={test => choose(xorBy(chosen, [test], codeOf))}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}

function OtherChoices({ question, answers, onAnswer }: Props<ChoiceQuestion>) {
  const { kind, key, title, options } = question;
  const [searching, setSearching] = useState(false);
  const isStaff = useIsStaff();
  const chosen = answers.choices?.[key] ?? null;
  const isOffered = options.some(({ value }) => value === chosen);
  const found = useAccount(kind === 'account' && !isOffered ? chosen : null).row;
  function choose(value: string) {
    setSearching(false);
    onAnswer({ ...answers, choices: { ...answers.choices, [key]: value } });
  }
  return (
    <>
      <Choices
        label={title}
        options={found ? [{ value: found.id, label: found.name }, ...options] : options}
        isChosen={value => value === chosen}
        onChoose={choose}
      />
      {isStaff && kind === 'account' && (
        <Button label="Search the accounts" {...SEARCH} onPress={() => setSearching(true)} />
      )}
      {searching && (
        <AccountPicker
          title={title}
          onPick={({ id }) => choose(id)}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}

/** Something in a manifest that can be read in two ways, put to the user. */
function QuestionCard({ question, ...props }: Props<ManifestQuestion>) {
  const { kind, rows, answered } = question;
  const where =
    rows.length === 1 ? `Row ${rows[0]}` : `${countOf(rows.length, 'row')}, from row ${rows[0]}`;
  return (
    <Question
      title={'title' in question ? question.title : `Which ${kind} is ${quoted(question.typed)}?`}
      note={'note' in question && question.note ? `${where}. ${question.note}` : where}
      answered={answered}
    >
      {question.kind === 'date' && <DateChoices question={question} {...props} />}
      {question.kind === 'test' && <TestChoices question={question} {...props} />}
      {'options' in question && <OtherChoices question={question} {...props} />}
    </Question>
  );
}

const OPEN_AT_ONCE = 5;

type ListProps = Omit<Props<unknown>, 'question'> & { questions: ManifestQuestion[] };

export function QuestionCards({ questions, ...props }: ListProps) {
  const later = new Set(questions.filter(question => !question.answered).slice(OPEN_AT_ONCE));
  return (
    <>
      {questions
        .filter(question => !later.has(question))
        .map(question => (
          <QuestionCard
            key={question.kind === 'date' ? question.kind : question.key}
            question={question}
            {...props}
          />
        ))}
      {later.size > 0 && (
        <Text variant="caption" className="text-center">
          {countOf(later.size, 'more question')} will show as you answer these.
        </Text>
      )}
    </>
  );
}
