export const HISTOPATHOLOGY = `
histopathology | HPE | histology | biopsy | histopathological | histopath | Bx < HP
immunohistochemistry | IHC < immunostain
FNAC | FNA | fine needle aspiration | fine needle aspiration cytology | FNAB < needle test | needle biopsy
*Pap smear | Pap | Papanicolaou | cervical smear | cervical cytology < cervical cancer screen
LBC | liquid based cytology | liquid based < ThinPrep | SurePath
cytology | cytopathology | malignant cells
frozen section < intraoperative
cell block
second opinion | slide review
oestrogen receptor | ER
progesterone receptor | PR | PgR
HER2 | HER2 neu | c-erbB2 | ERBB2
Ki-67 | MIB-1
direct immunofluorescence | DIF
PAS | periodic acid Schiff
USG | ultrasound | sonography
endometrium | endometrial < D&C | curettage
uterus | hysterectomy
appendix | appendicectomy | appendectomy
gall bladder | cholecystectomy | gallbladder
lymph node | LN
Tzanck
`;
