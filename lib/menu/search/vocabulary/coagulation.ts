export const COAGULATION = `
*prothrombin time | PT | INR | PT INR | protime | international normalised ratio < warfarin | Acitrom | PTI
*APTT | PTT | PTTK | activated partial thromboplastin time | partial thromboplastin time | KCCT
thrombin time | TT
bleeding time | BT
clotting time | CT | coagulation time
BT CT | bleeding time clotting time
clot retraction | CRT
coagulation profile | coagulogram | clotting profile | coagulation screen | coag profile
fibrinogen | factor I
*D-dimer | dimer | ddimer
FDP | fibrin degradation products | fibrinogen degradation products | fibrin split products
protein C
protein S
activated protein C resistance | APCR | APC resistance
antithrombin | antithrombin III | AT III | AT3
lupus anticoagulant | LAC | DRVVT | dilute Russell viper venom time < LA
von Willebrand | VWF | von Willebrand factor | VWD < ristocetin cofactor
factor II
factor V
factor V Leiden | FVL | Leiden
factor VII | FVII
factor VIII | FVIII | antihaemophilic factor < haemophilia A
factor IX | Christmas factor < haemophilia B
factor X
factor XI
factor XII | Hageman factor
factor XIII | FXIII | urea clot solubility
anti Xa | anti factor Xa < heparin assay | LMWH
heparin induced thrombocytopenia | HIT | PF4
thrombophilia | thrombotic | hypercoagulability
MTHFR | methylenetetrahydrofolate reductase
DIC | disseminated intravascular coagulation
DVT | deep vein thrombosis
`;
