export const BIOCHEMISTRY = `
*fasting glucose | FBS | FBG | FPG | BSF | BSL F | glucose F | FBSL | BS fasting | BSL fasting < diabetes | BSL
*PP glucose | post prandial glucose | PPBS | PPBG | PPG | PPPG | BS PP | PLBS | PP2BS | PPS | BSL PP | 2 hour glucose < diabetes
*random glucose | RBS | RBG | RPG | BSR | GRBS | glucose R | BSL R | BSL random | BS random < diabetes | CBG
glucose | GLU
*HbA1c | A1c | glycated haemoglobin | glycosylated haemoglobin | glycohaemoglobin | glyco Hb | GHb | HbAIc | haemoglobin A1c < 3 month sugar | three month sugar | average sugar | 3 month average sugar | diabetes
glucose tolerance | GTT | OGTT | oral glucose tolerance < sugar curve | gestational diabetes
glucose challenge | GCT | OGCT | O'Sullivan < DIPSI | pregnancy sugar
fructosamine | glycated protein
ketone | acetone | ketone bodies
beta hydroxybutyrate | BHB | BOHB | 3 hydroxybutyrate < blood ketone

*lipid profile | lipids | lipidogram | lipogram | FLP < cholesterol profile | cholesterol full | coronary risk | blood fat
*cholesterol < TC | TCHOL
HDL | HDL cholesterol | high density lipoprotein | HDLC < good cholesterol
LDL | LDL cholesterol | low density lipoprotein | LDLC < bad cholesterol
VLDL | VLDL cholesterol | very low density lipoprotein
non HDL cholesterol | non HDL
*triglycerides | TG | TGL | trig | triacylglycerol
apolipoprotein A1 | apo A1 | apo A | apolipoprotein A
apolipoprotein B | apo B | apo B100
apolipoprotein E | apo E
lipoprotein a | Lp(a)

*liver function tests | LFT | liver profile < liver | jaundice profile | SGOT SGPT | OT PT
*ALT | SGPT | GPT | ALAT | alanine aminotransferase | alanine transaminase | glutamic pyruvic transaminase < liver enzymes
*AST | SGOT | GOT | ASAT | aspartate aminotransferase | aspartate transaminase | glutamic oxaloacetic transaminase < liver enzymes
*alkaline phosphatase | ALP | ALKP | SAP | alk phos | alk PO4
bone alkaline phosphatase | BAP | BALP | ostase
GGT | GGTP | gamma GT | gamma glutamyl transferase | gamma glutamyl transpeptidase
*bilirubin | SBR < TBIL | TSB | jaundice
direct bilirubin | conjugated bilirubin | DBIL
indirect bilirubin | unconjugated bilirubin | IBIL
protein < total protein | TP
total protein < TP
*albumin | ALB
albumin globulin ratio | A/G ratio
globulin
prealbumin | transthyretin
ammonia | NH3
bile acids | TBA < cholestasis
bile salts < BSBP
bile pigments < BSBP
urobilinogen | UBG
cholinesterase | pseudocholinesterase | butyrylcholinesterase | CHE < organophosphate poisoning | OP poisoning
acetylcholinesterase | AChE < cholinesterase
ceruloplasmin < Wilson disease
alpha 1 antitrypsin | AAT | A1AT
ascites albumin gradient | SAAG
*amylase < pancreas enzymes | pancreatitis | diastase
*lipase < pancreas enzymes | pancreatitis
elastase
calprotectin

*renal function tests | kidney function tests | RFT | KFT | renal profile < kidney | urea creatinine
*creatinine < Cr | SCr
*urea < BUL
urea nitrogen | BUN < urea
*uric acid | urate < gout | UA | SUA
eGFR | GFR | glomerular filtration rate | estimated glomerular filtration rate
creatinine clearance | CrCl | CCT
cystatin C
microalbumin | microalbuminuria | MAU
albumin creatinine ratio | A/C ratio | ACR | UACR | microalbumin creatinine ratio
protein creatinine ratio | UPCR | PC ratio | UPC
*electrolytes | lytes | Na K Cl | sodium potassium chloride | ionogram < salts
*sodium | Na | natrium
*potassium | kalium < K
chloride | Cl
bicarbonate | HCO3 | bicarb | TCO2 | carbon dioxide | CO2
blood gas | blood gases | ABG | arterial blood gas | arterial blood gases < VBG
anion gap
osmolality | osmolarity
*calcium < Ca
ionised calcium | free calcium | iCa | ionised Ca
*phosphorus | phosphorous | phosphate | PO4
magnesium | Mg
lactate | lactic acid
pyruvate | pyruvic acid
oxalate | oxalic acid
citrate | citric acid
basic metabolic panel | BMP
comprehensive metabolic panel | CMP

creatine kinase | CK | CPK | creatine phosphokinase | creatinine kinase | creatinine phosphokinase | CK NAC < muscle enzyme
CK-MB | CPK-MB | creatine kinase MB | creatine phosphokinase MB | creatinine kinase MB < cardiac enzymes
troponin I | trop I | TnI | cTnI < heart attack | cardiac troponin I | hsTnI
troponin T | trop T | TnT | cTnT < heart attack | cardiac troponin T | hsTnT
BNP | B type natriuretic peptide | brain natriuretic peptide < heart failure
NT-proBNP | proBNP | N terminal pro B type natriuretic peptide < heart failure | BNP
myoglobin
homocysteine | HCY
LDH | lactate dehydrogenase | lactic dehydrogenase | LD
*CRP | C-reactive protein < inflammation
hsCRP | high sensitivity CRP | high sensitivity C-reactive protein | cardiac CRP | ultrasensitive CRP | cardio CRP
high sensitivity | hs
procalcitonin | PCT < sepsis marker
interleukin 6 | IL6
interleukin | IL
tumour necrosis factor | TNF
ACE | angiotensin converting enzyme | SACE < sarcoidosis
ADA | adenosine deaminase
aldolase
acid phosphatase | ACP

*iron | Fe
TIBC | iron binding capacity
UIBC | unsaturated iron binding capacity
*iron studies | iron profile | iron deficiency profile
transferrin saturation | TSAT | iron saturation
transferrin | siderophilin
soluble transferrin receptor | sTfR
*ferritin < iron stores
vitamin A | retinol
vitamin B1 | B1 | thiamine | thiamin
vitamin B2 | riboflavin < B2
vitamin B3 | B3 | niacin | nicotinic acid
vitamin B5 | pantothenic acid
vitamin B6 | B6 | pyridoxine | pyridoxal phosphate | PLP
vitamin B7 | biotin | vitamin H
folate | folic acid | vitamin B9 | B9
*vitamin B12 | B12 | cobalamin | cyanocobalamin
active B12 | active vitamin B12 | holotranscobalamin | holo TC
vitamin C | ascorbic acid | ascorbate
*vitamin D | vitamin D3 | 25 hydroxy vitamin D | 25 hydroxy vitamin D3 | 25 OH D | calcidiol | cholecalciferol | 25 hydroxycholecalciferol | 25 hydroxyvitamin D < D3 | sunshine vitamin
1,25 dihydroxy vitamin D | 1,25 dihydroxy vitamin D3 | calcitriol | 1,25 vitamin D | 1,25 OH vitamin D | 1,25 dihydroxycholecalciferol
vitamin E | tocopherol
vitamin K | phylloquinone | vitamin K1
copper | Cu
zinc | Zn
lead | Pb
mercury | Hg
arsenic
cadmium
chromium
cobalt
manganese | Mn
aluminium | aluminum
nickel
iodine

protein electrophoresis | SPEP | SPE | EPP < M band | M spike | M protein | myeloma | UPEP
immunofixation | IFE | immunofixation electrophoresis | immunotyping
free light chains | FLC | SFLC | freelite | kappa lambda
Bence Jones protein | BJP | Bence Jones
porphobilinogen | PBG < porphyria
aminolevulinic acid | ALA
amino acids | aminoacidogram | aminogram
methylmalonic acid | MMA
*urine routine | urinalysis | urine analysis | urine R/E | urine R/M | CUE | complete urine | urine routine microscopy | urine RME | RUA < urine microscopy | urine pus cells | urine DR
*stool routine | stool R/E | stool R/M | stool analysis | stool routine microscopy | stool examination < ova cyst | stool ova parasites | worms
occult blood | FOBT | FOB | OBT | guaiac < OB | hidden blood
reducing substances | reducing sugar
semen analysis | seminogram | spermogram | semen examination | semen routine | seminal fluid analysis < sperm count | sperm motility | HSA
CSF | cerebrospinal fluid | spinal fluid < lumbar puncture
ascitic fluid | peritoneal fluid
synovial fluid | joint fluid
pleural fluid < chest fluid | lung fluid
24 hour | 24 h
specific gravity | SG
health checkup | health screen < full body checkup | master checkup | whole body checkup | master health checkup | wellness
full body | whole body < master health checkup
pre operative | pre op | preoperative | pre surgery | pre surgical < surgery | PAC
`;
