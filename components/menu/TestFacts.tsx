import { memo } from 'react';

import { Text } from '@/components/ui/Text';
import { describeTiming, shownCode } from '@/lib/menu/describe';
import type { LabTest } from '@/lib/menu/lab-test';
import { describeSpecimen } from '@/lib/menu/tube';

import { Highlighted } from './Highlighted';

interface Props {
  test: LabTest;
  codeMatched?: boolean;
}

/** The two lines under a test's name, in the menu and in a quote. */
export const TestFacts = memo(function TestFacts({ test, codeMatched }: Props) {
  const code = shownCode(test);
  const timing = describeTiming(test) ?? 'Turnaround unknown';
  return (
    <>
      <Text variant="caption">{describeSpecimen(test)}</Text>
      <Text variant="caption">
        {code ? (
          <Text variant="label" color="action">
            {codeMatched ? <Highlighted text={code} ranges={[[0, code.length]]} /> : code}
          </Text>
        ) : null}
        {code ? ` · ${timing}` : timing}
      </Text>
    </>
  );
});
