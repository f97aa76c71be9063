import { useState } from 'react';

import { SwitchRow } from '@/components/form/SwitchRow';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useSourceChange, useSourceKey } from '@/hooks/feed/useSourceActions';
import { useNow } from '@/hooks/useNow';
import type { Source } from '@/lib/feed/source';
import { formatDate } from '@/lib/time';

import { FieldsSheet } from './FieldsSheet';
import { FeedAddress, KeySheet } from './KeySheet';
import { NameSheet } from './NameSheet';
import { fieldsInWords } from './SetupSteps';

export function SourceSettings({ source }: { source: Source }) {
  const { keyEnd, keyIssuedAt } = source;
  const [sheet, setSheet] = useState<'name' | 'fields' | null>(null);
  const close = () => setSheet(null);
  const change = useSourceChange(source);
  const { issue, revoke, shown, forget } = useSourceKey();
  const now = useNow();

  return (
    <>
      <Card title="Address and key">
        <FeedAddress />
        <Text>
          {keyEnd
            ? `Its key ends in ${keyEnd}, and was made on ${formatDate(keyIssuedAt ?? now, now)}.`
            : 'It has no key, so nothing can arrive from it.'}
        </Text>
        <ButtonRow>
          <Button
            small
            className="grow"
            variant="secondary"
            label={keyEnd ? 'Replace the key' : 'Make a key'}
            busy={issue.busy}
            onPress={() => issue.run(source)}
          />
          {keyEnd ? (
            <Button
              small
              className="grow"
              variant="caution"
              label="Revoke the key"
              busy={revoke.busy}
              onPress={() => revoke.run(source.id)}
            />
          ) : null}
        </ButtonRow>
      </Card>
      <Card>
        <Rows>
          <ListRow title="Name" detail={source.name} onPress={() => setSheet('name')} />
          <ListRow
            title="Fields"
            detail={fieldsInWords(source) || 'None chosen. Only HL7 and FHIR need them.'}
            onPress={() => setSheet('fields')}
          />
          <SwitchRow
            label="Trial"
            detail="Messages show what they would do, and change nothing"
            on={source.trial}
            disabled={change.busy}
            onChange={trial => change.run({ trial })}
          />
          <SwitchRow
            label="It is a test system"
            detail="Its training and debugging messages are applied too"
            on={source.takesTraining}
            disabled={change.busy}
            onChange={takesTraining => change.run({ takesTraining })}
          />
        </Rows>
      </Card>
      {sheet === 'name' && <NameSheet source={source} onSaved={close} onClose={close} />}
      {sheet === 'fields' && <FieldsSheet source={source} onClose={close} />}
      {shown ? <KeySheet secret={shown} onClose={forget} /> : null}
    </>
  );
}
