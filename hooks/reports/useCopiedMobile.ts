import { setStringAsync } from 'expo-clipboard';

import { useSession } from '@/contexts/AppContext';
import { AppError } from '@/lib/errors';

export function useCopiedMobile() {
  const copied = useSession().own('copied mobile', () => ({ mobile: '' }));

  async function copy(mobile: string) {
    if (!(await setStringAsync(mobile))) throw new AppError('unexpected');
    copied.mobile = mobile;
  }

  return {
    copy,
    /** The last patient's number must not be there to paste when this one's report goes. */
    async clearUnless(mobile: string | null) {
      if (copied.mobile && copied.mobile !== mobile) await copy('').catch(() => {});
    },
  };
}
