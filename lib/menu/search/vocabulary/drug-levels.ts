export const DRUG_LEVELS = `
phenytoin | Eptoin | Dilantin | diphenylhydantoin
valproic acid | valproate | sodium valproate | divalproex | VPA < Valparin | Encorate | Depakote | Epilim
carbamazepine | CBZ < Tegretol | Tegrital | Mazetol | Zeptol
oxcarbazepine < Trileptal | Oxetol
phenobarbitone | phenobarbital < Gardenal | Luminal
levetiracetam < Keppra | Levipil
lamotrigine < Lamictal | Lamitor
lithium | Li < Licab
digoxin < Lanoxin | digitalis
theophylline < aminophylline | Deriphyllin
tacrolimus | FK506 < Prograf | Pangraf | tac
cyclosporine | cyclosporin | ciclosporin | cyclosporin A | cyclosporine A | CsA < Neoral | Sandimmune
sirolimus | rapamycin < Rapamune
everolimus < Certican
mycophenolate | mycophenolic acid | MPA | MMF < CellCept
methotrexate | MTX
vancomycin
gentamicin | gentamycin
amikacin
voriconazole
paracetamol | acetaminophen < Crocin | Dolo
salicylate | aspirin
TPMT | thiopurine methyltransferase
drugs of abuse | DOA | drug screen | toxicology screen < dope | narcotics | tox screen | UDS
alcohol | ethanol | ethyl alcohol | EtOH
cannabis | cannabinoids | THC | marijuana < ganja | weed
opiates | opioids | morphine < heroin
cocaine | benzoylecgonine
amphetamine
methamphetamine
benzodiazepines | BZD | benzo
barbiturates
phencyclidine | PCP
cotinine | nicotine | nicotine metabolite < smoking | tobacco
`;
