import { Resvg } from '@resvg/resvg-js';

const FONT_FILES = [
  require.resolve('@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf'),
  require.resolve('@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf'),
];
const [DEEP, BRIGHT, PALE] = ['#115e59', '#2dd4bf', '#ccfbf1'];

/** A drop with a cross in it, 40 units tall around its middle. */
const emblem = (drop: string, cross: string) => `
  <path d="M0-20C6-11 14-3 14 6A14 14 0 0 1-14 6C-14-3-6-11 0-20Z" fill="${drop}"/>
  <path d="M0 0V12M-6 6H6" stroke="${cross}" stroke-width="3.6" stroke-linecap="round"/>`;

const A4_SHEET = `
<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 595 842" font-family="Plus Jakarta Sans" font-weight="500">
  <rect width="595" height="842" fill="white"/>
  <rect width="595" height="88" fill="${DEEP}"/>
  <rect y="88" width="595" height="3" fill="${BRIGHT}"/>
  <rect x="48" y="21" width="46" height="46" rx="12" fill="white"/>
  <g transform="translate(71 44) scale(.8)">${emblem(DEEP, 'white')}</g>
  <text x="107" y="44" font-size="21" font-weight="700" fill="white">Demo Pathology Laboratory</text>
  <g font-size="9" fill="${PALE}">
    <text x="107" y="61">Haematology · Biochemistry · Microbiology · Histopathology</text>
    <text x="547" y="44" text-anchor="end" font-weight="700" fill="white">Open every day</text>
    <text x="547" y="61" text-anchor="end">7 am to 10 pm</text>
  </g>
  <g transform="translate(297.5 440) scale(5.5)">${emblem('#f0f9f7', 'white')}</g>
  <rect y="802" width="595" height="40" fill="${DEEP}"/>
  <g font-size="9" fill="white">
    <text x="48" y="825">12 Example Road, Pune 411001</text>
    <text x="547" y="825" text-anchor="end">reports@demolab.example</text>
  </g>
</svg>`;

/** The demo laboratory's stationery, as a full-page PNG. */
export const demoLetterhead = (): Uint8Array =>
  new Resvg(A4_SHEET, {
    fitTo: { mode: 'width', value: 1654 },
    font: { fontFiles: FONT_FILES, loadSystemFonts: false },
  })
    .render()
    .asPng();
