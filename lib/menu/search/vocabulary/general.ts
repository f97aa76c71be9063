/** Single words that mean the same in any test's name. The first of a group stands for the rest. */
export const SAME_WORDS = `
  1 i, 2 ii, 3 iii, 4 iv, 5 v, 7 vii, 8 viii, 9 ix, 10 x, 11 xi, 12 xii, 13 xiii,
  first 1st, second 2nd, third 3rd, fourth 4th, alpha α alfa, beta β ß, gamma γ, kappa κ, lambda λ,
  antibody anti ab abs autoantibody, antigen ag, vitamin vit, hepatitis hep, virus viral,
  profile panel package pkg checkup workup, screen screening, examination exam, generation gen,
  quantitative quant qty qnty quantitation quantification, qualitative qual qlty,
  hour hr hrs hourly,
  glucose sugar, pp postprandial prandial postlunch postmeal postfood afterfood aftermeal afterlunch
  afterbreakfast postbreakfast, alkaline alk,
  fasting emptystomach beforefood, spot random, renal kidney, liver hepatic, cardiac heart,
  lung pulmonary, stomach gastric, pancreas pancreatic, ovary ovarian, prostate prostatic,
  cervix cervical, vagina vaginal, urethra urethral, nose nasal, eye conjunctival,
  urine urinary, stool faeces faecal motion, semen seminal, sputum phlegm, ascitic ascites,
  stone calculus calculi, fungus fungal fungi, bacteria bacterial, malaria malarial,
  filaria filarial filariasis, amoeba amoebic amoebiasis, diabetes diabetic, allergy allergen allergic,
  cancer carcinoma tumour malignancy malignant onco, newborn neonatal neonate, smear film,
  stain staining, microscopy microscopic, sensitivity sensitive susceptibility antibiogram,
  activity functional, hydroxy oh, ionised ionic, haemoglobin hb hgb, leucocyte wbc, erythrocyte rbc,
  platelet thrombocyte plt, cholesterol chol, creatinine creat, bilirubin bili, chromosome chromosomal,
  genotype genotyping, group grouping, type typing, aspiration aspirate, male men, female women
`;

/** Words that join the others and say nothing about a test. */
export const GLUE = 'and or of for by with in on to the from test testing';

/** Words that a name has or lacks by habit: the usual specimen, the method, "level". */
export const FILLER = `
  serum blood plasma whole edta level total estimation assay analysis examination study detection
  determination evaluation investigation measurement report sample specimen method automated value
  check virus routine count titre quantitative screen conventional aerobic bacteria inorganic intact
  elisa clia eclia cmia elfa eia ria feia nephelometry turbidimetry lcms hormone human disease syndrome
`;

/** Words that narrow a test down, but that its name may well leave unsaid. */
export const DETAIL = `
  antibody antigen profile qualitative rapid card slide tube ifa activity spot fasting complete
  marker function ultra ultrasensitive generation microscopy sensitivity stain swab mutation gene
  type fever infection enzyme drug monitoring serology
`;

/** Specimens other than blood. */
export const SPECIMENS =
  'urine stool csf fluid sputum semen pus tissue saliva marrow throat vagina';

/** A test that lacks the typed word on the left and has one on the right is a different test. */
export const RIVALS: Record<string, string> = {
  antibody: 'antigen pcr culture',
  antigen: 'antibody igg igm iga pcr activity culture',
  activity: 'antigen',
  dna: 'rna',
  rna: 'dna',
  total: 'free direct ionised igm',
  fasting: 'pp random',
  spot: '24 fasting pp',
  quantitative: 'qualitative',
  qualitative: 'quantitative',
  aerobic: 'anaerobic',
  bacteria: 'fungus',
  serum: SPECIMENS,
  plasma: SPECIMENS,
  blood: SPECIMENS,
};

/** Real words a slip away from another. Like every word of the vocabulary, none is a typo. */
export const LOOK_ALIKES = `
  direct indirect aerobic anaerobic conjugated unconjugated typical atypical active inactive
  cortisone corticosterone cysteine cystine creatine lactose lactase maltose mannose sucrose
  fructose galactose xylose amylose macroglobulin macroalbumin myoglobulin globin
  methanol ethanol menthol nitrate nitrite sulphate sulphite chlorine fluoride iodide
  thymine tyrosine threonine glutamine glutamate histidine histamine adenine alanine aniline
  leucine isoleucine lysine glycine arginine ornithine carnitine carotene keratin
  quinine quinidine clozapine clonazepam clobazam lorazepam prednisone prednisolone digitoxin
  hypothyroid hyperthyroid hypothyroidism hyperthyroidism hypertension hypotension
  pericardial peritoneal perineal ureter urethra ileum ilium rubeola roseola variola
  selenium cerium barium radium gallium thallium rubidium micro macro major minor mini maxi
  infant adult acute chronic small medium large heavy light wheat yeast
`;
