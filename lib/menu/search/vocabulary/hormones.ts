export const HORMONES = `
*thyroid profile | TFT | thyroid function tests | T3 T4 TSH < thyroid
free thyroid profile | FT3 FT4 TSH | free TFT | free thyroid function tests | FTFT | free T3 T4 TSH
*TSH | thyroid stimulating hormone | thyrotropin | ultrasensitive TSH | uTSH | TSH 3rd generation
T3 | triiodothyronine < TT3
T4 | thyroxine | tetraiodothyronine < TT4
free T3 | FT3 | free triiodothyronine
free T4 | FT4 | free thyroxine
reverse T3 | rT3
TPO | anti TPO | thyroid peroxidase | thyroid peroxidase antibody | microsomal antibody | ATPO | thyroperoxidase < Hashimoto | thyroid antibody | AMA
thyroglobulin antibody | anti Tg | ATG | TgAb < thyroid antibody
thyroglobulin < Tg
TSH receptor antibody | TRAb | TSH receptor | thyroid stimulating immunoglobulin | TSI | LATS < Graves
thyroxine binding globulin | TBG
PTH | parathyroid hormone | parathormone | iPTH | parathyroid
calcitonin | thyrocalcitonin
osteocalcin
CTX | beta crosslaps | C telopeptide
P1NP | procollagen type 1 propeptide

*FSH | follicle stimulating hormone | follitropin
*LH | luteinising hormone | lutropin | leutinising hormone
*prolactin | PRL < milk hormone
macroprolactin | monomeric prolactin
oestradiol | E2 | 17 beta oestradiol < oestrogen
oestrone | E1
progesterone | P4
17-OHP | 17 hydroxyprogesterone | 17 hydroxy progesterone | 17 alpha hydroxy progesterone < CAH
AMH | anti Mullerian hormone | Mullerian inhibiting substance | MIS < ovarian reserve | egg count | egg reserve
*beta hCG | hCG | bhCG | chorionic gonadotropin | chorionic gonadotrophin | beta chorionic gonadotropin < pregnancy blood | pregnancy hormone
pregnancy test | UPT | urine pregnancy | gravindex < urine hCG
testosterone < male hormone
free testosterone
DHT | dihydrotestosterone
DHEA | dehydroepiandrosterone
DHEAS | DHEA sulphate | dehydroepiandrosterone sulphate | DHEA SO4
androstenedione
SHBG | sex hormone binding globulin
free androgen index | FAI
inhibin A
inhibin B
PCOS | PCOD | polycystic ovary
infertility | fertility

cortisol | hydrocortisone < stress hormone | Cushing
morning cortisol | cortisol AM | cortisol 8 AM
evening cortisol | cortisol PM | cortisol 4 PM
dexamethasone suppression | ONDST | ODST
ACTH | adrenocorticotropic hormone | corticotropin | adrenocorticotrophic hormone
ACTH stimulation | synacthen | cosyntropin
aldosterone
renin | PRA | renin activity
aldosterone renin ratio | ARR
adrenaline | epinephrine
noradrenaline | norepinephrine
catecholamines
metanephrines < phaeochromocytoma
normetanephrine
VMA | vanillylmandelic acid | vanillyl mandelic acid
HVA | homovanillic acid
5-HIAA | HIAA | hydroxyindoleacetic acid | hydroxy indole acetic acid < carcinoid
serotonin | 5-HT | 5 hydroxytryptamine
growth hormone | GH | hGH | somatotropin
IGF-1 | somatomedin C | insulin like growth factor 1 | insulin like growth factor | somatomedin
IGFBP-3 | IGF binding protein 3 | insulin like growth factor binding protein 3
ADH | antidiuretic hormone | vasopressin | AVP
insulin
insulin antibody | IAA
C-peptide | connecting peptide
HOMA | HOMA-IR | insulin resistance
gastrin
glucagon
leptin
adiponectin
`;
