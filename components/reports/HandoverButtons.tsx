import { Button, ButtonRow, type ButtonProps } from '@/components/ui/Button';
import { useOffline } from '@/hooks/useOffline';
import { useHandover } from '@/hooks/useReports';
import type { Sample } from '@/lib/schemas/sample';

/** Download, beside the button that sends these reports on. Both need the network. */
export function HandoverButtons({
  samples,
  disabled,
  ...send
}: ButtonProps & { samples: Sample[] }) {
  const { save } = useHandover(samples);
  const blocked = useOffline() || disabled;
  return (
    <ButtonRow>
      <Button
        label="Download"
        icon="download-outline"
        variant="secondary"
        className="grow"
        disabled={blocked}
        busy={save.busy}
        onPress={save.run}
      />
      <Button className="grow-[3]" disabled={blocked} {...send} />
    </ButtonRow>
  );
}
