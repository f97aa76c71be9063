/** Vialine's mark, a vial crossed by a pulse line. Stroke both paths with round caps and joins. */
export const MARK = {
  viewBox: '0 0 64 64',
  vial: 'M18 7H46M21.5 7V46.5a10.5 10.5 0 0 0 21 0V7',
  pulse: 'M5 35H26.5L29.5 25L34.5 43L37.5 35H59',
  strokeWidth: 4,
} as const;
