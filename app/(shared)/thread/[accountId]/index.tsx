export { ThreadScreen as default } from '@/components/chat/ThreadScreen';
