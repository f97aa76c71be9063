// The libraries that read XLSX on a phone parse a whole sheet in one go, and tell nothing of hidden
// rows or struck-out cells. So the XML is read here, a piece at a time.

import { AppError } from '@/lib/errors';
import { asPart, type Work } from '@/lib/slices';

import { checkStylesSize } from '../limits';
import { damagedWorkbook, notATable } from '../refusals';
import type { Sheet } from '../types';

import { type Part, sizeOf, unpack } from './archive';
import { createSheetReader } from './sheet';
import { readStyles } from './styles';
import { readSharedTexts } from './texts';
import { firstDay } from './values';
import { type Attributes, isOn, readXml, unescaped } from './xml';

/** The share of the time that unpacking takes. */
const UNPACKING = 0.15;

function* elementsOf(part: Part = []): Work<(name: string) => Attributes[]> {
  const all: [string, Attributes][] = [];
  yield* asPart(0, 0, readXml(part, { open: (name, read) => all.push([name, read()]) }));
  return wanted => all.filter(([name]) => name === wanted).map(([, attributes]) => attributes);
}

/** Which part holds what, and the sheets in the order of their tabs. */
function* readContents(parts: Map<string, Part>) {
  if (!parts.has('xl/workbook.xml')) throw notATable();
  const book = yield* elementsOf(parts.get('xl/workbook.xml'));
  const links = (yield* elementsOf(parts.get('xl/_rels/workbook.xml.rels')))('Relationship');
  const partAt = (path: string) => parts.get(path.startsWith('/') ? path.slice(1) : `xl/${path}`);
  const partFor = (kind: string) =>
    partAt(links.find(({ Type }) => Type?.endsWith(`/${kind}`))?.Target ?? `${kind}.xml`) ?? [];

  const sheets = book('sheet').flatMap(({ id, name = '', state = '' }) => {
    const link = links.find(({ Id }) => Id === id);
    // A chart can have a tab of its own.
    if (link && !link.Type?.endsWith('/worksheet')) return [];
    const part = partAt(link?.Target ?? '');
    if (!part) throw damagedWorkbook();
    return { name: unescaped(name), hidden: /hidden/i.test(state), part };
  });
  const dayZero = firstDay(isOn(book('workbookPr')[0]?.date1904));
  return { sheets, dayZero, styles: partFor('styles'), texts: partFor('sharedStrings') };
}

function* readSheets(parts: Map<string, Part>): Work<Sheet[]> {
  const { sheets, dayZero, styles, texts } = yield* readContents(parts);
  checkStylesSize(sizeOf(styles));

  const size = sizeOf([styles, texts, ...sheets.map(({ part }) => part)].flat()) || 1;
  let done = 0;
  const counted = <Result>(read: (part: Part) => Work<Result>, part: Part) =>
    asPart(done / size, (done += sizeOf(part)) / size, read(part));

  const readSheet = createSheetReader({
    styles: yield* counted(readStyles, styles),
    texts: yield* counted(readSharedTexts, texts),
    dayZero,
  });
  const read: Sheet[] = [];
  for (const { part, ...sheet } of sheets) {
    read.push({ ...sheet, rows: yield* counted(readSheet, part) });
  }
  return read;
}

export function* readWorkbook(bytes: Uint8Array): Work<Sheet[]> {
  try {
    const parts = yield* asPart(0, UNPACKING, unpack(bytes));
    return yield* asPart(UNPACKING, 1, readSheets(parts));
  } catch (error) {
    throw error instanceof AppError ? error : Object.assign(damagedWorkbook(), { cause: error });
  }
}
