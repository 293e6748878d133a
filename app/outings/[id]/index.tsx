import { useLocalSearchParams } from 'expo-router';

import { OutingScreen } from '@/features/places/OutingScreen';

export default function OutingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OutingScreen key={id} id={id} />;
}
