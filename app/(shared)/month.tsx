import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ClientChoice } from '@/components/month/ClientChoice';
import { MonthFigures } from '@/components/month/MonthFigures';
import { StatementSheet } from '@/components/month/StatementSheet';
import { Button, ButtonRow } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useLabSettings } from '@/hooks/laboratory/useLabSettings';
import { useFigures } from '@/hooks/month/useFigures';
import { useShareMonth } from '@/hooks/month/useShareMonth';
import { useAccount, useIsStaff, useOwnAccount, useProfile } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import { dateAt } from '@/lib/laboratory/time-zone';
import { monthAfter, monthName, monthOf, wholeMonth } from '@/lib/month/calendar';
import { ALL_CLIENTS } from '@/lib/month/statement';
import { isEmpty } from '@/lib/month/words';
import { sampleFilterSchema } from '@/lib/samples/filter';

export default function Month() {
  const { client, from, to } = sampleFilterSchema.parse(useLocalSearchParams());
  const thisMonth = monthOf(dateAt(useNow(), useLabSettings().timeZone));
  const [chosenMonth, setMonth] = useState(from && monthOf(from));
  const [chosenClient, setClient] = useState(client ?? null);
  const [statementOf, setStatementOf] = useState(from && to ? { from, to } : null);

  const month = chosenMonth ?? thisMonth;
  const isStaff = useIsStaff();
  const id = useProfile().clientAccountId ?? chosenClient;
  const [own, other] = [useOwnAccount(), useAccount(isStaff ? id : null).row];
  const whose = id === null ? ALL_CLIENTS : (own ?? other)?.name;
  const state = useFigures({ month, clientAccountId: id });
  const { figures } = state;
  const share = useShareMonth();

  return (
    <Screen
      title={monthName(month)}
      subtitle={whose}
      end={
        <>
          <IconButton
            icon="chevron-back"
            label="Month before"
            onPress={() => setMonth(monthAfter(month, -1))}
          />
          <IconButton
            icon="chevron-forward"
            label="Month after"
            disabled={month >= thisMonth}
            onPress={() => setMonth(monthAfter(month))}
          />
        </>
      }
      tools={isStaff && <ClientChoice value={id} onChange={setClient} />}
      footer={
        <ButtonRow>
          <Button
            label="Statement"
            icon="grid-outline"
            variant="secondary"
            className="grow"
            disabled={!whose}
            onPress={() => setStatementOf(wholeMonth(month))}
          />
          <Button
            label="Share PDF"
            icon="share-social"
            className="grow"
            busy={share.busy}
            disabled={!whose || !figures || isEmpty(figures)}
            onPress={() => figures && whose && share.run({ figures, whose })}
          />
        </ButtonRow>
      }
    >
      <MonthFigures state={state} onMonth={setMonth} />
      {statementOf && whose ? (
        <StatementSheet
          client={id === null ? null : { id, name: whose }}
          offered={statementOf}
          onMake={state.retry}
          onClose={() => setStatementOf(null)}
        />
      ) : null}
    </Screen>
  );
}
