import { Button, ButtonRow, type ButtonProps } from '@/components/ui/Button';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import type { Signal } from '@/lib/signal';

import { WorkProgress } from './WorkProgress';

interface Props extends Pick<ButtonProps, 'label' | 'disabled' | 'busy' | 'onPress'> {
  /** How far the file has been checked. */
  checking: Signal<number | null>;
  onPrevious(): void;
}

/** Under an import's preview: the way back, and the button that writes what the preview shows. */
export function PreviewFooter({ checking, onPrevious, ...confirm }: Props) {
  return (
    <>
      <WorkProgress label="Checking the rows" progress={checking} />
      <SecondTapGuard>
        <ButtonRow>
          <Button
            label="Previous"
            variant="secondary"
            className="grow"
            disabled={confirm.busy}
            onPress={onPrevious}
          />
          <Button {...confirm} className="grow-[3]" />
        </ButtonRow>
      </SecondTapGuard>
    </>
  );
}
