import { useLocalSearchParams } from 'expo-router';

import { BodyCheckScreen } from '@/features/places/BodyCheckScreen';
import { useToday } from '@/shared/state/clock';

export default function BodyCheckRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A check left open overnight starts afresh in the morning.
  return <BodyCheckScreen key={useToday()} outingId={id} />;
}
