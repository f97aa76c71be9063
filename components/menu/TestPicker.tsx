import { PickerBody } from '@/components/modals/PickerBody';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { useMenuList } from '@/hooks/menu/useMenuList';
import { countOf, dotted } from '@/lib/text';

import { MenuTools } from './MenuTools';
import { TestChoices, type TestSelection } from './TestChoices';

interface Props extends TestSelection {
  purpose?: 'quote' | 'sample';
  onClose(): void;
}

export function TestPicker({ purpose = 'sample', onClose, ...choosing }: Props) {
  const list = useMenuList();
  return (
    <Sheet
      fill
      title="Choose tests"
      subtitle={dotted(list.notice, `${countOf(choosing.chosen.length, 'test')} chosen`)}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <PickerBody tools={<MenuTools list={list} />}>
        <TestChoices list={list} purpose={purpose} {...choosing} />
      </PickerBody>
    </Sheet>
  );
}
