import { useState } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/form/Field';
import { Sheet } from '@/components/modals/Sheet';
import { PeriodField } from '@/components/samples/PeriodField';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useHandOut, useStatement } from '@/hooks/month/useStatement';
import { useOffline } from '@/hooks/useOffline';
import { formatCount } from '@/lib/money';
import { periodName, type Period } from '@/lib/month/calendar';
import { aboutUnpriced, ALL_CLIENTS, formatTotal } from '@/lib/month/statement';
import { countOf, dotted } from '@/lib/text';
import type { MadeStatement, StatementRequest } from '@/services/month/statement';

const FORMATS = [
  { value: 'xlsx' as const, label: 'Spreadsheet' },
  { value: 'pdf' as const, label: 'PDF' },
];

function Totals({ made: { totals, files } }: { made: MadeStatement }) {
  const dropped = totals.rows - totals.tests;
  const shown = {
    Samples: formatCount(totals.samples),
    Tests: formatCount(totals.tests),
    'Total at MRP': formatTotal(totals),
  };
  const notes = [
    dropped > 0 && `It also lists ${countOf(dropped, 'rejected or cancelled test')}, not totalled.`,
    aboutUnpriced(totals),
    files.length > 1 && `It is long, so it comes as ${files.length} files.`,
    'It is not an invoice.',
  ];
  return (
    <>
      <Callout tone="good" title="The statement is ready" />
      <Rows>
        {Object.entries(shown).map(([label, value]) => (
          <ListRow key={label} title={label} chip={<Text variant="heading">{value}</Text>} />
        ))}
      </Rows>
      <Text variant="caption">{notes.filter(Boolean).join(' ')}</Text>
    </>
  );
}

function HandOut({ made, onAgain }: { made: MadeStatement; onAgain(): void }) {
  const { run, busy, input } = useHandOut(made.files);
  return (
    <>
      <ButtonRow>
        <Button
          label="Save"
          icon="download-outline"
          variant="secondary"
          className="grow"
          busy={busy && input === 'save'}
          onPress={() => run('save')}
        />
        <Button
          label="Share"
          icon="share-social"
          className="grow"
          busy={busy && input === 'share'}
          onPress={() => run('share')}
        />
      </ButtonRow>
      <Button label="Make another" variant="quiet" onPress={onAgain} />
    </>
  );
}

interface Props {
  client: StatementRequest['client'];
  /** The period that it starts with. */
  offered: Period;
  /** A statement is read afresh, so the figures behind it must be too. */
  onMake(): void;
  onClose(): void;
}

export function StatementSheet({ client, offered, onMake, onClose }: Props) {
  const [{ from, to }, setDays] = useState<Partial<Period>>(offered);
  const [format, setFormat] = useState<StatementRequest['format']>('xlsx');
  const { make, cancel, reset, progress, made, error } = useStatement();
  const offline = useOffline();
  const period = from && to ? { from, to } : null;
  const sheet = {
    title: 'Statement',
    subtitle: dotted(client?.name ?? ALL_CLIENTS, period && periodName(period)),
    onClose,
  };

  if (progress) {
    return (
      <Sheet {...sheet} footer={<Button label="Cancel" variant="secondary" onPress={cancel} />}>
        <View className="gap-3 py-4">
          <Text variant="strong">{progress.words}…</Text>
          <ProgressBar label="Making the statement" fraction={progress.fraction} />
        </View>
      </Sheet>
    );
  }
  if (made && made.files.length > 0) {
    return (
      <Sheet {...sheet} footer={<HandOut made={made} onAgain={reset} />}>
        <Totals made={made} />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheet}
      footer={
        <Button
          label="Make statement"
          disabled={!period || offline}
          onPress={() => {
            onMake();
            if (period) make({ ...period, client, format });
          }}
        />
      }
    >
      {offline && <Callout tone="warning" title="A statement needs a connection." />}
      {error && !offline && <Callout tone="bad" title={error.message} />}
      {made && <Callout tone="info" title="No sample was collected on these days." />}
      <PeriodField
        presets={[{ label: periodName(offered), ...offered }]}
        value={{ from, to }}
        onChange={days => {
          reset();
          setDays(days);
        }}
      />
      <Field label="File" hint="A row for each test, with its patient, dates, outcome and MRP.">
        <Segmented label="File" options={FORMATS} value={format} onChange={setFormat} />
      </Field>
    </Sheet>
  );
}
