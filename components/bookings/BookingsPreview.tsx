import { View } from 'react-native';

import { NewSampleRow } from '@/components/desk/ManifestRows';
import { QuestionCards } from '@/components/desk/QuestionCard';
import { NotRead } from '@/components/tables/NotRead';
import { Outcome, Problems } from '@/components/tables/Outcome';
import { PreviewFooter } from '@/components/tables/PreviewFooter';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Headline } from '@/components/ui/Headline';
import { Rows } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { ErrorState, Skeleton } from '@/components/ui/States';
import { useBookingPlan, type useBookMany } from '@/hooks/bookings/useBookMany';
import type { OpenedTable } from '@/hooks/tables/useTableFile';
import { MOST_BOOKED_AT_ONCE } from '@/lib/bookings/spreadsheet';
import { verdictOn, type ManifestField } from '@/lib/desk/manifest';
import { countOf } from '@/lib/text';

interface Props extends ReturnType<typeof useBookMany> {
  opened: OpenedTable<ManifestField>;
  collectedAt: number;
}

const PATIENTS_SHOWN = 4;

export function BookingsPreview({ file, opened, collectedAt, answers, ...steps }: Props) {
  const { table } = opened;
  const { checked, apply, ...preview } = useBookingPlan(table, collectedAt, answers, steps.finish);
  const { fresh = [], problems = [], questions = [] } = checked ?? {};
  const { setAside } = preview;
  const unanswered = questions.filter(question => !question.answered).length;
  const counts = {
    fresh: fresh.length,
    updates: 0,
    differing: 0,
    unanswered,
    problems: problems.length,
    rowsLeftOut: setAside.filter(({ putBack }) => !putBack).length,
  };
  const verdict = verdictOn(counts, { thorough: preview.thorough });
  const patients = countOf(fresh.length, 'patient');
  const book = fresh.length > 0 ? `Book ${patients}` : 'Book';

  function standIn() {
    if (preview.menuFailure) return <ErrorState {...preview.menuFailure} />;
    if (!preview.tooMany) return <Skeleton cards={3} />;
    return (
      <Callout tone="bad" title="This file has too many patients">
        {`Split it into files of at most ${MOST_BOOKED_AT_ONCE}.`}
      </Callout>
    );
  }

  return (
    <Screen
      title="Check the bookings"
      subtitle={opened.file.name}
      footer={
        <>
          {apply.busy && <ProgressBar label="Bookings saved" fraction={preview.progress} />}
          <PreviewFooter
            label={unanswered > 0 ? verdict.button : book}
            disabled={preview.outdated || !verdict.canApply}
            busy={apply.busy}
            checking={preview.checking}
            onPress={apply.run}
            onPrevious={steps.stepBack}
          />
        </>
      }
    >
      {checked ? (
        <View className="gap-3" pointerEvents={apply.busy ? 'none' : 'auto'}>
          <Headline
            above={`${countOf(table.rows.length, 'row')} in the file`}
            title={verdict.canApply ? `${patients} to book` : verdict.title}
            below={verdict.summary}
          />
          {!preview.thorough && (
            <Callout tone="warning" title="Labels were checked only on this phone">
              Each is checked again when it is sent, and you are told of any that was used before.
            </Callout>
          )}
          <QuestionCards questions={questions} answers={answers} onAnswer={steps.answer} />
          {problems.length > 0 && (
            <Card className="py-2">
              <Problems problems={problems} />
            </Card>
          )}
          <NotRead
            table={table}
            rows={setAside}
            columns={checked.unreadColumns}
            onPutBack={file.setPutBack}
          />
          {fresh.length > 0 && (
            <Card title="To book">
              <Rows>
                {fresh.slice(0, PATIENTS_SHOWN).map(sample => (
                  <NewSampleRow key={sample.row} {...sample} />
                ))}
                {fresh.length > PATIENTS_SHOWN && (
                  <Outcome
                    icon="list-outline"
                    tone="info"
                    title={`All ${patients}`}
                    detail={countOf(fresh.flatMap(it => it.tests).length, 'test')}
                    items={fresh}
                    renderItem={sample => <NewSampleRow {...sample} />}
                  />
                )}
              </Rows>
            </Card>
          )}
        </View>
      ) : (
        standIn()
      )}
    </Screen>
  );
}
