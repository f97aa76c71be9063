import { serve } from '@/functions/core/serve';
import { reportCalls } from '@/lib/reports/contract';

// Every function starts from the same bundle, and only this one should load the PDF libraries.
export const reports = serve(
  reportCalls,
  {
    prepare: async (...call) => (await import('./prepare')).prepare(...call),
    publish: { eager: async (...call) => (await import('./publish')).publish(...call) },
    publishMany: async (...call) => (await import('./publish')).publishMany(...call),
    match: async (...call) => (await import('./match')).match(...call),
    previewLetterhead: async (...call) => (await import('./letterhead')).previewLetterhead(...call),
    activateLetterhead: async (...call) =>
      (await import('./letterhead')).activateLetterhead(...call),
  },
  { memory: '2GiB', concurrency: 4, timeoutSeconds: 120 }
);
