import { Button } from '@/components/ui/Button';
import { useOffline } from '@/hooks/useOffline';

interface Props {
  noun: 'account' | 'user';
  enabled: boolean;
  busy: boolean;
  onPress(): void;
}

export function AccessButton({ noun, enabled, ...press }: Props) {
  return (
    <Button
      label={`${enabled ? 'Disable' : 'Enable'} ${noun}`}
      variant={enabled ? 'caution' : 'primary'}
      className="grow"
      disabled={useOffline()}
      {...press}
    />
  );
}
