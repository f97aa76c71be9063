import type { SampleDetails } from '@/lib/samples/sample';

const WOMEN =
  'Aditi Kavya Meera Sunita Fatima Lakshmi Neha Pooja Rekha Sana Anjali Deepa Grace Harpreet Ishita Zoya Uma'.split(
    ' '
  );
const MEN =
  'Amit Dev Farhan Gopal Harish Karan Manoj Nikhil Pranav Rahul Sanjay Tarun Thomas Varun Yusuf Bala Om'.split(
    ' '
  );
const FAMILIES =
  "Iyer Malhotra Reddy Patel Gupta Banerjee D'Souza Singh Joshi Pillai Ansari Chopra Das Fernandes Hegde Kapoor Mehta Naidu Verma".split(
    ' '
  );
const DOCTORS = ['Dr S. Bhat', 'Dr N. Qureshi', 'Dr R. Varma', null, 'Dr A. George'];
const ORDERS = [
  ['CBC', 'ESR'],
  ['LIP', 'A1C', 'GLU-F'],
  ['TFT'],
  ['LFT', 'RFT'],
  ['CBC', 'NS1'],
  ['VITD', 'TFT', 'CBC', 'LIP'],
  ['A1C'],
];

const nth = <T>(list: T[], n: number) => list[n % list.length] as T;

/** An invented patient. The same number always gives the same one. */
export const demoPatient = (n: number): SampleDetails => ({
  patientName: `${nth(n % 2 ? MEN : WOMEN, n * 5)} ${nth(FAMILIES, n * 7)}`,
  patientAge: String(4 + ((n * 37) % 79)),
  patientSex: n % 2 ? 'M' : 'F',
  patientMobile: n % 6 ? `+9198765${String(n % 100_000).padStart(5, '0')}` : null,
  referringDoctor: nth(DOCTORS, n),
  hospitalNumber: null,
  ward: null,
  urgent: false,
  testCodes: nth(ORDERS, n),
});

const WARDS = ['ICU', 'Ward 3B', 'Outpatients', 'Casualty', 'Ward 5A'];

/** What a hospital adds to a requisition. */
export const demoAdmission = (n: number): Partial<SampleDetails> => ({
  hospitalNumber: `UH${410_000 + n * 37}`,
  ward: nth(WARDS, n),
  urgent: n % 10 === 0,
});
