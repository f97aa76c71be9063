import { reportSheet, type ResultRow } from './report-sheet';

const rows = (count: number) =>
  Array.from({ length: count }, (_, index): ResultRow => [
    `Example test ${index + 1}`,
    '00.0',
    'unit',
    '00.0 - 00.0',
  ]);

/** A page on which an admin previews a letterhead, and which nobody could take for a result. */
export const specimenReport = (): Promise<Uint8Array> =>
  reportSheet({
    title: 'SPECIMEN: not a patient report',
    details: [
      ['Patient', 'Name of the patient'],
      ['Sample', 'Sample code'],
      ['Referred by', 'Name of the doctor'],
      ['Collected', 'Date and time'],
    ],
    sections: [
      { heading: 'First example panel', rows: rows(9) },
      { heading: 'Second example panel', rows: rows(6) },
    ],
    signOff: 'This page only shows how a report sits on the letterhead.',
  });
