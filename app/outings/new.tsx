import { useLocalSearchParams } from 'expo-router';

import { PlanOutingScreen } from '@/features/places/PlanOutingScreen';

export default function PlanOutingRoute() {
  const { placeId, date } = useLocalSearchParams<{ placeId?: string; date?: string }>();
  return <PlanOutingScreen placeId={placeId} date={date} />;
}
