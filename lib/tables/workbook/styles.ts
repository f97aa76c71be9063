import { memoize } from 'es-toolkit/function/memoize';

import type { Work } from '@/lib/slices';

import type { Part } from './archive';
import { readXml, strikes } from './xml';

export interface Style {
  isDate: boolean;
  /** How many digits a format such as `00000` pads a number to; else 0. */
  digits: number;
  struck: boolean;
}

/** The numbers of the date and time formats that a workbook need not spell out. */
const BUILT_IN_DATE = /^(?:1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8]|7[1-9]|8[01])$/;

function showsDate(format: string): boolean {
  // Quoted and escaped text, colours and currencies are no codes, but "[h]" is.
  const [codes = ''] = format.replace(/"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]/gi, '').split(';');
  return /[dmyhs]/i.test(codes) && !/[0#?@]|general/i.test(codes.replace(/s\]?[.,]0+/i, ''));
}

/** The styles of a workbook's cells, which give their style's position in this list. */
export function* readStyles(part: Part): Work<Style[]> {
  const formats = new Map<string | undefined, string | undefined>();
  const struckFonts: boolean[] = [];
  const styles: Style[] = [];
  const numberStyle = memoize((id: string) => {
    const format = formats.get(id);
    return {
      isDate: format ? showsDate(format) : BUILT_IN_DATE.test(id),
      digits: /^00+$/.exec(format ?? '')?.[0].length ?? 0,
    };
  });

  // Conditional formats and named styles have elements of the same names, in other lists.
  let list = '';
  yield* readXml(part, {
    open(name, attributes) {
      if (['numFmts', 'fonts', 'cellXfs'].includes(name)) list = name;
      else if (list === 'numFmts') formats.set(attributes().numFmtId, attributes().formatCode);
      else if (list === 'fonts' && name === 'font') struckFonts.push(false);
      else if (list === 'fonts' && name === 'strike') {
        struckFonts[struckFonts.length - 1] = strikes(attributes());
      } else if (list === 'cellXfs' && name === 'xf') {
        const { numFmtId = '0', fontId } = attributes();
        styles.push({ ...numberStyle(numFmtId), struck: struckFonts[Number(fontId)] ?? false });
      }
    },
    close(name) {
      if (name === list) list = '';
    },
  });
  return styles;
}
