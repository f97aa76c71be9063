import { useState } from 'react';
import { View } from 'react-native';

import { TestPicker } from '@/components/menu/TestPicker';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import {
  DATE_ORDERS,
  type DateQuestion,
  type ManifestAnswers,
  type ManifestQuestion,
  type TestQuestion,
} from '@/lib/desk/manifest';
import type { LabTest } from '@/lib/menu/lab-test';
import { countOf } from '@/lib/text';
import { formatDate } from '@/lib/time';

interface Props<Question> {
  question: Question;
  answers: ManifestAnswers;
  onAnswer(answers: ManifestAnswers): void;
}

const CHOICES = 'flex-row flex-wrap gap-x-2';

function DateChoices({ question, answers, onAnswer }: Props<DateQuestion>) {
  const now = useNow();
  return (
    <View role="radiogroup" aria-label={question.typed} className={CHOICES}>
      {DATE_ORDERS.map(dateOrder => (
        <Pill
          key={dateOrder}
          role="radio"
          label={formatDate(question.readings[dateOrder], now)}
          chosen={answers.dateOrder === dateOrder}
          onPress={() => onAnswer({ ...answers, dateOrder })}
        />
      ))}
    </View>
  );
}

function TestChoices({
  question: { key, typed, candidates, answered },
  answers,
  onAnswer,
}: Props<TestQuestion>) {
  const [searching, setSearching] = useState(false);
  const chosen = answers.tests?.[key] ?? [];
  const codes = chosen.map(test => test.code);
  const choose = (tests: LabTest[]) =>
    onAnswer({ ...answers, tests: { ...answers.tests, [key]: tests } });
  const toggle = (test: LabTest) =>
    choose(
      codes.includes(test.code) ? chosen.filter(it => it.code !== test.code) : [...chosen, test]
    );
  const offered = new Map([...candidates, ...chosen].map(test => [test.code, test]));
  return (
    <>
      <View role="radiogroup" aria-label={typed} className={CHOICES}>
        {[...offered.values()].map(test => (
          <Pill
            key={test.code}
            role="radio"
            label={`${test.name} (${test.code})`}
            chosen={codes.includes(test.code)}
            onPress={() => choose([test])}
          />
        ))}
        <Pill
          role="radio"
          label="Leave it out"
          chosen={answered && chosen.length === 0}
          onPress={() => choose([])}
        />
      </View>
      <Button
        label="Search the menu"
        icon="search"
        variant="secondary"
        onPress={() => setSearching(true)}
      />
      {searching && (
        <TestPicker chosen={codes} onToggle={toggle} onClose={() => setSearching(false)} />
      )}
    </>
  );
}

/** Something in a manifest that can be read in two ways, put to the agent. */
export function QuestionCard({ question, ...props }: Props<ManifestQuestion>) {
  const { kind, typed, rows, answered } = question;
  return (
    <Callout tone={answered ? 'good' : 'warning'} title={`Which ${kind} is “${typed}”?`}>
      <Text variant="caption">
        In{' '}
        {rows.length === 1
          ? `row ${rows[0]}`
          : `${countOf(rows.length, 'row')}, from row ${rows[0]}`}
      </Text>
      {question.kind === 'date' ? (
        <DateChoices question={question} {...props} />
      ) : (
        <TestChoices question={question} {...props} />
      )}
    </Callout>
  );
}
