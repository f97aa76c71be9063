import type { Sample } from '@/lib/samples/sample';

export type Identified = Pick<
  Sample,
  'id' | 'code' | 'patientName' | 'patientAge' | 'patientSex' | 'collectedAt'
> &
  Partial<Pick<Sample, 'tubeLabel'>>;

/** The details that say whose sample it is. A report is checked again when they change. */
export const identityOf = ({ id, code, patientName, patientAge, patientSex }: Identified): string =>
  JSON.stringify([id, code, patientName, patientAge, patientSex]);
