export { media } from './media';
export { reports } from './reports';
export { samples } from './samples';
