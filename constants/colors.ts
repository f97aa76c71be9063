/** The one table of colours. Tailwind, the navigation theme and the app config all read it. */
const light = {
  page: '#f0f9ff',
  surface: '#ffffff',
  hairline: '#e0f2fe',
  edge: '#bae6fd',
  field: '#64748b',
  ink: '#0f172a',
  muted: '#475569',
  action: '#0369a1',
  'on-action': '#ffffff',
  tint: '#e0f2fe',
  well: '#e2e8f0',

  'neutral-fill': '#f1f5f9',
  'neutral-edge': '#cbd5e1',
  neutral: '#334155',
  'info-fill': '#f0f9ff',
  'info-edge': '#bae6fd',
  info: '#0369a1',
  'good-fill': '#ecfdf5',
  'good-edge': '#a7f3d0',
  good: '#047857',
  'warning-fill': '#fff7ed',
  'warning-edge': '#fed7aa',
  warning: '#c2410c',
  'bad-fill': '#fef2f2',
  'bad-edge': '#fecaca',
  bad: '#b91c1c',

  // The same in both themes.
  deep: '#0c4a6e',
  'deep-mid': '#075985',
  'deep-end': '#0e7490',
  'on-deep': '#ffffff',
  alert: '#b91c1c',
  answer: '#16a34a',
  scrim: '#020617',
};

export type ColorRole = keyof typeof light;
export type Palette = Record<ColorRole, string>;

const dark: Palette = {
  ...light,
  page: '#0b1220',
  surface: '#131c2e',
  hairline: '#1e2a40',
  edge: '#2b3d5c',
  field: '#7c8ca5',
  ink: '#f1f5f9',
  muted: '#a8b5c8',
  action: '#7dd3fc',
  'on-action': '#082f49',
  tint: '#14304a',
  well: '#1e293b',

  'neutral-fill': '#1e293b',
  'neutral-edge': '#475569',
  neutral: '#cbd5e1',
  'info-fill': '#0c2a42',
  'info-edge': '#075985',
  info: '#7dd3fc',
  'good-fill': '#052e24',
  'good-edge': '#065f46',
  good: '#6ee7b7',
  'warning-fill': '#3a1a08',
  'warning-edge': '#9a3412',
  warning: '#fdba74',
  'bad-fill': '#3b0d0d',
  'bad-edge': '#991b1b',
  bad: '#fca5a5',
};

export const PALETTES = { light, dark };

/** The caps of tubes, which are the same in both themes. */
export const CAP_COLORS = {
  'Royal blue': '#1d4ed8',
  'Light blue': '#7dd3fc',
  Lavender: '#a78bfa',
  Gold: '#eab308',
  Yellow: '#facc15',
  Red: '#ef4444',
  Green: '#22c55e',
  Grey: '#9ca3af',
  Black: '#111827',
  Pink: '#f9a8d4',
};
