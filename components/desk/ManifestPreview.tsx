import { Outcome, Problems } from '@/components/tables/Outcome';
import { PreviewFooter } from '@/components/tables/PreviewFooter';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { ErrorState, Skeleton } from '@/components/ui/States';
import type { useManifest } from '@/hooks/desk/useManifest';
import { useMenu } from '@/hooks/menu/useMenu';
import { useAccount } from '@/hooks/people/usePeople';
import { useOffline } from '@/hooks/useOffline';
import { serverNow } from '@/lib/clock';
import type { Manifest } from '@/lib/desk/manifest';
import { ageAndSex } from '@/lib/samples/patient';
import { countOf, dotted } from '@/lib/text';
import { formatMoment } from '@/lib/time';

import { QuestionCard } from './QuestionCard';

const sampleRow = ({ registration, tests }: Manifest['samples'][number]) => (
  <ListRow
    title={dotted(registration.code, registration.patientName, ageAndSex(registration))}
    detail={dotted(
      formatMoment(registration.collectedAt, serverNow()),
      ...tests.map(test => test.name)
    )}
  />
);

export function ManifestPreview(adding: ReturnType<typeof useManifest>) {
  const { file, box, stepBack, manifest, answers, answer, register, done } = adding;
  const { samples = [], problems = [], questions = [] } = manifest ?? {};
  const account = useAccount(box?.clientAccountId ?? null).row;
  const menu = useMenu();
  const noMenu = !menu.loading && menu.menu.size === 0;
  const unanswered = questions.filter(question => !question.answered).length;
  const blocked = useOffline() || unanswered > 0 || samples.length === 0;

  return (
    <Screen
      title="Check the manifest"
      subtitle={dotted(account?.name, file.opened?.file.name)}
      footer={
        <>
          {register.busy && (
            <ProgressBar label="Samples registered" fraction={done / samples.length} />
          )}
          <PreviewFooter
            label={
              unanswered > 0
                ? `${countOf(unanswered, 'question')} to answer`
                : `Register ${countOf(samples.length, 'sample')}`
            }
            disabled={blocked}
            busy={register.busy}
            onPress={register.run}
            onPrevious={stepBack}
          />
        </>
      }
    >
      {noMenu && (
        <Callout tone="warning" title="The test menu is empty">
          An admin must add the tests before any sample can be registered.
        </Callout>
      )}
      {questions.map(question => (
        <QuestionCard
          key={question.kind + question.typed}
          question={question}
          answers={answers}
          onAnswer={answer}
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
              detail="None is registered twice"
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
