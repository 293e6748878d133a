import { useLocalSearchParams } from 'expo-router';

import { PlaceFormScreen } from '@/features/places/PlaceFormScreen';

export default function PlaceFormRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlaceFormScreen key={id} id={id} />;
}
