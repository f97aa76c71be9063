import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { SearchBox } from '@/components/lists/SearchField';
import { DownloadButton } from '@/components/reports/DownloadButton';
import { HandoverQuestion } from '@/components/reports/HandoverQuestion';
import { LetterheadToggle } from '@/components/reports/LetterheadToggle';
import { SelectAll } from '@/components/reports/SelectAll';
import { ShareTogetherSheet } from '@/components/reports/ShareTogetherSheet';
import { SampleChoices } from '@/components/samples/SampleChoices';
import { noMatch } from '@/components/samples/SampleList';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { EmptyProps } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useSampleSelection } from '@/hooks/samples/useChosenSamples';
import { useSamples } from '@/hooks/samples/useSamples';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/hooks/useOffline';
import { useSearchText } from '@/hooks/useSearchText';
import { describePeriod, sampleFilterSchema, type SampleFilter } from '@/lib/samples/filter';
import { currentParts } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';
import { MAX_REPORTS_AT_ONCE } from '@/services/reports/handover';

const NONE: EmptyProps = {
  icon: 'document-text-outline',
  title: 'No reports in this list',
  message: 'Search for a patient, or go back and choose another list.',
};

export default function SeveralReports() {
  const params = useLocalSearchParams();
  const toSend = params.list === 'toSend';
  const [filter, setFilter] = useState<SampleFilter>(() => sampleFilterSchema.parse(params));
  const [query, search] = useSearchText();
  const [sharing, setSharing] = useState<Sample[] | null>(null);
  const list = useSamples(toSend ? 'toSend' : 'ready', query, filter);
  // A hold may be about who the patient is, and only the viewer shows its reason.
  const selection = useSampleSelection(
    sample => sample.status !== 'on_hold' && currentParts(sample).length > 0
  );
  const { chosen } = selection;
  const tooMany = chosen.length > MAX_REPORTS_AT_ONCE;
  const files = chosen.flatMap(currentParts).length;
  const unusable = chosen.length === 0 || tooMany;
  const listed = dotted(
    !list.query && (toSend ? 'To send' : 'Ready'),
    describePeriod(filter, useNow()),
    filter.doctor,
    filter.ward
  );

  function endSharing(shared: boolean) {
    setSharing(null);
    if (shared) selection.clear();
  }

  return (
    <Screen
      fill
      title="Several reports"
      subtitle={dotted(
        chosen.length > 0 && `${chosen.length} chosen`,
        files > chosen.length && `${files} PDFs`,
        listed
      )}
      tools={
        <>
          <SearchBox label="Find a report" search={search} />
          <LetterheadToggle />
        </>
      }
      footer={
        <>
          {tooMany && (
            <Text variant="label" color="bad" role="alert">
              Choose at most {MAX_REPORTS_AT_ONCE} at a time.
            </Text>
          )}
          <ButtonRow>
            <DownloadButton samples={chosen} disabled={unusable} />
            <Button
              label="Share"
              icon="share-social"
              className="grow-[3]"
              disabled={useOffline() || unusable}
              onPress={() => setSharing(chosen)}
            />
          </ButtonRow>
        </>
      }
    >
      <SelectAll list={list} selection={selection} />
      <SampleChoices
        list={list}
        selection={selection}
        empty={noMatch(list.query, filter, () => setFilter({})) ?? NONE}
      />
      {sharing ? <ShareTogetherSheet samples={sharing} onEnd={endSharing} /> : <HandoverQuestion />}
    </Screen>
  );
}
