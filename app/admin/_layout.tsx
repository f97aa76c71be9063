export { PlainStack as default } from '@/components/shell/PlainStack';
