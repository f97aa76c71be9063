import { View } from 'react-native';

import { NotRead } from '@/components/tables/NotRead';
import { PreviewFooter } from '@/components/tables/PreviewFooter';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Headline } from '@/components/ui/Headline';
import { Rows } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { ErrorState, Skeleton } from '@/components/ui/States';
import type { Box, useManifest } from '@/hooks/desk/useManifest';
import { useManifestPreview } from '@/hooks/desk/useManifestPreview';
import type { OpenedTable } from '@/hooks/tables/useTableFile';
import { useOffline } from '@/hooks/useOffline';
import { verdictOn, type ManifestField } from '@/lib/desk/manifest';
import { countOf } from '@/lib/text';

import { ManifestChanges } from './ManifestChanges';
import { ManifestOutcomes } from './ManifestOutcomes';
import { NewSampleRow } from './ManifestRows';
import { QuestionCards } from './QuestionCard';

interface Props extends ReturnType<typeof useManifest> {
  opened: OpenedTable<ManifestField>;
  box: Box;
}

const SAMPLES_SHOWN = 4;

export function ManifestPreview({ file, opened, box, stepBack, answers, answer, finish }: Props) {
  const { table } = opened;
  const preview = useManifestPreview(table, box, answers, finish);
  const { checked, setAside, failure, applying } = preview;
  const { fresh = [], changed = [], kept = [], problems = [], questions = [] } = checked ?? {};
  const offline = useOffline();

  const open = questions.filter(question => !question.answered);
  const decisions = changed.map(preview.decisionOn);
  const updates = decisions.filter(Boolean).length;
  const verdict = verdictOn({
    fresh: fresh.length,
    updates,
    differing: kept.length + changed.length - updates,
    unanswered: open.length + Number(decisions.includes(undefined)),
    problems: problems.length,
    rowsLeftOut: setAside.filter(({ putBack }) => !putBack).length,
  });

  return (
    <Screen
      title="Check the manifest"
      subtitle={opened.file.name}
      footer={
        <>
          {applying && <ProgressBar label="Samples saved" fraction={preview.progress} />}
          <PreviewFooter
            label={checked ? verdict.button : 'Register'}
            disabled={offline || preview.outdated || !verdict.canApply}
            busy={applying}
            checking={preview.checking}
            onPress={preview.apply}
            onPrevious={stepBack}
          />
        </>
      }
    >
      {preview.noMenu && (
        <Callout tone="warning" title="The test menu is empty">
          An admin must add the tests before any sample can be registered.
        </Callout>
      )}
      {!checked &&
        (failure?.error ? (
          <ErrorState error={failure.error} onRetry={failure.retry} />
        ) : (
          <Skeleton cards={3} />
        ))}
      {checked && (
        // What is being written must stay what is shown.
        <View className="gap-3" pointerEvents={applying ? 'none' : 'auto'}>
          <Headline
            above={`${countOf(table.rows.length, 'row')} in the file`}
            title={verdict.title}
            below={verdict.summary}
          />
          <QuestionCards questions={questions} answers={answers} onAnswer={answer} />
          {changed.length > 0 && <ManifestChanges changed={changed} {...preview} />}
          <ManifestOutcomes {...checked} />
          <NotRead
            table={table}
            rows={setAside}
            columns={checked.unreadColumns}
            onPutBack={file.setPutBack}
          />
          {fresh.length > 0 && (
            <Card title={fresh.length > SAMPLES_SHOWN ? 'The first new samples' : 'To register'}>
              <Rows>
                {fresh.slice(0, SAMPLES_SHOWN).map(sample => (
                  <NewSampleRow key={sample.row} {...sample} />
                ))}
              </Rows>
            </Card>
          )}
        </View>
      )}
    </Screen>
  );
}
