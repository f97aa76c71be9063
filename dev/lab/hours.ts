import type { DayHours } from '@/lib/laboratory/settings';

export const openFrom = (opens: number, closes: number): DayHours => ({
  opens: opens * 60,
  closes: closes * 60,
});

/** A week that has the same hours from Monday to Saturday. */
export const weekOf = (hours: DayHours | null, sunday: DayHours | null = null) => [
  sunday,
  ...Array.from({ length: 6 }, () => hours),
];
