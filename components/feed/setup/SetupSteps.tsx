import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Step } from '@/components/ui/Step';
import { type SourceKey, useSourceChange } from '@/hooks/feed/useSourceActions';
import { hasFields } from '@/lib/feed/field-choices';
import type { FeedMessage } from '@/lib/feed/message';
import type { Source } from '@/lib/feed/source';

import { FieldsSheet } from './FieldsSheet';

interface Props {
  source: Source;
  messages: FeedMessage[];
}

const needsFields = ({ source, messages }: Props) => !source.codeField && messages.some(hasFields);

export const fieldsInWords = ({ codeField, clientField }: Source) =>
  codeField &&
  `Code in ${codeField}, ${clientField ? `client in ${clientField}` : 'and no client'}`;

/** Leads an admin from a new source to a live one. */
export function SetupSteps(props: Props) {
  const { keyEnd, lastMessageAt } = props.source;
  const hasHeard = lastMessageAt !== null;
  const steps = [
    {
      icon: 'key',
      title: 'Give the lab system its key',
      detail: 'With the address to send to',
      done: keyEnd && `Its key ends in ${keyEnd}`,
    },
    {
      icon: 'pulse',
      title: 'Have it send a message or a PDF',
      detail: 'It appears here as soon as it comes',
      done: hasHeard && 'The first has come',
    },
    {
      icon: 'barcode',
      title: 'Choose its fields',
      detail: 'For the tube’s code and the client',
      done:
        fieldsInWords(props.source) ||
        (props.messages.length > 0 && !needsFields(props) && 'None is needed so far'),
    },
    {
      icon: 'eye',
      title: 'Read the trial, and go live',
      detail: 'Each message says what it would do',
      done: null,
    },
  ] as const;
  const next = steps.findIndex(step => !step.done);

  return (
    <Card title="From trial to live">
      <View>
        {steps.map(({ icon, title, detail, done }, n) => (
          <Step
            key={title}
            icon={done ? 'checkmark' : icon}
            tone={done ? 'good' : n === next ? 'info' : 'neutral'}
            title={title}
            detail={done || detail}
            ahead={!done && n > next}
            last={n === steps.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

/** The button for whichever step is the admin's to take. */
export function NextStep({ keys, ...props }: Props & { keys: SourceKey }) {
  const { source } = props;
  const [choosing, setChoosing] = useState(false);
  const change = useSourceChange(source);
  if (!source.keyEnd) {
    return (
      <Button label="Make a key" busy={keys.issue.busy} onPress={() => keys.issue.run(source)} />
    );
  }
  return (
    <>
      {needsFields(props) ? (
        <Button label="Choose the fields" onPress={() => setChoosing(true)} />
      ) : (
        <Button
          label="Go live"
          variant={source.lastMessageAt ? 'primary' : 'secondary'}
          busy={change.busy}
          onPress={() => change.run({ trial: false })}
        />
      )}
      {choosing && <FieldsSheet source={source} onClose={() => setChoosing(false)} />}
    </>
  );
}
