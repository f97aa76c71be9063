import { A_LINK, isLink, opensPdf } from '../reading/pdf';

import type { Segment } from './segments';

/** The data follows its encoding, wherever a system puts that. What precedes it says what it is. */
function partsOf(components: string[]) {
  const encoding = components.findIndex(it => /^(base64|hex)$/i.test(it));
  const at = encoding < 0 ? Math.min(components.length - 1, 4) : encoding + 1;
  return { header: components.slice(0, at).join(' ').trim(), data: components[at] ?? '' };
}

/**
 * The reports in an order's OBX segments, whatever their type, each joined from its pieces.
 * `findings` are the segments that hold something else.
 */
export function documentsIn(results: Segment[]) {
  const documents: string[][] = [];
  const findings = new Set<Segment>();
  let open: { header: string; code: string; pieces: string[] } | null = null;

  for (const obx of results) {
    const type = obx.get(2);
    const code = `${type} ${obx.get(3)}`;
    const isCalledReport = /pdf|report/i.test(obx.components(3).join());
    for (const components of obx.repetitions(5)) {
      const [first = ''] = components;
      if (type === 'RP' || (first.length < 4096 && isLink(first) && type !== 'ED')) {
        const isReport = isCalledReport || components.some(it => /pdf/i.test(it));
        if (isReport && !opensPdf(partsOf(components).data)) {
          documents.push([A_LINK]);
          continue;
        }
      }
      const { header, data } = partsOf(components);
      const isDeclared = /pdf/i.test(header) || (type === 'ED' && !header && isCalledReport);
      const continues: boolean =
        open?.code === code
          ? !header || header === open.header
          : isDeclared && header === open?.header;
      if (opensPdf(data) || (isDeclared && !continues)) {
        open = { header, code, pieces: [data] };
        documents.push(open.pieces);
      } else if (continues) open?.pieces.push(data);
      else {
        open = null;
        findings.add(obx);
      }
    }
  }
  return { documents: documents.map(pieces => pieces.join('')), findings: [...findings] };
}
