import type { Sample } from '@/lib/samples/sample';

/** A value, and where in the message it stood, such as "OBR-3" or "Specimen.accessionIdentifier". */
export interface FieldValue {
  field: string;
  value: string;
}

export interface UpdatedTest {
  code: string;
  name: string | null;
  /** The same test in other coding systems. */
  otherCodes: string[];
  state:
    | 'ordered'
    | 'in_progress'
    | 'preliminary'
    | 'final'
    | 'corrected'
    | 'retracted'
    | 'rejected'
    | 'cancelled';
  /** It is preliminary, and yet corrects a result that was given earlier. */
  amends?: boolean;
  /** What it says of its results. This is only ever compared with another message's. */
  content?: string;
  reason: string | null;
  /** When it reached that state, if the message says. */
  at: number | null;
}

export type ReportState = Extract<
  UpdatedTest['state'],
  'preliminary' | 'final' | 'corrected' | 'retracted'
>;

/** What one message says about one sample, whatever its format. */
export interface LabUpdate {
  /** For staff: "HL7 ORU^R01", "FHIR DiagnosticReport", "JSON". */
  kind: string;
  controlId: string | null;
  sentAt: number | null;
  /** Why nothing can come of it, as with a type of message that is not about samples. */
  setAside: string | null;
  /** A training or debugging message. */
  training: boolean;
  /** Every order, accession and specimen id, as sent. */
  ids: string[];
  idFields: FieldValue[];
  /** Everything that could name the client. */
  clientFields: FieldValue[];
  /** Given name first, or null if the message names nobody. */
  patientName: string | null;
  patient: Partial<
    Pick<
      Sample,
      | 'patientAge'
      | 'patientSex'
      | 'patientMobile'
      | 'referringDoctor'
      | 'hospitalNumber'
      | 'ward'
      | 'urgent'
    >
  >;
  collectedAt: number | null;
  receivedAt: number | null;
  /** What it says of the whole sample. */
  sample: 'collected' | 'received' | 'held' | 'released' | 'rejected' | 'cancelled' | null;
  reason: string | null;
  tests: UpdatedTest[];
  /** `testCode` is one of `tests`. The value has its unit, and its analyte if that is another name. */
  critical: { testCode: string; value: string }[];
  pdfs: Uint8Array[];
  /** What it says of the report as a whole. Only a message that names no test has this. */
  report?: ReportState;
  /** Why a report that it carried cannot be used, such as a link or a file that was cut off. */
  pdfProblems: string[];
}
