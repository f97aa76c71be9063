import { useSession } from '@/contexts/AppContext';
import { useLiveRow } from '@/hooks/useLive';
import { DEFAULT_LAB_SETTINGS, type LabSettings } from '@/lib/laboratory/settings';
import { labSettingsOf } from '@/services/laboratory/settings';

export const useLabSettings = (): LabSettings =>
  useLiveRow(labSettingsOf(useSession()), 'laboratory').row ?? DEFAULT_LAB_SETTINGS;
