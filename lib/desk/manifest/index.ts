export { mayNameClients } from './client-columns';
export { DATE_ORDERS } from './dates';
export { MANIFEST_LAYOUT, type ManifestField } from './layout';
export { createMenuLookup } from './menu-lookup';
export { type KnownSample, type ManifestPlan, planManifest } from './plan';
export type {
  ChoiceQuestion,
  DateQuestion,
  ManifestAnswers,
  ManifestQuestion,
  TestQuestion,
} from './questions';
export type { ManifestSample } from './read-entry';
export { type Manifest, type ManifestContext, readManifest } from './read-manifest';
export { manifestTemplate } from './template';
export { verdictOn } from './verdict';
