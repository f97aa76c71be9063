import { xor } from 'es-toolkit/array/xor';
import { useState } from 'react';
import { Pressable } from 'react-native';

import { Sheet } from '@/components/modals/Sheet';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { useUnconfirmed } from '@/hooks/reports/useHandover';
import { useSample } from '@/hooks/samples/useSamples';
import { useNow } from '@/hooks/useNow';
import { formatPhone } from '@/lib/phone';
import type { HandedReport } from '@/lib/reports/handed-report';
import { isWhole, partName } from '@/lib/reports/part-names';
import type { HandoverKind } from '@/lib/samples/report-part';
import { dotted } from '@/lib/text';
import { formatWhen } from '@/lib/time';

const VERBS: Record<HandoverKind, string> = {
  send: 'sent',
  print: 'printed',
  download: 'shared or saved',
  by_hand: 'given',
};

function ReportRow({ report, ticked }: { report: HandedReport; ticked?: boolean }) {
  const { sampleId, code, mobile, at, versions } = report;
  const { row } = useSample(sampleId);
  const pdfs = row?.parts.flatMap(part => [part, ...part.earlier]) ?? [];
  const handed = {
    testCodes: pdfs.flatMap(it => (versions.includes(it.version) ? it.testCodes : [])),
  };
  const tests = row && !isWhole(row, handed) && partName(row, handed);
  return (
    <ListRow
      title={dotted(row?.patientName, code)}
      detail={dotted(tests, mobile && formatPhone(mobile), formatWhen(at, useNow()))}
      end={ticked !== undefined && <Icon name={ticked ? 'checkbox' : 'square-outline'} size={24} />}
    />
  );
}

function Question({
  asked,
  verb,
  onClose,
}: {
  asked: HandedReport[];
  verb: string;
  onClose(): void;
}) {
  const { answer } = useUnconfirmed();
  const [done, setDone] = useState(asked);
  const several = asked.length > 1;
  return (
    <Sheet
      title={several ? `Were these reports ${verb}?` : `Was the report ${verb}?`}
      subtitle={`The other app does not tell Vialine.${several ? ' Untick any that were not.' : ''}`}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label={several ? 'None were' : 'No'}
            variant="secondary"
            className="grow"
            onPress={() => answer.run({ asked, done: [] })}
          />
          <Button
            label={several ? `Yes, ${done.length} ${verb}` : `Yes, ${verb}`}
            icon="checkmark"
            className="grow-[2]"
            disabled={done.length === 0}
            busy={answer.busy}
            onPress={() => answer.run({ asked, done })}
          />
        </ButtonRow>
      }
    >
      <Rows>
        {asked.map(report =>
          several ? (
            <Pressable
              key={report.id}
              role="checkbox"
              aria-checked={done.includes(report)}
              onPress={() => setDone(xor(done, [report]))}
              className="active:opacity-60"
            >
              <ReportRow report={report} ticked={done.includes(report)} />
            </Pressable>
          ) : (
            <ReportRow key={report.id} report={report} />
          )
        )}
      </Rows>
    </Sheet>
  );
}

/** Asks what became of the reports that another app was given. Closing it only puts that off. */
export function HandoverQuestion({
  about = () => true,
}: {
  about?(report: HandedReport): boolean;
}) {
  const [putOff, setPutOff] = useState<HandedReport[]>([]);
  const open = useUnconfirmed().reports.filter(it => about(it) && !putOff.includes(it));
  const kind = open[0]?.kind;
  if (!kind) return null;
  const asked = open.filter(it => it.kind === kind);
  return (
    <Question
      key={asked.map(it => it.id).join()}
      asked={asked}
      verb={VERBS[kind]}
      onClose={() => setPutOff([...putOff, ...asked])}
    />
  );
}
