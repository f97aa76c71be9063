export { BoxScreen as default } from '@/components/bookings/boxes/BoxScreen';
