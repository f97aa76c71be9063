import { attribute } from './sheet-xml';

/** For each cell style, how many digits a format such as `00000` pads a number to; else 0. */
export function paddedWidths(stylesXml: string): number[] {
  const widths = new Map<string | undefined, number>();
  for (const tag of stylesXml.match(/<numFmt\s[^<>]*>/g) ?? []) {
    const format = attribute(tag, 'formatCode') ?? '';
    if (/^00+$/.test(format)) widths.set(attribute(tag, 'numFmtId'), format.length);
  }
  const cellStyles = stylesXml.split('cellXfs')[1]?.match(/<xf\b[^<>]*>/g) ?? [];
  return cellStyles.map(tag => widths.get(attribute(tag, 'numFmtId')) ?? 0);
}

/** Writes out the zeros that only a format shows: the code 0042 is stored as 42. */
export function withShownZeros(xml: string, widths: number[]): string {
  if (!widths.some(Boolean)) return xml;
  return xml.replace(/(<c\s[^<>]*>)<v>(\d+)(?=<)/g, (cell, tag: string, digits: string) => {
    const isNumber = (attribute(tag, 't') ?? 'n') === 'n';
    const width = widths[Number(attribute(tag, 's'))];
    return isNumber && width ? `${tag}<v>${digits.padStart(width, '0')}` : cell;
  });
}
