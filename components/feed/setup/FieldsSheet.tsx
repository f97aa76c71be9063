import { useState } from 'react';
import { View } from 'react-native';

import { TickRow } from '@/components/feed/TickRow';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { Missing } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useMessages } from '@/hooks/feed/useFeed';
import { useSourceChange } from '@/hooks/feed/useSourceActions';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSnapshot } from '@/hooks/useSnapshot';
import { fieldChoices, hasFields } from '@/lib/feed/field-choices';
import type { Source } from '@/lib/feed/source';
import { dotted } from '@/lib/text';

interface ChoiceProps {
  question: string;
  choices: ReturnType<typeof fieldChoices>;
  /** What it means to choose none, where that is allowed. */
  none?: string;
  value: string | null;
  onChange(field: string | null): void;
}

function FieldChoice({ question, choices, none, value, onChange }: ChoiceProps) {
  return (
    <View className="gap-1">
      <Text variant="heading" role="heading">
        {question}
      </Text>
      <View role="radiogroup" aria-label={question}>
        {choices.map(({ field, examples, meaning }) => (
          <TickRow
            key={field}
            role="radio"
            title={examples.join(', ') || 'Not in the recent messages'}
            detail={dotted(meaning, field)}
            chosen={field === value}
            onPress={() => onChange(field)}
          />
        ))}
        {none ? (
          <TickRow
            role="radio"
            title="None of these"
            detail={none}
            chosen={!value}
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
    </View>
  );
}

interface Props {
  source: Source;
  /** Takes the values from the messages that wait on this question. */
  questionId?: string;
  onClose(): void;
}

/** Picks, from real messages' values, the fields that hold the tube's code and the client. */
export function FieldsSheet({ source, questionId, onClose }: Props) {
  const list = useMessages(source.id, questionId);
  // Messages keep coming, and must not move the rows under a finger.
  const messages = useSnapshot(list.rows, !list.loading && list.rows.some(hasFields));
  const [codeField, setCodeField] = useState(source.codeField);
  const [clientField, setClientField] = useState(source.clientField);
  const save = useSourceChange(source, onClose);
  const codes = fieldChoices(messages, 'idFields', source.codeField);
  const isChanged = codeField !== source.codeField || clientField !== source.clientField;

  return (
    <Sheet
      title="Choose the fields"
      subtitle="These values are from the system’s own messages."
      onClose={useCloseGuard(isChanged, onClose)}
      footer={
        codes.length > 0 && (
          <Button
            label={codeField && !clientField ? 'Save with no client' : 'Save'}
            busy={save.busy}
            disabled={!codeField}
            onPress={() => save.run({ codeField, clientField })}
          />
        )
      }
    >
      {codes.length > 0 ? (
        <>
          <FieldChoice
            question="Which is the code on the tube?"
            choices={codes}
            value={codeField}
            onChange={setCodeField}
          />
          <FieldChoice
            question="Which names the client?"
            choices={fieldChoices(messages, 'clientFields', source.clientField)}
            none="It then updates only samples that are booked or registered here"
            value={clientField}
            onChange={setClientField}
          />
        </>
      ) : (
        <Missing
          state={list}
          icon="pulse-outline"
          title="No message to choose from"
          message="Send an HL7 or FHIR message first. Plain JSON and PDFs need no fields."
        />
      )}
    </Sheet>
  );
}
