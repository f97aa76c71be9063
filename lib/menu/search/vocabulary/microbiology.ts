export const MICROBIOLOGY = `
culture | culture sensitivity | C/S | cx
*urine culture | urine culture sensitivity | urine C/S | UCS < UTI | urine infection
*blood culture | blood culture sensitivity | blood C/S < Bactec | BacT/Alert
Gram stain | Gram smear | Gram
TB | tuberculosis | MTB | Mycobacterium tuberculosis | AFB | acid fast bacilli | Koch | mycobacteria | acid fast
AFB smear | AFB stain | ZN stain | Ziehl-Neelsen | acid fast stain | acid fast bacilli smear | ZN smear | AFB ZN | AFB smear ZN | AFB ZN stain < sputum AFB | TB smear | TB sputum | AFB
GeneXpert | CBNAAT | Xpert | MTB RIF | gene expert < TrueNat | TB PCR
IGRA | QuantiFERON | TB Gold | interferon gamma release | QFT | QuantiFERON TB Gold | gamma interferon | TB interferon gamma release < latent TB
Mantoux | tuberculin | PPD | Montoux < MT | TST | TB skin
line probe assay < LPA | Hain
MOTT | NTM | non tuberculous mycobacteria | atypical mycobacteria
drug sensitivity | DST
leprosy | lepra | Hansen | slit skin smear
*malaria parasite | MP | malaria smear | MP smear | PS for MP | malaria parasite smear < malaria | thick and thin smear | QBC
malaria antigen | MP antigen | malaria rapid | MP card | malaria card | malaria RDT | malaria ICT | malaria parasite antigen < malaria | Pf Pv | falciparum | vivax
malaria | Plasmodium
filaria | microfilaria | MF | Wuchereria < elephantiasis
KOH | KOH mount | potassium hydroxide | KOH preparation | fungal stain | fungal smear < fungus scraping
India ink | negative stain
Cryptococcus | cryptococcal < CrAg
Albert stain | KLB < diphtheria
hanging drop < cholera | Vibrio
wet mount | wet preparation
Clostridium difficile | C. diff | C. difficile | Clostridioides difficile
MRSA | methicillin resistant Staphylococcus aureus
group B Streptococcus | GBS | group B strep
gonorrhoea | gonococcus | Neisseria gonorrhoeae
Chlamydia
Mycoplasma
Pneumocystis | PJP | Pneumocystis jirovecii | Pneumocystis carinii < PCP
galactomannan | Aspergillus antigen
beta D glucan | BDG | Fungitell
rotavirus | rota
HPV | human papillomavirus | papilloma virus | papillomavirus
high vaginal swab | HVS | vaginal swab | vaginal
BAL | bronchoalveolar lavage
endotracheal | ET
pus < wound
PCR | polymerase chain reaction | RT-PCR | real time PCR | NAAT < DNA | RNA | molecular
viral load | quantitative PCR | DNA quantitative | RNA quantitative | DNA PCR quantitative | RNA PCR quantitative | qPCR < VL | PCR | DNA | RNA
PUO | pyrexia of unknown origin | FUO | fever of unknown origin
fever profile | febrile profile | pyrexia profile
`;
