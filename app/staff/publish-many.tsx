import { useState } from 'react';

import { List } from '@/components/lists/List';
import { BatchFileCard } from '@/components/reports/BatchFileCard';
import { BatchFileSheet } from '@/components/reports/BatchFileSheet';
import { Button, ButtonRow } from '@/components/ui/Button';
import { goBack } from '@/components/ui/Header';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useReportBatch } from '@/hooks/reports/useReportBatch';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOffline } from '@/hooks/useOffline';
import { countOf, dotted } from '@/lib/text';
import { canRetry, isReady, MAX_BATCH_FILES, type BatchFile } from '@/services/reports/batch';

const needsLook = (entry: BatchFile) =>
  entry.stage === 'waiting' && (!isReady(entry) || entry.error !== null);

export default function PublishMany() {
  const { batch, files, add, publish } = useReportBatch();
  const [openId, setOpenId] = useState('');
  const open = files.find(entry => entry.id === openId);
  const ready = files.filter(isReady).length;
  const published = files.filter(entry => entry.stage === 'published').length;
  const settled = published + files.filter(entry => entry.stage === 'waiting').length;
  const unsure = files.filter(needsLook);
  const busy = add.busy || publish.busy;
  const blocked = useOffline() || busy;
  const unsent = files.filter(canRetry).length;
  const unfinished = ready + unsent > 0 || settled < files.length;
  useLeaveGuard(unfinished);

  return (
    <Screen
      fill
      title="Publish many reports"
      subtitle={
        dotted(
          ready > 0 && `${ready} matched`,
          published > 0 && `${published} published`,
          unsure.length > 0 && `${unsure.length} to look at`
        ) || 'Matched by code and patient'
      }
      footer={
        <>
          {settled < files.length && (
            <>
              <Text variant="caption">{`${settled} of ${countOf(files.length, 'file')} done`}</Text>
              <ProgressBar label="Files done" fraction={settled / files.length} />
            </>
          )}
          {unsent > 0 && (
            <Button
              label={`Retry ${unsent} not sent`}
              icon="refresh"
              variant="caution"
              onPress={batch.retryFailed}
            />
          )}
          <ButtonRow>
            <Button
              label="Choose PDFs"
              icon="documents-outline"
              variant={ready + published > 0 || publish.busy ? 'secondary' : 'primary'}
              className="grow"
              disabled={blocked}
              onPress={add.run}
            />
            {(ready > 0 || publish.busy) && (
              <Button
                label={publish.busy ? 'Publishing' : `Publish ${countOf(ready, 'report')}`}
                className="grow"
                disabled={blocked && !publish.busy}
                busy={publish.busy}
                onPress={publish.run}
              />
            )}
            {published > 0 && !unfinished && !busy && (
              <Button label="Done" className="grow" onPress={goBack} />
            )}
          </ButtonRow>
        </>
      }
    >
      <List
        data={[...unsure, ...files.filter(entry => !needsLook(entry))]}
        renderItem={({ item }) => <BatchFileCard entry={item} onPress={() => setOpenId(item.id)} />}
        ListEmptyComponent={
          <EmptyState
            icon="documents-outline"
            title={`Choose up to ${MAX_BATCH_FILES} PDFs`}
            message="You see whose report each one is before anything is published."
          />
        }
      />
      {open && <BatchFileSheet entry={open} batch={batch} onClose={() => setOpenId('')} />}
    </Screen>
  );
}
