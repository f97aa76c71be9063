import { Button, ButtonRow, type ButtonProps } from '@/components/ui/Button';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';

interface Props extends Pick<ButtonProps, 'label' | 'disabled' | 'busy' | 'onPress'> {
  onPrevious(): void;
}

/** Under an import's preview: the way back, and the button that writes what the preview shows. */
export function PreviewFooter({ onPrevious, ...confirm }: Props) {
  return (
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
  );
}
