import { Button, ButtonRow, type ButtonProps } from '@/components/ui/Button';
import { useHandover } from '@/hooks/reports/useReports';
import { useOffline } from '@/hooks/useOffline';
import type { Sample } from '@/lib/samples/sample';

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
