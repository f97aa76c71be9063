import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { CorrectionNote } from '@/components/reports/CorrectionNote';
import { HandoverButtons } from '@/components/reports/HandoverButtons';
import { HandoverQuestion } from '@/components/reports/HandoverQuestion';
import { PartTabs } from '@/components/reports/PartTabs';
import { SendEnding } from '@/components/reports/SendEnding';
import { DueTurn, LapsedTurn, PreviousTurn } from '@/components/reports/SendTurn';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { PdfPane } from '@/components/ui/PdfPane';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { ErrorState, Skeleton } from '@/components/ui/States';
import { useSendQueue } from '@/hooks/reports/useSendQueue';
import { useAnnounce } from '@/hooks/useAnnounce';
import { turnsThatAre } from '@/lib/reports/send-queue';
import { dotted } from '@/lib/text';

export default function SendReports() {
  const { list, queue, turn, sample, parts, part, showPart, file, behind, total, skip, goBackTo } =
    useSendQueue();
  const [timesAsked, setTimesAsked] = useState(0);
  const left = turnsThatAre(queue, 'left');
  const unconfirmed = turnsThatAre(queue, 'unconfirmed');
  const passed = turn ? queue.turns.slice(0, queue.turns.indexOf(turn)) : [];
  const previous = passed.filter(it => it.state !== 'gone').at(-1);
  const place = turn && `${behind + 1} of ${total}`;
  const loading = !turn && !queue.finished && !list.error;
  const due = sample && part && { sample, parts, onScreen: part };
  const previewed = Boolean(sample) || loading;
  const arrangement = turn ? `${turn.key} ${previewed}` : `${left.length} ${unconfirmed.length}`;
  useAnnounce(
    dotted(place, turn?.sample.patientName, turn && !sample && 'has changed') ||
      'End of the reports'
  );

  function content() {
    if (due) return <DueTurn key={due.sample.id} {...due} />;
    if (turn) return <LapsedTurn turn={turn} />;
    if (queue.finished) return <SendEnding queue={queue} />;
    return list.error ? (
      <ErrorState error={list.error} onRetry={list.retry} />
    ) : (
      <Skeleton cards={1} lines={3} />
    );
  }

  function buttons() {
    // Keyed, so that a send which is still being checked stops when the user moves on.
    if (due) return <HandoverButtons key={turn?.key} {...due} shown={Boolean(file.uri)} />;
    if (turn) return <Button label="Next" icon="arrow-forward" onPress={skip} />;
    if (unconfirmed.length > 0) {
      return <Button label="Confirm what was sent" onPress={() => setTimesAsked(timesAsked + 1)} />;
    }
    return (
      <>
        {left.length > 0 && (
          <Button label="Go through the rest" variant="secondary" onPress={() => goBackTo(left)} />
        )}
        <Button label="Done" onPress={goBack} />
      </>
    );
  }

  return (
    <Screen
      fill
      closes
      title="Send reports"
      subtitle={place}
      end={
        sample && (
          <>
            <IconButton
              icon="list"
              label="Show as a list"
              variant="bare"
              onPress={() => router.push('/client/to-do/toSend')}
            />
            <SecondTapGuard arrangement={arrangement}>
              <Button
                capped
                label="Skip"
                variant="quiet"
                className="-my-0.5 -mr-3"
                onPress={skip}
              />
            </SecondTapGuard>
          </>
        )
      }
      tools={turn && <ProgressBar label="Reports gone through" fraction={(behind + 1) / total} />}
      footer={
        (turn || queue.finished) && (
          <SecondTapGuard live arrangement={arrangement} className="gap-2">
            {buttons()}
          </SecondTapGuard>
        )
      }
    >
      {previous?.state === 'unconfirmed' && (
        <PreviousTurn turn={previous} onNotSent={() => goBackTo([previous])} />
      )}
      {part && <CorrectionNote part={part} />}
      <ScrollView
        tabIndex={0}
        className={previewed ? 'shrink grow-0' : 'flex-1'}
        contentContainerClassName="gap-3 px-4 py-3"
      >
        {content()}
        {due && <PartTabs {...due} onChange={showPart} />}
      </ScrollView>
      {/* Hidden and not removed, so that the pane can close its last PDF safely. */}
      <View
        collapsable={false}
        aria-hidden={!previewed}
        className={
          previewed
            ? 'mx-4 mb-3 min-h-20 flex-1 overflow-hidden rounded-2xl'
            : 'pointer-events-none absolute inset-0 opacity-0'
        }
      >
        <PdfPane {...file} />
      </View>
      <HandoverQuestion
        key={timesAsked}
        about={report => queue.finished || report.kind !== 'send'}
      />
    </Screen>
  );
}
