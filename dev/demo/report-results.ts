/** What a test measures. The decimals of `high` set those of its made-up result. */
export type Analyte = [name: string, unit: string, low: string, high: string];

/** The rows of common tests, found by the test's name. For show only: not clinical guidance. */
export const PANELS: [name: RegExp, analytes: Analyte[]][] = [
  [
    /blood count|cbc|ha?emogram/i,
    [
      ['Haemoglobin', 'g/dL', '12.0', '16.0'],
      ['RBC count', 'million/µL', '4.2', '5.5'],
      ['Haematocrit', '%', '37', '48'],
      ['MCV', 'fL', '83', '101'],
      ['MCH', 'pg', '27.0', '32.0'],
      ['WBC count', '/µL', '4000', '10000'],
      ['Neutrophils', '%', '40', '70'],
      ['Lymphocytes', '%', '20', '40'],
      ['Platelets', 'lakh/µL', '1.5', '4.1'],
    ],
  ],
  [
    /lipid/i,
    [
      ['Total cholesterol', 'mg/dL', '125', '200'],
      ['Triglycerides', 'mg/dL', '50', '150'],
      ['HDL cholesterol', 'mg/dL', '40', '60'],
      ['LDL cholesterol', 'mg/dL', '50', '100'],
    ],
  ],
  [
    /liver|lft/i,
    [
      ['Bilirubin, total', 'mg/dL', '0.3', '1.2'],
      ['AST (SGOT)', 'U/L', '10', '40'],
      ['ALT (SGPT)', 'U/L', '10', '45'],
      ['Alkaline phosphatase', 'U/L', '40', '129'],
      ['Total protein', 'g/dL', '6.4', '8.3'],
      ['Albumin', 'g/dL', '3.5', '5.2'],
    ],
  ],
  [/kidney|renal|kft/i, [['Urea', 'mg/dL', '17', '43']]],
  [/kidney|renal|kft|creatinine/i, [['Creatinine', 'mg/dL', '0.60', '1.20']]],
  [/kidney|renal|kft|uric/i, [['Uric acid', 'mg/dL', '2.6', '7.0']]],
  [
    /electrolyte/i,
    [
      ['Sodium', 'mmol/L', '136', '145'],
      ['Potassium', 'mmol/L', '3.5', '5.1'],
      ['Chloride', 'mmol/L', '98', '107'],
    ],
  ],
  [
    /thyroid (profile|function)/i,
    [
      ['T3, total', 'ng/dL', '80', '200'],
      ['T4, total', 'µg/dL', '5.1', '14.1'],
    ],
  ],
  [/thyroid|tsh/i, [['TSH', 'µIU/mL', '0.27', '4.20']]],
  [/hba1c|glyc/i, [['HbA1c', '%', '4.0', '5.6']]],
  [/glucose|sugar/i, [['Plasma glucose', 'mg/dL', '70', '100']]],
  [/\besr\b|sedimentation/i, [['ESR', 'mm/h', '0', '15']]],
  [/crp|reactive protein/i, [['C-reactive protein', 'mg/L', '0.0', '5.0']]],
  [/vitamin d/i, [['25-hydroxy vitamin D', 'ng/mL', '30.0', '100.0']]],
  [/b12/i, [['Vitamin B12', 'pg/mL', '211', '911']]],
  [/ferritin|iron/i, [['Ferritin', 'ng/mL', '20', '250']]],
  [/calcium/i, [['Calcium', 'mg/dL', '8.6', '10.2']]],
];
