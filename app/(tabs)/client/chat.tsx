import { ThreadScreen } from '@/components/chat/ThreadScreen';

export default function Chat() {
  return <ThreadScreen tab />;
}
