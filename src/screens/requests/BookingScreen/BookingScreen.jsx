import { BookingDetail } from "#blocks";
import { Screen } from "#components";

export function BookingScreen({ route }) {
  const { bookingId } = route.params;

  return <BookingDetail key={bookingId} bookingId={bookingId} frame={Screen} />;
}
