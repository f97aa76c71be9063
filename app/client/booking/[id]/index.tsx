import { BookingDetail } from '@/components/bookings/BookingDetail';
import { WithBooking } from '@/components/bookings/WithBooking';

export default function BookingRoute() {
  return <WithBooking screen={BookingDetail} />;
}
