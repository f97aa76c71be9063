export const TUMOUR_MARKERS = `
*PSA | prostate specific antigen < tPSA | prostate | prostate cancer
free PSA | fPSA | free prostate specific antigen
AFP | alpha fetoprotein | fetoprotein < liver cancer
CEA | carcinoembryonic antigen < colon cancer | bowel cancer | colorectal cancer
CA 125 | cancer antigen 125 | carbohydrate antigen 125 < ovarian cancer
CA 15-3 | cancer antigen 15-3 | carbohydrate antigen 15-3 < breast cancer
CA 19-9 | cancer antigen 19-9 | carbohydrate antigen 19-9 < pancreatic cancer
CA 72-4 | cancer antigen 72-4 < stomach cancer
CA 27-29 | cancer antigen 27-29
CA 242 | cancer antigen 242
HE4 | human epididymis protein 4 < ROMA
CYFRA | CYFRA 21-1 | cytokeratin 19 fragment < lung cancer
NSE | neuron specific enolase
ProGRP | pro gastrin releasing peptide
SCC antigen | squamous cell carcinoma antigen
chromogranin A | CgA | chromogranin < neuroendocrine tumour
beta 2 microglobulin | B2M | B2 microglobulin | beta 2 M | BMG
PIVKA | PIVKA-II | DCP | des gamma carboxy prothrombin
BRCA < hereditary breast cancer
EGFR mutation | epidermal growth factor receptor
KRAS
NRAS
BRAF
MSI | microsatellite instability
mismatch repair < MMR
PD-L1 | programmed death ligand 1
NGS | next generation sequencing
`;
