import { useLocalSearchParams } from 'expo-router';

import { DayScreen } from '@/features/today/DayScreen';

export default function DayRoute() {
  const { date, placeId } = useLocalSearchParams<{ date: string; placeId?: string }>();
  return <DayScreen date={date} placeId={placeId} />;
}
