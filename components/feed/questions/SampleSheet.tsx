import { useState } from 'react';
import { View } from 'react-native';

import { GroupedList } from '@/components/lists/GroupedList';
import { Sheet } from '@/components/modals/Sheet';
import { SearchPane } from '@/components/people/SearchSheet';
import { SampleSummary } from '@/components/samples/SampleSummary';
import { SamplesSkeleton } from '@/components/samples/Skeletons';
import { ButtonRow } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Segmented';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useSamples } from '@/hooks/samples/useSamples';
import type { Sample } from '@/lib/samples/sample';

import { type AnswerProps, ReplyButton } from './ReplyButton';
import { WithPdf } from './WithPdf';

const PANES = [
  { value: true, label: 'The PDF' },
  { value: false, label: 'Samples' },
];

function Samples({ typed, onPick }: { typed: string; onPick(sample: Sample): void }) {
  return (
    <GroupedList
      list={useSamples('all', typed)}
      skeleton={<SamplesSkeleton />}
      renderRow={sample => <SampleSummary sample={sample} onPress={() => onPick(sample)} />}
      empty={{
        icon: 'flask-outline',
        title: 'No sample found',
        message: 'Register it at the Desk, and then look again.',
      }}
    />
  );
}

/** Says which sample a message or a PDF is about. Its patient is still checked afterwards. */
export function SampleSheet({ question, answer, onClose }: AnswerProps) {
  const { title, detail, pdfPath, candidates } = question;
  const [showsPdf, setShowsPdf] = useState(pdfPath !== null);
  const { confirm } = useFeedback();

  async function pick({ code, patientName }: Sample) {
    const message = `What the lab system sent will be applied to ${code}.`;
    if (await confirm({ title: `Is it for ${patientName}?`, message, verb: 'Apply' })) {
      await answer.run({ kind: 'sample', code });
    }
  }

  return (
    <Sheet
      fill
      title={title}
      subtitle={answer.busy ? 'Saving…' : detail}
      onClose={onClose}
      footer={
        <ButtonRow>
          {candidates.map(code => (
            <ReplyButton
              key={code}
              small
              className="grow"
              label={`It is ${code}`}
              answer={answer}
              reply={{ kind: 'sample', code }}
            />
          ))}
          <ReplyButton
            small
            className="grow"
            label="Look again"
            answer={answer}
            reply={{ kind: 'retry' }}
          />
        </ButtonRow>
      }
    >
      {pdfPath ? (
        <View className="px-4 pb-3">
          <Segmented label="Show" options={PANES} value={showsPdf} onChange={setShowsPdf} />
        </View>
      ) : null}
      {showsPdf ? (
        <WithPdf path={pdfPath} />
      ) : (
        <SearchPane searchBy="Name, code or mobile">
          {typed => <Samples typed={typed} onPick={pick} />}
        </SearchPane>
      )}
    </Sheet>
  );
}
