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
  | 'referringDoctor'
  | 'hospitalNumber'
  | 'ward'
  | 'urgent'
  | 'birthDate'
  | 'client';

const NOT_THE_PATIENT =
  /\b(tests?|investigations?|client|account|cent(re|er)|hospital|doctor|dr|ref\w*|phlebo\w*|father|husband)\b/;
const NOT_COLLECTION = /\b(birth|report\w*|due|dispatch\w*|receiv\w+|bill\w*|lmp|by|cent(re|er))\b/;

const PATIENTS = '((patients?|pt) )?';
const TESTS = '(test|investigation)s?';
const ORDERS = '(test|investigation|profile|package|panel)s?';
const FURTHER = '(additional|other|extra|special|add ?on|outsourced?)';
const CLIENT = '(client|account|customer|franchisee?|(collection )?cent(re|er))';

export const TEST_WORD = new RegExp(`\\b${ORDERS}\\d*\\b|\\badd ?ons?\\b`);
export const REMARKS = /\b(remark|note|comment|instruction)s?\b/;
/** Headings of what a sheet says about each test, which name neither a test nor a patient. */
export const ABOUT_A_TEST =
  /\b((sample|specimen) type|type of (sample|specimen)|containers?|dept|department|method|price|rate|amount|mrp|cost|charges?|qty|count|tat|status|date|(no|number) of)\b|^(sample|specimen|tube|vial)s?( type)?$/;

/** The report is sent to this number, so a heading with any other word may be someone else's. */
const patientsPhone = (kinds: string) =>
  new RegExp(
    `^${PATIENTS}(${kinds})( ?(no|num|number|phone|mobile|whats ?app|of|patient|for|reports?|\\d+|digits?))*$`
  );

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
  patientAge: {
    label: 'Age',
    headings: [/\bage\b/, /^(years|yrs)$/],
    except: /\b(gest\w*|fo?etal|sample|units?|type|group)\b/,
    continuedIn: /^age (units?|type|in)$|^(age )?y m d$/,
  },
  patientSex: { label: 'Sex', headings: [/\b(sex|gender)\b|^m f$/] },
  patientMobile: {
    label: 'Mobile',
    headings: [patientsPhone('mobile|mob|whats ?app'), patientsPhone('phone|ph|cell|contact')],
  },
  testCodes: {
    label: 'Tests',
    required: true,
    headings: [
      /^(test|investigation) ?codes?( ?1)?$/,
      new RegExp(
        `^${TESTS}( ?(names?|code|required|requested|ordered|advised))?( ?1)?$|^name of (the )?tests?$`
      ),
    ],
    continuedIn: new RegExp(
      `^(${FURTHER} )?${ORDERS}( ?(names?|codes?|required|requested|ordered|advised))?( ?\\d+)?$|^name of (the )?tests?$`
    ),
    spillsOver: true,
  },
  date: {
    label: 'Collection date',
    headings: [
      /\b(collect\w*|coll|sampl\w+|drawn?) (date|dt)|\bdate (and )?(time )?(of )?(collect|sampl)/,
      /\b(collected|drawn)( (on|at))?$/,
      // Any other word makes it the date of something else, such as an admission.
      /^date( ?(and|time|[dmy]+|hh))*$/,
    ],
    except: NOT_COLLECTION,
  },
  time: {
    label: 'Collection time',
    headings: [
      /\b(collect\w*|coll|sampl\w+|drawn?) time|\btime (of )?(collect|sampl)|\bcollected at$/,
      /^time( ?(hh|mm|am|pm|24|h|hrs?))*$/,
    ],
    except: NOT_COLLECTION,
  },
  referringDoctor: {
    label: 'Referring doctor',
    headings: [/\b(doctor|dr|physician|consultant|referrer)\b|\bref\w* by\b/],
    except: /\b(mobile|mob|phone|contact|code|id|email)\b/,
  },
  hospitalNumber: {
    label: 'Hospital number',
    headings: [
      /\b(uhid|mrn)\b|^(hospital|hosp|mr|mrd|cr|medical record) (no|number|id)$/,
      /^(patient|pt) ?id$/,
    ],
  },
  ward: { label: 'Ward', headings: [/\bward\b/] },
  urgent: { label: 'Priority', headings: [/\b(priority|urgent|urgency|stat)\b/] },
  birthDate: {
    label: 'Date of birth',
    headings: [new RegExp(`^${PATIENTS}(dob|birth ?date|date of birth)\\b`)],
  },
  client: {
    label: 'Client',
    headings: [
      new RegExp(`^${CLIENT}( name)?$|^name of (the )?${CLIENT}$`),
      new RegExp(`^${CLIENT} (code|id)$`),
    ],
  },
};
