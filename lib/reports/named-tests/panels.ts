/** A panel with no heading is known by this many of its usual analytes. */
export const PANELS: [name: string, enough: number, analytes: string][] = [
  [
    'complete blood count',
    4,
    'haemoglobin, leucocyte count, erythrocyte count, platelets, PCV, MCV',
  ],
  ['differential count', 4, 'neutrophils, lymphocytes, monocytes, eosinophils, basophils'],
  ['lipid profile', 4, 'cholesterol, triglycerides, HDL, LDL, VLDL'],
  ['liver function tests', 4, 'bilirubin, ALT, AST, alkaline phosphatase, albumin'],
  ['renal function tests', 3, 'urea, urea nitrogen, creatinine, uric acid'],
  ['thyroid profile', 3, 'T3, T4, TSH'],
  ['free thyroid profile', 3, 'free T3, free T4, TSH'],
  ['electrolytes', 3, 'sodium, potassium, chloride, bicarbonate'],
  ['iron studies', 3, 'iron, TIBC, UIBC, transferrin saturation'],
  ['coagulation profile', 2, 'prothrombin time, APTT'],
  ['blood gas', 3, 'pH, pCO2, pO2, bicarbonate'],
  ['urine routine', 4, 'specific gravity, pH, urobilinogen, ketones, nitrite, casts, crystals'],
];
