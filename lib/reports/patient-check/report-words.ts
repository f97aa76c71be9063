/** Words of forms, headings and results. No name holds one, so a name ends where one starts. */
export const REPORT_WORDS = new Set(
  `abnormal absent accession accredited acid address advice age aged analysis and antibody antigen
  approved assay barcode biochemistry biological biopsy blood branch by calcium care category cbc
  cell cells center centre checkup chemistry cholesterol client clinic clinical code collected
  collection comment comments complete conclusion conditions confidential cont contd continued
  control copy count creatinine culture cumulative cytology date demographics department dept
  description details detected diagnosis diagnostic diagnostics disclaimer dob drawn edta end
  examination fasting female final finding findings flag for from function gender glucose
  haematology haemoglobin has health healthcare hematology hemoglobin histopathology history hormone
  hospital id immunology important impression info information inr instructions interpretation
  interval investigation ipd is kidney lab laboratories laboratory labs limited lipid liver location
  ltd male medical method microbiology mobile mrn name negative nil no normal not note notes number
  observed opd order outpatient inpatient package panel parameter pathology patient phone pid plasma
  platelet platelets positive preliminary preparation printed priority profile provisional pvt range
  reactive received ref reference referred reg registered registration remarks renal report reported
  result results road routine sample screen self sensitivity serology serum sex specimen status
  stool street sugar summary terms test tests the this thyroid time total type uhid unit units urine
  value values visit vitamin was with year years yrs`.split(/\s+/)
);
