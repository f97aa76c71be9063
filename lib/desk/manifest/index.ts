export { DATE_ORDERS } from './dates';
export { MANIFEST_LAYOUT } from './layout';
export type { DateQuestion, ManifestAnswers, ManifestQuestion, TestQuestion } from './questions';
export { type Manifest, readManifest } from './read-manifest';
export { manifestTemplate } from './template';
