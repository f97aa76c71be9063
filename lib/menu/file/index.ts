export { MENU_LAYOUT, type MenuField } from './layout';
export { planMenuImport, testsToWrite } from './plan';
export type { IfCodeClashes, MenuChange, MenuPlan, PlanChoices } from './plan';
export { mayImport, type MenuAnswers, type MenuQuestion, menuQuestions } from './questions';
export { readMenuFile, readMenuTable } from './read-menu';
export { writeMenuFile } from './write-menu';
