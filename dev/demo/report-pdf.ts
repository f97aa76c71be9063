import { createHash } from 'node:crypto';

import { reportSheet, type ResultRow } from '@/functions/pdf/report-sheet';

import { type Analyte, PANELS } from './report-results';

interface DemoSample {
  code: string;
  patientName: string;
  ageAndSex: string;
  doctor?: string | null;
  testNames: readonly string[];
  collectedAt: Date | number;
}

const inIndia = new Intl.DateTimeFormat('en-IN', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'Asia/Kolkata',
});

/** A made-up result, the same each time for one sample, and now and then a little high. */
function resultRow(code: string, [name, unit, low, high]: Analyte): ResultRow {
  const chance = createHash('sha256').update(`${code} ${name}`).digest().readUInt8() / 230;
  const value = (+low + chance * (+high - +low)).toFixed(high.split('.')[1]?.length);
  return [name, +value > +high ? `${value}  High` : value, unit, `${low} - ${high}`];
}

/** The sheet's font has Latin letters only. */
const printable = (name: string) =>
  /^[ -ÿ’]+$/.test(name) ? name.replaceAll('’', "'") : 'As registered';

/** A believable report for a demo sample, with room left for stationery. */
export const demoReport = (sample: DemoSample): Promise<Uint8Array> =>
  reportSheet({
    title: 'Laboratory report',
    details: [
      ['Patient', `${printable(sample.patientName)}, ${sample.ageAndSex}`],
      ['Sample', sample.code],
      ['Referred by', sample.doctor || 'Self'],
      ['Collected', inIndia.format(sample.collectedAt).replace(/\s/g, ' ')],
    ],
    sections: sample.testNames.map(heading => {
      const rows = PANELS.filter(([name]) => name.test(heading))
        .flatMap(([, analytes]) => analytes)
        .map(analyte => resultRow(sample.code, analyte));
      return { heading, rows: rows.length ? rows : [['Finding', 'Normal', '', 'Normal']] };
    }),
    signOff: 'Demonstration report. The patient and the results are made up.',
  });
