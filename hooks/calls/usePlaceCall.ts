import { useOffline } from '@/hooks/useOffline';

import { useLine } from './useLine';

/** For a control that calls an account's other side. During a call, it leads back to that one. */
export function usePlaceCall(accountId: string) {
  const line = useLine();
  return {
    disabled: useOffline(),
    onPress() {
      line.place(accountId);
      line.current.get()?.minimise(false);
    },
  };
}
