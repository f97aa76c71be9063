import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { FieldsSheet } from '@/components/feed/setup/FieldsSheet';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/contexts/AppContext';
import { useAnswer } from '@/hooks/feed/useAnswer';
import { messagesWait } from '@/lib/feed/describe';
import type { FeedQuestion } from '@/lib/feed/question';
import type { Source } from '@/lib/feed/source';
import { can } from '@/lib/roles';
import { dotted } from '@/lib/text';

import { MeaningSheet } from './MeaningSheet';
import { PatientSheet } from './PatientSheet';
import { ReplyButton, SetAside } from './ReplyButton';
import { ReportSheet } from './ReportSheet';
import { SampleSheet } from './SampleSheet';
import { SuggestedClient, SuggestedTest } from './Suggestions';

function Criticals({ results }: { results: string[] }) {
  return (
    <View role="alert" className="flex-row items-center gap-2.5 rounded-xl bg-alert px-3 py-2">
      <Icon name="warning" color="on-deep" size={20} />
      <View className="flex-1">
        <Text variant="strong" color="on-deep">
          Critical, and the client is not told
        </Text>
        <Text variant="label" color="on-deep">
          {results.join('\n')}
        </Text>
      </View>
    </View>
  );
}

export function QuestionCard({ source, question }: { source: Source; question: FeedQuestion }) {
  const { kind, title, detail, sent, sampleId, waiting } = question;
  const [open, setOpen] = useState(false);
  const onClose = () => setOpen(false);
  const answer = useAnswer(question, onClose);
  const isAdmin = can(useSession().user, 'connectSystems');

  const isAboutCode = kind === 'test' || kind === 'client';
  const isMendedElsewhere = kind === 'stuck' || kind === 'critical';
  const count = (isAboutCode || waiting > 1) && messagesWait(waiting);
  const caption = detail?.endsWith('.') && count ? `${detail} ${count}.` : dotted(detail, count);
  const opens = (label: string, onPress = () => setOpen(true)) => (
    <Button small variant="secondary" label={label} onPress={onPress} />
  );
  const suggesting = sent && { sent, answer, onChoose: () => setOpen(true) };
  const asked = { question, answer, onClose };

  return (
    <View role="group" aria-label={title}>
      <Card className="gap-2.5">
        {question.critical && <Criticals results={question.criticals} />}
        <View className="gap-1">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </View>
        <ButtonRow>
          {kind === 'test' && suggesting && <SuggestedTest {...suggesting} />}
          {kind === 'client' && suggesting && <SuggestedClient {...suggesting} />}
          {kind === 'fields' && isAdmin && opens('Choose the fields')}
          {kind === 'sample' && opens('Choose the sample')}
          {kind === 'patient' && opens('Compare')}
          {kind === 'report' && opens('Look at the PDF')}
          {isMendedElsewhere &&
            sampleId &&
            opens('Open the sample', () => router.push(`/sample/${sampleId}`))}
          {kind === 'critical' && (
            <ReplyButton
              small
              label="It still stands"
              answer={answer}
              reply={{ kind: 'still_stands' }}
            />
          )}
          {isMendedElsewhere && (
            <ReplyButton
              small
              label={kind === 'critical' ? 'Check again' : 'Try again'}
              answer={answer}
              reply={{ kind: 'retry' }}
            />
          )}
          {!isAboutCode && kind !== 'critical' && <SetAside small answer={answer} />}
        </ButtonRow>
      </Card>
      {open && isAboutCode && (
        <MeaningSheet kind={kind} title={title} subtitle={detail} answer={answer} onClose={onClose}>
          <SetAside small className="grow" answer={answer} />
        </MeaningSheet>
      )}
      {open && kind === 'fields' && (
        <FieldsSheet source={source} questionId={question.id} onClose={onClose} />
      )}
      {open && kind === 'sample' && <SampleSheet {...asked} />}
      {open && kind === 'patient' && <PatientSheet {...asked} />}
      {open && kind === 'report' && question.report && (
        <ReportSheet {...asked} report={question.report} />
      )}
    </View>
  );
}
