import { router } from 'expo-router';

import { Sheet } from '@/components/modals/Sheet';
import { SideBySide } from '@/components/reports/DoubtCallout';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

import { type AnswerProps, ReplyButton, SetAside } from './ReplyButton';
import { WithPdf } from './WithPdf';

/** The sample's patient beside the message's or the PDF's. The answer is never remembered. */
export function PatientSheet({ question, answer, onClose }: AnswerProps) {
  const { detail, comparisons, pdfPath, sampleId } = question;
  return (
    <Sheet
      fill={pdfPath !== null}
      title="Is this the same patient?"
      onClose={onClose}
      footer={
        <ButtonRow>
          <ReplyButton
            className="grow"
            label="Same patient"
            variant="caution"
            answer={answer}
            reply={{ kind: 'same_patient' }}
          />
          <SetAside className="grow" variant="primary" answer={answer} />
        </ButtonRow>
      }
    >
      <WithPdf path={pdfPath}>
        {detail ? <Text>{detail}</Text> : null}
        {comparisons.map(it => (
          <SideBySide key={it.pages.join()} {...it} registeredAs="Registered" printedIn="Message" />
        ))}
        {sampleId ? (
          <ButtonRow>
            <Button
              small
              variant="quiet"
              label="Open the sample"
              onPress={() => router.push(`/sample/${sampleId}`)}
            />
            <ReplyButton
              small
              variant="quiet"
              label="Check again"
              answer={answer}
              reply={{ kind: 'retry' }}
            />
          </ButtonRow>
        ) : null}
      </WithPdf>
    </Sheet>
  );
}
