export { MENU_LAYOUT, type MenuField } from './layout';
export { type MenuChange, type MenuPlan, planMenuImport, testsToWrite } from './plan';
export { mayImport, type MenuAnswers, type MenuQuestion, menuQuestions } from './questions';
export { readMenuFile, readMenuTable } from './read-menu';
export { writeMenuFile } from './write-menu';
