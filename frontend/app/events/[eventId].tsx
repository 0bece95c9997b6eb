import { useLocalSearchParams } from 'expo-router';

import { EventDetail } from '../../components/log/EventDetail';

export default function EventScreen() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();

  // A notification can replace the parameter. The key drops the previous ring's pending actions.
  return <EventDetail key={eventId} eventId={eventId} />;
}
