// Draws the icons and the splash image in assets/ from the mark. Run it after changing either the
// mark or the colours.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { PALETTES } from '@/constants/colors';
import { MARK } from '@/constants/mark';

const { light, dark } = PALETTES;
const white = light['on-deep'];

/** The mark, centred, taking `size` per cent of the picture's width. */
function mark(size: number, vial: string, pulse: string): string {
  const inset = (100 - size) / 2;
  return `
    <svg x="${inset}" y="${inset}" width="${size}" height="${size}" viewBox="${MARK.viewBox}"
      fill="none" stroke-width="${MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
      <path d="${MARK.vial}" stroke="${vial}" />
      <path d="${MARK.pulse}" stroke="${pulse}" />
    </svg>`;
}

function draw(name: string, pixels: number, ...layers: string[]) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${layers.join('')}</svg>`;
  const png = new Resvg(svg, { fitTo: { mode: 'width', value: pixels } }).render().asPng();
  writeFileSync(join(__dirname, '../assets', `${name}.png`), png);
}

const gradient = `
  <linearGradient id="deep" x2="0.6" y2="1">
    <stop stop-color="${light.deep}" />
    <stop offset="0.5" stop-color="${light['deep-mid']}" />
    <stop offset="1" stop-color="${light['deep-end']}" />
  </linearGradient>
  <rect width="100" height="100" fill="url(#deep)" />`;
const tile = `<rect width="100" height="100" rx="30" fill="${white}" />`;

draw('icon', 1024, gradient, mark(70, white, dark.action));
// Android's launchers may crop all but a circle of 61% of the width.
draw('adaptive-icon', 1024, mark(48, white, dark.action));
// The status bar uses only the shape.
draw('notification-icon', 96, mark(100, white, white));
draw('splash', 512, tile, mark(68, light.action, light['deep-end']));
