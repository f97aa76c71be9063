import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RowsSkeleton } from '@/components/lists/GroupedList';
import type { ScanLog } from '@/hooks/bookings/boxes/useScanLog';
import type { Pile, Scan } from '@/lib/bookings/boxes/scan-list';

import { ScanProblemButtons, ScanProblemSheet, type AskedProblem } from './ScanProblem';
import { ScanRow } from './ScanRow';
import { ScanTally } from './ScanTally';
import { section, Sections } from './Sections';
import { TubeIcons, tubeNames, TubeRow } from './TubeRow';

/** The latest scan, the tally, what needs attention, what is still to come, and then the rest. */
export function ScanList({ log, empty }: { log: ScanLog; empty: ReactElement | null }) {
  const { open, scans, piles } = log;
  const [latest] = scans;
  const [asked, setAsked] = useState<AskedProblem | null>(null);
  const isStranger = (scan: Scan) => open?.strangers.includes(scan) && !open.loading && !open.error;
  const pile = (name: Pile, title: string) =>
    section(
      { title, warns: name === 'aside', uncounted: true },
      piles[name].filter(scan => scan !== latest),
      scan => <ScanRow scan={scan} isStranger={isStranger(scan)} />
    );

  const header = (
    <View className="gap-3">
      {latest ? (
        <ScanRow latest scan={latest} isStranger={isStranger(latest)}>
          <ScanProblemButtons scan={latest} onAsk={setAsked} />
        </ScanRow>
      ) : (
        empty
      )}
      {(latest || (open?.box && !open.loading) || open?.error) && <ScanTally {...log} />}
      {open?.loading && open.lines.length === 0 && <RowsSkeleton rows={3} />}
    </View>
  );
  return (
    <>
      <Sections
        header={log.loaded ? header : null}
        // Each scan brings the list back to its answer.
        subject={latest?.place}
        sections={[
          pile('aside', 'To set aside'),
          section({ title: 'Not scanned yet' }, open?.toGo ?? [], ({ tube }) => (
            <TubeRow tube={tube} detail={tubeNames(tube)} aside={<TubeIcons tube={tube} />} />
          )),
          pile('unsent', 'Not answered yet'),
          pile('inLab', 'In the lab'),
        ]}
      />
      {asked && <ScanProblemSheet {...asked} onClose={() => setAsked(null)} />}
    </>
  );
}
