import { chatCalls } from '@/lib/chat/contract';
import type { Session } from '@/services/session/session';

export const markRead = ({ call }: Session, clientAccountId: string, messageIds: string[]) =>
  call(chatCalls.markRead, { clientAccountId, messageIds });

export const unsendMessage = ({ call }: Session, messageId: string) =>
  call(chatCalls.unsend, { messageId });
