import { defineOperations } from '@/functions/core/operation';
import { reportCalls } from '@/lib/reports/contract';

// Every function starts from the same bundle, and only these should load the PDF libraries.
export const reportOperations = defineOperations(reportCalls, {
  prepare: async (...call) => (await import('./prepare')).prepare(...call),
  publish: async (...call) => (await import('./publish')).publish(...call),
  publishMany: async (...call) => (await import('./publish')).publishMany(...call),
  match: async (...call) => (await import('./match')).match(...call),
  editReported: async (...call) => (await import('./edit-reported')).editReported(...call),
  previewLetterhead: async (...call) => (await import('./letterhead')).previewLetterhead(...call),
  activateLetterhead: async (...call) => (await import('./letterhead')).activateLetterhead(...call),
});
