import { HandoverButtons } from '@/components/reports/HandoverButtons';
import { LetterheadToggle } from '@/components/reports/LetterheadToggle';
import { SampleChoices } from '@/components/samples/SampleChoices';
import { EMPTY_TABS } from '@/components/samples/SampleTabs';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useHandover } from '@/hooks/reports/useReports';
import { useSampleSelection } from '@/hooks/samples/useChosenSamples';
import { useSamples } from '@/hooks/samples/useSamples';
import { currentReportPaths } from '@/lib/reports/changes';
import { countOf, dotted } from '@/lib/text';
import { MAX_REPORTS_AT_ONCE } from '@/services/reports/handover';

export default function SeveralReports() {
  const list = useSamples('ready');
  const selection = useSampleSelection(sample => currentReportPaths(sample).length > 0);
  const { chosen } = selection;
  const { share } = useHandover(chosen, selection.clear);
  const { confirm } = useFeedback();
  const tooMany = chosen.length > MAX_REPORTS_AT_ONCE;

  async function checkAndShare() {
    const agreed = await confirm({
      title: `Send ${countOf(chosen.length, 'report')} to one recipient?`,
      message: chosen.map(sample => dotted(sample.patientName, sample.code)).join('\n'),
      verb: 'Send',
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
          <HandoverButtons
            samples={chosen}
            label="Share"
            icon="share-social"
            disabled={chosen.length === 0 || tooMany}
            busy={share.busy}
            onPress={checkAndShare}
          />
        </>
      }
    >
      <SampleChoices list={list} selection={selection} empty={EMPTY_TABS.ready} />
    </Screen>
  );
}
