import type { Pass } from '@/functions/migration/pass';
import { messageKeys } from '@/lib/chat/search';

export const messageSearch: Pass = {
  summary: 'Give each message its search keys',
  collection: 'messages',
  update: ({ body, attachment, sampleCode }) => ({
    searchKeys: messageKeys({ body, attachment, sampleCode }),
  }),
};
