import { Choices, Question } from '@/components/tables/Question';
import { Callout } from '@/components/ui/Callout';
import type { MenuAnswers, MenuQuestion } from '@/lib/menu/file';

interface Props {
  questions: MenuQuestion[];
  answers: MenuAnswers;
  onAnswer(answers: MenuAnswers): void;
}

export function ImportQuestions({ questions, answers, onAnswer }: Props) {
  return (
    <>
      {questions.map(({ key, title, note, options }) => (
        <Question key={key} title={title} note={note} answered={key in answers}>
          <Choices
            label={title}
            options={options}
            isChosen={value => value === answers[key]}
            onChoose={value => onAnswer({ ...answers, [key]: value })}
          />
        </Question>
      ))}
      {answers.payer === 'client' && (
        <Callout tone="warning" title="The menu needs the patient’s prices">
          Go back and choose the column or the file that has the MRP.
        </Callout>
      )}
    </>
  );
}
