import { useMemo, useState, type ReactElement } from 'react';

import type { HeaderProps } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useSamples } from '@/hooks/samples/useSamples';
import { useWithExpected } from '@/hooks/samples/useWithExpected';
import { useSearchText } from '@/hooks/useSearchText';
import type { DayHeading } from '@/lib/day-groups';
import { filterExpected } from '@/lib/samples/expected';
import { isFiltered, type SampleFilter } from '@/lib/samples/filter';
import type { Sample } from '@/lib/samples/sample';

import { PinnedCriticals } from './critical/CriticalBanner';
import { DayTitle } from './DayTitle';
import { noMatch, SampleList, type ExpectedRow } from './SampleList';
import { SampleSearch } from './SampleSearch';
import { EMPTY_TABS, SampleTabs, type SampleTab } from './SampleTabs';

interface Props extends HeaderProps {
  /** For staff: the account's id. */
  client?: string;
  /** What stands above the list, except during a search. */
  above?(shown: { tab: SampleTab; filter: SampleFilter; rows: Sample[] }): ReactElement;
  /** A link beside the first day's heading, while nothing narrows the list. */
  aside?: ReactElement;
  /** Tubes that are not samples yet. They are listed under All and In progress, and are searched. */
  expected?: { rows: ExpectedRow[]; loading: boolean };
}

const NONE = { rows: [], loading: false };

/** One account's samples, with search, filters and tabs. */
export function SamplesScreen({ client, above, aside, expected = NONE, ...header }: Props) {
  const [query, search] = useSearchText();
  const [tab, setTab] = useState<SampleTab>('all');
  const [filter, setFilter] = useState<SampleFilter>({});
  const scoped = { ...filter, client };
  const samples = useSamples(tab, query, scoped);
  const { rows } = samples;
  const fitting = useMemo(() => filterExpected(expected.rows, filter), [expected.rows, filter]);
  const listed = query || tab === 'all' || tab === 'inProgress' ? fitting : NONE.rows;
  const list = useWithExpected(samples, listed, expected.loading);

  // A search covers every tab, so choosing one ends it.
  const openTab = (next: SampleTab) => {
    search.set('');
    setTab(next);
  };

  const renderDay = (heading: DayHeading, first: boolean) => (
    <DayTitle
      heading={heading}
      first={first}
      view={tab}
      filter={scoped}
      expected={listed}
      aside={first && tab === 'all' && !isFiltered(filter) && aside}
    />
  );

  return (
    <Screen
      fill
      {...header}
      tools={
        <>
          <SampleSearch client={client} search={search} filter={filter} onFilter={setFilter} />
          <SampleTabs
            value={query ? 'all' : tab}
            filter={scoped}
            expected={fitting.length}
            onChange={openTab}
          />
        </>
      }
    >
      <SampleList
        key={JSON.stringify([tab, filter])}
        list={list}
        renderDay={query ? undefined : renderDay}
        empty={noMatch(query, filter, () => setFilter({})) ?? EMPTY_TABS[tab]}
        header={
          <>
            {!client && <PinnedCriticals />}
            {!query && above?.({ tab, filter, rows })}
          </>
        }
      />
    </Screen>
  );
}
