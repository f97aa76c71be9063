export const PRENATAL = `
double marker | dual marker | first trimester screen | dual screen < combined screen | FTS | Down syndrome | double test
triple marker | triple screen < second trimester screen | Down syndrome
quadruple marker | quad marker | quadruple | quad screen < second trimester screen | Down syndrome
NIPT | NIPS | non invasive prenatal | cell free foetal DNA < cfDNA | cell free DNA | Down syndrome
PAPP-A | pregnancy associated plasma protein | pregnancy associated plasma protein A
free beta hCG | free hCG | free bhCG
oestriol | E3 | uE3 | unconjugated oestriol
PlGF | placental growth factor < pre-eclampsia
antenatal | ANC | obstetric profile < pregnancy profile | prenatal profile | maternity
BOH | bad obstetric history | recurrent pregnancy loss | recurrent miscarriage | recurrent abortion | RPL
newborn screen | NBS < heel prick | Guthrie | baby screen
IEM | inborn errors of metabolism
TMS | tandem mass spectrometry
phenylalanine | PKU | phenylketonuria
MSUD | maple syrup urine
cystic fibrosis | CFTR
IRT | immunoreactive trypsinogen
galactosaemia | GALT
biotinidase
karyotype | karyotyping | chromosome analysis | chromosome study | cytogenetics | chromosome karyotyping
FISH | fluorescence in situ hybridisation
chromosomal microarray | CMA | array CGH
products of conception | POC | abortus
chorionic villus | CVS | chorionic villi
amniotic fluid | amniocentesis
whole exome | WES
clinical exome | CES
fragile X | FMR1
spinal muscular atrophy | SMN1 < SMA
Duchenne | DMD | Duchenne muscular dystrophy
Y chromosome microdeletion | YCMD | AZF
sperm DNA fragmentation | DFI
`;
