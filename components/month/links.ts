import { router } from 'expo-router';

import type { Period } from '@/lib/month/calendar';
import type { FigureLink } from '@/lib/month/views';

/** With a period, it opens on that period's statement. */
export const openMonth = (params: { client?: string } & Partial<Period> = {}) =>
  router.push({ pathname: '/month', params });

export const openSamplesBehind = (params: FigureLink) =>
  router.push({ pathname: '/month-samples', params });

/** Opens the samples behind one figure of the month that is shown. */
export type OpenFigure = (link: Omit<FigureLink, 'month'>) => void;
