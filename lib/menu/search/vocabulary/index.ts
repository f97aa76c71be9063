import { BIOCHEMISTRY } from './biochemistry';
import { COAGULATION } from './coagulation';
import { DRUG_LEVELS } from './drug-levels';
import { HAEMATOLOGY } from './haematology';
import { HISTOPATHOLOGY } from './histopathology';
import { HORMONES } from './hormones';
import { IMMUNOLOGY } from './immunology';
import { MICROBIOLOGY } from './microbiology';
import { PRENATAL } from './prenatal';
import { SEROLOGY } from './serology';
import { TUMOUR_MARKERS } from './tumour-markers';

/**
 * One concept a line: `name | another name < what people ask for | another such`.
 * A leading `*` marks a routine test, which wins a near tie. See docs/reference/test-menu.md.
 */
export const DEPARTMENTS = [
  BIOCHEMISTRY,
  COAGULATION,
  DRUG_LEVELS,
  HAEMATOLOGY,
  HISTOPATHOLOGY,
  HORMONES,
  IMMUNOLOGY,
  MICROBIOLOGY,
  PRENATAL,
  SEROLOGY,
  TUMOUR_MARKERS,
];
