export const SEROLOGY = `
*HIV | HIV 1 2 | human immunodeficiency virus | retrovirus < AIDS | retro | tridot | ICTC
*HBsAg | hepatitis B surface antigen | Australia antigen | HBV surface antigen | Au antigen | hepatitis Bs antigen < hepatitis B | HBV
anti HBs | HBsAb | hepatitis B surface antibody | HBV surface antibody | anti HBsAg | hepatitis B surface antigen antibody < hepatitis B immunity | hepatitis B vaccine titre
HBeAg | hepatitis B e antigen | hepatitis B envelope antigen | hepatitis Be antigen
anti HBe | HBeAb | hepatitis B e antibody | hepatitis B envelope antibody | anti HBeAg | hepatitis Be antibody
anti HBc | HBcAb | hepatitis B core antibody | HBc | hepatitis B core | HBV core | anti HBcAg
hepatitis A | HAV
hepatitis B | HBV
*hepatitis C | HCV
hepatitis D | HDV | hepatitis delta
hepatitis E | HEV
viral markers | triple H | HHH | HIV HBsAg HCV
*VDRL | RPR | rapid plasma reagin | venereal disease research laboratory < syphilis | STS | Kahn
TPHA | Treponema pallidum haemagglutination | TPPA < syphilis
FTA-ABS | fluorescent treponemal antibody < syphilis
syphilis | Treponema pallidum
STD | STI | sexually transmitted
*Widal < typhoid | enteric fever
Typhidot | typhi dot < typhoid | Salmonella typhi | Enterocheck
typhoid | Salmonella typhi | enteric fever | typhi < Typhidot
paratyphi
*dengue NS1 | NS1 | dengue antigen
dengue
chikungunya | chik | CHIKV | chikun gunya | chicken gunya | chicken guinea
Leptospira | leptospirosis | lepto < rat fever
scrub typhus | Orientia | tsutsugamushi
Weil-Felix < Rickettsia | typhus
Brucella | brucellosis < Malta fever
Toxoplasma | toxo | toxoplasmosis | Toxoplasma gondii
rubella | German measles
CMV | cytomegalovirus | cytomegalo
HSV | herpes simplex < herpes
HSV 1 | herpes simplex 1 | herpes simplex virus 1 | HSV type 1 < herpes 1
HSV 2 | herpes simplex 2 | herpes simplex virus 2 | HSV type 2 < herpes 2 | genital herpes
HSV 1 2 | herpes simplex 1 2 | herpes simplex virus 1 2 < HSV 1 | HSV 2 | HSV | herpes
TORCH
VZV | varicella | varicella zoster | chickenpox | herpes zoster | chicken pox < shingles
measles | rubeola
mumps
EBV | Epstein-Barr < glandular fever
infectious mononucleosis | monospot | Paul Bunnell | heterophile antibody
VCA | viral capsid antigen
parvovirus | parvo | parvovirus B19
Japanese encephalitis | JE | JEV
Helicobacter pylori | H. pylori | pylori | Helicobacter
COVID | COVID-19 | SARS-CoV-2 | coronavirus | corona
influenza | flu
influenza A | flu A
influenza B | flu B
H1N1 | swine flu
RSV | respiratory syncytial
Echinococcus | hydatid
cysticercus | cysticercosis | Taenia solium < tapeworm
amoeba | Entamoeba histolytica | E. histolytica | Entamoeba
kala azar | Leishmania | leishmaniasis | rK39 | LD bodies
*ASO | ASLO | ASOT | antistreptolysin O | antistreptolysin < rheumatic fever
anti DNase B | ADNB
`;
