import { Outcome, Problems } from '@/components/import/Outcome';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { goBack } from '@/components/ui/Header';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, ErrorState, Skeleton } from '@/components/ui/States';
import { useMenu } from '@/hooks/menu/useMenu';
import type { OpenedTable } from '@/hooks/menu/useTableFile';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useManifest, type Box, type ManifestResult } from '@/hooks/useManifest';
import { useOffline } from '@/hooks/useOffline';
import { useAccount } from '@/hooks/usePeople';
import type { Manifest, ManifestField } from '@/lib/manifest';
import { ageAndSex } from '@/lib/patient';
import type { Problem } from '@/lib/tables';
import { countOf, dotted } from '@/lib/text';
import { formatMoment } from '@/lib/time';

import { QuestionCard } from './QuestionCard';

const sampleRow = ({ registration, tests }: Manifest['samples'][number]) => (
  <ListRow
    title={dotted(registration.code, registration.patientName, ageAndSex(registration))}
    detail={dotted(
      formatMoment(registration.collectedAt, Date.now()),
      ...tests.map(test => test.name)
    )}
  />
);

function Finished({
  result: { registered, already, refused },
  unread,
}: {
  result: ManifestResult;
  unread: Problem[];
}) {
  const problems = [...refused, ...unread];
  return (
    <Screen title="Add a manifest" footer={<Button label="Done" onPress={goBack} />}>
      <EmptyState
        icon="checkmark-done-outline"
        tone={problems.length > 0 ? 'warning' : 'good'}
        title={`${countOf(registered, 'sample')} registered`}
        message={
          already > 0
            ? `${countOf(already, 'was', 'were')} already registered.`
            : 'Registered samples wait under Awaited.'
        }
      />
      {problems.length > 0 && (
        <Card className="py-2">
          <Problems problems={problems} />
        </Card>
      )}
    </Screen>
  );
}

interface Props {
  opened: OpenedTable<ManifestField>;
  box: Box;
  onChange(): void;
}

export function ManifestPreview({ opened, box, onChange }: Props) {
  const { manifest, answers, setAnswers, register, done, result } = useManifest(opened.table, box);
  const { samples = [], problems = [], questions = [] } = manifest ?? {};
  const account = useAccount(box.clientAccountId).row;
  const menu = useMenu();
  const unanswered = questions.filter(question => !question.answered).length;
  const blocked = useOffline() || unanswered > 0 || samples.length === 0;
  useLeaveGuard(!result);

  if (result) return <Finished result={result} unread={problems} />;
  return (
    <Screen
      title="Check the manifest"
      subtitle={dotted(account?.name, opened.file.name)}
      footer={
        <>
          {register.busy && (
            <ProgressBar label="Samples registered" fraction={done / samples.length} />
          )}
          <ButtonRow>
            <Button
              label="Change"
              variant="secondary"
              className="grow"
              disabled={register.busy}
              onPress={onChange}
            />
            <Button
              label={
                unanswered > 0
                  ? `${countOf(unanswered, 'question')} to answer`
                  : `Register ${countOf(samples.length, 'sample')}`
              }
              className="grow-[3]"
              disabled={blocked}
              busy={register.busy}
              onPress={register.run}
            />
          </ButtonRow>
        </>
      }
    >
      {questions.map(question => (
        <QuestionCard
          key={question.kind + question.typed}
          question={question}
          answers={answers}
          onAnswer={setAnswers}
        />
      ))}
      {!manifest &&
        (menu.error ? (
          <ErrorState error={menu.error} onRetry={menu.retry} />
        ) : (
          <Skeleton cards={1} />
        ))}
      {manifest && (
        <Card>
          <Rows>
            <Outcome
              icon="flask-outline"
              tone="good"
              title={`${countOf(samples.length, 'sample')} ready`}
              detail="Any that are already registered stay as they are"
              items={samples}
              renderItem={sampleRow}
            />
            <Problems problems={problems} />
          </Rows>
        </Card>
      )}
    </Screen>
  );
}
