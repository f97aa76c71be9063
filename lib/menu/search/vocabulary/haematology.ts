export const HAEMATOLOGY = `
*complete blood count | CBC | FBC | full blood count | haemogram | CBP | complete blood picture | complete haemogram < blood count | blood routine | cell count | CP | TC DC | TLC DLC
*haemoglobin < anaemia
*ESR | erythrocyte sedimentation rate | sed rate | sedimentation rate < Westergren | Wintrobe
PCV | packed cell volume | haematocrit | HCT
*leucocyte count | TLC | white cell count | white blood cell | total leucocyte | TWBC | WCC | WBC TC < total count | TC | WBC
differential count | DLC | differential leucocyte count | DC | diff count
erythrocyte count | red cell count | red blood cell count | TRBC
erythrocyte | red cell | red blood cell
*platelet count | platelets < PC
absolute eosinophil count | AEC | eosinophil count | TEC | TCE | circulating eosinophils < eosinophilia
absolute neutrophil count | neutrophil count < ANC
absolute lymphocyte count | ALC | lymphocyte count
reticulocyte | retic
MCV | mean corpuscular volume | mean cell volume
MCH | mean corpuscular haemoglobin
MCHC | mean corpuscular haemoglobin concentration
RDW | red cell distribution width
MPV | mean platelet volume
immature platelet fraction | IPF
*peripheral smear | PBS | PBF | GBP | general blood picture | peripheral blood smear < PS | blood smear | blood picture | cell morphology | RBC morphology
*blood group | ABO | blood type | ABO Rh | blood group Rh | blood group Rh type < Rh factor | Rh type | BG
cross match | crossmatching | compatibility
direct Coombs | DCT | DAT | direct antiglobulin
indirect Coombs | ICT | IAT | indirect antiglobulin
Rh antibody | anti D | rhesus antibody
haemoglobin electrophoresis | Hb HPLC | haemoglobin variants | haemoglobinopathy | abnormal haemoglobin | HbEP < thalassaemia | HbA2 | HPLC
foetal haemoglobin | HbF | haemoglobin F
sickling | sickle cell | sickle
G6PD | glucose 6 phosphate dehydrogenase < favism
osmotic fragility | OFT < spherocytosis
PNH | paroxysmal nocturnal haemoglobinuria < FLAER | CD55 CD59 | Ham test
haptoglobin
methaemoglobin | MetHb
carboxyhaemoglobin | COHb
erythropoietin | EPO
bone marrow aspiration | BMA | myelogram
bone marrow biopsy | trephine | BMB
bone marrow | BM
LE cell | lupus erythematosus cell
leucocyte alkaline phosphatase | LAP | NAP score
flow cytometry | immunophenotyping | FCM
CD4 | helper T cell
CD8 | suppressor T cell
NK cells | natural killer cells
BCR-ABL | BCR-ABL1 | Philadelphia chromosome | Philadelphia < CML
JAK2 | Janus kinase 2 < polycythaemia
PML-RARA < APML
CALR | calreticulin
AML | acute myeloid leukaemia
CLL | chronic lymphocytic leukaemia
CML | chronic myeloid leukaemia
MDS | myelodysplastic
MPN | myeloproliferative
`;
