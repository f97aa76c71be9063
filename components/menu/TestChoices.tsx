import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { lightTap } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { useMenu } from '@/hooks/menu/useMenu';
import type { MenuListState } from '@/hooks/menu/useMenuList';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useSnapshot } from '@/hooks/useSnapshot';
import type { LabTest } from '@/lib/menu/lab-test';
import type { Listing } from '@/lib/menu/lines';

import { MenuList } from './MenuList';
import { TestRow } from './TestRow';
import { TestSheet } from './TestSheet';

export interface TestSelection {
  /** The codes of the chosen tests. */
  chosen: string[];
  onToggle(test: LabTest): void;
}

interface Props extends TestSelection {
  list: MenuListState;
  /** What the tests are chosen for. */
  purpose: 'quote' | 'sample';
  whenNoMatch?: ReactNode;
}

/** The menu to choose from. A row opens its test's sheet. */
export function TestChoices({ list, chosen, onToggle, purpose, whenNoMatch }: Props) {
  const [openCode, setOpenCode] = useState('');
  const opened = useMenu().menu.get(openCode);
  const isChosen = (test: LabTest) => chosen.includes(test.code);

  function toggle(test: LabTest) {
    lightTap();
    if (!isChosen(test)) list.restart();
    onToggle(test);
  }

  const toggleInRow = useLatestCallback((test: LabTest) => {
    if (!isChosen(test)) list.noteUse(test.code);
    toggle(test);
  });

  // Looking up a price or a tube is a use too.
  const open = useLatestCallback(({ code }: LabTest) => {
    Keyboard.dismiss();
    list.noteUse(code);
    setOpenCode(code);
  });

  const ticked = useSnapshot(chosen, JSON.stringify(chosen));
  const renderTest = useCallback(
    (listing: Listing) => {
      const { test } = listing;
      const look = ticked.includes(test.code)
        ? ({ icon: 'checkmark', variant: 'filled', label: `Remove ${test.name}` } as const)
        : ({ icon: 'add', label: `Add ${test.name}` } as const);
      const end = <IconButton about={test.code} {...look} onPress={() => toggleInRow(test)} />;
      return <TestRow listing={listing} onPress={() => open(test)} end={end} />;
    },
    [ticked, toggleInRow, open]
  );

  return (
    <>
      <SecondTapGuard changesOnly arrangement={list.restarts} className="flex-1">
        <MenuList list={list} renderTest={renderTest} whenNoMatch={whenNoMatch} />
      </SecondTapGuard>
      {opened?.active && (
        <TestSheet
          test={opened}
          onClose={() => setOpenCode('')}
          footer={
            <Button
              label={`${isChosen(opened) ? 'Remove from' : 'Add to'} ${purpose}`}
              variant={isChosen(opened) ? 'secondary' : 'primary'}
              onPress={() => {
                toggle(opened);
                setOpenCode('');
              }}
            />
          }
        />
      )}
    </>
  );
}
