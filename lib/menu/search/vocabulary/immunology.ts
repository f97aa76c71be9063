export const IMMUNOLOGY = `
*rheumatoid factor | RF | RA factor | RA | rheumatoid arthritis factor
anti CCP | CCP | ACCP | ACPA | cyclic citrullinated peptide | cyclic citrullinated peptide antibody
*ANA | antinuclear antibody | ANF | antinuclear factor | FANA < lupus | SLE
dsDNA | anti dsDNA | double stranded DNA | double strand DNA < lupus | SLE
ssDNA | single stranded DNA
ENA | extractable nuclear antigen
IFA | immunofluorescence | IIF | IF
blot | immunoblot | line immunoassay | LIA
Smith antibody | anti Sm
SSA | Ro | SSA Ro < Sjogren
SSB | anti La | SSB La < Sjogren
Scl-70 | topoisomerase < scleroderma
Jo-1 < myositis
RNP | U1RNP | ribonucleoprotein | snRNP
centromere | CENP
ANCA | antineutrophil cytoplasmic antibody < vasculitis
c-ANCA | PR3 | proteinase 3
p-ANCA | MPO | myeloperoxidase
GBM | glomerular basement membrane < Goodpasture
PLA2R | phospholipase A2 receptor
AMA | mitochondrial antibody
ASMA | smooth muscle antibody < SMA
LKM | LKM1 | liver kidney microsomal | liver kidney microsome | liver kidney microsomal antibody
SLA | soluble liver antigen
parietal cell antibody | APCA < pernicious anaemia
intrinsic factor < pernicious anaemia
tTG | tissue transglutaminase | transglutaminase < coeliac | gluten sensitivity
endomysial | endomysium | EMA < coeliac
gliadin | DGP | deamidated gliadin peptide < coeliac
ASCA | Saccharomyces cerevisiae
IBD | inflammatory bowel
cardiolipin | ACL | ACLA < ACA
phospholipid | APLA | APL | APA | APS
beta 2 glycoprotein | B2GP1 | B2GP | B2GPI | beta 2 GP1 | beta 2 glycoprotein 1 | B2 glycoprotein
acetylcholine receptor | AChR | AChRAb < myasthenia gravis
MuSK | muscle specific kinase < myasthenia gravis
NMO | aquaporin 4 | AQP4 | neuromyelitis optica
MOG | myelin oligodendrocyte glycoprotein
NMDA | NMDAR
VGKC | voltage gated potassium channel
oligoclonal bands | OCB < multiple sclerosis
GAD | GAD-65 | glutamic acid decarboxylase
islet cell antibody < ICA
sperm antibody | ASAB | ASA
complement C3 | C3 | complement 3
complement C4 | C4 | complement 4
CH50 | total haemolytic complement
C1 esterase inhibitor | C1 inhibitor | C1 INH < angioedema
IgA | immunoglobulin A
IgD | immunoglobulin D
*IgE | immunoglobulin E < allergy
IgG | immunoglobulin G
IgM | immunoglobulin M
IgG4 | immunoglobulin G4 | IgG subclass 4
cryoglobulins
HLA-B27 | B27 < ankylosing spondylitis
HLA | human leucocyte antigen < tissue typing
Phadiatop < allergy screen
tryptase
`;
