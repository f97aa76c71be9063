import { DeadEnd } from '@/components/shell/DeadEnd';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/Header';

export default function NotFound() {
  return (
    <DeadEnd
      icon="link-outline"
      title="This link does not work"
      message="It may be incomplete, or meant for a newer version of Vialine."
    >
      <Button label="Continue" onPress={goBack} />
    </DeadEnd>
  );
}
