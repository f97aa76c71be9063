import type { Layout } from '@/lib/tables';

export type ManifestField =
  | 'code'
  | 'patientName'
  | 'patientAge'
  | 'patientSex'
  | 'patientMobile'
  | 'testCodes'
  | 'date'
  | 'time'
  | 'referringDoctor';

const NOT_THE_PATIENT =
  /\b(tests?|investigations?|client|account|cent(re|er)|hospital|doctor|dr|ref\w*|phlebo\w*|father|husband)\b/;
const NOT_COLLECTION = /\b(birth|report\w*|due|dispatch\w*|receiv\w+|bill\w*|lmp|by|cent(re|er))\b/;

export const MANIFEST_LAYOUT: Layout<ManifestField> = {
  code: {
    label: 'Sample code',
    required: true,
    headings: [
      /\bbar ?code\b/,
      /\b(sample|specimen|tube|vial) ?(code|id)\b/,
      /\b(accession|sid)\b|\blab (id|no|number)\b/,
      /^code$|\b(sample|specimen) (no|number)\b/,
    ],
    except: NOT_THE_PATIENT,
  },
  patientName: {
    label: 'Patient name',
    required: true,
    headings: [
      /^(patients?|pt) ?(full )?name\b|^name of (the )?patient/,
      /^(patient )?(full |first )?name$/,
      /^patient$/,
    ],
    continuedIn: /^(patient )?(middle|last|sur) ?name$/,
  },
  patientAge: { label: 'Age', headings: [/\bage\b/] },
  patientSex: { label: 'Sex', headings: [/\b(sex|gender)\b|^m f$/] },
  patientMobile: {
    label: 'Mobile',
    headings: [/\b(mobile|mob|whats ?app)\b/, /\b(phone|ph|cell)\b|\bcontact( no| number)?$/],
    // The report is sent to this number.
    except: NOT_THE_PATIENT,
  },
  testCodes: {
    label: 'Tests',
    required: true,
    headings: [
      /^(test|investigation) ?codes?$/,
      /^(test|investigation)s?( ?(names?|required|requested|ordered|advised|1))?$|^name of (the )?tests?$/,
    ],
    continuedIn: /^(test|investigation) ?\d+$/,
  },
  date: {
    label: 'Collection date',
    headings: [
      /\b(collect\w*|coll|sample|drawn?) date|\bdate (and )?(time )?(of )?collect/,
      /\b(collected|drawn)( (on|at))?$/,
      /\bdate(time)?\b/,
    ],
    except: NOT_COLLECTION,
  },
  time: {
    label: 'Collection time',
    headings: [
      /\b(collect\w*|coll|sample|drawn?) time|\btime (of )?collect|\bcollected at$/,
      /\btime\b/,
    ],
    except: NOT_COLLECTION,
  },
  referringDoctor: {
    label: 'Referring doctor',
    headings: [/\b(doctor|dr|physician|consultant|referrer)\b|\bref\w* by\b/],
    except: /\b(mobile|mob|phone|contact|code|id|email)\b/,
  },
};
