export { DATE_ORDERS } from './dates';
export { MANIFEST_LAYOUT, type ManifestField } from './layout';
export type { DateQuestion, ManifestAnswers, ManifestQuestion, TestQuestion } from './questions';
export { type Manifest, type ManifestTable, openManifest, readManifest } from './read-manifest';
export { manifestTemplate } from './template';
