export { MENU_LAYOUT, type MenuField } from './layout';
export { type MenuChange, type MenuPlan, planMenuImport, testsToWrite } from './plan';
export { parsePrice, priceField } from './price';
export {
  type MenuFile,
  type MenuTable,
  openMenuFile,
  readMenuFile,
  readMenuTable,
} from './read-menu';
export { parseTurnaround, turnaroundField, turnaroundText } from './turnaround';
export { writeMenuFile } from './write-menu';
