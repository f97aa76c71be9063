import { useSession } from '@/contexts/AppContext';

import { useSignal } from './useSignal';

export const useOffline = (): boolean => useSignal(useSession().connection.offline);
