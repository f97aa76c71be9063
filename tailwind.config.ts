import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { PALETTES, type Palette } from './constants/colors';
import { FONTS } from './constants/fonts';

const channels = (hex: string) =>
  [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16)).join(' ');

const variables = (palette: Palette) =>
  Object.fromEntries(Object.entries(palette).map(([role, hex]) => [`--${role}`, channels(hex)]));

export default {
  content: { relative: true, files: ['./{app,components}/**/*.{ts,tsx}'] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no types
  presets: [require('nativewind/preset')],
  theme: {
    // Roles replace Tailwind's palette, so that a screen cannot use a raw colour.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(PALETTES.light).map(role => [role, `rgb(var(--${role}) / <alpha-value>)`])
      ),
    },
    extend: {
      fontFamily: FONTS,
      // On a phone, NativeWind's own `border-hairline` would draw all four sides.
      borderWidth: { hairline: '' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(PALETTES.dark) },
      })
    ),
  ],
} satisfies Config;
