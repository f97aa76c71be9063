import { LetterheadToggle } from '@/components/reports/LetterheadToggle';
import { SampleChoices } from '@/components/samples/SampleChoices';
import { EMPTY_TABS } from '@/components/samples/SampleTabs';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useOffline } from '@/hooks/useOffline';
import { useHandover } from '@/hooks/useReports';
import { useSamples } from '@/hooks/useSamples';
import { useSelection } from '@/hooks/useSelection';
import { currentReportPaths } from '@/lib/samples/report-changes';
import { countOf, dotted } from '@/lib/text';
import { MAX_REPORTS_AT_ONCE } from '@/services/report-handover';

export default function SeveralReports() {
  const list = useSamples('ready');
  const selection = useSelection(list.rows, sample => currentReportPaths(sample).length > 0);
  const { chosen } = selection;
  const { share, save } = useHandover(chosen, selection.clear);
  const { confirm } = useFeedback();
  const tooMany = chosen.length > MAX_REPORTS_AT_ONCE;
  const blocked = useOffline() || chosen.length === 0 || tooMany;

  async function checkAndShare() {
    const agreed = await confirm({
      title: `Send ${countOf(chosen.length, 'report')} to one recipient?`,
      message: chosen.map(sample => dotted(sample.patientName, sample.code)).join('\n'),
      verb: 'Choose an app',
    });
    if (agreed) await share.run();
  }

  return (
    <Screen
      fill
      title="Several reports"
      subtitle={chosen.length > 0 ? `${chosen.length} chosen` : 'Tick the reports to share or save'}
      tools={<LetterheadToggle />}
      footer={
        <>
          {tooMany && (
            <Text variant="label" color="bad" role="alert">
              Choose at most {MAX_REPORTS_AT_ONCE} at a time.
            </Text>
          )}
          <ButtonRow>
            <Button
              label="Download"
              icon="download-outline"
              variant="secondary"
              className="grow"
              disabled={blocked}
              busy={save.busy}
              onPress={save.run}
            />
            <Button
              label="Share"
              icon="share-social"
              className="grow"
              disabled={blocked}
              busy={share.busy}
              onPress={checkAndShare}
            />
          </ButtonRow>
        </>
      }
    >
      <SampleChoices list={list} selection={selection} empty={EMPTY_TABS.ready} />
    </Screen>
  );
}
