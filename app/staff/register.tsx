export { RegisterSample as default } from '@/components/desk/RegisterSample';
