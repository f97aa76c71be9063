import type { Work } from '@/lib/slices';

import type { Part } from './archive';
import { readXml, strikes, unescaped, type XmlReader } from './xml';

export interface CellText {
  text: string;
  /** All or part of it has a line through it. */
  struck: boolean;
}

/** Gathers what a cell or a shared text holds, which may be in runs of different formats. */
export function createTextReader(): Required<XmlReader> & { take(): CellText } {
  let [gathered, struck, inText, inPhonetics] = ['', false, false, false];
  return {
    open(name, attributes) {
      if (name === 'v' || name === 't') inText = !inPhonetics;
      else if (name === 'rPh') inPhonetics = true;
      else if (name === 'strike') struck ||= strikes(attributes());
    },
    close(name) {
      inText = false;
      if (name === 'rPh') inPhonetics = false;
    },
    text(text) {
      if (inText) gathered += text;
    },
    take() {
      const taken = { text: unescaped(gathered), struck };
      gathered = '';
      struck = false;
      return taken;
    },
  };
}

/** A workbook stores each text once, and its cells give their texts' positions in this list. */
export function* readSharedTexts(part: Part): Work<CellText[]> {
  const texts: CellText[] = [];
  const reader = createTextReader();
  yield* readXml(part, {
    ...reader,
    close: name => (name === 'si' ? texts.push(reader.take()) : reader.close(name)),
  });
  return texts;
}
